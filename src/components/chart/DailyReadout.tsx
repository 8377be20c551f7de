import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { clampTo } from '@/domain/math/interval';
import {
  getMethodChange,
  METHOD_CHANGE_LABELS,
  type MethodChange,
} from '@/domain/readings/comparison';
import { formatRelativeDay, formatShortDay, formatTime } from '@/domain/time/dateFormat';
import type { EpochDay, LocalInstant } from '@/domain/time/localTime';
import { findPlottedReading, findPoint, listPoints, type TrendPoint } from '@/domain/trend/trend';
import { formatDuration } from '@/domain/trend/trendPeriod';
import { formatMetric, getQuantity } from '@/domain/units/quantity';
import type { MassUnit } from '@/domain/units/units';
import { useSetting } from '@/hooks/useServices';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { getMaxFontScale } from '@/theme/typography';

import { MAX_HEADER_FONT_SCALE } from './chartStyle';
import type { ReadoutProps } from './readout';
import { ReadoutCaption } from './ReadoutCaption';
import { DeltaText } from '../metrics/DeltaText';
import { QuantityText } from '../metrics/QuantityText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The last point with the change over the period, or the selected point with a link to its reading. */
export function DailyReadout({ trend, store, source }: ReadoutProps): ReactElement | null {
  const massUnit = useSetting('massUnit');
  const { selectedDay } = useStore(store);
  const { fontScale } = useWindowDimensions();
  // Reserves the height of PeriodChange, so that selecting a point does not move the chart.
  const heightScale = clampTo(fontScale, { min: 1, max: getMaxFontScale('numberSmall') });
  const minHeight = MIN_TOUCH_SIZE * heightScale;
  const points = listPoints(trend);
  const selectedPoint = findPoint(points, selectedDay);
  const [firstPoint] = points;
  const point = selectedPoint ?? points.at(-1);
  if (!firstPoint || !point) return null;
  const reading = source && findPlottedReading(source.readings, point);
  const change = { trend, source, from: firstPoint, to: point };
  const methodChange = selectedPoint ? null : findMethodChange(change);

  return (
    <Column>
      <Row justify="space-between" gap={8}>
        <ReadoutCaption>{describePoint(point, reading, trend.today, massUnit)}</ReadoutCaption>
        {methodChange && <ReadoutCaption>{METHOD_CHANGE_LABELS[methodChange]}</ReadoutCaption>}
      </Row>
      <Row justify="space-between" wraps style={[styles.values, { minHeight }]}>
        <QuantityText
          quantity={getQuantity(trend.metricKey, getLeadingValue(point), massUnit)}
          variant="numberLarge"
        />
        {selectedPoint && reading ? (
          <Touchable aria-label="Open reading" onPress={() => source.openReading(reading.id)}>
            <Row gap={2}>
              <Text variant="labelStrong" color="accent">
                Reading
              </Text>
              <Icon name="chevron-forward" size={16} />
            </Row>
          </Touchable>
        ) : (
          <PeriodChange {...change} />
        )}
      </Row>
    </Column>
  );
}

interface PeriodChangeProps extends Omit<ReadoutProps, 'store'> {
  from: TrendPoint;
  to: TrendPoint;
}

function PeriodChange({ trend, source, from, to }: PeriodChangeProps): ReactElement | null {
  if (from === to) return null;
  return (
    <Column accessible align="flex-end">
      <DeltaText
        metricKey={trend.metricKey}
        change={{ from: getLeadingValue(from), to: getLeadingValue(to) }}
        targetWeightKg={source?.member.targetWeightKg ?? null}
        variant="numberSmall"
      />
      <Text
        variant="caption"
        color="foregroundTertiary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        in {formatDuration({ min: from.day, max: to.day })}
      </Text>
    </Column>
  );
}

/** Returns why the two readings are not comparable. Trend weights belong to no single reading. */
function findMethodChange({ trend, source, from, to }: PeriodChangeProps): MethodChange | null {
  if (!source || to.trendKg !== undefined) return null;
  const first = findPlottedReading(source.readings, from);
  const second = findPlottedReading(source.readings, to);
  return first && second ? getMethodChange(source.member, trend.metricKey, first, second) : null;
}

function getLeadingValue({ trendKg, value }: TrendPoint): number {
  return trendKg ?? value;
}

/** Returns "Trend today · scale 84.0 kg" for weight, and "Today, 7:12 AM" for other metrics. */
function describePoint(
  { day, value, trendKg }: TrendPoint,
  instant: LocalInstant | undefined,
  today: EpochDay,
  massUnit: MassUnit,
): string {
  if (trendKg === undefined) {
    const date = formatRelativeDay(day, today);
    return instant ? `${date}, ${formatTime(instant)}` : date;
  }
  const date = day === today ? 'today' : `on ${formatShortDay(day, today)}`;
  return `Trend ${date} · scale ${formatMetric('weightKg', value, massUnit)}`;
}

const styles = StyleSheet.create({ values: { columnGap: 8 } });
