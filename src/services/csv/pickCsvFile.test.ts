import { strToU8, zipSync } from 'fflate';

import { createTestPlatform } from '@testing/testPlatform';
import { ZEPP_ARCHIVE, ZEPP_PASSWORD } from '@testing/zeppArchive';

import { pickCsvFile, readArchivedFile } from './pickCsvFile';

const MAX_SIZE_BYTES = 20 * 1024 * 1024;

function pickStagedFile(file) {
  const platform = createTestPlatform();
  platform.files.stageFile(file);
  return pickCsvFile(platform);
}

it('reads a file of 20 MB', async () => {
  const file = { name: 'weight.csv', text: 'Date,Weight' };
  expect(await pickStagedFile({ ...file, sizeBytes: MAX_SIZE_BYTES })).toEqual({
    status: 'picked',
    file,
  });
});

it('refuses a larger file without reading it', async () => {
  const readText = jest.fn();
  expect(await pickStagedFile({ sizeBytes: MAX_SIZE_BYTES + 1, readText })).toEqual({
    status: 'refused',
    reason: 'tooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});

it.each([
  ['export.TGZ', 'otherArchive'],
  ['weights.xlsx', 'workbook'],
])('refuses %s', async (name, reason) => {
  expect(await pickStagedFile({ name })).toEqual({ status: 'refused', reason });
});

it('reports a file that cannot be read', async () => {
  const readText = () => Promise.reject(new Error('Not UTF-8'));
  expect(await pickStagedFile({ readText })).toEqual({ status: 'refused', reason: 'unreadable' });
});

it.each([0, MAX_SIZE_BYTES + 1])('deletes the copy of a file of %d bytes', async (sizeBytes) => {
  const deleteCopy = jest.fn();
  await pickStagedFile({ sizeBytes, deleteCopy });
  expect(deleteCopy).toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  expect(await pickCsvFile(createTestPlatform())).toEqual({ status: 'cancelled' });
});

describe('a ZIP archive', () => {
  function pickArchive(bytes) {
    return pickStagedFile({ name: 'export.ZIP', readBytes: async () => bytes });
  }

  /** Each file holds its own path. */
  function createArchive(paths) {
    return zipSync(Object.fromEntries(paths.map((path) => [path, strToU8(path)])));
  }

  it.each([
    ['Withings', 'weight.csv', ['height.csv', '__MACOSX/._weight.csv']],
    [
      'Fitbit',
      'Takeout/Fitbit/Physical Activity_GoogleData/weight.csv',
      ['Takeout/Fitbit/Weight Goals.csv'],
    ],
    ['Zepp', 'BODY/BODY_1742227200.csv', ['SLEEP/SLEEP_1742227200.csv']],
    ['one table', 'log.csv', ['README.txt']],
  ])('of %s gives its weight file', async (_, path, otherPaths) => {
    expect((await pickArchive(createArchive([...otherPaths, path]))).file.text).toBe(path);
  });

  it('with several weight files asks which one', async () => {
    expect(await pickArchive(createArchive(['weight.csv', 'Maya/weight.csv']))).toMatchObject({
      status: 'needsEntry',
      entries: [{ name: 'weight.csv' }, { name: 'Maya/weight.csv' }],
    });
  });

  it('without a table is refused', async () => {
    expect((await pickArchive(createArchive(['export.xml']))).reason).toBe('noWeightEntry');
  });

  it('that is cut short is refused', async () => {
    const bytes = createArchive(['weight.csv']).subarray(0, 40);
    expect((await pickArchive(bytes)).reason).toBe('unreadableArchive');
  });

  it('is refused when its weight file unpacks to more than 20 MB', async () => {
    const bytes = zipSync({ 'weight.csv': new Uint8Array(MAX_SIZE_BYTES + 1) }, { level: 1 });
    expect((await pickArchive(bytes)).reason).toBe('tooLarge');
  });

  describe('with a password', () => {
    async function enterPassword(password) {
      return readArchivedFile(createTestPlatform(), await pickArchive(ZEPP_ARCHIVE), password);
    }

    it('asks for it', async () => {
      expect(await pickArchive(ZEPP_ARCHIVE)).toMatchObject({
        status: 'needsPassword',
        rejectedPassword: null,
      });
    });

    it('rejects a wrong one', async () => {
      expect(await enterPassword('wrong')).toMatchObject({
        status: 'needsPassword',
        rejectedPassword: 'wrong',
      });
    });

    it('opens with the right one', async () => {
      expect((await enterPassword(ZEPP_PASSWORD)).file.text).toMatch(
        /^time,weight.*79\.6,178,25,57\n$/s,
      );
    });
  });
});
