import { type ReactElement, useState } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/components/Toast';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { MemberProfile } from '@/domain/member';
import { getMemberValues, getNewMemberValues, getProfileChanges } from '@/domain/memberForm';
import { useMember, useMembers } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';
import type { StackScreenProps } from '@/routes';

import { DeleteMemberButton } from './DeleteMemberButton';
import { MemberForm } from './MemberForm';

export function MemberEditScreen({
  navigation,
  route,
}: StackScreenProps<'MemberEdit'>): ReactElement {
  const { members } = useServices();
  const household = useMembers();
  const massUnit = useSetting('massUnit');
  const showToast = useToast();
  // The form edits the member as it was when the screen opened, whatever sync changes meanwhile.
  const [original] = useState(useMember(route.params?.memberId) ?? null);
  const [isFinished, setIsFinished] = useState(false);

  async function saveProfile(profile: MemberProfile): Promise<void> {
    if (isFinished) return;
    if (original) await members.editMember(original.id, getProfileChanges(original, profile));
    else await members.addMember(profile);
    showToast(original ? 'Changes saved' : `${profile.name} added`);
    setIsFinished(true);
  }

  return (
    <MemberForm
      header={
        <ScreenHeader title={original ? 'Edit member' : 'New member'} onBack={navigation.goBack} />
      }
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
