import { useState } from 'react';

import type { StatusCounts } from '@/domain/import/duplicates';
import { suggestMember } from '@/domain/import/people';
import { getStatusCounts, type PersonPreview } from '@/domain/import/personPreview';
import type { Member } from '@/domain/members/member';
import { formatHeight } from '@/domain/units/quantity';
import type { MassUnit } from '@/domain/units/units';
import { useMembers, useSelectedMember } from '@/hooks/useMembers';
import { useSetting } from '@/hooks/useServices';

export interface PersonMapping {
  person: PersonPreview;
  title: string;
  /** Null for a skipped person. */
  member: Member | null;
  /** What the person's rows are to `member`. */
  counts: StatusCounts | null;
  /** True while the person neither matches a member nor was given one. */
  isUnknown: boolean;
  /** The members whose numbers these could be. */
  possibleOwners: Member[];
  selectMember(memberId: string | null): void;
}

/** Maps each person to the user's choice, or else to a suggestion that follows added members. */
export function usePersonMappings(people: PersonPreview[]): PersonMapping[] {
  const members = useMembers();
  const selectedMember = useSelectedMember();
  const massUnit = useSetting('massUnit');
  const [chosenIds, setChosenIds] = useState<Record<PersonPreview['key'], string | null>>({});

  return people.map((person) => {
    const suggestedMember = suggestMember(person, people.length, { members, selectedMember });
    const chosenId = chosenIds[person.key];
    const member =
      chosenId === undefined
        ? suggestedMember
        : (members.find(({ id }) => id === chosenId) ?? null);
    const owners = [member, suggestedMember].filter((owner) => owner !== null);
    return {
      person,
      title: getPersonTitle(person, people.length, massUnit),
      member,
      counts: member && getStatusCounts(person, member.id),
      isUnknown: owners.length === 0,
      possibleOwners: owners.length > 0 ? owners : members,
      selectMember: (memberId) => setChosenIds((ids) => ({ ...ids, [person.key]: memberId })),
    };
  });
}

function getPersonTitle(person: PersonPreview, personCount: number, massUnit: MassUnit): string {
  if (person.personName !== null) return person.personName;
  if (personCount === 1) return 'All readings';
  return person.heightCm === null ? 'No name' : `Height ${formatHeight(person.heightCm, massUnit)}`;
}
