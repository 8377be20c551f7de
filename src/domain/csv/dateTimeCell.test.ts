import { createDateTimeParser } from './dateTimeCell';

const parseDateTime = createDateTimeParser('dayFirst');

it.each([
  ['2025-09-17', '2025-09-17T12:00:00-04:00'],
  ['2025-01-17 06:45', '2025-01-17T06:45:00-05:00'],
  ['2025/9/17 6:45:09.25', '2025-09-17T06:45:09.250-04:00'],
  ['20250917', '2025-09-17T12:00:00-04:00'],
  ['17.09.25 18:45', '2025-09-17T18:45:00-04:00'],
  ['17-Sep-99', '1999-09-17T12:00:00-04:00'],
  ['17 Sept 2025, 12:05 am', '2025-09-17T00:05:00-04:00'],
  ['Wednesday, September 17, 2025 6:45 p.m.', '2025-09-17T18:45:00-04:00'],
  ['2025-09-17T06:45:59.9999Z', '2025-09-17T06:45:59.999Z'],
  ['2025-09-17t06:45:00z', '2025-09-17T06:45:00Z'],
  ['2025-09-17 06:45:00 -0330', '2025-09-17T06:45:00-03:30'],
  ['1758091500', '2025-09-17T06:45:00Z'],
  ['1758091500000', '2025-09-17T06:45:00Z'],
  ['45917,28125', '2025-09-17T06:45:00-04:00'],
  ['45917', '2025-09-17T12:00:00-04:00'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseDateTime(text).takenAt).toBe(Date.parse(expected));
});

it.each([
  ['a day that does not exist', '2025-02-29'],
  ['the other date order', '09/17/2025'],
  ['an hour that does not exist', '2025-09-17 25:00'],
  ['a 24-hour time with PM', '2025-09-17 18:45 PM'],
  ['minutes and seconds without an hour', '2025-09-17 12:41.4'],
  ['an unknown word that could mean PM', '2025-09-17 06:45 CH'],
  ['an abbreviation of two months', '17 jui 2025'],
  ['a date without a year', '17 September'],
  ['a timestamp that a spreadsheet rounded', '1.75809E+12'],
  ['a date before 1970', '1900-01-01'],
  ['a time without a date', '06:45'],
])('rejects %s', (_, text) => {
  expect(parseDateTime(text)).toBeNull();
});

it.each([
  'Sep 17, 2025 at 6:45 p. m.',
  'Wed Sep 17 18:45:00 EDT 2025',
  'Wed Sep 17 2025 18:45:00 GMT-0400 (Eastern Daylight Time)',
  '6:45 PM, September 17th 2025',
  'Mittwoch, 17. September 2025 um 18:45 Uhr',
  '17 sept. 2025 à 18h45',
  '17 de septiembre de 2025, 18:45',
  '17 września 2025 18:45',
  '17 сентября 2025 г., 18:45',
  '17.9.2025 klo 18.45',
  '2025年9月17日(水) 午後6時45分',
  '2025/9/17 下午6:45:00',
  '2025. 9. 17. 오후 6:45',
  '2025-09-17_18-45-00',
  '20250917T184500',
  '202509171845',
])('reads "%s" as 6:45 PM on 17 September', (text) => {
  expect(parseDateTime(text)?.takenAt).toBe(Date.parse('2025-09-17T18:45:00-04:00'));
});

it('does not take the French Tuesday for March', () => {
  expect(parseDateTime('mar. 16 déc. 2025').takenAt).toBe(Date.parse('2025-12-16T12:00'));
});
