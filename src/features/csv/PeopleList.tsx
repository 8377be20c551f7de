import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatNumber } from '@/domain/units/quantity';
import type { PersonPreview } from '@/services/csv/previewCsv';

import { PersonCard } from './PersonCard';
import type { MemberMapping } from './useMemberMapping';

/** A name column with free text can give thousands of people, too many to render at once. */
const PAGE_SIZE = 20;

interface PeopleListProps {
  people: PersonPreview[];
  mapping: MemberMapping;
}

export function PeopleList({ people, mapping }: PeopleListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isOnlyPerson = people.length === 1;
  const detail = `${formatNumber(mapping.assignments.length)} of ${formatNumber(people.length)} people`;
  return (
    <>
      <SectionHeader title="Import for" detail={isOnlyPerson ? undefined : detail} />
      {people.slice(0, visibleCount).map((person) => (
        <PersonCard
          key={person.key}
          person={person}
          isOnlyPerson={isOnlyPerson}
          member={mapping.getMember(person)}
          onSelect={(memberId) => mapping.selectMember(person, memberId)}
        />
      ))}
      {people.length > visibleCount && (
        <Button
          label="Show more people"
          variant="tinted"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
