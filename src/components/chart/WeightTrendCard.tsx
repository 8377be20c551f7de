import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isWithin } from '@/domain/math/interval';
import { METRICS } from '@/domain/metrics/metrics';
import type { DailyWeight } from '@/domain/trend/dailyWeights';
import { buildTrend, createWeightSeries, hasEnoughPoints } from '@/domain/trend/trend';
import { addTrendStates } from '@/domain/trend/trendModel';
import { DEFAULT_PERIOD_CHOICE, getTrendPeriod } from '@/domain/trend/trendPeriod';
import { useToday } from '@/hooks/useToday';

import { NotEnoughData } from './NotEnoughData';
import { PeriodPager } from './PeriodPager';
import { RangePicker } from './RangePicker';
import { TrendChart } from './TrendChart';
import { Card } from '../ui/Card';

/** The date of a friend in another time zone can be this far ahead of this phone's. */
const MAX_DAYS_AHEAD = 2;

/** A read-only chart of a friend's `weights`, which are in calendar order. It omits invalid ones. */
export function WeightTrendCard({ weights }: { weights: DailyWeight[] }): ReactElement {
  const [choice, setChoice] = useState(DEFAULT_PERIOD_CHOICE);
  const phoneDay = useToday();
  const validDays = { min: 0, max: phoneDay + MAX_DAYS_AHEAD };
  const days = addTrendStates(
    weights.filter(
      ({ day, weightKg }) =>
        isWithin(day, validDays) && isWithin(weightKg, METRICS.weightKg.validRange),
    ),
  );
  const today = Math.max(phoneDay, days.at(-1)?.day ?? phoneDay);
  const firstDay = days[0]?.day ?? today;
  const period = getTrendPeriod(choice, { min: firstDay, max: today });
  const series = [createWeightSeries(days.filter(({ day }) => isWithin(day, period)))];
  const trend = buildTrend({ metricKey: 'weightKg', period, today, series });
  const hasEarlierData = firstDay < period.min;
  const emptyMessage = hasEarlierData
    ? 'Try a longer range or an earlier period.'
    : 'The chart appears after weigh-ins on two different days.';

  return (
    <Card>
      <PeriodPager
        trend={trend}
        hasEarlierData={hasEarlierData}
        onChangeEndDay={(endDay) => setChoice({ ...choice, endDay })}
      />
      {hasEnoughPoints(trend) ? (
        <TrendChart trend={trend} />
      ) : (
        <NotEnoughData message={emptyMessage} />
      )}
      <RangePicker
        value={choice.range}
        onChange={(range) => setChoice({ ...choice, range })}
        style={styles.rangePicker}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ rangePicker: { marginTop: 10 } });
