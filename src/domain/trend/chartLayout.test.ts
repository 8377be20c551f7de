import { buildChartLayout } from './chartLayout';
import { buildWeightTrend } from './trend';
import { getTrendPeriod } from './trendPeriod';

const TODAY = 20_000;

function createTrend(dayCount, daysAgo) {
  const weights = daysAgo.map((offset) => ({ day: TODAY - offset, weightKg: 80 }));
  return buildWeightTrend(weights, getTrendPeriod(dayCount, TODAY));
}

it('spaces points by date', () => {
  const [{ points }] = buildChartLayout(createTrend(7, [6, 5, 0]), null, 'kg').series;
  expect(points.map(({ x }) => x)).toEqual([0.5 / 7, 1.5 / 7, 6.5 / 7]);
});

it('extends the weight axis to the goal', () => {
  const layout = buildChartLayout(createTrend(7, [1, 0]), 70, 'kg');
  expect(layout).toMatchObject({ valueAxis: { min: 70, max: 80 }, goalY: 0 });
});

it('converts the goal to the display unit', () => {
  expect(buildChartLayout(createTrend(7, [1, 0]), 77.111, 'lb').valueAxis.min).toBe(170);
});

it('has no goal line for another metric', () => {
  const trend = { ...createTrend(7, [1, 0]), metricKey: 'muscleMassKg' };
  expect(buildChartLayout(trend, 70, 'kg').goalY).toBeNull();
});

it.each([
  ['line', 'too few days to smooth', 30, [3, 2, 1, 0]],
  ['lineWithBand', 'daily points in a month', 30, [4, 3, 2, 1, 0]],
  ['lineWithBand', 'monthly points in a year', 365, [120, 90, 60, 30, 0]],
  ['scatter', 'daily points in a year', 365, [4, 3, 2, 1, 0]],
])('uses the %s style for %s', (expectedStyle, _, dayCount, daysAgo) => {
  expect(buildChartLayout(createTrend(dayCount, daysAgo), null, 'kg').plotStyle).toBe(
    expectedStyle,
  );
});
