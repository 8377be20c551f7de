import { screen, userEvent } from '@testing-library/react-native';

import { insertExportJobs } from '@/db/exportQueries';
import { countReadings, findLatestReading, isConfirmedReadingOf } from '@/db/readingQueries';
import { members } from '@/db/schema/members';
import { importCsvText } from '@testing/csvTransfer';
import { renderScreen } from '@testing/renderScreen';
import { startRestore } from '@testing/startRestore';
import { addManualReading, addMember, createTestContext } from '@testing/testContext';
import { ZEPP_ARCHIVE, ZEPP_PASSWORD } from '@testing/zeppArchive';

import { CsvImportScreen } from './CsvImportScreen';

const ONE_PERSON = 'Date,Weight (kg)\n2025-03-17,81\n2025-04-02,80\n';
const TWO_PEOPLE = 'Date,Name,Weight (kg)\n2025-03-17,Sam,81\n2025-03-17,Mum,62\n';
const AMBIGUOUS = 'Date,Weight\n03/04/2025,200';

let context;
let sam;
let maya;

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  maya = await addMember(context, { name: 'Maya' });
});

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function selectOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function answerQuestion(name) {
  await selectOption(name);
  await pressButton('Continue');
}

async function chooseFile(file) {
  const rendered = await renderScreen(context, CsvImportScreen);
  context.files.stageFile(file);
  await pressButton('Choose a file');
  return rendered;
}

async function confirmImport() {
  await pressButton(/^Import \d/);
  await screen.findByText('View history');
}

function countReadingsByMember() {
  return context.database.read(async (db) => ({
    sam: await countReadings(db, sam.id),
    maya: await countReadings(db, maya.id),
  }));
}

it('previews the count and the date range without saving', async () => {
  await chooseFile({ text: ONE_PERSON });
  expect(await screen.findByLabelText('2 new readings')).toBeOnTheScreen();
  expect(screen.getByText('Mar 17, 2025 – Apr 2, 2025')).toBeOnTheScreen();
  expect(await countReadingsByMember()).toEqual({ sam: 0, maya: 0 });
});

it('lists a skipped row with its line and reason', async () => {
  await chooseFile({ text: `${ONE_PERSON}2025-04-03,812` });
  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('Weight “812” is outside 5 to 250 kg')).toBeOnTheScreen();
});

describe('after an import for a chosen member', () => {
  let openedRoutes;

  beforeEach(async () => {
    ({ openedRoutes } = await chooseFile({ text: ONE_PERSON }));
    await pressButton('Member for All readings: Sam');
    await selectOption('Maya');
    await confirmImport();
  });

  it('only that member has the readings', async () => {
    expect(await countReadingsByMember()).toEqual({ sam: 0, maya: 2 });
  });

  it('opens that member’s history', async () => {
    await pressButton('View history');
    expect(context.settings.getState().selectedMemberId).toBe(maya.id);
    expect(openedRoutes).toMatchObject([{ name: 'Tabs', params: { screen: 'History' } }]);
  });
});

it('skips a person whose name matches no member', async () => {
  await chooseFile({ text: TWO_PEOPLE });
  await confirmImport();
  expect(await countReadingsByMember()).toEqual({ sam: 1, maya: 0 });
});

it('cannot import while everyone is skipped', async () => {
  await chooseFile({ text: TWO_PEOPLE });
  await pressButton('Member for Sam: Sam');
  await selectOption('Skip these readings');
  expect(screen.getByRole('button', { name: 'Choose a member first' })).toBeDisabled();
});

it('imports with the answered unit and date order', async () => {
  await chooseFile({ text: AMBIGUOUS });
  await answerQuestion(/Pounds/);
  await answerQuestion(/Apr 3, 2025/);
  await confirmImport();
  const reading = await context.database.read((db) =>
    findLatestReading(db, sam.id, context.clock.getTime()),
  );
  expect(reading).toMatchObject({ weightKg: 90.718, takenAt: Date.parse('2025-04-03T12:00') });
});

it('asks again after an answer that leaves no valid row', async () => {
  await chooseFile({ text: 'Date,Weight\n2025-03-17,200' });
  await answerQuestion(/Stones/);
  await screen.findByText('No readings to import');
  await pressButton(/Change answers/);
  expect(await screen.findByText('Which unit is this file in?')).toBeOnTheScreen();
});

it('names a skipped person in the result', async () => {
  await chooseFile({ text: TWO_PEOPLE });
  await confirmImport();
  expect(screen.getByText('Mum was skipped')).toBeOnTheScreen();
});

it('names a skipped person when the others have nothing new', async () => {
  await importCsvText(context, sam, ONE_PERSON);
  await chooseFile({ text: TWO_PEOPLE });
  expect(await screen.findByText('Skipping Mum')).toBeOnTheScreen();
});

it('prefills a new member from the file', async () => {
  const { openedRoutes } = await chooseFile({
    text: 'Date,Name,Weight (kg),Height\n2025-03-17,Mum,62,164',
  });
  await pressButton('Add Mum as a member');
  expect(openedRoutes).toMatchObject([
    { name: 'MemberEdit', params: { prefill: { name: 'Mum', heightCm: 164 } } },
  ]);
});

it('counts only what is new', async () => {
  await addManualReading(context, sam, { takenAt: Date.parse('2025-03-17T12:00'), weightKg: 81 });
  await chooseFile({ text: ONE_PERSON });
  expect(await screen.findByText('Import 1 reading')).toBeOnTheScreen();
  expect(screen.getByText('1 already saved')).toBeOnTheScreen();
});

