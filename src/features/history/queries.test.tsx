import { act, waitFor } from '@testing-library/react-native';
import { subMonths } from 'date-fns';
import { eq } from 'drizzle-orm';
import { useEffect } from 'react';

import { readings } from '@/db/schema/readings';
import { upsertReadings } from '@/db/upsertReadings';
import { useToday } from '@/hooks/useToday';
import { TEST_TIME } from '@testing/FakeClock';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { useHistory } from './queries';

const PAGE_COUNT = 100;
const PAGE_STATEMENT = /^select "id", "taken_at", .* from "readings"/;

let context, sam, history;
const countPages = () => history.query.data.items.filter(({ type }) => type === 'month').length;

function HistoryProbe() {
  const currentHistory = useHistory(sam.id, useToday());
  useEffect(() => {
    history = { ...currentHistory, isFetching: currentHistory.query.isFetching };
  });
  return null;
}

async function runAndWaitForQuery(runAction) {
  const result = await act(async () => runAction());
  await waitFor(() => expect(history.isFetching).toBe(false));
  return result;
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  for (let index = 0; index < PAGE_COUNT; index++) {
    await addScaleReading(context, sam, { takenAt: subMonths(TEST_TIME, index).getTime() });
  }
  await renderScreen(context, HistoryProbe);
  await waitFor(() => expect(countPages()).toBe(31));
});

it('loads one margin for repeated requests at the same end of the list', async () => {
  await runAndWaitForQuery(() => {
    history.loadOlderPages();
    history.loadOlderPages();
  });
  expect(countPages()).toBe(61);
});

it('loads the pages whose query a commit interrupts', async () => {
  await runAndWaitForQuery(() => {
    history.loadOlderPages();
    return addScaleReading(context, sam);
  });
  expect(countPages()).toBe(61);
});

it('rereads 3 of 100 pages for a save, its acknowledgement and its download', async () => {
  while (countPages() < PAGE_COUNT) await runAndWaitForQuery(history.loadOlderPages);
  const statements = [];
  context.sqlite.onStatement = (sql) => statements.push(sql);
  const waitForFirstRow = (fields) =>
    waitFor(() => expect(history.query.data.items[1].reading).toMatchObject(fields));
  const commitSync = (runQueries) => act(() => context.database.write('sync', runQueries));

  const reading = await act(() => addScaleReading(context, sam));
  await waitForFirstRow({ id: reading.id });
  await commitSync((db) =>
    db.update(readings).set({ syncState: 'synced' }).where(eq(readings.id, reading.id)),
  );
  await waitForFirstRow({ syncState: 'synced' });
  await commitSync((db) => upsertReadings(db, [{ ...reading, note: 'Downloaded' }]));
  await waitForFirstRow({ note: 'Downloaded' });

  expect(statements.filter((sql) => PAGE_STATEMENT.test(sql))).toHaveLength(3);
});
