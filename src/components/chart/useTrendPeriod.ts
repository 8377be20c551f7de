import { useMemo, useState } from 'react';

import type { EpochDay } from '@/domain/localTime';
import { getTrendPeriod, type RangeDayCount, type TrendPeriod } from '@/domain/trend/trendPeriod';
import { useToday } from '@/hooks/useToday';

interface TrendPeriodState {
  period: TrendPeriod;
  /** Shows the period of that length that ends today. */
  selectRange(dayCount: RangeDayCount): void;
  /** Shows the period that contains `day`. Null follows today. */
  showDay(day: EpochDay | null): void;
}

export function useTrendPeriod(): TrendPeriodState {
  const today = useToday();
  const [dayCount, setDayCount] = useState<RangeDayCount>(30);
  const [visibleDay, setVisibleDay] = useState<EpochDay | null>(null);
  const period = useMemo(
    () => getTrendPeriod(dayCount, today, visibleDay ?? today),
    [dayCount, today, visibleDay],
  );

  function selectRange(selectedDayCount: RangeDayCount): void {
    setDayCount(selectedDayCount);
    setVisibleDay(null);
  }

  return { period, selectRange, showDay: setVisibleDay };
}