it('imports a possible duplicate once it is included', async () => {
  await addManualReading(context, sam, { takenAt: Date.parse('2025-03-17T12:00'), weightKg: 85 });
  await chooseFile({ text: ONE_PERSON });
  await userEvent.press(
    await screen.findByRole('switch', { name: 'Include 1 possible duplicate' }),
  );
  await confirmImport();
  expect(await countReadingsByMember()).toEqual({ sam: 3, maya: 0 });
});

it('imports the column and the unit that the user chose', async () => {
  await chooseFile({ text: 'datum,früh,spät\n2025-03-17,198,200' });
  await pressButton('spät: Skip');
  await selectOption('Weight');
  await selectOption('lb');
  await pressButton('Done');
  await pressButton('Preview 1 reading');
  await confirmImport();
  const reading = await context.database.read((db) =>
    findLatestReading(db, sam.id, context.clock.getTime()),
  );
  expect(reading.weightKg).toBe(90.718);
});

it('previews an encrypted ZIP after its password', async () => {
  await chooseFile({ name: 'export.zip', readBytes: async () => ZEPP_ARCHIVE });
  await userEvent.type(await screen.findByLabelText('Password'), ZEPP_PASSWORD);
  await pressButton('Open');
  expect(await screen.findByText('Import 2 readings')).toBeOnTheScreen();
});

it('undoes an earlier import', async () => {
  await importCsvText(context, sam, ONE_PERSON);
  await renderScreen(context, CsvImportScreen);
  await pressButton(/Undo/);
  await pressButton('Remove readings');
  await screen.findByText('2 readings removed');
  expect(await countReadingsByMember()).toEqual({ sam: 0, maya: 0 });
});

it('says before an undo that the health store holds readings of the import', async () => {
  await importCsvText(context, sam, ONE_PERSON);
  await context.database.write('local', (db) =>
    insertExportJobs(db, 'healthStore', isConfirmedReadingOf(sam.id)),
  );
  await renderScreen(context, CsvImportScreen);
  await pressButton(/Undo/);
  expect(await screen.findByText(/What this phone sent to/)).toBeOnTheScreen();
});

it('asks before Back stops an import', async () => {
  const { isClosed } = await chooseFile({ text: ONE_PERSON });
  await screen.findByText('Import 2 readings');
  let releaseDatabase;
  void context.database.read(() => new Promise((resolve) => (releaseDatabase = resolve)));
  await pressButton('Import 2 readings');
  await pressButton('Back');
  await pressButton('Keep importing');
  releaseDatabase();
  await screen.findByText('2 readings imported');
  expect(isClosed()).toBe(false);
});

it('waits for an unfinished restore', async () => {
  await startRestore(context, sam);
  await renderScreen(context, CsvImportScreen);
  expect(await screen.findByText('Still restoring your readings')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a file')).toBeNull();
});

it.each([
  ['the preview', `${ONE_PERSON}2025-04-03,81x`],
  ['the column step', 'datum,gewicht\n2025-03-17,81'],
  ['the unit question', 'Date,Weight\n2025-03-17,81'],
])('shows no weight in %s while numbers are hidden', async (_, text) => {
  await context.database.write('user', (db) => db.update(members).set({ hidesNumbers: true }));
  await chooseFile({ text });
  await screen.findByText('Numbers are hidden');
  expect(screen.queryAllByText(/81/)).toEqual([]);
});

describe('the health store', () => {
  async function readHealthStore(state) {
    context.healthStore.store.setState(state);
    await renderScreen(context, CsvImportScreen);
    await pressButton(`Import from ${context.healthStore.name}`);
  }

  it('is recorded as the source of its readings', async () => {
    const weight = [{ takenAt: Date.parse('2025-03-17'), utcOffsetMinutes: 0, value: 81 }];
    await readHealthStore({ foreignSamples: { weight, bodyFat: [] } });
    await confirmImport();
    const reading = await context.database.read((db) =>
      findLatestReading(db, sam.id, context.clock.getTime()),
    );
    expect(reading).toMatchObject({ weightKg: 81, importSource: context.healthStore.importSource });
  });

  it('without weights names the permission that may be missing', async () => {
    await readHealthStore({});
    expect(await screen.findByText(context.healthStore.missingReadingsHint)).toBeOnTheScreen();
  });
});

it('returns to the preview with a message when saving fails', async () => {
  await chooseFile({ text: ONE_PERSON });
  context.sqlite.onStatement = (sql) => {
    if (sql.includes('insert into')) throw new Error('Disk full');
  };
  await pressButton('Import 2 readings');
  expect(await screen.findByText(/^Couldn’t import/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 readings' })).toBeEnabled();
  expect(context.loggedErrors.splice(0)).toHaveLength(1);
});

it('adds nothing when the import is cancelled', async () => {
  await chooseFile({ text: ONE_PERSON });
  await screen.findByText('Import 2 readings');
  let releaseDatabase;
  void context.database.read(() => new Promise((resolve) => (releaseDatabase = resolve)));
  await pressButton('Import 2 readings');
  await pressButton('Cancel');
  releaseDatabase();
  await screen.findByText('Import 2 readings');
  expect(await countReadingsByMember()).toEqual({ sam: 0, maya: 0 });
});

it.each([
  ['No weights found', { text: 'Date,Steps\n2025-03-17,9000' }],
  ['This file is too large', { sizeBytes: 30_000_000 }],
])('explains an unusable file: %s', async (title, file) => {
  await chooseFile(file);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
