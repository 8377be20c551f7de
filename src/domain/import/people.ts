/** Separates the people in a file and matches them to members. */
import type { ImportRow } from './importRow';
import { indexByExportName } from '../csv/barefootFormat';
import type { Member } from '../members/member';

export interface Person extends Pick<ImportRow, 'personName' | 'heightCm'> {
  key: string;
  /** In file order. */
  rows: ImportRow[];
}

/** Zepp Life and Mi Fit mix a household's readings without names; only the height separates them. */
export function getPersonKey({ personName, heightCm }: ImportRow): string {
  // No name starts with a space.
  return personName ?? ` ${heightCm} cm`;
}

/** Returns the people in the order of their first row, each with their last height. */
export function groupByPerson(rows: ImportRow[]): Person[] {
  const personByKey = new Map<string, Person>();
  for (const row of rows) {
    const key = getPersonKey(row);
    const { personName, heightCm } = row;
    const person = personByKey.get(key) ?? { key, personName, heightCm, rows: [] };
    person.rows.push(row);
    person.heightCm = heightCm ?? person.heightCm;
    personByKey.set(key, person);
  }
  return [...personByKey.values()];
}

/** Returns the member with the person's name or, without a name, the only one of that height. */
function findMatchingMember<Item extends Pick<Member, 'name' | 'heightCm'>>(
  { personName, heightCm }: Pick<Person, 'personName' | 'heightCm'>,
  members: Item[],
): Item | undefined {
  if (personName === null) {
    const matches = members.filter((member) => member.heightCm === heightCm);
    return matches.length === 1 ? matches[0] : undefined;
  }
  return (
    indexByExportName(members).get(personName) ??
    members.find(({ name }) => foldCase(name) === foldCase(personName))
  );
}

/** Returns the member to preselect, or null where the file may be someone else's. */
export function suggestMember<Item extends Pick<Member, 'name' | 'heightCm'>>(
  person: Pick<Person, 'personName' | 'heightCm'>,
  personCount: number,
  { members, selectedMember }: { members: Item[]; selectedMember: Item },
): Item | null {
  const isOwnFile = personCount === 1 && person.personName === null;
  return findMatchingMember(person, members) ?? (isOwnFile ? selectedMember : null);
}

function foldCase(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}
