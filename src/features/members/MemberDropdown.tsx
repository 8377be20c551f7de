import { type ReactElement, useState } from 'react';

import { DropdownButton } from '@/components/ui/DropdownButton';
import type { MemberIdentity } from '@/domain/members/member';
import { useSelectedMember, useSelectMember } from '@/hooks/useMembers';

import { Avatar } from './Avatar';
import { MemberPickerDialog } from './MemberPickerDialog';

interface MemberDropdownProps {
  member: MemberIdentity;
  /** Defaults to the household. */
  members?: MemberIdentity[];
  onSelect(memberId: string): void;
}

export function MemberDropdown({ member, members, onSelect }: MemberDropdownProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownButton
        label="Member"
        value={member.name}
        leading={<Avatar member={member} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberPickerDialog
          title="Choose a member"
          members={members}
          selectedMemberId={member.id}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Changes the member that every tab shows. */
export function SelectedMemberDropdown(): ReactElement {
  return <MemberDropdown member={useSelectedMember()} onSelect={useSelectMember()} />;
}
