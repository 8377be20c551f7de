import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ReadingCursor } from '@/db/readingQueries';
import type { HistoryEntry } from '@/domain/history';
import { useServices } from '@/hooks/useServices';
import { type HistoryPage, loadHistoryPage } from '@/services/readings/loadHistoryPage';

interface History {
  query: UseInfiniteQueryResult<HistoryEntry[]>;
  loadNextPage(): void;
}

function joinPages({ pages }: InfiniteData<HistoryPage>): HistoryEntry[] {
  return pages.flatMap(({ entries }) => entries);
}

/** Pages through the member's readings that are older than `firstCursor`, newest first. */
export function useHistory(memberId: string, firstCursor: ReadingCursor | null = null): History {
  const { database } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['history', memberId, firstCursor],
    queryFn: ({ pageParam }) => database.read((db) => loadHistoryPage(db, memberId, pageParam)),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    subscribed: useIsFocused(),
  });

  async function loadNextPage(): Promise<void> {
    // Fetching a page cancels a running refresh, which would leave the loaded pages outdated.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}
