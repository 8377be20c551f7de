import type { ReactElement } from 'react';

import { type Statistic, StatisticTiles } from '@/components/metrics/StatisticTiles';
import { formatShortDay } from '@/domain/dateFormat';
import type { Goal } from '@/domain/goal/goal';
import { getLocalDay } from '@/domain/localTime';
import { getQuantity } from '@/domain/quantity';
import type { Reading } from '@/domain/reading';
import { usePlatform } from '@/hooks/usePlatform';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { getLocalInstant } from '@/platform/clock';

import { ForecastCard } from './ForecastCard';
import { GoalProgressCard } from './GoalProgressCard';

export function GoalOverview({ goal }: { goal: Goal }): ReactElement {
  const { clock } = usePlatform();
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const goalSetDay = getLocalDay(getLocalInstant(clock, goal.goalSetAt));

  function createStatistic(label: string, reading: Reading | null): Statistic {
    return {
      label,
      quantity: getQuantity('weightKg', reading?.weightKg ?? null, massUnit),
      caption: reading ? formatShortDay(getLocalDay(reading), today) : 'Next weigh-in',
    };
  }

  return (
    <>
      <GoalProgressCard goal={goal} />
      <StatisticTiles
        statistics={[
          createStatistic('Start', goal.startReading),
          createStatistic('Current', goal.latestReading),
          {
            label: 'Target',
            quantity: getQuantity('weightKg', goal.targetWeightKg, massUnit),
            caption: `Set ${formatShortDay(goalSetDay, today)}`,
          },
        ]}
      />
      {goal.forecast && <ForecastCard forecast={goal.forecast} />}
    </>
  );
}
