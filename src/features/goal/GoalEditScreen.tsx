import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Member } from '@/domain/members/member';
import { HiddenNumbersGuard } from '@/features/members';
import { useSelectedMember } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';

import { GoalForm } from './GoalForm';
import { useGoalFormData } from './queries';

export function GoalEditScreen(): ReactElement {
  const member = useSelectedMember();
  return <GoalEditor key={member.id} member={member} />;
}

function GoalEditor({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const { areNumbersHidden } = useNumberVisibility();
  const query = useGoalFormData(member);
  const title = member.targetWeightKg === null ? 'Set a goal' : 'Edit goal';
  const header = <ScreenHeader title={title} onBack={navigation.goBack} />;

  if (query.data && !areNumbersHidden(member)) {
    return <GoalForm header={header} member={member} data={query.data} />;
  }
  return (
    <Screen header={header}>
      <HiddenNumbersGuard member={member}>
        <QueryView query={query} skeletonHeights={[250, 170]}>
          {() => null}
        </QueryView>
      </HiddenNumbersGuard>
    </Screen>
  );
}
