import {
  createStatusCounts,
  getRowStatus,
  type StatusCounts,
  type WeighInIndex,
} from './duplicates';
import type { Person } from './people';
import { type RowSummary, summarizeRows } from './rowSummary';
import { type Steps, visitInSteps } from '../csv/steps';

export interface PersonPreview extends Person, RowSummary {
  /** What the rows are to each member, so that choosing another member needs no second pass. */
  countsByMemberId: Map<string, StatusCounts>;
  /** What they are to a member who is added after the preview. */
  newMemberCounts: StatusCounts;
}

export function* previewPeople(
  people: Person[],
  memberIds: string[],
  savedWeighIns: WeighInIndex,
): Steps<PersonPreview[]> {
  const previews: PersonPreview[] = [];
  for (const [index, person] of people.entries()) {
    const memberCounts = memberIds.map((id) => [id, createStatusCounts()] as const);
    const newMemberCounts = createStatusCounts();
    const range = { min: index / people.length, max: (index + 1) / people.length };

    yield* visitInSteps(person.rows, { itemCount: person.rows.length, range }, (row) => {
      const weights = savedWeighIns.listWeightsInSameMinute(row);
      newMemberCounts[getRowStatus(row, null, weights)] += 1;
      for (const [id, counts] of memberCounts) counts[getRowStatus(row, id, weights)] += 1;
    });
    const countsByMemberId = new Map(memberCounts);
    previews.push({ ...person, ...summarizeRows(person.rows), countsByMemberId, newMemberCounts });
  }
  return previews;
}

export function getStatusCounts(person: PersonPreview, memberId: string): StatusCounts {
  return person.countsByMemberId.get(memberId) ?? person.newMemberCounts;
}
