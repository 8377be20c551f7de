import { buildChartLayout } from './chartLayout';
import { createWeightSeries } from './trend';
import { addTrendStates } from './trendModel';

const SIZE = { width: 326, height: 300 };
const PERIOD = { range: 30, min: 1, max: 30 };

function createLayout(weightByDay, annotations = {}) {
  const weights = Object.entries(weightByDay).map(([day, weightKg]) => ({
    day: Number(day),
    weightKg,
  }));
  const series = [createWeightSeries(addTrendStates(weights))];
  return buildChartLayout(
    { metricKey: 'weightKg', period: PERIOD, today: 30, series },
    annotations,
    SIZE,
    'kg',
  );
}

function getReadingsShare({ series: [{ points }] }) {
  return Math.abs(points.at(-1).y - points[0].y) / SIZE.height;
}

it('spaces the points by date', () => {
  const [first, second, third] = createLayout({ 1: 80, 2: 80, 30: 80 }).series[0].points;
  expect((third.x - first.x) / (second.x - first.x)).toBeCloseTo(29);
});

describe('the goal line', () => {
  it('shares the axis while the readings fill 40% of it', () => {
    expect(createLayout({ 1: 80, 30: 77 }, { targetWeightKg: 74 }).axisBreakY).toBeNull();
  });

  it('does not flatten the readings when it is distant', () => {
    expect(
      getReadingsShare(createLayout({ 1: 86, 30: 84 }, { targetWeightKg: 75 })),
    ).toBeGreaterThan(0.7);
  });

  it.each([
    ['below', 75, { goalY: 300, axisBreakY: 273 }],
    ['above', 95, { goalY: 0, axisBreakY: 27 }],
  ])('sits beyond an axis break far %s the readings', (_, targetWeightKg, expected) => {
    expect(createLayout({ 1: 86, 30: 84 }, { targetWeightKg })).toMatchObject(expected);
  });

  it('needs no break beside flat readings', () => {
    expect(createLayout({ 1: 80, 30: 80 }, { targetWeightKg: 79.5 }).axisBreakY).toBeNull();
  });
});

describe('the forecast band', () => {
  const forecast = { day: 58, weightKg: 82, lowKg: 80, highKg: 84 };

  it('starts at the end of the trend line', () => {
    const { forecastBand, series } = createLayout({ 1: 86, 29: 85, 30: 84 }, { forecast });
    expect(forecastBand[0]).toMatchObject(series[0].linePoints.at(-1));
  });

  it('stays inside the plot', () => {
    const { forecastBand } = createLayout({ 1: 86, 30: 84 }, { forecast });
    expect(forecastBand.at(-1).lowY).toBeLessThan(SIZE.height);
  });
});

it('draws only the reference ranges that are in view', () => {
  const referenceRanges = [
    { label: 'Low', level: 'low', min: 50, max: 60 },
    { label: 'Normal', level: 'normal', min: 60, max: 85 },
    { label: 'High', level: 'high', min: 85, max: 85.5 },
  ];
  expect(createLayout({ 1: 86, 30: 84 }, { referenceRanges }).rangeBands).toMatchObject([
    { label: 'Normal', top: expect.closeTo(150), bottom: 300 },
    { label: 'High', top: 0, bottom: expect.closeTo(150) },
  ]);
});

it('reduces a marker to an icon, or leaves it out, rather than overlap another', () => {
  const markers = [30, 1, 17, 29].map((day) => ({
    kind: 'note',
    day,
    label: 'After the holidays',
    readingId: 'a',
  }));
  expect(createLayout({ 1: 86, 30: 84 }, { markers }).markers).toMatchObject([
    { day: 30, hasLabel: true },
    { day: 1, hasLabel: true },
    { day: 17, hasLabel: false },
  ]);
});
