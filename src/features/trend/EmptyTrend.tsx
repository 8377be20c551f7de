import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NotEnoughData } from '@/components/chart/NotEnoughData';
import { Button } from '@/components/ui/Button';
import { ADULT_AGE_YEARS, isMinor, type Member } from '@/domain/members/member';
import { COMPOSITION_KEYS, METRICS } from '@/domain/metrics/metrics';
import type { EpochDay } from '@/domain/time/localTime';
import { listPoints, type Trend } from '@/domain/trend/trend';
import { formatMetric } from '@/domain/units/quantity';
import type { MassUnit } from '@/domain/units/units';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useSetting } from '@/hooks/useServices';

interface EmptyTrendProps {
  member: Member;
  trend: Trend;
  /** The last day with a value of the metric before the period. */
  earlierDay: EpochDay | null;
  onShowDay(day: EpochDay): void;
}

export function EmptyTrend({
  member,
  trend,
  earlierDay,
  onShowDay,
}: EmptyTrendProps): ReactElement {
  const navigation = useNavigation();
  const massUnit = useSetting('massUnit');
  if (useIsRestorePending()) {
    return <NotEnoughData message="The chart appears as your readings are restored." />;
  }
  return (
    <NotEnoughData message={explainMissingData(member, trend, massUnit)}>
      <Button label="Add a reading" icon="add" onPress={() => navigation.navigate('ManualEntry')} />
      {earlierDay !== null && (
        <Button
          label="Show earlier readings"
          variant="tinted"
          onPress={() => onShowDay(earlierDay)}
        />
      )}
    </NotEnoughData>
  );
}

function explainMissingData(member: Member, trend: Trend, massUnit: MassUnit): string {
  const { metricKey, period } = trend;
  const [point] = listPoints(trend);
  if (point) {
    const value = formatMetric(metricKey, point.value, massUnit);
    return `This period has just one day, at ${value}. A reading on another day starts the chart.`;
  }
  if (!COMPOSITION_KEYS.some((key) => key === metricKey)) {
    return 'There are no readings in this period. Two weigh-ins are enough to start the chart.';
  }
  const { label } = METRICS[metricKey];
  return isMinor(member, period.max)
    ? `${label} isn’t estimated for anyone under ${ADULT_AGE_YEARS}. Values entered by hand appear here.`
    : `${label} has no values in this period. Step on the scale with bare feet, or enter it by hand.`;
}
