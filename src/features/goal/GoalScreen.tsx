import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Member } from '@/domain/members/member';
import { hasEnoughPoints } from '@/domain/trend/trend';
import { RestoreNotice } from '@/features/backup';
import { HiddenNumbersGuard } from '@/features/members';
import { useSelectedMember } from '@/hooks/useMembers';
import type { GoalOverview } from '@/services/goal/loadGoalOverview';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { GoalOutlookCard } from './GoalOutlookCard';
import { GoalProgressCard, UnstartedGoalCard } from './GoalProgressCard';
import { MonthlyChangesCard } from './MonthlyChangesCard';
import { useGoalOverview } from './queries';

export function GoalScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const member = useSelectedMember();
  const query = useGoalOverview(member);

  return (
    <Screen
      header={
        <ScreenHeader title="Goal" onBack={navigation.goBack}>
          {member.targetWeightKg !== null && (
            <Touchable aria-label="Edit goal" onPress={() => navigation.navigate('GoalEdit')}>
              <View style={styles.editButton}>
                <Text variant="labelStrong" color="foregroundSecondary">
                  Edit
                </Text>
              </View>
            </Touchable>
          )}
          <IconButton
            icon="share-outline"
            label="Share a report"
            onPress={() => navigation.navigate('Report', { memberId: member.id })}
          />
        </ScreenHeader>
      }
    >
      <RestoreNotice message="Your progress may still change" />
      <HiddenNumbersGuard member={member}>
        <QueryView query={query} skeletonHeights={[312, 124, 238]}>
          {(overview) => <GoalContent member={member} overview={overview} />}
        </QueryView>
      </HiddenNumbersGuard>
    </Screen>
  );
}

interface GoalContentProps {
  member: Member;
  overview: GoalOverview | null;
}

function GoalContent({ member, overview }: GoalContentProps): ReactElement {
  const navigation = useNavigation();
  if (overview === null) {
    return (
      <Card isLeading>
        <EmptyState
          illustration="flag"
          title="No goal yet"
          message="Choose a weight to work towards, up or down, and follow your progress here."
        >
          <Button label="Set a goal" onPress={() => navigation.navigate('GoalEdit')} />
        </EmptyState>
      </Card>
    );
  }
  if (overview.trend === null) return <UnstartedGoalCard goal={overview.goal} />;
  return (
    <>
      <GoalProgressCard overview={overview} />
      <GoalOutlookCard member={member} overview={overview} />
      {hasEnoughPoints(overview.trend) && <MonthlyChangesCard overview={overview} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  editButton: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
