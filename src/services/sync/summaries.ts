import isEqual from 'fast-deep-equal';

import type { Db } from '@/db/database';
import { listDailyWeights } from '@/db/metricSampleQueries';
import { findLatestReading } from '@/db/readingQueries';
import {
  findMemberSync,
  listMembersWithStaleSummary,
  upsertMemberSync,
} from '@/db/sync/progressQueries';
import { SUMMARY_DAY_COUNT } from '@/domain/friends/memberSummary';
import type { Member } from '@/domain/members/member';
import { pickComposition } from '@/domain/metrics/metrics';
import { getServerTime, START_CURSOR } from '@/domain/sync/cursor';
import type { MemberFieldName } from '@/domain/sync/memberPatch';
import { getLocalDay } from '@/domain/time/localTime';

import { downloadMembers, downloadReadings } from './download';
import type { PassContext } from './passContext';
import { isWriteAccepted } from './syncErrors';
import type { SummaryDocument } from './syncServer';

/** The rules compare a summary with these fields of the member's document. */
const SUMMARY_MEMBER_FIELDS: MemberFieldName[] = ['sharedWithFriends', 'name', 'colour'];

/** Rewrites the stale summaries of shared members, unless the server already has the same content. */
export async function updateSummaries(pass: PassContext): Promise<void> {
  const supersededIds = await writeStaleSummaries(pass);
  if (supersededIds.length === 0) return;
  // The rules refuse a summary that lacks a change made by another phone, which may have committed
  // behind the cursor.
  const overlapPass = { ...pass, alwaysChecksOverlap: true };
  await downloadMembers(overlapPass);
  await downloadReadings(overlapPass, supersededIds);
  const refusedIds = await writeStaleSummaries(pass);
  if (refusedIds.length > 0) {
    throw new Error(`The rules refused the summaries of memberIds=${refusedIds.join()}`);
  }
}

/** Returns the ids of the members whose summary the rules refused. */
async function writeStaleSummaries(pass: PassContext): Promise<string[]> {
  const refusedIds: string[] = [];
  for (const member of await pass.read(listMembersWithStaleSummary)) {
    if (member.changedFields.some((name) => SUMMARY_MEMBER_FIELDS.includes(name))) continue;
    if (!(await isWriteAccepted(writeSummary(pass, member)))) refusedIds.push(member.id);
  }
  return refusedIds;
}

async function writeSummary(pass: PassContext, member: Member): Promise<void> {
  const storedSummary = await pass.request((server) => server.fetchSummary(member.id));
  const summary = await pass.read((db) => buildSummary(db, member));
  if (!isEqual(storedSummary, summary)) {
    await pass.request((server) => server.writeSummary(member.id, summary));
  }
  await pass.write((db) => upsertMemberSync(db, { memberId: member.id, isSummaryStale: false }));
}

async function buildSummary(db: Db, { id, name, colour }: Member): Promise<SummaryDocument> {
  const cursor = (await findMemberSync(db, id))?.readingCursor ?? START_CURSOR;
  const readingsUpdatedAt = getServerTime(cursor);
  // The server's time decides what is in the future, because this phone's clock may be the wrong one.
  const reading = await findLatestReading(db, id, readingsUpdatedAt);
  if (!reading) return { name, colour, readingsUpdatedAt, latestReading: null, dailyWeights: [] };

  const { takenAt, utcOffsetMinutes, weightKg, bmi } = reading;
  const lastDay = getLocalDay(reading);
  const days = { min: lastDay - SUMMARY_DAY_COUNT + 1, max: lastDay };
  return {
    name,
    colour,
    readingsUpdatedAt,
    latestReading: { takenAt, utcOffsetMinutes, weightKg, bmi, ...pickComposition(reading) },
    dailyWeights: await listDailyWeights(db, id, days),
  };
}
