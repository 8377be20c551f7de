import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { findReading } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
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

async function renderDetail({ id }) {
  const detail = await renderScreen(context, ReadingDetailScreen, { readingId: id });
  await screen.findByText('Compared with');
  return detail;
}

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
  await context.database.write('sync', (db) => db.update(readings).set({ syncState: 'failed' }));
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
