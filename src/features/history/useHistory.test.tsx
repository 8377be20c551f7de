import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { HISTORY_PAGE_SIZE } from '@/services/readings/loadHistoryPage';
import { TEST_TIME } from '@testing/FakeClock';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { useHistory } from './useHistory';

let context, sam, history;
const commitTransaction = () => context.database.write('sync', async () => {});
const waitForPageCount = (pageCount) =>
  waitFor(() => expect(history.query.data).toHaveLength(pageCount * HISTORY_PAGE_SIZE));

function HistoryProbe() {
  const currentHistory = useHistory(sam.id);
  useEffect(() => {
    history = currentHistory;
  });
  return null;
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  for (let index = 0; index <= 2 * HISTORY_PAGE_SIZE; index++) {
    await addScaleReading(context, sam, { takenAt: TEST_TIME - index });
  }
  await renderScreen(context, HistoryProbe);
  await waitForPageCount(1);
});

it('loads one page for repeated requests at the same end of the list', async () => {
  await act(async () => {
    history.loadNextPage();
    history.loadNextPage();
  });
  await waitForPageCount(2);
  expect(history.query.isFetching).toBe(false);
});

it('loads a page whose query a commit cancels', async () => {
  const commit = commitTransaction();
  act(() => history.loadNextPage());
  await act(() => commit);
  await waitForPageCount(2);
});

it('loads a page that is requested during a refresh', async () => {
  await act(async () => {
    await commitTransaction();
    history.loadNextPage();
  });
  await waitForPageCount(2);
});
