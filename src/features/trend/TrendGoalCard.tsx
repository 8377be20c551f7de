import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import type { Goal } from '@/domain/goal/goal';
import { describeRemainder } from '@/domain/goal/goalText';
import { isMinor, type Member } from '@/domain/members/member';
import { formatMetric } from '@/domain/units/quantity';
import { GoalSummaryCard, GoalLinkCard, useGoal } from '@/features/goal';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

/** Opens Goal. It shows the arrival date, else the progress, else an invitation for an adult. */
export function TrendGoalCard({ member }: { member: Member }): ReactElement | null {
  const query = useGoal(member);
  const today = useToday();
  if (member.targetWeightKg === null && isMinor(member, today)) return null;

  return (
    <QueryView query={query} skeletonHeights={[60]}>
      {(goal) =>
        goal ? (
          <GoalSummaryCard member={member} fallback={<ProgressCard goal={goal} />} />
        ) : (
          <GoalLinkCard title="Set a goal" subtitle="See your target weight on the chart" />
        )
      }
    </QueryView>
  );
}

function ProgressCard({ goal }: { goal: Goal }): ReactElement {
  const massUnit = useSetting('massUnit');
  const target = formatMetric('weightKg', goal.targetWeightKg, massUnit);
  return (
    <GoalLinkCard
      title={`${goal.progressPercent}% of goal`}
      subtitle={describeRemainder(goal, target, massUnit)}
    />
  );
}
