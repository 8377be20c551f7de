import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MissingCompositionCard } from '@/components/metrics/MissingCompositionCard';
import { ReadingTiles } from '@/components/metrics/ReadingTiles';
import { WeightBreakdownCard } from '@/components/metrics/WeightBreakdownCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { getBodyProfile } from '@/domain/composition/referenceRanges';
import { isMinor } from '@/domain/members/member';
import { hasComposition, type MetricKey } from '@/domain/metrics/metrics';
import { formatShortDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { GoalProgress } from '@/features/goal';
import { ChildReading } from '@/features/growth';
import { TrendRow } from '@/features/trend';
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

  const comparisonCard = (
    <ComparisonCard member={member} latest={latest} comparisons={comparisons} />
  );
  const openTrend = (metricKey: MetricKey): void => navigation.navigate('Trend', { metricKey });

  if (isMinor(member, getLocalDay(latest))) {
    return (
      <>
        <ChildReading
          member={member}
          reading={latest}
          onPressMetric={openTrend}
          goal={<GoalProgress member={member} />}
        />
        {comparisons && comparisonCard}
      </>
    );
  }
  return (
    <>
      <ReadingTiles
        values={latest}
        profile={getBodyProfile(member, latest)}
        recentWeights={recentWeights}
        missingValueText={latest.source === 'manual' ? 'Not entered' : 'No estimate'}
        weightFooter={<GoalProgress member={member} />}
        onPressMetric={openTrend}
      >
        <TrendRow member={member} />
      </ReadingTiles>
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
      {comparisonCard}
      <WeightBreakdownCard values={latest} />
      {latest.formulaVersion !== null && (
        <ListCard>
          <ListRow
            badge="options-outline"
            title="Body composition is an estimate"
            subtitle="It follows weight, height, age and sex far more than the scale’s impedance."
            onPress={() => navigation.navigate('Estimates', { memberId: member.id })}
          />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -4, marginBottom: -12 },
});
