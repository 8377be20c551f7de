import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { WeightTrendCard } from '@/components/chart/WeightTrendCard';
import { EmptyState } from '@/components/EmptyState';
import { ReadingTiles } from '@/components/metrics/ReadingTiles';
import { SectionHeader } from '@/components/SectionHeader';
import { getSparklineWeights } from '@/domain/dailyWeights';
import type { SharedMember } from '@/domain/friendship';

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
