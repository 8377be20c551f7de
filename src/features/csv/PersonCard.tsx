import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DropdownRow } from '@/components/ui/DropdownRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/domain/units/quantity';
import { MemberPickerDialog, Avatar } from '@/features/members';

import { PreviewChart } from './PreviewChart';
import { useHiddenMember } from './useHiddenMember';
import type { PersonMapping } from './usePersonMappings';

/** One person in the source, and the member who receives their readings. */
export function PersonCard({
  mapping,
  isOnlyPerson,
}: {
  mapping: PersonMapping;
  isOnlyPerson: boolean;
}): ReactElement {
  const { person, title, member, counts, possibleOwners, selectMember } = mapping;
  const navigation = useNavigation();
  const hiddenMember = useHiddenMember(possibleOwners);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  function addMember(): void {
    const { personName: name, heightCm } = person;
    closePicker();
    navigation.navigate('MemberEdit', {
      prefill: { ...(name && { name }), ...(heightCm && { heightCm }) },
    });
  }

  function skipPerson(): void {
    closePicker();
    selectMember(null);
  }

  return (
    <Card gap={10}>
      <DropdownRow
        label={`Member for ${title}`}
        value={member?.name ?? (isOnlyPerson ? 'Choose' : 'Skip')}
        leading={member ? <Avatar member={member} size={28} /> : <SkipBadge size={28} />}
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="headline" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="foregroundTertiary">
          {formatCount(person.rows.length, 'reading')}
          {counts && ` · ${formatShare(counts.new, person.rows.length)}\u00a0new`}
        </Text>
      </DropdownRow>
      {!isOnlyPerson && !hiddenMember && <PreviewChart summary={person} height={36} />}
      {mapping.isUnknown && person.personName !== null && (
        <Button
          label={`Add ${person.personName} as a member`}
          icon="person-add-outline"
          variant="tinted"
          isSmall
          onPress={addMember}
        />
      )}
      {isPickerOpen && (
        <MemberPickerDialog
          title="Whose readings?"
          selectedMemberId={member?.id ?? null}
          onSelect={selectMember}
          onClose={closePicker}
        >
          {!isOnlyPerson && (
            <RadioRow
              title="Skip these readings"
              leading={<SkipBadge />}
              isSelected={!member}
              onPress={skipPerson}
            />
          )}
          <ListRow
            title="Add a member"
            color="accent"
            leading={<IconBadge icon="add" isRound />}
            trailing={null}
            onPress={addMember}
          />
        </MemberPickerDialog>
      )}
    </Card>
  );
}

function formatShare(count: number, totalCount: number): string {
  if (count === 0) return 'none';
  return count === totalCount && count > 1 ? 'all' : formatNumber(count);
}

function SkipBadge({ size }: { size?: number }): ReactElement {
  return <IconBadge icon="remove" color="foregroundTertiary" size={size} isRound />;
}
