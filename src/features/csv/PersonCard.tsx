import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { DropdownButton } from '@/components/ui/DropdownButton';
import { Column, Row } from '@/components/ui/Flex';
import { IconBadge } from '@/components/ui/IconBadge';
import { RadioRow } from '@/components/ui/RadioRow';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/members/member';
import { formatCount, formatHeight } from '@/domain/units/quantity';
import type { MassUnit } from '@/domain/units/units';
import { MemberPickerDialog, Avatar, AddMemberRow } from '@/features/members';
import { useSetting } from '@/hooks/useServices';
import type { PersonPreview } from '@/services/csv/previewCsv';

import { PreviewChart } from './PreviewChart';

interface PersonCardProps {
  person: PersonPreview;
  isOnlyPerson: boolean;
  /** Null when the person is skipped. */
  member: Member | null;
  onSelect(memberId: string | null): void;
}

/** One person in the file, and the member who receives their readings. */
export function PersonCard({
  person,
  isOnlyPerson,
  member,
  onSelect,
}: PersonCardProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = getPersonTitle(person, isOnlyPerson, useSetting('massUnit'));
  const closePicker = (): void => setIsPickerOpen(false);

  function skipPerson(): void {
    closePicker();
    onSelect(null);
  }

  return (
    <Card gap={10}>
      <Row gap={10}>
        <Column fills gap={1} accessible>
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="foregroundTertiary">
            {formatCount(person.rows.length, 'reading')}
          </Text>
        </Column>
        <DropdownButton
          label={`Member for ${title}`}
          value={member?.name ?? (isOnlyPerson ? 'Choose' : 'Skip')}
          leading={member ? <Avatar member={member} size={28} /> : <SkipBadge size={28} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      {!isOnlyPerson && <PreviewChart summary={person} height={36} />}
      {isPickerOpen && (
        <MemberPickerDialog
          title="Whose readings?"
          selectedMemberId={member?.id ?? null}
          onSelect={onSelect}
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
          <AddMemberRow onBeforeOpen={closePicker} />
        </MemberPickerDialog>
      )}
    </Card>
  );
}

function SkipBadge({ size }: { size?: number }): ReactElement {
  return <IconBadge icon="remove" color="foregroundTertiary" size={size} isRound />;
}

function getPersonTitle(person: PersonPreview, isOnlyPerson: boolean, massUnit: MassUnit): string {
  if (person.personName !== null) return person.personName;
  if (isOnlyPerson) return 'Whole file';
  return person.heightCm === null ? 'No name' : `Height ${formatHeight(person.heightCm, massUnit)}`;
}
