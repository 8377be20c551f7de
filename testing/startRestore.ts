import { updateAccountSync, upsertMemberSync } from '@/db/sync/progressQueries';
import type { Member } from '@/domain/members/member';
import type { Dependencies } from '@/services/accountContext';

/** Stores an unfinished restore that has delivered `member` but not all of their readings. */
export function startRestore(
  { database }: Dependencies<'database'>,
  member: Member,
): Promise<void> {
  return database.write('sync', async (db) => {
    await updateAccountSync(db, {
      isRestored: false,
      memberCursor: { seconds: 1, nanoseconds: 0, documentId: member.id },
    });
    await upsertMemberSync(db, { memberId: member.id, isSummaryStale: false, isRestored: false });
  });
}
