import type { ReactElement } from 'react';

import { SignOutButton } from '@/components/backup/SignOutButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getNewMemberValues } from '@/domain/memberForm';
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
