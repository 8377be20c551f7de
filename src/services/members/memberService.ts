import {
  getMember,
  insertMember,
  listMembers,
  softDeleteMember,
  updateMemberFields,
} from '@/db/memberQueries';
import type { Member, MemberFields, MemberProfile } from '@/domain/members/member';
import { createLocalRecord } from '@/domain/sync/syncState';

import type { AccountContext } from '../accountContext';
import { queueMemberExportDeletes } from '../exports/exportChanges';

export interface MemberService {
  addMember(profile: MemberProfile): Promise<Member>;
  /** Applies from now on: saved readings keep their values. A new target restarts the goal. */
  editMember(memberId: string, change: Partial<MemberProfile>): Promise<void>;
  /** Deletes the member with all readings. Rejects the last member. */
  deleteMember(memberId: string): Promise<void>;
}

export function createMemberService({ database, clock, crypto }: AccountContext): MemberService {
  return {
    addMember: (profile) =>
      database.write('user', async (db) => {
        const now = clock.getTime();
        const fields: MemberFields = { ...profile, ...startGoal(profile.targetWeightKg, now) };
        const member: Member = {
          ...fields,
          ...createLocalRecord(crypto.createUuid(), now),
          changedFields: Object.keys(fields) as Member['changedFields'],
          fieldUpdatedAt: {},
        };
        await insertMember(db, member);
        return member;
      }),

    editMember: (memberId, change) =>
      database.write('user', async (db) => {
        const now = clock.getTime();
        const member = await getMember(db, memberId);
        const { targetWeightKg = member.targetWeightKg } = change;
        const goal = targetWeightKg === member.targetWeightKg ? {} : startGoal(targetWeightKg, now);
        await updateMemberFields(db, member, { ...change, ...goal }, now);
      }),

    deleteMember: (memberId) =>
      database.write('user', async (db) => {
        const member = await getMember(db, memberId);
        if ((await listMembers(db)).length === 1) {
          throw new Error(`Member id=${memberId} is the last member and cannot be deleted`);
        }
        await queueMemberExportDeletes(db, memberId);
        await softDeleteMember(db, member, clock.getTime());
      }),
  };
}

function startGoal(
  targetWeightKg: number | null,
  now: number,
): Pick<MemberFields, 'goalSetAt' | 'goalReachedAt'> {
  return { goalSetAt: targetWeightKg === null ? null : now, goalReachedAt: null };
}
