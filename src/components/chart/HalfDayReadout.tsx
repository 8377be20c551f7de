import type { ReactElement } from 'react';

import { formatDayAndTime } from '@/domain/time/dateFormat';
import type { EpochDay } from '@/domain/time/localTime';
import {
  calculateAverage,
  findPoint,
  SERIES_LABELS,
  type Trend,
  type TrendSeries,
} from '@/domain/trend/trend';
import { getQuantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { useSeriesStyles } from './chartStyle';
import { QuantityText } from '../metrics/QuantityText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface HalfDayReadoutProps {
  trend: Trend;
  selectedDay: EpochDay | null;
}

/** The AM and PM averages, or the two readings of the selected day. */
export function HalfDayReadout({ trend, selectedDay }: HalfDayReadoutProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const seriesStyles = useSeriesStyles();
  const variant = useIsCompact() || massUnit === 'st' ? 'numberMedium' : 'numberLarge';

  function getContent({ id, points }: TrendSeries): { caption: string; value: number | null } {
    const label = SERIES_LABELS[id];
    if (selectedDay === null)
      return { caption: `${label} average`, value: calculateAverage(points) };
    const point = findPoint(points, selectedDay);
    if (!point?.instant) return { caption: `No ${label} reading`, value: null };
    return { caption: formatDayAndTime(point.instant, today), value: point.value };
  }

  return (
    <Row gap={8}>
      {trend.series.map((series) => {
        const { caption, value } = getContent(series);
        const icon = series.id === 'am' ? 'sunny' : 'moon';
        return (
          <Column key={series.id} fills>
            <Row gap={5}>
              <Icon name={icon} color={seriesStyles[series.id].color} size={14} />
              {/* A second line would move the chart under the finger. */}
              <Text
                variant="caption"
                color="foregroundSecondary"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {caption}
              </Text>
            </Row>
            <QuantityText
              quantity={getQuantity(trend.metricKey, value, massUnit)}
              variant={variant}
            />
          </Column>
        );
      })}
    </Row>
  );
}
