import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { findReading } from '@/db/readingQueries';
import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { runAnimationFramesInAct } from '@testing/animationFrames';
import { TEST_TIME } from '@testing/FakeClock';
import { renderScreen } from '@testing/renderScreen';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { ReadingDetailScreen } from './ReadingDetailScreen';

let context, sam;
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const updateRows = (table, columns) =>
  context.database.write('sync', (db) => db.update(table).set(columns));
const addPastReading = (dayCount, weightKg) =>
  addScaleReading(context, sam, { weightKg, takenAt: TEST_TIME - dayCount * millisecondsInDay });

async function renderDetail({ id }) {
  const detail = await renderScreen(context, ReadingDetailScreen, { readingId: id });
  await screen.findByText('Compared with');
  return detail;
}

beforeAll(runAnimationFramesInAct);

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
});

it('compares with the previous reading by default', async () => {
  await addScaleReading(context, sam, { weightKg: 77, takenAt: TEST_TIME - 1 });
  await renderDetail(await addScaleReading(context, sam));
  await waitFor(() =>
    expect(screen.getByTestId('metric-row-weightKg')).toHaveTextContent(/−0\.6$/),
  );
});

it("shows the other reading's value beside this one's", async () => {
  await addPastReading(1, 77);
  await renderDetail(await addScaleReading(context, sam));
  expect(screen.getByTestId('metric-row-weightKg')).toHaveTextContent(/77\.076\.4kg/);
});

it("shows the other reading's time", async () => {
  await addPastReading(0.5, 77);
  await renderDetail(await addScaleReading(context, sam));
  expect(screen.getByText(/7:12\sPM/)).toBeOnTheScreen();
});

it.each([
  ['First reading', /−13\.6/],
  ['Goal start', /−3\.6/],
])('compares with the shortcut %s', async (shortcut, expectedDelta) => {
  await addPastReading(900, 90);
  const { takenAt } = await addPastReading(100, 80);
  await addPastReading(1, 77);
  await updateRows(members, { targetWeightKg: 70, goalSetAt: takenAt, goalDirection: 'lose' });
  await renderDetail(await addScaleReading(context, sam));
  await pressButton(/^Compared with/);
  await pressButton(shortcut);
  await waitFor(() => expect(screen.getByTestId('weight-card')).toHaveTextContent(expectedDelta));
});

it('says when the compared readings come from different sources', async () => {
  await addPastReading(1, 77);
  await renderDetail(await addManualReading(context, sam));
  expect(screen.getByText('Different source')).toBeOnTheScreen();
});

it('says when the compared readings come from different formulas', async () => {
  await addPastReading(1, 77);
  await renderDetail(await addScaleReading(context, { ...sam, formula: 'athlete' }));
  expect(screen.getByText('Formula changed')).toBeOnTheScreen();
});

it('labels an imported reading', async () => {
  const reading = await addManualReading(context, sam);
  await updateRows(readings, { importSource: 'file' });
  await renderDetail(reading);
  expect(screen.getByText('Imported')).toBeOnTheScreen();
});

it('adds a note to a scale reading', async () => {
  await renderDetail(await addScaleReading(context, sam));
  await pressButton('Add a note');
  await userEvent.paste(screen.getByLabelText('Note'), 'After a run');
  await pressButton('Save note');
  expect(await screen.findByRole('button', { name: 'Edit note: After a run' })).toBeOnTheScreen();
});

it('asks before it drops a typed note', async () => {
  await renderDetail(await addScaleReading(context, sam));
  await pressButton('Add a note');
  await userEvent.paste(screen.getByLabelText('Note'), 'After a run');
  await pressButton('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('shows no weight for a member who hides their numbers', async () => {
  const { id } = await addScaleReading(context, sam);
  await updateRows(members, { hidesNumbers: true });
  await renderScreen(context, ReadingDetailScreen, { readingId: id });
  await pressButton('Delete reading');
  await screen.findByText('Delete this reading?');
  expect(screen.queryByText(/76\.4/)).toBeNull();
});

it('offers Edit for a manual reading', async () => {
  await renderDetail(await addManualReading(context, sam));
  expect(screen.getByText('Edit reading')).toBeOnTheScreen();
});

it('offers no Edit for a scale reading', async () => {
  await renderDetail(await addScaleReading(context, sam));
  expect(screen.queryByText('Edit reading')).toBeNull();
});

it("explains a metric with the member's ranges", async () => {
  await renderDetail(await addScaleReading(context, sam));
  await userEvent.press(screen.getByTestId('metric-row-fatPct'));
  expect(screen.getByText('8.0% to 19.9%')).toBeOnTheScreen();
});

it('labels an unconfirmed reading', async () => {
  await renderDetail(await addScaleReading(context, sam, { needsConfirmation: true }));
  expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
});

it('queues a failed reading again on Retry', async () => {
  const reading = await addScaleReading(context, sam);
  await updateRows(readings, { syncState: 'failed' });
  await renderDetail(reading);
  await pressButton('Retry');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it.each([
  ['Delete', false],
  ['Cancel', true],
])('after %s in the confirmation, the reading exists: %s', async (answer, isKept) => {
  const reading = await addScaleReading(context, sam);
  await renderDetail(reading);
  await pressButton('Delete reading');
  await pressButton(answer);
  expect(await context.database.read((db) => findReading(db, reading.id))).toEqual(
    isKept ? reading : null,
  );
});

it('says so when the reading no longer exists', async () => {
  await renderScreen(context, ReadingDetailScreen, { readingId: 'deleted' });
  expect(await screen.findByText('This reading is gone')).toBeOnTheScreen();
});
