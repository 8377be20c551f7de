import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MetricGuide } from '@/components/metrics/MetricGuide';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { type BodyProfile, getBodyProfile } from '@/domain/composition/referenceRanges';
import { getAgeYears, type Member } from '@/domain/members/member';
import { METRICS } from '@/domain/metrics/metrics';
import { hasEnoughPoints, listPoints } from '@/domain/trend/trend';
import type { TrendChoice, TrendData } from '@/services/trend/loadTrend';

import { useTrend } from './queries';
import { TrendChartCard } from './TrendChartCard';
import { TrendStatistics } from './TrendStatistics';
import { WeightOutlookCard } from './WeightOutlookCard';

interface TrendContentProps {
  member: Member;
  choice: TrendChoice;
  onChange(change: Partial<TrendChoice>): void;
}

export function TrendContent(props: TrendContentProps): ReactElement {
  const query = useTrend(props.member, props.choice);
  return (
    <QueryView query={query} skeletonHeights={[490, 66, 124]}>
      {(data) => <LoadedContent data={data} {...props} />}
    </QueryView>
  );
}

function LoadedContent(props: TrendContentProps & { data: TrendData }): ReactElement {
  const navigation = useNavigation();
  const { member, data } = props;
  const { trend, readings } = data;
  const profile = getPeriodProfile(member, data);
  const lastTakenAt = readings.at(-1)?.takenAt;
  const lastPoint = listPoints(trend).find(({ takenAt }) => takenAt === lastTakenAt);

  return (
    <>
      <TrendChartCard profile={profile} {...props} />
      {hasEnoughPoints(trend) && <TrendStatistics trend={trend} />}
      {trend.metricKey === 'weightKg' && <WeightOutlookCard member={member} data={data} />}
      <SectionHeader title={`About ${METRICS[trend.metricKey].label}`} />
      <Card>
        <MetricGuide
          metricKey={trend.metricKey}
          value={lastPoint?.value ?? null}
          profile={profile}
          memberName={member.name}
          onOpenEstimates={() => navigation.navigate('Estimates', { memberId: member.id })}
        />
      </Card>
    </>
  );
}

/** Returns the profile whose reference ranges apply to the last reading of the period. */
function getPeriodProfile(member: Member, { trend, readings }: TrendData): BodyProfile {
  const reading = readings.at(-1);
  if (reading) return getBodyProfile(member, reading);
  const formula = member.calibration ? null : member.formula;
  return { ...member, formula, ageYears: getAgeYears(member.birthDate, trend.period.max) };
}
