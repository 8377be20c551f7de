import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  type BodyProfile,
  getReferenceRanges,
  matchReferenceRange,
  type ReferenceRange,
} from '@/domain/composition/referenceRanges';
import { ADULT_AGE_YEARS } from '@/domain/members/member';
import { getMetricExplanation } from '@/domain/metrics/metricExplanations';
import { type MetricKey, METRICS } from '@/domain/metrics/metrics';
import { formatMetric } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { RADIUS } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { RANGE_COLORS } from './RangeGauge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface MetricGuideProps {
  metricKey: MetricKey;
  /** The value whose range is highlighted. */
  value: number | null;
  profile: BodyProfile;
  memberName: string;
  /** Adds a link to the Estimates screen to an adult's body fat. */
  onOpenEstimates?(): void;
}

/** The member's reference ranges for a metric, and its explanation in plain words. */
export function MetricGuide(props: MetricGuideProps): ReactElement {
  const { metricKey, profile, onOpenEstimates } = props;
  const { definition, influences, reliability } = getMetricExplanation(metricKey, profile.ageYears);
  const hasFormula = metricKey === 'fatPct' && profile.ageYears >= ADULT_AGE_YEARS;
  return (
    <Column gap={14}>
      <Text color="foregroundSecondary">{definition}</Text>
      <RangeTable {...props} />
      <Paragraph title="What moves it" text={influences} />
      <Paragraph title="How far to trust it" text={reliability} />
      {hasFormula && onOpenEstimates && (
        <Button
          label="Formula and accuracy"
          icon="options-outline"
          variant="tinted"
          isSmall
          onPress={onOpenEstimates}
        />
      )}
    </Column>
  );
}

function Paragraph({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Column gap={2}>
      <Text variant="labelStrong">{title}</Text>
      <Text variant="callout" color="foregroundSecondary">
        {text}
      </Text>
    </Column>
  );
}

function RangeTable({
  metricKey,
  value,
  profile,
  memberName,
}: MetricGuideProps): ReactElement | null {
  const massUnit = useSetting('massUnit');
  const { getTint } = useTheme();
  const ranges = getReferenceRanges(metricKey, profile);
  const matchedLabel = matchReferenceRange(metricKey, value, profile)?.range.label;
  if (ranges.length === 0) return null;

  function formatBounds({ min, max }: ReferenceRange, index: number): string {
    const formatBound = (bound: number): string => formatMetric(metricKey, bound, massUnit);
    if (index === ranges.length - 1) return `${formatBound(min)} and above`;
    if (index === 0) return `Below ${formatBound(max)}`;
    const displayStep = 10 ** -METRICS[metricKey].precision;
    return `${formatBound(min)} to ${formatBound(max - displayStep)}`;
  }

  return (
    <Column gap={2}>
      <Text variant="labelStrong">Ranges for {memberName}</Text>
      {ranges.map((range, index) => {
        const isMatched = range.label === matchedLabel;
        const color = RANGE_COLORS[range.level];
        return (
          <Row
            key={range.label}
            accessible
            aria-selected={isMatched}
            gap={8}
            style={[styles.range, isMatched && getTint(color)]}
          >
            <Icon name={isMatched ? 'radio-button-on' : 'ellipse'} color={color} size={12} />
            <Text variant={isMatched ? 'labelStrong' : 'callout'} style={styles.rangeLabel}>
              {range.label}
            </Text>
            <Text variant="callout" color="foregroundSecondary">
              {formatBounds(range, index)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  range: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  rangeLabel: { flexGrow: 1 },
});
