import {
  getMember,
  insertMember,
  listMembers,
  softDeleteMember,
  updateMemberFields,
} from '@/db/memberQueries';
import { reassignOrphanedReadings } from '@/db/sync/orphanedReadings';
import { needsRestore } from '@/db/sync/progressQueries';
import {
  type Member,
  MEMBER_DEFAULTS,
  type MemberFields,
  type MemberProfile,
} from '@/domain/members/member';
import { createLocalRecord } from '@/domain/sync/syncState';

import type { Dependencies } from '../accountContext';
import { queueMemberExportDeletes } from '../exports/exportChanges';
import { getGoalFields } from '../goal/goalFields';

export interface MemberService {
  addMember(profile: MemberProfile & Partial<MemberFields>): Promise<Member>;
  /** Applies from now on: saved readings keep their values. */
  editMember(memberId: string, change: Partial<MemberFields>): Promise<void>;
  /** Deletes the member with their confirmed readings. Rejects the last member, and during a restore. */
  deleteMember(memberId: string): Promise<void>;
}

export function createMemberService({
  database,
  clock,
  crypto,
}: Dependencies<'database' | 'clock' | 'crypto'>): MemberService {
  return {
    addMember: (profile) =>
      database.write('user', async (db) => {
        const now = clock.getTime();
        const fields: MemberFields = {
          ...MEMBER_DEFAULTS,
          heightSetAt: now,
          ...profile,
          ...(await getGoalFields(db, null, profile.targetWeightKg, now)),
        };
        const member: Member = {
          ...fields,
          ...createLocalRecord(crypto.createUuid(), now),
          changedFields: Object.keys(fields) as Member['changedFields'],
          fieldUpdatedAt: {},
        };
        await insertMember(db, member);
        await reassignOrphanedReadings(db);
        return member;
      }),

    editMember: (memberId, change) =>
      database.write('user', async (db) => {
        const now = clock.getTime();
        const member = await getMember(db, memberId);
        const { heightCm = member.heightCm, targetWeightKg = member.targetWeightKg } = change;
        const goal =
          targetWeightKg === member.targetWeightKg
            ? {}
            : await getGoalFields(db, member, targetWeightKg, now);
        const heightSetAt = heightCm === member.heightCm ? member.heightSetAt : now;
        await updateMemberFields(db, member, { heightSetAt, ...change, ...goal }, now);
      }),

    deleteMember: (memberId) =>
      database.write('user', async (db) => {
        const member = await getMember(db, memberId);
        if ((await listMembers(db)).length === 1) {
          throw new Error(`Member id=${memberId} is the last member and cannot be deleted`);
        }
        if (await needsRestore(db)) {
          throw new Error(`Member id=${memberId} cannot be deleted during a restore`);
        }
        await queueMemberExportDeletes(db, memberId);
        await softDeleteMember(db, member, clock.getTime());
        await reassignOrphanedReadings(db);
      }),
  };
}
