import type { ReactElement, ReactNode } from 'react';

import { useMembers } from '@/hooks/useMembers';

import { Dialog } from '../Dialog';
import { SeparatedList } from '../ListCard';
import { RadioRow } from '../RadioRow';
import { Avatar } from './Avatar';

interface MemberPickerDialogProps {
  title: string;
  selectedMemberId: string | null;
  /** Called after `onClose`. */
  onSelect(memberId: string): void;
  onClose(): void;
  actions?: ReactNode;
}

export function MemberPickerDialog({
  selectedMemberId,
  onSelect,
  ...dialogProps
}: MemberPickerDialogProps): ReactElement {
  const members = useMembers();

  function selectMember(memberId: string): void {
    dialogProps.onClose();
    onSelect(memberId);
  }

  return (
    <Dialog {...dialogProps}>
      <SeparatedList>
        {members.map((member) => (
          <RadioRow
            key={member.id}
            title={member.name}
            leading={<Avatar member={member} />}
            isSelected={member.id === selectedMemberId}
            onPress={() => selectMember(member.id)}
          />
        ))}
      </SeparatedList>
    </Dialog>
  );
}
