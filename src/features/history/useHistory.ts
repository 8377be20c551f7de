import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ReadingCursor } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
import type { HistoryEntry } from '@/domain/readings/history';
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
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: ['history', memberId, firstCursor],
    meta: { tables: [readings] },
    queryFn: ({ pageParam }) => database.read((db) => loadHistoryPage(db, memberId, pageParam)),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    subscribed: isFocused,
  });

  // A commit cancels the page that is loading, and a list reports its end only once. A request
  // therefore stays pending until the last entry changes.
  const lastEntryId = query.data?.at(-1)?.id;
  const [requestedAfterId, setRequestedAfterId] = useState<string>();
  const isRequestPending = isFocused && query.hasNextPage && requestedAfterId === lastEntryId;
  useEffect(() => {
    if (isRequestPending && query.isSuccess && !query.isFetching) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }, [isRequestPending, query]);

  return { query, loadNextPage: () => setRequestedAfterId(lastEntryId) };
}
