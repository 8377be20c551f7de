import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getNewMemberValues } from '@/domain/members/memberForm';
import { SignOutButton } from '@/features/backup';
import { useServices } from '@/hooks/useServices';

import { MemberForm } from './MemberForm';

export function FirstMemberScreen(): ReactElement {
  const { members } = useServices();
  return (
    <MemberForm
      header={<ScreenHeader title="About you" />}
      initialValues={getNewMemberValues([])}
      original={null}
      isMinimal
      submitLabel="Continue"
      onSave={members.addMember}
    >
      {() => <SignOutButton />}
    </MemberForm>
  );
}
