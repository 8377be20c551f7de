import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addYears, subMonths } from 'date-fns';

import { countReadings, findReading } from '@/db/readingQueries';
import { members } from '@/db/schema/members';
import { runAnimationFramesInAct } from '@testing/animationFrames';
import { TEST_TIME } from '@testing/FakeClock';
import { renderScreen } from '@testing/renderScreen';
import { startRestore } from '@testing/startRestore';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { HistoryScreen } from './HistoryScreen';

let context, sam, maya;
const findRows = () => screen.findAllByTestId('history-row');
const countReadingsOf = ({ id }) => context.database.read((db) => countReadings(db, id));
const addPastReading = (monthCount, weightKg) =>
  addScaleReading(context, sam, { weightKg, takenAt: subMonths(TEST_TIME, monthCount).getTime() });

/** Presses the last match, which is the one in the dialog when a dialog is open. */
async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

beforeAll(runAnimationFramesInAct);

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  maya = await addMember(context, { name: 'Maya' });
});

it('offers an import while there are no readings', async () => {
  const { openedRoutes } = await renderScreen(context, HistoryScreen);
  await pressButton('Import from another app');
  expect(openedRoutes).toMatchObject([{ name: 'CsvImport' }]);
});

it('does not look empty during a restore', async () => {
  await startRestore(context, sam);
  await renderScreen(context, HistoryScreen);
  expect(await screen.findByText('Still restoring')).toBeOnTheScreen();
});

it('opens a reading', async () => {
  const { id } = await addScaleReading(context, sam);
  const { openedRoutes } = await renderScreen(context, HistoryScreen);
  await userEvent.press((await findRows())[0]);
  expect(openedRoutes).toMatchObject([{ name: 'ReadingDetail', params: { readingId: id } }]);
});

it("shows a month's average and its change from the month before", async () => {
  await addPastReading(1, 77);
  await addPastReading(0, 76.4);
  await renderScreen(context, HistoryScreen);
  const [header] = await screen.findAllByTestId('month-header');
  expect(header).toHaveTextContent(/Average 76\.4 kg−0\.6$/);
});

it('goes to a month six years ago in three taps', async () => {
  for (let monthCount = 0; monthCount < 70; monthCount++) await addPastReading(monthCount, 80);
  await addPastReading(70, 97.6);
  await renderScreen(context, HistoryScreen);
  await pressButton('Go to a month: January 2027');
  await userEvent.press(await screen.findByRole('radio', { name: '2021' }));
  await pressButton('March 2021, average 97.6 kg');
  expect(await screen.findByLabelText('Mar 8, 2021')).toBeOnTheScreen();
});

it('corrects the date of a scale reading from the future', async () => {
  const { id } = await addScaleReading(context, sam, { takenAt: addYears(TEST_TIME, 1).getTime() });
  await renderScreen(context, HistoryScreen);
  await pressButton('Correct date');
  await pressButton('Save date');
  await screen.findByText('Date corrected');
  expect(await context.database.read((db) => findReading(db, id))).toMatchObject({
    takenAt: TEST_TIME,
  });
});

it('shows no weight for a member who hides their numbers', async () => {
  await addScaleReading(context, sam);
  await context.database.write('user', (db) => db.update(members).set({ hidesNumbers: true }));
  await renderScreen(context, HistoryScreen);
  await screen.findByText('Show my numbers');
  expect(screen.queryByText(/76\.4/)).toBeNull();
});

it("hides an unconfirmed weight that could be a hidden member's", async () => {
  const leo = await addMember(context, { name: 'Leo', hidesNumbers: true });
  await addScaleReading(context, leo, { takenAt: TEST_TIME - 1 });
  await addScaleReading(context, sam, { needsConfirmation: true });
  await renderScreen(context, HistoryScreen);
  await findRows();
  expect(screen.queryByText(/76\.4/)).toBeNull();
});

describe('with two of three readings selected', () => {
  beforeEach(async () => {
    for (const weightKg of [70, 71, 72]) await addPastReading(0, weightKg);
    await renderScreen(context, HistoryScreen);
    await pressButton('Select readings');
    for (const row of (await findRows()).slice(0, 2)) await userEvent.press(row);
  });

  async function deleteSelection() {
    await pressButton('Delete');
    await screen.findByText('Delete 2 readings?');
    await pressButton('Delete');
    await screen.findByText('2 readings deleted');
  }

  it('deselects a reading on a second tap', async () => {
    await userEvent.press((await findRows())[0]);
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('moves them', async () => {
    await pressButton('Move to…');
    await pressButton('Move to Maya');
    await screen.findByText('2 readings moved to Maya');
    expect([await countReadingsOf(sam), await countReadingsOf(maya)]).toEqual([1, 2]);
  });

  it('deletes them', async () => {
    await deleteSelection();
    await waitFor(() => expect(screen.getAllByTestId('history-row')).toHaveLength(1));
  });

  it('restores them on Undo', async () => {
    await deleteSelection();
    await pressButton('Undo');
    await screen.findByText('2 readings restored');
    expect(await countReadingsOf(sam)).toBe(3);
  });

  it('restores them on Retry after Undo has failed', async () => {
    await deleteSelection();
    context.sqlite.onStatement = (sql) => {
      if (sql.startsWith('insert into "readings"')) throw new Error('disk full');
    };
    await pressButton('Undo');
    await screen.findByText('Couldn’t undo the delete.');
    expect(context.loggedErrors.splice(0)).toHaveLength(1);

    context.sqlite.onStatement = () => {};
    await pressButton('Retry');
    await screen.findByText('2 readings restored');
    expect(await countReadingsOf(sam)).toBe(3);
  });
});

it('starts a selection on a long press', async () => {
  await addScaleReading(context, sam);
  await renderScreen(context, HistoryScreen);
  fireEvent((await findRows())[0], 'longPress');
  expect(await screen.findByRole('checkbox')).toBeChecked();
});
