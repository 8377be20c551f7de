import { type ReactElement, useMemo } from 'react';

import type { DailyWeight } from '@/domain/trend/dailyWeights';
import { buildWeightTrend, hasEnoughPoints } from '@/domain/trend/trend';
import { useToday } from '@/hooks/useToday';
import { CARD_GAP } from '@/theme/layout';

import { NotEnoughData } from './NotEnoughData';
import { PeriodPager } from './PeriodPager';
import { RangePicker } from './RangePicker';
import { TrendChart } from './TrendChart';
import { useTrendPeriod } from './useTrendPeriod';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';

/** A read-only chart of `weights`, which are oldest first, with its own range picker. */
export function WeightTrendCard({ weights }: { weights: DailyWeight[] }): ReactElement {
  // The date of a friend in another time zone can be ahead of this phone's.
  const lastDay = Math.max(useToday(), weights.at(-1)?.day ?? 0);
  const { period, selectRange, showDay } = useTrendPeriod(lastDay);
  const trend = useMemo(() => buildWeightTrend(weights, period), [period, weights]);
  const hasEarlierData = weights.some(({ day }) => day < period.min);
  const emptyMessage = hasEarlierData
    ? 'Try a longer range or an earlier period.'
    : 'The chart appears after weigh-ins on two different days.';

  return (
    <Column gap={CARD_GAP}>
      <RangePicker value={period.dayCount} onChange={selectRange} />
      <Card>
        <PeriodPager period={period} hasEarlierData={hasEarlierData} onShowDay={showDay} />
        {hasEnoughPoints(trend) ? (
          <TrendChart trend={trend} targetWeightKg={null} />
        ) : (
          <NotEnoughData message={emptyMessage} />
        )}
      </Card>
    </Column>
  );
}
