import { isValid, parse } from 'date-fns';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The shape of a date selects its format, because trying each format with date-fns is slow. */
// prettier-ignore
const DATE_FORMATS: { shape: RegExp; format: string; monthFirstFormat?: string }[] = [
  { shape: /^\d{4} \d\d? \d\d?$/,    format: 'yyyy M d' },
  { shape: /^\d{8}$/,                format: 'yyyyMMdd' },
  { shape: /^\d\d? \d\d? \d{4}$/,    format: 'd M yyyy', monthFirstFormat: 'M d yyyy' },
  { shape: /^\d\d? \d\d? \d\d$/,     format: 'd M yy',   monthFirstFormat: 'M d yy' },
  { shape: /^\d\d? [a-z]{3} \d{4}$/, format: 'd MMM yyyy' },
  { shape: /^\d\d? [a-z]{3} \d\d$/,  format: 'd MMM yy' },
  { shape: /^[a-z]{3} \d\d? \d{4}$/, format: 'MMM d yyyy' },
  { shape: /^[a-z]{3} \d\d? \d\d$/,  format: 'MMM d yy' },
];

/** date-fns puts a two-digit year within 50 years of this date: 1970 to 2069. */
const REFERENCE_DATE = new Date(2020, 0, 1);
const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun) /;
const DAY_AND_MONTH = /^(?:[a-z]{3,9}[\s,.]+)?(\d\d?)[\s,./-]+(\d\d?)[\s,./-]+\d\d(?!:)/i;
const MONTH_COUNT = 12;

/** Returns local midnight of the date in `text`, or null when it is not a date. */
export function parseCalendarDate(text: string, dateOrder: DateOrder): Date | null {
  const normalizedText = text
    .toLowerCase()
    .replace(/[\s,./-]+/g, ' ')
    .replace(/([a-z]{3})[a-z]+/g, '$1')
    .replace(LEADING_WEEKDAY, '')
    .trim();
  const match = DATE_FORMATS.find(({ shape }) => shape.test(normalizedText));
  if (!match) return null;
  const { format, monthFirstFormat = format } = match;
  const orderedFormat = dateOrder === 'monthFirst' ? monthFirstFormat : format;
  const date = parse(normalizedText, orderedFormat, REFERENCE_DATE);
  return isValid(date) ? date : null;
}

/**
 * Returns the order that the date at the start of `text` proves: day first for "23/11/2026", and
 * `ambiguous` for "03/11/2026". Returns null when the order makes no difference.
 */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = DAY_AND_MONTH.exec(text);
  if (!match) return null;
  const first = Number(match[1]);
  const second = Number(match[2]);
  if (first === second || Math.min(first, second) > MONTH_COUNT) return null;
  if (first > MONTH_COUNT) return 'dayFirst';
  return second > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
}
