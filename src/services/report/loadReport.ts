import type { Db } from '@/db/database';
import { findEarliestReading, findLatestReading } from '@/db/readingQueries';
import {
  isReportedReading,
  listReportMonths,
  listReportNotes,
  listReportSources,
} from '@/db/reportQueries';
import { getExtent } from '@/domain/math/statistics';
import type { Member } from '@/domain/members/member';
import type { Report } from '@/domain/report/report';
import { type EpochDay, getLocalDay } from '@/domain/time/localTime';

import { loadTrendDays } from '../trend/trendStates';

/** Loads the member's confirmed readings from `firstDay` on. Null if there is none. */
export async function loadReport(
  db: Db,
  member: Member,
  firstDay: EpochDay,
  now: number,
): Promise<Report | null> {
  const filter = isReportedReading(member.id, firstDay, now);
  const first = await findEarliestReading(db, member.id, filter);
  const latest = await findLatestReading(db, member.id, now, filter);
  if (!first || !latest) return null;

  const days = getExtent([getLocalDay(first), getLocalDay(latest)]);
  return {
    member,
    days,
    first,
    latest,
    trendDays: await loadTrendDays(db, member.id, days, now),
    months: await listReportMonths(db, filter),
    notes: await listReportNotes(db, filter),
    sources: await listReportSources(db, filter),
  };
}
