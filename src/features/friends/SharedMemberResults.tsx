import type { ReactElement } from 'react';

import { WeightTrendCard } from '@/components/chart/WeightTrendCard';
import { ReadingTiles } from '@/components/metrics/ReadingTiles';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SharedMember } from '@/domain/friends/friendship';
import { getSparklineWeights } from '@/domain/trend/dailyWeights';

interface SharedMemberResultsProps {
  friendName: string;
  member: SharedMember;
}

export function SharedMemberResults({
  friendName,
  member,
}: SharedMemberResultsProps): ReactElement {
  const { name, latestReading, dailyWeights } = member;
  if (!latestReading) {
    return (
      <Card isLeading>
        <EmptyState
          illustration="scale-outline"
          title="No readings yet"
          message={`${name}’s first weigh-in will appear here.`}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader title={name === friendName ? 'Latest reading' : `${name}’s latest reading`} />
      <ReadingTiles
        values={latestReading}
        profile={null}
        recentWeights={getSparklineWeights(dailyWeights)}
        missingValueText="Not recorded"
      />
      <SectionHeader title="Weight trend" />
      <WeightTrendCard weights={dailyWeights} />
    </>
  );
}
