import type { ReactElement } from 'react';

import { QuantityText } from '@/components/metrics/QuantityText';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import {
  formatArrivalDay,
  type GoalForecast,
  MIN_PACE_READING_DAYS,
  MIN_PACE_SPAN_DAYS,
  PACE_DAY_COUNT,
} from '@/domain/goal/goalForecast';
import { getPaceQuantity } from '@/domain/goal/goalText';
import type { EpochDay } from '@/domain/time/localTime';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

/** The weekly pace, and the arrival date or the reason that there is none. */
export function ForecastCard({ forecast }: { forecast: GoalForecast }): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  return (
    <ListCard>
      {forecast.status !== 'insufficientData' && (
        <ListRow
          leading={<IconBadge icon="speedometer" />}
          title="Weekly pace"
          subtitle={`Over the last ${PACE_DAY_COUNT} days`}
          trailing={
            <QuantityText
              quantity={getPaceQuantity(forecast.weeklyChangeKg, massUnit)}
              variant="numberSmall"
              color={forecast.status === 'approaching' ? 'success' : 'foreground'}
            />
          }
        />
      )}
      <ListRow leading={<IconBadge icon="flag" />} {...describeArrival(forecast, today)} />
    </ListCard>
  );
}

function describeArrival(
  forecast: GoalForecast,
  today: EpochDay,
): Pick<ListRowProps, 'title' | 'subtitle'> {
  switch (forecast.status) {
    case 'approaching':
      return {
        title: `Arriving around ${formatArrivalDay(forecast.arrivalDay, today)}`,
        subtitle: 'An estimate, if this pace holds',
      };
    case 'distant':
      return { title: 'Heading the right way', subtitle: 'It’s too far off for a date just yet' };
    case 'steady':
    case 'diverging':
      return {
        title: forecast.status === 'steady' ? 'Holding steady' : 'No date just now',
        subtitle: 'A date appears when your weight heads towards the target',
      };
    case 'insufficientData':
      return {
        title: 'Your pace is on its way',
        subtitle: `It needs weigh-ins on ${MIN_PACE_READING_DAYS} days, spread over at least ${MIN_PACE_SPAN_DAYS} of the last ${PACE_DAY_COUNT}`,
      };
  }
}
