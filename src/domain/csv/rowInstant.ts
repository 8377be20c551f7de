import { isSameDay } from 'date-fns/isSameDay';

import type { DataRecord } from './dataRecords';
import { type CellDateTime, type DateTimeParser, toPhoneInstant } from './dateTimeCell';
import type { RowProblem } from './problems';
import type { LocalInstant } from '../time/localTime';

export interface RowInstant extends LocalInstant {
  hasTime: boolean;
}

/** A spreadsheet appends it to a date whose time is in another column. */
const MIDNIGHT_SUFFIX = /[\sT](0?0:00(:00(\.0+)?)?|12:00(:00)? AM)$/i;

/** Today's date without a time is accepted before noon too. */
export function parseRowInstant(
  record: DataRecord,
  parseDateTime: DateTimeParser,
  now: number,
): RowInstant | RowProblem {
  const cellText = record.dateText || record.timeText;
  const dateTime = joinDateAndTime(record, parseDateTime);
  if (!dateTime) return { reason: 'invalidDate', cellText };
  const { takenAt, statedOffsetMinutes, hasTime } = dateTime;
  if (takenAt > now && (hasTime || !isSameDay(takenAt, now))) {
    return { reason: 'futureDate', cellText: `${record.dateText} ${record.timeText}`.trim() };
  }
  // Other apps write UTC wherever the reading was taken, so only Barefoot's zero offset is local.
  const isOffsetLocal =
    statedOffsetMinutes !== null && (statedOffsetMinutes !== 0 || record.layout.isBarefootExport);
  const utcOffsetMinutes = isOffsetLocal
    ? statedOffsetMinutes
    : toPhoneInstant(takenAt).utcOffsetMinutes;
  return { takenAt, utcOffsetMinutes, hasTime };
}

function joinDateAndTime(
  { dateText, timeText }: DataRecord,
  parseDateTime: DateTimeParser,
): CellDateTime | null {
  if (dateText === '' || timeText === '') return parseDateTime(dateText || timeText);
  const joined = parseDateTime(`${dateText.replace(MIDNIGHT_SUFFIX, '')} ${timeText}`);
  if (joined?.hasTime) return joined;

  // Either cell can be complete. A timestamp on another day is when the row was entered.
  const date = parseDateTime(dateText);
  const timestamp = parseDateTime(timeText);
  if (!timestamp?.hasTime || date?.hasTime) return date;
  return !date || isSameDay(date.takenAt, timestamp.takenAt) ? timestamp : date;
}
