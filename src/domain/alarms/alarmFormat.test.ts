import { formatTimeUntilAlarm, formatWeekdays, getAlarmTimeQuantity } from './alarmFormat';

it.each([
  [[1, 2, 3, 4, 5, 6, 0], 'Every day'],
  [[1, 2, 3, 4, 5], 'Monday – Friday'],
  [[5, 6, 0], 'Friday – Sunday'],
  [[6, 0], 'Saturday, Sunday'],
  [[0], 'Sunday'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('formats the weekdays %j as %p', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});

it('separates the day period from the digits', () => {
  expect(getAlarmTimeQuantity('19:05')).toEqual([{ amount: '7:05', unit: 'PM' }]);
});

it.each([
  [{ time: '07:13', weekdays: [5] }, '1 minute'],
  [{ time: '07:00', weekdays: [6] }, '23 hours 48 minutes'],
  [{ time: '08:30', weekdays: [1] }, '3 days 1 hour'],
])('formats the time from Friday 07:12:30 until %j as %p', (schedule, expectedText) => {
  const now = Date.parse('2027-01-08T07:12:30-05:00');
  expect(formatTimeUntilAlarm(schedule, now)).toBe(expectedText);
});
