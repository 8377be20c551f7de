import { screen, userEvent } from '@testing-library/react-native';

import { countReadings, findLatestReading } from '@/db/readingQueries';
import { renderScreen } from '@testing/renderScreen';
import { addManualReading, addMember, createTestContext } from '@testing/testContext';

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
  expect(await screen.findByLabelText('2 readings')).toBeOnTheScreen();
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
    await pressButton('Member for Whole file: Sam');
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
  const reading = await context.database.read((db) => findLatestReading(db, sam.id));
  expect(reading).toMatchObject({ weightKg: 90.718, takenAt: Date.parse('2025-04-03T12:00') });
});

it('asks again after an answer that leaves no valid row', async () => {
  await chooseFile({ text: 'Date,Weight\n2025-03-17,200' });
  await answerQuestion(/Stones/);
  await screen.findByText('No readings to import');
  await pressButton('Change');
  expect(await screen.findByText('Which unit is this file in?')).toBeOnTheScreen();
});

it('says how many readings were already there', async () => {
  await addManualReading(context, sam, { takenAt: Date.parse('2025-03-17T12:00'), weightKg: 81 });
  await chooseFile({ text: ONE_PERSON });
  await confirmImport();
  expect(screen.getByText('Skipped 1 reading that you already had.')).toBeOnTheScreen();
});

it('returns to the preview with a message when saving fails', async () => {
  await chooseFile({ text: ONE_PERSON });
  context.sqlite.onStatement = (sql) => {
    if (sql.startsWith('insert')) throw new Error('Disk full');
  };
  await pressButton('Import 2 readings');
  expect(await screen.findByText(/^Couldn’t import/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 readings' })).toBeEnabled();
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
  ['No “Weight” column', { text: 'Date,Steps' }],
  ['This file is too large', { sizeBytes: 30_000_000 }],
])('explains an unusable file: %s', async (title, file) => {
  await chooseFile(file);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
