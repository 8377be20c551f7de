import { type ReactElement, useState } from 'react';

import { DeletedItemCard } from '@/components/ui/DeletedItemCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { MemberProfile } from '@/domain/members/member';
import { getMemberValues, getNewMemberValues } from '@/domain/members/memberForm';
import { getChangedFields } from '@/domain/sync/changedFields';
import { useMember, useMembers, useSelectMember } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { StackScreenProps } from '@/routes';

import { DeleteMemberButton } from './DeleteMemberButton';
import { MemberForm } from './MemberForm';

export function MemberEditScreen({
  navigation,
  route,
}: StackScreenProps<'MemberEdit'>): ReactElement {
  const { members } = useServices();
  const selectMember = useSelectMember();
  const household = useMembers();
  const massUnit = useSetting('massUnit');
  const showToast = useToast();
  const member = useMember(route.params?.memberId);
  // The form edits the member as it was when the screen opened, whatever sync changes meanwhile.
  const [original] = useState(member ?? null);
  const [isFinished, setIsFinished] = useState(false);

  async function saveProfile(profile: MemberProfile): Promise<void> {
    if (isFinished) return;
    if (original) {
      await members.editMember(original.id, getChangedFields<MemberProfile>(original, profile));
    } else {
      const { id } = await members.addMember(profile);
      if (route.params?.selectsNewMember) selectMember(id);
    }
    showToast(original ? 'Changes saved' : `${profile.name} added`);
    setIsFinished(true);
  }

  const header = (
    <ScreenHeader title={original ? 'Edit member' : 'New member'} onBack={navigation.goBack} />
  );
  if (original && !member && !isFinished) {
    return (
      <Screen header={header}>
        <DeletedItemCard item="member" onBack={navigation.goBack} />
      </Screen>
    );
  }

  return (
    <MemberForm
      header={header}
      initialValues={original ? getMemberValues(original, massUnit) : getNewMemberValues(household)}
      original={original}
      submitLabel="Save member"
      onSave={saveProfile}
    >
      {(hasChanges) => (
        <>
          {original && (
            <DeleteMemberButton member={original} onDeleted={() => setIsFinished(true)} />
          )}
          <UnsavedChangesGuard hasChanges={hasChanges} isFinished={isFinished} />
        </>
      )}
    </MemberForm>
  );
}
