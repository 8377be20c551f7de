import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatDayAndTime } from '@/domain/time/dateFormat';
import { findPlottedReading, findPoint, SERIES_LABELS, type Trend } from '@/domain/trend/trend';
import { getQuantity } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';

import { useSeriesStyles } from './chartStyle';
import type { ReadoutProps } from './readout';
import { ReadoutCaption } from './ReadoutCaption';
import { QuantityText } from '../metrics/QuantityText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The AM and PM averages, or the two readings of the selected day, each of which opens. */
export function HalfDayReadout(props: ReadoutProps): ReactElement {
  return (
    <Row gap={8}>
      {props.trend.series.map((series) => (
        <Column key={series.id} fills>
          <SeriesReadout series={series} {...props} />
        </Column>
      ))}
    </Row>
  );
}

function SeriesReadout({
  trend,
  store,
  source,
  series: { id, points, average },
}: ReadoutProps & { series: Trend['series'][number] }): ReactElement {
  const massUnit = useSetting('massUnit');
  const { selectedDay } = useStore(store);
  const { color } = useSeriesStyles()[id];
  const variant = useIsCompact() || massUnit === 'st' ? 'numberMedium' : 'numberLarge';
  const point = findPoint(points, selectedDay);
  const reading = source && findPlottedReading(source.readings, point);
  const value = selectedDay === null ? average : (point?.value ?? null);

  function getCaption(): string {
    if (reading) return formatDayAndTime(reading, trend.today);
    return selectedDay === null
      ? `${SERIES_LABELS[id]} average`
      : `No ${SERIES_LABELS[id]} reading`;
  }

  const content = (
    <>
      <Row gap={5}>
        <Icon name={id === 'am' ? 'sunny' : 'moon'} color={color} size={14} />
        <ReadoutCaption>{getCaption()}</ReadoutCaption>
      </Row>
      <Row gap={2}>
        <QuantityText quantity={getQuantity(trend.metricKey, value, massUnit)} variant={variant} />
        {reading && <Icon name="chevron-forward" size={16} />}
      </Row>
    </>
  );
  if (!reading) return content;
  return (
    <Touchable accessibilityHint="Opens the reading" onPress={() => source.openReading(reading.id)}>
      {content}
    </Touchable>
  );
}
