import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getCalibrationOffset } from '@/domain/composition/calibration';
import { formatOffset, getImpedanceQuantity } from '@/domain/composition/estimateFormat';
import {
  describeDxaDifference,
  getDxaDifference,
  getLikelyDxaRange,
} from '@/domain/composition/formulaError';
import type { Member } from '@/domain/members/member';
import { calculateScaleValues, type Reading } from '@/domain/readings/reading';
import { formatShortDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { formatMetric, formatQuantity, getQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { ErrorGauge } from './ErrorGauge';

interface EstimateCardProps {
  member: Member;
  /** The member's latest reading with an impedance. */
  reading: Reading | null;
}

/** What the member's formula gives for `reading`, and how far off that is likely to be. */
export function EstimateCard({ member, reading }: EstimateCardProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const fatPct = reading && calculateScaleValues(member, reading).fatPct;

  if (!reading?.impedanceOhm || fatPct === null) {
    return (
      <Card isLeading gap={6}>
        <Text role="heading" variant="title">
          No estimate yet
        </Text>
        <Text variant="callout" color="foregroundSecondary">
          Step on the scale with bare feet to see what each formula gives.{' '}
          {describeAccuracy(member)}
        </Text>
      </Card>
    );
  }

  const day = getLocalDay(reading);
  const difference = getDxaDifference(member);
  const likelyRange = difference && getLikelyDxaRange(fatPct, difference);
  const weight = formatMetric('weightKg', reading.weightKg, massUnit);
  return (
    <Card testID="estimate-card" isLeading gap={8} style={styles.card}>
      <Row justify="space-between" wraps style={styles.header}>
        <Text role="heading" variant="overline" color="foregroundSecondary">
          {day === today ? 'Body fat today' : `Body fat, ${formatShortDay(day, today)}`}
        </Text>
        <Text variant="caption" color="foregroundSecondary">
          Measured: {weight}, {formatQuantity(getImpedanceQuantity(reading.impedanceOhm))}
        </Text>
      </Row>
      <QuantityText quantity={getQuantity('fatPct', fatPct, massUnit)} variant="numberXLarge" />
      <ErrorGauge fatPct={fatPct} likelyRange={likelyRange} />
      <Text variant="callout" color="foregroundSecondary" style={styles.accuracy}>
        {describeAccuracy(member)}
        {likelyRange && (
          <>
            {' For you, that is '}
            <Text variant="labelStrong">{`${likelyRange.min}\u00a0to\u00a0${likelyRange.max}%`}</Text>
            .
          </>
        )}
      </Text>
    </Card>
  );
}

function describeAccuracy(member: Member): string {
  const difference = getDxaDifference(member);
  if (difference) return describeDxaDifference(difference, member.sex);
  const offsetPct = getCalibrationOffset(member);
  return offsetPct === null
    ? 'Closer than Standard for elite athletes, but further off for gym-trained men. For most people it reads far too low.'
    : `Moved by ${formatOffset(offsetPct)} to match your scan. That corrects the level, not the trend.`;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  header: { columnGap: 8, marginBottom: -8 },
  /** Three lines, so that the list below stays in place when the formula changes. */
  accuracy: { minHeight: 57 },
});
