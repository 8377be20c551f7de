import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getNewMemberDefaults } from '@/domain/members/memberForm';
import { SignOutButton } from '@/features/backup';
import { useServices } from '@/hooks/useServices';

import { MemberForm } from './MemberForm';

export function FirstMemberScreen(): ReactElement {
  const { members } = useServices();
  return (
    <MemberForm
      header={<ScreenHeader title="About you" />}
      initialFields={getNewMemberDefaults([])}
      otherNames={[]}
      isFirstMember
      submitLabel="Continue"
      onSave={members.addMember}
    >
      {() => <SignOutButton />}
    </MemberForm>
  );
}
