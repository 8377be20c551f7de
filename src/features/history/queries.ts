import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { type EpochDay, getFirstDayOfMonth } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { useToday } from '@/hooks/useToday';
import { type History, loadHistory, type PageCache } from '@/services/readings/loadHistory';
import { loadReadingDetail, type ReadingDetail } from '@/services/readings/loadReadingDetail';

/** The day at which a list opens. Each jump has a new `id`, which the list uses as its key. */
interface Jump {
  id: number;
  day: EpochDay;
}

interface HistoryPager {
  query: UseQueryResult<History & { jump: Jump | null }>;
  jumpTo(day: EpochDay): void;
  loadOlderPages(): void;
  loadNewerPages(): void;
}

/** Loads the member's history around `initialDay`, and further months on request. */
export function useHistory(memberId: string, initialDay: EpochDay): HistoryPager {
  const { clock } = usePlatform();
  const today = useToday();
  const [cache] = useState<PageCache>(() => new Map());
  const [oldestMonth, setOldestMonth] = useState(getFirstDayOfMonth(initialDay));
  const [newestMonth, setNewestMonth] = useState(oldestMonth);
  const months = { min: oldestMonth, max: newestMonth };
  const [jump, setJump] = useState<Jump | null>(null);
  // The data includes `jump`, so that the list is replaced only once the new months have loaded.
  const query = useDatabaseQuery(
    ['history', memberId, months, jump, today],
    [readings],
    async (db) => ({
      ...(await loadHistory(db, { memberId, months, now: clock.getTime() }, cache)),
      jump,
    }),
    { keepsPreviousData: true },
  );
  const loadedMonths = query.data && !query.isPlaceholderData ? query.data.loadedMonths : months;

  return {
    query,
    jumpTo(day) {
      setOldestMonth(getFirstDayOfMonth(day));
      setNewestMonth(getFirstDayOfMonth(day));
      setJump({ id: (jump?.id ?? 0) + 1, day });
    },
    loadOlderPages: () => setOldestMonth(loadedMonths.min),
    loadNewerPages: () => setNewestMonth(loadedMonths.max),
  };
}

/** The data is null once the reading is deleted. */
export function useReadingDetail(
  readingId: string,
  baselineId: string | null,
): UseQueryResult<ReadingDetail | null> {
  const { clock } = usePlatform();
  return useDatabaseQuery(
    ['readingDetail', readingId, baselineId, useToday()],
    [members, readings],
    (db) => loadReadingDetail(db, { readingId, baselineId, now: clock.getTime() }),
    { keepsPreviousData: true },
  );
}
