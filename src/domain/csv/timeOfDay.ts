import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
} from 'date-fns/constants';

export interface SplitDateTime {
  /** Empty when the text is only a time. */
  dateText: string;
  /** NaN for a time that does not exist. */
  timeOfDayMs: number;
  /** Null when the text states no offset, and NaN when unknown text follows the time. */
  offsetMinutes: number | null;
}

/** Each rewrites another notation as "7:05 pm" after the date. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  // 20261102T070500
  [/^((?:19|20)\d{6})[T _-]?(\d\d)(\d\d)(\d\d)/i, '$1 $2:$3:$4'],
  // 2026-11-02 0705
  [/^((?:19|20)\d{6}|\d+[./-]\d+[./-]\d+ ) ?([0-2]\d)(\d\d)$/, '$1 $2:$3'],
  // 2.11.2026 7.05.00
  [/^(\d+[./-]\d+[./-]\d+\D*[ _T]\d\d?)[.-](\d\d)[.-](\d\d)$/, '$1:$2:$3'],
  // 2.11.2026 7.05
  [/^(\d+[./-]\d+[./-]\d+\D*[ _T]\d\d?)[.-](\d\d)(?= ?[ap]m$|$)/i, '$1:$2'],
  // 7h05, 7時05分
  [/(\d) ?[h時时시] ?(\d\d?)[分분]?/, '$1:$2'],
  // 7 pm
  [/(^|\s)(\d\d?) ?([ap]\.? ?m\.?)$/i, '$1$2:00 $3'],
  // 午前7:05
  [/(?:\bAM|上午|早上|凌晨|午前|오전|ÖÖ) ?(\d+:[\d:]+)/, ' $1 am'],
  // 午後7:05
  [/(?:\bpm|下午|晚上|午後|오후|ÖS) ?(\d+:[\d:]+)/i, ' $1 pm'],
  // 7:05 π.μ.
  [/π\.?μ\.?$/, 'am'],
  // 7:05 μ.μ.
  [/μ\.?μ\.?$/, 'pm'],
  // 7:05 Uhr
  [/(:\d\d) ?(?:uhr|uur|hrs?|hs?)\.?$/i, '$1'],
  // 7:05 GMT+1 (CET)
  [/(GMT[+-][\d:]+) \(.*\)$/, '$1'],
  // 7:05, 2 Nov 2026
  [/^(\d\d?:[\d:]+(?: ?[ap]\.? ?m\.?)?),? (.*\d.*)$/i, '$2 $1'],
  // Nov 2 7:05 2026
  [/^(\D+\d\d?) (\d\d?:.*) (\d{4})$/, '$1 $3 $2'],
];

const TIME_START = /\d+:\d/;
const TIME_AND_ZONE =
  /^(\d\d?):([0-5]?\d)(?::([0-5]?\d(?:[.,]\d+)?))?\s*(?:([ap])\.? ?m\.?)?\s*(.*)$/i;
const UTC_OFFSET = /^(?:z|utc|gmt)? ?(?:([+-])(0?\d|1[0-4]):?([0-5]\d)?)?$/i;
/** "CST" names three different zones, so such a time is kept as the wall-clock time that it shows. */
const ZONE_ABBREVIATION = /^[A-Z]{2,3}T$/;

/** Windows puts these invisible characters around the parts of a formatted date. */
const DIRECTION_MARKS = /[\u200e\u200f]/g;

const MAX_TEXT_LENGTH = 100;

/** Returns an empty string for text that is too long to be a date or a time. */
export function normalizeTimeNotation(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) return '';
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKC').replace(DIRECTION_MARKS, '').replace(/\s+/g, ' '),
  );
}

/** Splits text of `normalizeTimeNotation` at its time. Returns null when it has none. */
export function splitDateTime(text: string): SplitDateTime | null {
  const timeIndex = text.search(TIME_START);
  if (timeIndex === -1) return null;
  const [, hours, minutes, seconds = '0', meridiem, zone = ''] =
    TIME_AND_ZONE.exec(text.slice(timeIndex)) ?? [];
  return {
    dateText: text.slice(0, timeIndex),
    timeOfDayMs:
      toHourOfDay(Number(hours), meridiem) * millisecondsInHour +
      Number(minutes) * millisecondsInMinute +
      Math.round(
        Number(seconds.slice(0, 'ss.SSS'.length).replace(',', '.')) * millisecondsInSecond,
      ),
    offsetMinutes: parseOffsetMinutes(zone),
  };
}

/** Returns whether `text` is a time without a date. */
export function isTimeOfDay(text: string): boolean {
  const time = splitDateTime(normalizeTimeNotation(text));
  return (
    time?.dateText.trim() === '' && !Number.isNaN(time.timeOfDayMs + (time.offsetMinutes ?? 0))
  );
}

/** Returns NaN for an hour that does not exist. `meridiem` is the first letter of AM or PM. */
function toHourOfDay(hour: number, meridiem: string | undefined): number {
  if (hour > (meridiem ? 12 : 23)) return NaN;
  if (!meridiem) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

function parseOffsetMinutes(zone: string): number | null {
  if (zone === '') return null;
  const match = UTC_OFFSET.exec(zone);
  if (!match) return ZONE_ABBREVIATION.test(zone) ? null : NaN;
  const [, sign, hours = 0, minutes = 0] = match;
  const magnitude = Number(hours) * minutesInHour + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}
