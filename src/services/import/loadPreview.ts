import { listMembers } from '@/db/memberQueries';
import type { Person } from '@/domain/import/people';
import { type PersonPreview, previewPeople } from '@/domain/import/personPreview';

import type { Dependencies } from '../accountContext';
import { type ProgressOptions, runSteps } from '../progress';
import { loadSavedWeighIns } from './loadSavedWeighIns';

/** Compares the rows of `people` with the saved readings. It saves nothing. */
export async function loadPreview(
  { database }: Dependencies<'database'>,
  people: Person[],
  options: ProgressOptions,
): Promise<PersonPreview[]> {
  const { members, savedWeighIns } = await database.read(async (db) => ({
    members: await listMembers(db),
    savedWeighIns: await loadSavedWeighIns(db, people, options),
  }));
  const memberIds = members.map(({ id }) => id);
  return runSteps(previewPeople(people, memberIds, savedWeighIns), options);
}
