import { useCallback, useEffect, useState } from 'react';

import type { EpochDay } from '@/domain/time/localTime';
import type { Trend } from '@/domain/trend/trend';
import { usePlatform } from '@/hooks/usePlatform';

interface DaySelection {
  selectedDay: EpochDay | null;
  selectDay(day: EpochDay | null): void;
  /** Selects `day`, or clears the selection if it is `day` already. */
  toggleDay(day: EpochDay): void;
}

/** Holds the day under the cursor. Each new day plays a haptic, and a new `trend` clears it. */
export function useDaySelection(trend: Trend): DaySelection {
  const { haptics } = usePlatform();
  const [selectedDay, setSelectedDay] = useState<EpochDay | null>(null);
  const [previousTrend, setPreviousTrend] = useState(trend);
  if (trend !== previousTrend) {
    setPreviousTrend(trend);
    setSelectedDay(null);
  }

  useEffect(() => {
    if (selectedDay !== null) haptics.playSelection();
  }, [haptics, selectedDay]);

  const toggleDay = useCallback(
    (day: EpochDay) => setSelectedDay((currentDay) => (currentDay === day ? null : day)),
    [],
  );
  return { selectedDay, selectDay: setSelectedDay, toggleDay };
}
