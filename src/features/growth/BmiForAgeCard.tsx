import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import {
  getBmiForAge,
  GROWTH_LEVEL_LABELS,
  type BmiForAge,
  MIN_CURVE_AGE_YEARS,
} from '@/domain/growth/bmiForAge';
import { buildGrowthChart } from '@/domain/growth/growthChart';
import { formatPercentile } from '@/domain/growth/growthText';
import { isMinor, type Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import { getLocalDay } from '@/domain/time/localTime';

import { GrowthChartView } from './GrowthChartView';
import { useEarlierMonthlySamples } from './queries';

interface BmiForAgeCardProps {
  member: Member;
  reading: Reading;
}

/** A child's path up to `reading` on the CDC's curves. Renders nothing for an adult's reading. */
export function BmiForAgeCard({ member, reading }: BmiForAgeCardProps): ReactElement | null {
  if (!isMinor(member, getLocalDay(reading))) return null;
  const bmiForAge = getBmiForAge(member, reading);
  const percentileText = bmiForAge && formatPercentile(bmiForAge);

  return (
    <Card testID="bmi-for-age" gap={8} style={styles.card}>
      <Row justify="space-between" wraps>
        <Text role="heading" variant="overline" color="foregroundSecondary">
          BMI for age
        </Text>
        {percentileText && (
          <QuantityText
            quantity={[{ amount: percentileText, unit: 'percentile' }]}
            variant="numberMedium"
          />
        )}
      </Row>
      {percentileText && (
        <GrowthPath member={member} reading={reading} percentileText={percentileText} />
      )}
      <Text variant="callout" color="foregroundSecondary">
        {getExplanation(member, bmiForAge)}
      </Text>
    </Card>
  );
}

function GrowthPath({
  member,
  reading,
  percentileText,
}: BmiForAgeCardProps & { percentileText: string }): ReactElement {
  const { data: earlierSamples = [], isError, refetch } = useEarlierMonthlySamples(reading);
  const chart = buildGrowthChart(member, [...earlierSamples, reading]);
  const { min, max } = chart.ageRange;
  return (
    <>
      <GrowthChartView
        chart={chart}
        summary={`${member.name}’s BMI on the CDC’s growth curves for ages ${min} to ${max}. Percentile: ${percentileText}.`}
      />
      {isError && (
        <Notice
          title="Couldn’t load earlier readings"
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
    </>
  );
}

function getExplanation({ name, sex }: Member, bmiForAge: BmiForAge | null): string {
  if (!bmiForAge) {
    return `The growth curves start at age ${MIN_CURVE_AGE_YEARS}. Until then, ${name}’s weight is what to follow.`;
  }
  if (bmiForAge.level === 'usual') {
    return 'Children’s BMI changes as they grow. Following the same curve matters more than one reading.';
  }
  const peers = sex === 'male' ? 'boys' : 'girls';
  return `${GROWTH_LEVEL_LABELS[bmiForAge.level]} for ${peers} of this age. If the height is up to date, a doctor can say what it means for ${name}.`;
}

const styles = StyleSheet.create({ card: { paddingTop: 12, paddingBottom: 14 } });
