import { useMemo, useState } from 'react';

import type { EpochDay } from '@/domain/time/localTime';
import { getTrendPeriod, type RangeDayCount, type TrendPeriod } from '@/domain/trend/trendPeriod';

interface TrendPeriodState {
  period: TrendPeriod;
  /** Shows the latest period of that length. */
  selectRange(dayCount: RangeDayCount): void;
  /** Shows the period that contains `day`. Null shows the latest. */
  showDay(day: EpochDay | null): void;
}

export function useTrendPeriod(lastDay: EpochDay): TrendPeriodState {
  const [dayCount, setDayCount] = useState<RangeDayCount>(30);
  const [visibleDay, setVisibleDay] = useState<EpochDay | null>(null);
  const period = useMemo(
    () => getTrendPeriod(dayCount, lastDay, visibleDay ?? lastDay),
    [dayCount, lastDay, visibleDay],
  );

  function selectRange(selectedDayCount: RangeDayCount): void {
    setDayCount(selectedDayCount);
    setVisibleDay(null);
  }

  return { period, selectRange, showDay: setVisibleDay };
}
