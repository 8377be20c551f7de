import { buildTrend, hasEnoughPoints, listPoints, splitIntoSeries } from './trend';
import { parseIsoDate } from '../time/localTime';

const TODAY = parseIsoDate('2027-01-08');
const PERIOD = { range: 7, min: TODAY - 6, max: TODAY };

function createSample(utcTime, value, utcOffsetMinutes = 0) {
  return { takenAt: Date.parse(`2027-01-07T${utcTime}Z`), utcOffsetMinutes, value };
}

function createPastSample(daysAgo, hour, value) {
  return { takenAt: ((TODAY - daysAgo) * 24 + hour) * 3_600_000, utcOffsetMinutes: 0, value };
}

function createTrend(mode, samples, period = PERIOD) {
  return buildTrend({
    metricKey: 'weightKg',
    period,
    today: TODAY,
    series: splitIntoSeries(samples, mode),
  });
}

function getValues({ series }) {
  return Object.fromEntries(series.map(({ id, points }) => [id, points.map(({ value }) => value)]));
}

it('plots the last sample of a day in Daily', () => {
  const trend = createTrend('daily', [createSample('07:00', 76), createSample('21:00', 77)]);
  expect(getValues(trend)).toEqual({ daily: [77] });
});

it('puts 11:59 in AM and 12:00 in PM', () => {
  const trend = createTrend('halfDay', [createSample('11:59:59', 76), createSample('12:00', 77)]);
  expect(getValues(trend)).toEqual({ am: [76], pm: [77] });
});

it('plots the last sample of a half-day', () => {
  const trend = createTrend('halfDay', [createSample('06:00', 76), createSample('09:00', 77)]);
  expect(getValues(trend)).toEqual({ am: [77], pm: [] });
});

it('splits AM from PM by the UTC offset of each sample', () => {
  const trend = createTrend('halfDay', [
    createSample('06:00', 77, 540),
    createSample('13:00', 76, -300),
  ]);
  expect(getValues(trend)).toEqual({ am: [76], pm: [77] });
});

it('has too few points with one day in Daily', () => {
  const trend = createTrend('daily', [createSample('07:00', 76), createSample('21:00', 77)]);
  expect(hasEnoughPoints(trend)).toBe(false);
});

it('counts the AM and PM points together', () => {
  const trend = createTrend('halfDay', [createSample('07:00', 76), createSample('21:00', 77)]);
  expect(hasEnoughPoints(trend)).toBe(true);
});

describe('AM to PM', () => {
  it('compares only the days that have both', () => {
    const samples = [
      createPastSample(2, 7, 82),
      createPastSample(1, 7, 79),
      createPastSample(1, 21, 79.6),
    ];
    expect(createTrend('halfDay', samples).halfDayDelta).toBeCloseTo(0.6);
  });

  it('is missing when no day has both', () => {
    const samples = [createPastSample(2, 7, 82), createPastSample(1, 21, 79.6)];
    expect(createTrend('halfDay', samples).halfDayDelta).toBeNull();
  });
});

describe('thirty years in All', () => {
  const DAY_COUNT = 30 * 365;
  const period = { range: 'all', min: TODAY - DAY_COUNT + 1, max: TODAY };
  const samples = Array.from({ length: DAY_COUNT }, (_, index) => DAY_COUNT - 1 - index).flatMap(
    (daysAgo) => [
      createPastSample(daysAgo, 7, 80),
      createPastSample(daysAgo, 21, daysAgo === 5000 ? 99 : 81),
    ],
  );

  it.each(['daily', 'halfDay'])('draw at most 400 points in the mode %s', (mode) => {
    expect(listPoints(createTrend(mode, samples, period)).length).toBeLessThanOrEqual(400);
  });

  it('keep the first, the highest and the last point', () => {
    const days = listPoints(createTrend('daily', samples, period)).map(({ day }) => day);
    expect(days).toEqual(expect.arrayContaining([period.min, TODAY - 5000, TODAY]));
  });

  it('average every day, not only those drawn', () => {
    expect(createTrend('daily', samples, period).series[0].average).toBeCloseTo(
      81 + 18 / DAY_COUNT,
      6,
    );
  });
});
