import { and, isNotNull, sql } from 'drizzle-orm';

import { type Interval, isWithin } from '@/domain/math/interval';
import type { MetricKey } from '@/domain/metrics/metrics';
import { getLocalDay } from '@/domain/time/localTime';
import type { ChartMarker } from '@/domain/trend/chartMarkers';
import type { PlottedReading } from '@/domain/trend/trend';

import { METHOD_COLUMNS } from './comparisonQueries';
import type { Db } from './database';
import {
  isConfirmedReadingOf,
  isNearLocalDays,
  NEWEST_FIRST,
  OLDEST_FIRST,
} from './readingQueries';
import { readings } from './schema/readings';

/** Returns the member's confirmed readings that have the metric at one of `instants`, oldest first. */
export function listPlottedReadings(
  db: Db,
  memberId: string,
  metricKey: MetricKey,
  instants: number[],
): Promise<PlottedReading[]> {
  const isAtInstant = sql`${readings.takenAt} in (select value from json_each(${JSON.stringify(instants)}))`;
  return db
    .select({ id: readings.id, ...METHOD_COLUMNS })
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), isAtInstant, isNotNull(readings[metricKey])))
    .orderBy(...OLDEST_FIRST);
}

/** Returns a marker for each note on the member's confirmed readings of the local `days`, newest first. */
export async function listNoteMarkers(
  db: Db,
  memberId: string,
  days: Interval,
): Promise<ChartMarker[]> {
  const { id, takenAt, utcOffsetMinutes, note } = readings;
  const rows = await db
    .select({ id, takenAt, utcOffsetMinutes, label: sql<string>`${note}` })
    .from(readings)
    .where(and(isConfirmedReadingOf(memberId), isNearLocalDays(days), isNotNull(note)))
    .orderBy(...NEWEST_FIRST);
  return rows
    .map((row): ChartMarker => ({
      kind: 'note',
      day: getLocalDay(row),
      label: row.label,
      readingId: row.id,
    }))
    .filter(({ day }) => isWithin(day, days));
}
