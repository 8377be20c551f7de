import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { isMinor, type Member } from '@/domain/members/member';
import { describeRate } from '@/domain/trend/rateText';
import { isDaily } from '@/domain/trend/trend';
import { ForecastRow } from '@/features/goal';
import { useSetting } from '@/hooks/useServices';
import type { TrendData } from '@/services/trend/loadTrend';

import { DIRECTION_ICONS } from './TrendRow';

interface WeightOutlookCardProps {
  member: Member;
  data: TrendData;
}

/** The weekly rate, the four-week range and a link to Goal. A minor is not invited to set a goal. */
export function WeightOutlookCard({
  member,
  data: { trend, rate, forecast },
}: WeightOutlookCardProps): ReactElement | null {
  const navigation = useNavigation();
  const massUnit = useSetting('massUnit');
  const hasGoal = member.targetWeightKg !== null;
  const isAdult = !isMinor(member, trend.today);
  if (!isAdult && !hasGoal) return null;

  return (
    <ListCard>
      {rate && (
        <ListRow
          badge={DIRECTION_ICONS[rate.direction]}
          title={describeRate(rate, massUnit, trend.today)}
          subtitle="The trend evens out daily ups and downs"
        />
      )}
      {isAdult && isDaily(trend) && trend.period.max === trend.today && (
        <ForecastRow forecast={forecast} />
      )}
      <ListRow
        badge="flag"
        title={hasGoal ? 'Your goal' : 'Set a goal'}
        subtitle={
          hasGoal ? 'Progress, milestones and months' : 'See your target weight on the chart'
        }
        onPress={() => navigation.navigate(hasGoal ? 'Goal' : 'GoalEdit')}
      />
    </ListCard>
  );
}
