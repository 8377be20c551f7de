import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { describeAchievement, describeRemainder } from '@/domain/goal/goalText';
import { isMinor, type Member } from '@/domain/members/member';
import { formatDay } from '@/domain/time/dateFormat';
import {
  formatMetric,
  formatNumber,
  formatQuantity,
  getMagnitudeQuantity,
} from '@/domain/units/quantity';
import { getDisplayUnit, type MassUnit } from '@/domain/units/units';
import { useSetting } from '@/hooks/useServices';
import type { StartedGoalOverview } from '@/services/goal/loadGoalOverview';

import { ForecastRow } from './ForecastRow';

interface GoalOutlookCardProps {
  member: Member;
  overview: StartedGoalOverview;
}

/** The next milestone, the four-week range and, when it is near, the month of arrival. */
export function GoalOutlookCard({ member, overview }: GoalOutlookCardProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const { goal, trend, forecast, arrivalDay } = overview;
  const target = formatMetric('weightKg', goal.targetWeightKg, massUnit);
  return (
    <ListCard>
      <ListRow
        badge={goal.progressPercent === 100 ? 'trophy' : 'flag'}
        {...describeNextMilestone(overview, massUnit)}
      />
      {!isMinor(member, trend.today) && <ForecastRow forecast={forecast} />}
      {arrivalDay !== null && (
        <ListRow
          badge="calendar-outline"
          title={`${target} around ${formatDay(arrivalDay, 'longMonth')}`}
          subtitle="If your trend holds"
        />
      )}
    </ListCard>
  );
}

function describeNextMilestone(
  { goal, milestones: { next } }: StartedGoalOverview,
  massUnit: MassUnit,
): Pick<ListRowProps, 'title' | 'subtitle'> {
  if (goal.progressPercent === 100) {
    return { title: 'Well done', subtitle: describeAchievement(goal, massUnit) };
  }
  if (!next) {
    return {
      title: 'Next milestone: your target',
      subtitle: describeRemainder(goal, 'go', massUnit),
    };
  }
  const amount = `${formatNumber(next.amount)} ${getDisplayUnit('weightKg', massUnit)}`;
  return {
    title: `Next milestone: ${amount} ${goal.direction === 'lose' ? 'down' : 'up'}`,
    subtitle: `${formatQuantity(getMagnitudeQuantity('weightKg', next.remainder, massUnit))} to go`,
  };
}
