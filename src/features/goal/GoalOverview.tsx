import type { ReactElement } from 'react';

import { type Statistic, StatisticTiles } from '@/components/metrics/StatisticTiles';
import type { Goal } from '@/domain/goal/goal';
import type { Reading } from '@/domain/readings/reading';
import { formatShortDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { getQuantity } from '@/domain/units/quantity';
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
