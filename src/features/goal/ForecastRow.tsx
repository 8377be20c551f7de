import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { FORECAST_WEEK_COUNT, type WeightForecast } from '@/domain/trend/forecast';
import { MIN_RATE_DAY_COUNT } from '@/domain/trend/weeklyRate';
import { formatMetric, formatNumber } from '@/domain/units/quantity';
import { type MassUnit, toDisplayValue } from '@/domain/units/units';
import { useSetting } from '@/hooks/useServices';

/** The likely range in four weeks, or what it takes to get one. */
export function ForecastRow({ forecast }: { forecast: WeightForecast | null }): ReactElement {
  const massUnit = useSetting('massUnit');
  return forecast ? (
    <ListRow
      badge="analytics-outline"
      title={`In ${FORECAST_WEEK_COUNT} weeks: ${formatRange(forecast, massUnit)}`}
      subtitle="Likely, going by your own readings"
    />
  ) : (
    <ListRow
      badge="analytics-outline"
      title="No forecast yet"
      subtitle={`It takes ${MIN_RATE_DAY_COUNT} recent weigh-ins, spread over two weeks`}
    />
  );
}

/** Returns "81.8 to 84.4 kg". */
function formatRange({ lowKg, highKg }: WeightForecast, massUnit: MassUnit): string {
  const low =
    massUnit === 'st'
      ? formatMetric('weightKg', lowKg, massUnit)
      : formatNumber(toDisplayValue('weightKg', lowKg, massUnit), 1);
  return `${low} to ${formatMetric('weightKg', highKg, massUnit)}`;
}
