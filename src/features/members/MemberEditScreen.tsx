import { type ReactElement, useState } from 'react';

import { DeletedItemCard } from '@/components/DeletedItemCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/components/Toast';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { getChangedFields } from '@/domain/changedFields';
import type { MemberProfile } from '@/domain/member';
import { getMemberValues, getNewMemberValues } from '@/domain/memberForm';
import { useMember, useMembers, useSelectMember } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';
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
