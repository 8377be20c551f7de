import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { QueryView } from '@/components/ui/QueryView';
import type { Member } from '@/domain/members/member';
import { describeDirection } from '@/domain/trend/rateText';
import { RestoreNotice } from '@/features/backup';
import { Dial } from '@/features/scale';
import { useTrendSummary } from '@/features/trend';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useToday } from '@/hooks/useToday';

import { useDaysWithReading } from './queries';
import { WeekCard } from './WeekCard';

/** Shows a member who hides their numbers whether they weighed in, and the trend in words. */
export function HiddenMeasurement({ member }: { member: Member }): ReactElement {
  const today = useToday();
  const lastSevenDays = { min: today - 6, max: today };
  const query = useDaysWithReading(member.id, lastSevenDays);
  const { showNumbers } = useNumberVisibility();
  return (
    <QueryView query={query} skeletonHeights={[330, 112]}>
      {(daysWithReading) => (
        <>
          <RestoreNotice />
          <TodayCard member={member} hasReading={daysWithReading.includes(today)} />
          <WeekCard firstDay={lastSevenDays.min} daysWithReading={daysWithReading} />
          <Button
            label="Show my numbers"
            icon="eye-outline"
            variant="tinted"
            onPress={() => showNumbers(member.id)}
          />
        </>
      )}
    </QueryView>
  );
}

function TodayCard({ member, hasReading }: { member: Member; hasReading: boolean }): ReactElement {
  const dialSize = useIsCompact() ? 170 : 228;
  const direction = useTrendSummary(member).data?.rate?.direction;
  return (
    <Card isLeading>
      <EmptyState
        illustration={
          <Dial size={dialSize} progress={hasReading ? 1 : 0} hasCheckmark={hasReading}>
            <Logo size={dialSize * 0.48} />
          </Dial>
        }
        title={hasReading ? 'Saved for today' : 'Ready when you are'}
        message={direction ? describeDirection(direction) : 'Your numbers stay hidden.'}
      />
    </Card>
  );
}
