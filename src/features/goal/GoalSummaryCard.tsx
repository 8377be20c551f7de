import type { ReactNode } from 'react';

import { formatArrivalDay, PACE_DAY_COUNT } from '@/domain/goal/goalForecast';
import { getPaceQuantity } from '@/domain/goal/goalText';
import type { Member } from '@/domain/members/member';
import { formatMetric, formatQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { GoalLinkCard } from './GoalLinkCard';
import { useGoal } from './queries';

interface GoalSummaryCardProps {
  member: Member;
  /** Rendered when there is no arrival date. */
  fallback?: ReactNode;
}

/** The approximate day on which the member arrives at the target. */
export function GoalSummaryCard({ member, fallback = null }: GoalSummaryCardProps): ReactNode {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const { data: goal } = useGoal(member);
  if (goal?.forecast?.status !== 'approaching') return fallback;

  const target = formatMetric('weightKg', goal.targetWeightKg, massUnit);
  const pace = formatQuantity(getPaceQuantity(goal.forecast.weeklyChangeKg, massUnit));
  return (
    <GoalLinkCard
      title={`${target} around ${formatArrivalDay(goal.forecast.arrivalDay, today)}`}
      subtitle={`At your ${PACE_DAY_COUNT}-day pace of ${pace} a week`}
    />
  );
}
