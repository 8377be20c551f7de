import { useState } from 'react';

import { type Person, suggestMember } from '@/domain/csv/people';
import type { Member } from '@/domain/members/member';
import { useMembers, useSelectedMember } from '@/hooks/useMembers';
import type { RowAssignment } from '@/services/csv/importCsvRows';

export interface MemberMapping {
  /** The people who are not skipped. */
  assignments: RowAssignment[];
  /** Returns null for a skipped person. */
  getMember(person: Person): Member | null;
  selectMember(person: Person, memberId: string | null): void;
}

/** Maps each person to the user's choice, or else to a suggestion that follows added members. */
export function useMemberMapping(people: Person[]): MemberMapping {
  const members = useMembers();
  const selectedMember = useSelectedMember();
  const [chosenIds, setChosenIds] = useState<Record<Person['key'], string | null>>({});

  function getMember(person: Person): Member | null {
    const chosenId = chosenIds[person.key];
    if (chosenId === undefined)
      return suggestMember(person, people.length, { members, selectedMember });
    return members.find(({ id }) => id === chosenId) ?? null;
  }

  return {
    assignments: people.flatMap((person) => {
      const member = getMember(person);
      return member ? [{ memberId: member.id, rows: person.rows }] : [];
    }),
    getMember,
    selectMember: ({ key }, memberId) => setChosenIds((ids) => ({ ...ids, [key]: memberId })),
  };
}
