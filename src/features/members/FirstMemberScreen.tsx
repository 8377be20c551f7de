import { type ReactElement, useState } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getNewMemberDefaults, type MemberFormFields } from '@/domain/members/memberForm';
import { SignOutButton } from '@/features/backup';
import { useServices } from '@/hooks/useServices';

import { MemberForm } from './MemberForm';

export function FirstMemberScreen(): ReactElement {
  const { members } = useServices();
  const [isSaved, setIsSaved] = useState(false);

  /** The form stays mounted until the member query has reloaded, so a second tap can reach it. */
  async function saveMember(fields: MemberFormFields): Promise<void> {
    if (isSaved) return;
    await members.addMember(fields);
    setIsSaved(true);
  }

  return (
    <MemberForm
      header={<ScreenHeader title="About you" />}
      initialFields={getNewMemberDefaults([])}
      otherNames={[]}
      isFirstMember
      submitLabel="Continue"
      onSave={saveMember}
    >
      {() => <SignOutButton />}
    </MemberForm>
  );
}
