import type { ReactElement } from 'react';

import { type Statistic, StatisticTiles } from '@/components/metrics/StatisticTiles';
import { isDaily, type Trend } from '@/domain/trend/trend';
import { getDeltaQuantity, getQuantity } from '@/domain/units/quantity';
import { toDisplayValue } from '@/domain/units/units';
import { useSetting } from '@/hooks/useServices';

/** The period's lowest and highest values, with the average or the AM to PM delta between them. */
export function TrendStatistics({ trend }: { trend: Trend }): ReactElement {
  const massUnit = useSetting('massUnit');
  const { metricKey, series, extent, halfDayDelta } = trend;
  const delta = halfDayDelta === null ? null : toDisplayValue(metricKey, halfDayDelta, massUnit);

  function createStatistic(label: string, value: number | null = null): Statistic {
    return { label, quantity: getQuantity(metricKey, value, massUnit) };
  }

  return (
    <StatisticTiles
      statistics={[
        createStatistic('Lowest', extent?.min),
        isDaily(trend)
          ? createStatistic('Average', series[0]?.average)
          : { label: 'AM to PM', quantity: getDeltaQuantity(metricKey, delta, massUnit) },
        createStatistic('Highest', extent?.max),
      ]}
    />
  );
}
