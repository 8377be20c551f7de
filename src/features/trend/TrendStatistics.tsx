import type { ReactElement } from 'react';

import { type Statistic, StatisticTiles } from '@/components/metrics/StatisticTiles';
import { getExtent } from '@/domain/math/statistics';
import { calculateDelta } from '@/domain/metrics/delta';
import { calculateAverage, listPoints, type Trend } from '@/domain/trend/trend';
import { getDeltaQuantity, getQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';

/** The lowest and highest plotted values, with their average or the AM to PM delta between them. */
export function TrendStatistics({ trend }: { trend: Trend }): ReactElement {
  const massUnit = useSetting('massUnit');
  const { metricKey } = trend;
  const points = listPoints(trend);
  const { min, max } = getExtent(points.map(({ value }) => value));

  function createStatistic(label: string, value: number | null): Statistic {
    return { label, quantity: getQuantity(metricKey, value, massUnit) };
  }

  function createHalfDayDelta(): Statistic {
    const [from = null, to = null] = trend.series.map((series) => calculateAverage(series.points));
    const delta = calculateDelta(metricKey, { from, to }, massUnit);
    return { label: 'AM to PM', quantity: getDeltaQuantity(metricKey, delta, massUnit) };
  }

  return (
    <StatisticTiles
      statistics={[
        createStatistic('Lowest', min),
        trend.mode === 'daily'
          ? createStatistic('Average', calculateAverage(points))
          : createHalfDayDelta(),
        createStatistic('Highest', max),
      ]}
    />
  );
}
