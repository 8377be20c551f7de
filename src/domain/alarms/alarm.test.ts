import { createAlarm, DEFAULT_ALARM_SCHEDULE, getAlarmTriggers, getNextOccurrence } from './alarm';

const DAILY_ALARM = { ...DEFAULT_ALARM_SCHEDULE, id: 'a', enabled: true };

describe('createAlarm', () => {
  it('sorts the weekdays from Monday and drops duplicates', () => {
    expect(createAlarm({ ...DAILY_ALARM, weekdays: [0, 3, 1, 3] }).weekdays).toEqual([1, 3, 0]);
  });

  it.each([{ time: '24:00' }, { time: '7:00' }, { weekdays: [] }, { weekdays: [7] }])(
    'rejects %j',
    (fields) => {
      expect(() => createAlarm({ ...DAILY_ALARM, ...fields })).toThrow();
    },
  );
});

describe('getAlarmTriggers', () => {
  it('returns one daily trigger for all seven weekdays', () => {
    expect(getAlarmTriggers(DAILY_ALARM)).toEqual([
      { id: 'a.daily', time: '07:00', weekday: null },
    ]);
  });

  it('returns one trigger for each of fewer weekdays', () => {
    expect(getAlarmTriggers({ ...DAILY_ALARM, weekdays: [6, 0] })).toEqual([
      { id: 'a.6', time: '07:00', weekday: 6 },
      { id: 'a.0', time: '07:00', weekday: 0 },
    ]);
  });

  it('returns none for a disabled alarm', () => {
    expect(getAlarmTriggers({ ...DAILY_ALARM, enabled: false })).toEqual([]);
  });
});

describe('getNextOccurrence', () => {
  const friday = Date.parse('2027-01-08T07:12:00-05:00');

  it.each([
    ['later today', { time: '07:13', weekdays: [5] }, '2027-01-08T07:13:00-05:00'],
    ['next week at the exact time', { time: '07:12', weekdays: [5] }, '2027-01-15T07:12:00-05:00'],
    ['Sunday for weekday 0', { time: '06:00', weekdays: [1, 0] }, '2027-01-10T06:00:00-05:00'],
  ])('returns %s', (_description, schedule, expectedTime) => {
    expect(getNextOccurrence(schedule, friday)).toBe(Date.parse(expectedTime));
  });

  it('keeps the wall-clock time across the start of daylight-saving time', () => {
    const now = Date.parse('2027-03-13T08:00:00-05:00');
    expect(getNextOccurrence(DAILY_ALARM, now)).toBe(Date.parse('2027-03-14T07:00:00-04:00'));
  });
});
