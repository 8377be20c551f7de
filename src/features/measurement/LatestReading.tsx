import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MissingCompositionCard } from '@/components/metrics/MissingCompositionCard';
import { ReadingTiles } from '@/components/metrics/ReadingTiles';
import { WeightBreakdownCard } from '@/components/metrics/WeightBreakdownCard';
import { Footnote } from '@/components/ui/Footnote';
import { TextButton } from '@/components/ui/TextButton';
import { getBodyProfile } from '@/domain/composition/referenceRanges';
import { hasComposition } from '@/domain/metrics/metrics';
import { formatShortDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { GoalSummaryCard, GoalProgress } from '@/features/goal';
import { useMember } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/routes';
import type { Measurement } from '@/services/readings/loadMeasurement';

import { ComparisonCard } from './ComparisonCard';

export function LatestReading({ measurement }: { measurement: Measurement }): ReactElement | null {
  const { latest, comparisons, recentWeights, lastFullReading } = measurement;
  const navigation = useNavigation<TabScreenProps<'Measurement'>['navigation']>();
  const today = useToday();
  const member = useMember(latest.memberId);
  if (!member) return null;

  return (
    <>
      <ReadingTiles
        values={latest}
        profile={getBodyProfile(member, latest)}
        recentWeights={recentWeights}
        missingValueText={latest.source === 'manual' ? 'Not entered' : 'No estimate'}
        weightFooter={<GoalProgress member={member} />}
        onPressMetric={(metricKey) => navigation.navigate('Trend', { metricKey })}
      />
      {!hasComposition(latest) && (
        <MissingCompositionCard reading={latest} member={member}>
          {lastFullReading && (
            <TextButton
              label={`See last full reading, ${formatShortDay(getLocalDay(lastFullReading), today)}`}
              onPress={() =>
                navigation.navigate('ReadingDetail', { readingId: lastFullReading.id })
              }
              style={styles.link}
            />
          )}
        </MissingCompositionCard>
      )}
      <ComparisonCard
        latest={latest}
        comparisons={comparisons}
        targetWeightKg={member.targetWeightKg}
      />
      <WeightBreakdownCard values={latest} />
      <GoalSummaryCard member={member} />
      {latest.formulaVersion !== null && (
        <Footnote>
          Body composition is an estimate. It follows weight, height, age and sex far more than the
          scale’s impedance.
        </Footnote>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -4, marginBottom: -12 },
});
