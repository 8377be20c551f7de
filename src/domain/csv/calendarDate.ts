import { findMonth } from './monthNames';
import { splitWords } from './words';

/** `yearFirst` matters only for a two-digit year, as in "26/11/03". */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

type DateParts = [year: string, month: string, day: string];

const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:\.0)?$/;
/** Words, such as a weekday, can precede or follow the numbers. */
const NUMERIC_DATE =
  /^\D*(\d+)[\s,./_\u2010-\u2015年년-]+(\d+)[\s,./_\u2010-\u2015月월-]+(\d+)\D*$/;
const SHORT_NUMBERS =
  /^\D*(\d\d?)[\s,./_\u2010-\u2015-]+(\d\d?)[\s,./_\u2010-\u2015-]+(\d{4}|\d\d)(?![\d:])/;
const YEAR_MARK = /[年년]/;
const MONTH_COUNT = 12;
/** A two-digit year is between 1970 and 2069. */
const FIRST_YEAR = 1970;

/** Returns a timestamp whose UTC fields equal midnight of the date in `text`, or NaN. */
export function parseCalendarDate(text: string, dateOrder: DateOrder): number {
  const parts = splitNumericDate(text, dateOrder) ?? splitWordedDate(text);
  if (!parts || !/^(\d\d){1,2} \d\d? \d\d?$/.test(parts.join(' '))) return NaN;
  const [year, month, day] = [expandYear(parts[0]), Number(parts[1]), Number(parts[2])];
  const date = new Date(Date.UTC(year, month - 1, day));
  const isExisting = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isExisting ? date.getTime() : NaN;
}

/** Returns the three numbers at the start of `text`, or null unless their order is open. */
export function splitUnorderedDate(text: string): [number, number, number] | null {
  const match = SHORT_NUMBERS.exec(text);
  return match && [Number(match[1]), Number(match[2]), Number(match[3])];
}

/**
 * Returns the order that a date's first two numbers prove: day first for 23 and 11, and `ambiguous`
 * for 3 and 11. Returns null when the order makes no difference.
 */
export function detectDateOrder(
  first: number,
  second: number,
): 'dayFirst' | 'monthFirst' | 'ambiguous' | null {
  if (first === second || Math.min(first, second) > MONTH_COUNT) return null;
  if (first > MONTH_COUNT) return 'dayFirst';
  return second > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
}

function splitNumericDate(text: string, dateOrder: DateOrder): DateParts | null {
  const [, first, second, third] = COMPACT_DATE.exec(text) ?? NUMERIC_DATE.exec(text) ?? [];
  if (!first || !second || !third) return null;
  const isYearFirst =
    first.length === 4 || YEAR_MARK.test(text) || (dateOrder === 'yearFirst' && third.length <= 2);
  if (isYearFirst) return [first, second, third];
  return dateOrder === 'monthFirst' ? [third, first, second] : [third, second, first];
}

function splitWordedDate(text: string): DateParts | null {
  const words = splitWords(text);
  const [first, second, third] = words.filter((word) => /^\d/.test(word));
  if (!first || !second || third) return null;
  // A weekday precedes the month and can look like one: "mar." is Tuesday in French and Spanish.
  const month = words
    .map(findMonth)
    .filter((value) => value !== undefined)
    .at(-1);
  if (month === undefined) return null;
  return first.length === 4 ? [first, String(month), second] : [second, String(month), first];
}

function expandYear(text: string): number {
  if (text.length === 4) return Number(text);
  const year = 1900 + Number(text);
  return year < FIRST_YEAR ? year + 100 : year;
}
