import { createTestPlatform } from '@testing/testPlatform';

import { pickCsvFile } from './pickCsvFile';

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
    status: 'tooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});

it.each([
  ['export.ZIP', 'archive'],
  ['weights.xlsx', 'workbook'],
])('refuses %s', async (name, status) => {
  expect(await pickStagedFile({ name })).toEqual({ status });
});

it('reports a file that cannot be read', async () => {
  const readText = () => Promise.reject(new Error('Not UTF-8'));
  expect(await pickStagedFile({ readText })).toEqual({ status: 'unreadable' });
});

it.each([0, MAX_SIZE_BYTES + 1])('deletes the copy of a file of %d bytes', async (sizeBytes) => {
  const deleteCopy = jest.fn();
  await pickStagedFile({ sizeBytes, deleteCopy });
  expect(deleteCopy).toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  expect(await pickCsvFile(createTestPlatform())).toEqual({ status: 'cancelled' });
});
