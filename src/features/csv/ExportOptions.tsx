import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { formatDay } from '@/domain/time/dateFormat';
import type { EpochDay } from '@/domain/time/localTime';
import { formatCount } from '@/domain/units/quantity';
import { Avatar } from '@/features/members';
import { useMembers, useSelectedMember } from '@/hooks/useMembers';

import { type Fact, FactList } from './FactList';

const FILE_FACTS: Fact[] = [
  {
    icon: 'grid-outline',
    title: 'Opens in any spreadsheet',
    subtitle: 'A CSV file with every item and note of every reading. Weights are in kilograms.',
  },
  {
    icon: 'refresh-outline',
    title: 'Doubles as a backup',
    subtitle: 'Import it to get the same readings back.',
  },
  {
    icon: 'lock-open-outline',
    title: 'Share it with care',
    subtitle: 'Anyone who has the file can read it.',
  },
];

interface ExportOptionsProps {
  /** Members without readings have no entry. */
  firstDayByMemberId: Map<string, EpochDay>;
  /** Null means everyone. */
  selectedMemberId: string | null;
  onSelect(memberId: string | null): void;
}

export function ExportOptions({
  firstDayByMemberId,
  selectedMemberId,
  onSelect,
}: ExportOptionsProps): ReactElement {
  const navigation = useNavigation();
  const members = useMembers();
  const selectedMember = useSelectedMember();
  const maxTitleLineCount = useHasLargeText() ? 1 : undefined;
  const reportMember = members.find(({ id }) => id === selectedMemberId) ?? selectedMember;
  return (
    <>
      <SectionHeader title="Whose readings" />
      <ListCard isLeading>
        {members.length > 1 && (
          <RadioRow
            title="Everyone"
            subtitle={`${formatCount(members.length, 'member')} in one file`}
            leading={<IconBadge icon="people" isRound />}
            isSelected={selectedMemberId === null}
            onPress={() => onSelect(null)}
          />
        )}
        {members.map((member) => {
          const firstDay = firstDayByMemberId.get(member.id);
          const row = {
            title: member.name,
            maxTitleLineCount,
            leading: <Avatar member={member} />,
          };
          return firstDay === undefined ? (
            <ListRow key={member.id} {...row} subtitle="No readings yet" />
          ) : (
            <RadioRow
              key={member.id}
              {...row}
              subtitle={`Since ${formatDay(firstDay, 'monthDayYear')}`}
              isSelected={member.id === selectedMemberId}
              onPress={() => onSelect(member.id)}
            />
          );
        })}
      </ListCard>
      <ListCard>
        <ListRow
          title="Report for a doctor"
          subtitle={`A PDF for ${reportMember.name}`}
          badge="document-text-outline"
          onPress={() => navigation.navigate('Report', { memberId: reportMember.id })}
        />
      </ListCard>
      <FactList title="About the file" facts={FILE_FACTS} />
    </>
  );
}
