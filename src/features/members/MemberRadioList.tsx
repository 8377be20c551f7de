import type { PropsWithChildren, ReactElement } from 'react';

import { SeparatedList } from '@/components/ui/ListCard';
import { RadioRow } from '@/components/ui/RadioRow';
import type { MemberIdentity } from '@/domain/members/member';
import { useMembers } from '@/hooks/useMembers';

import { Avatar } from './Avatar';

export interface MemberRadioListProps extends PropsWithChildren {
  /** Defaults to the household. */
  members?: MemberIdentity[];
  selectedMemberId: string | null;
  onSelect(memberId: string): void;
}

/** `children` are rows that follow the members. */
export function MemberRadioList({
  members,
  selectedMemberId,
  onSelect,
  children,
}: MemberRadioListProps): ReactElement {
  const household = useMembers();
  return (
    <SeparatedList>
      {(members ?? household).map((member) => (
        <RadioRow
          key={member.id}
          title={member.name}
          leading={<Avatar member={member} />}
          isSelected={member.id === selectedMemberId}
          onPress={() => onSelect(member.id)}
        />
      ))}
      {children}
    </SeparatedList>
  );
}
