import type { Db } from '@/db/database';
import { listMembers } from '@/db/memberQueries';
import { listDailyWeights } from '@/db/metricSampleQueries';
import { findLatestReading } from '@/db/readingQueries';
import { listMemberSyncs, upsertMemberSync } from '@/db/sync/progressQueries';
import {
  type MemberSummary,
  memberSummarySchema,
  SUMMARY_DAY_COUNT,
} from '@/domain/friends/memberSummary';
import type { Member } from '@/domain/members/member';
import { getLocalDay } from '@/domain/time/localTime';

import type { PassContext } from './passContext';

/** Rewrites the stale summaries of shared members, unless the server already has the same content. */
export async function updateSummaries(pass: PassContext): Promise<void> {
  for (const member of await pass.read(listMembersToSummarize)) {
    const storedData = await pass.request((server) => server.fetchSummary(member.id));
    const summary = await pass.read((db) => buildSummary(db, member));
    // Parsing puts the keys of both in the schema's order.
    if (
      JSON.stringify(memberSummarySchema.safeParse(storedData).data) !== JSON.stringify(summary)
    ) {
      await pass.request((server) => server.writeSummary(member.id, summary));
    }
    await pass.write((db) => upsertMemberSync(db, { memberId: member.id, isSummaryStale: false }));
  }
}

async function listMembersToSummarize(db: Db): Promise<Member[]> {
  const staleRows = (await listMemberSyncs(db)).filter((row) => row.isSummaryStale);
  const staleIds = new Set(staleRows.map((row) => row.memberId));
  return (await listMembers(db)).filter(
    (member) => staleIds.has(member.id) && isSharedOnServer(member),
  );
}

function isSharedOnServer({ sharedWithFriends, changedFields }: Member): boolean {
  return sharedWithFriends && !changedFields.includes('sharedWithFriends');
}

async function buildSummary(db: Db, { id, name, colour }: Member): Promise<MemberSummary> {
  const latestReading = await findLatestReading(db, id);
  if (!latestReading) return { name, colour, latestReading, dailyWeights: [] };
  const lastDay = getLocalDay(latestReading);
  const days = { min: lastDay - SUMMARY_DAY_COUNT + 1, max: lastDay };
  const dailyWeights = await listDailyWeights(db, id, days);
  // The schema drops the fields of the reading that friends must not see.
  return memberSummarySchema.parse({ name, colour, latestReading, dailyWeights });
}
