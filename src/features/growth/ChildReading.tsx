import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReadingTiles } from '@/components/metrics/ReadingTiles';
import { Text } from '@/components/ui/Text';
import { getBodyProfile } from '@/domain/composition/referenceRanges';
import { getBmiForAge } from '@/domain/growth/bmiForAge';
import { describeWeightGrowth } from '@/domain/growth/growthText';
import type { Member } from '@/domain/members/member';
import type { MetricKey } from '@/domain/metrics/metrics';
import type { Reading } from '@/domain/readings/reading';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { BmiForAgeCard } from './BmiForAgeCard';
import { HeightPrompt } from './HeightPrompt';
import { useEarlierMonthlySamples } from './queries';

interface ChildReadingProps {
  member: Member;
  reading: Reading;
  /** Shown under the weight if an adult has entered a target for the child. */
  goal: ReactElement;
  onPressMetric(metricKey: MetricKey): void;
}

/** Measurement's content for a reading that was taken under 18. */
export function ChildReading({
  member,
  reading,
  goal,
  onPressMetric,
}: ChildReadingProps): ReactElement {
  return (
    <>
      <ReadingTiles
        values={reading}
        profile={getBodyProfile(member, reading)}
        growthLevel={getBmiForAge(member, reading)?.level}
        recentWeights={[]}
        missingValueText="Not entered"
        weightFooter={member.targetWeightKg === null ? <WeightGrowth reading={reading} /> : goal}
        onPressMetric={onPressMetric}
      />
      <BmiForAgeCard member={member} reading={reading} />
      <HeightPrompt key={member.id} member={member} />
    </>
  );
}

function WeightGrowth({ reading }: { reading: Reading }): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const { data: earlierSamples = [] } = useEarlierMonthlySamples(reading);
  return (
    <Text variant="caption" color="foregroundTertiary" style={styles.growth}>
      {describeWeightGrowth([...earlierSamples, reading], massUnit, today) ?? 'Still growing'}
    </Text>
  );
}

const styles = StyleSheet.create({ growth: { paddingTop: 6, paddingBottom: 8 } });
