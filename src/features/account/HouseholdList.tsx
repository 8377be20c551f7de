import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getAgeYears, type Member } from '@/domain/members/member';
import { formatCount, formatHeight } from '@/domain/units/quantity';
import { Avatar, AddMemberRow } from '@/features/members';
import { useMembers } from '@/hooks/useMembers';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

/** A larger household starts collapsed, so that the links below it stay within reach. */
const COLLAPSED_MEMBER_COUNT = 6;

export function HouseholdList(): ReactElement {
  const navigation = useNavigation();
  const members = useMembers();
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(members.length <= COLLAPSED_MEMBER_COUNT + 1);
  const visibleMembers = isExpanded ? members : members.slice(0, COLLAPSED_MEMBER_COUNT);

  function describeMember(member: Member): string {
    const parts = [getAgeYears(member.birthDate, today), formatHeight(member.heightCm, massUnit)];
    if (member.hidesNumbers) parts.push('Numbers hidden');
    if (member.sharedWithFriends) parts.push('Shared with friends');
    return parts.join(' · ');
  }

  return (
    <>
      <SectionHeader title="Household" detail={formatCount(members.length, 'member')} />
      <ListCard isLeading>
        {visibleMembers.map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={describeMember(member)}
            aria-label={`Edit ${member.name}`}
            leading={<Avatar member={member} />}
            trailing={<Icon name="create-outline" color="foregroundTertiary" size={22} />}
            onPress={() => navigation.navigate('MemberEdit', { memberId: member.id })}
          />
        ))}
        {visibleMembers.length < members.length && (
          <ListRow
            title={`Show all ${members.length}`}
            color="accent"
            leading={<IconBadge icon="chevron-down" isRound />}
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <AddMemberRow />
      </ListCard>
    </>
  );
}
