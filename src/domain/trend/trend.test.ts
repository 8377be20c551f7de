import { buildTrend, buildWeightTrend, hasEnoughPoints } from './trend';
import { getTrendPeriod } from './trendPeriod';
import { parseIsoDate } from '../time/localTime';

const TODAY = parseIsoDate('2027-01-08');
const PERIOD = getTrendPeriod(7, TODAY);

function createSample(utcTime, value, utcOffsetMinutes = 0) {
  return { takenAt: Date.parse(`2027-01-07T${utcTime}Z`), utcOffsetMinutes, value };
}

function createTrend(mode, samples) {
  return buildTrend({ metricKey: 'weightKg', period: PERIOD, samples }, mode);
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

it('plots only the daily weights inside the period', () => {
  const weights = [
    { day: TODAY - 7, weightKg: 78 },
    { day: TODAY - 6, weightKg: 77 },
  ];
  expect(getValues(buildWeightTrend(weights, PERIOD))).toEqual({ daily: [77] });
});
