import { forecastWeight } from './forecast';

function forecastFrom(dayCount, getWeightKg) {
  return forecastWeight(
    Array.from({ length: dayCount }, (_, day) => ({ day, weightKg: getWeightKg(day) })),
    28,
  );
}

const getWidthKg = ({ lowKg, highKg }) => highKg - lowKg;

it('continues only a part of a steady loss', () => {
  const lossKg = 80 - forecastFrom(201, (day) => 100 - day / 10).weightKg;
  expect(lossKg / 2.8).toBeCloseTo(0.55, 1);
});

it('uses the error of a typical person without a history', () => {
  expect(getWidthKg(forecastFrom(1, () => 80))).toBeCloseTo(2 * 1.65 * 0.167 * Math.sqrt(28));
});

it('narrows the range for a member whose past forecasts were right', () => {
  expect(getWidthKg(forecastFrom(365, () => 80))).toBeLessThan(0.5);
});

it('does not widen the range for a typing error', () => {
  const correctWidthKg = getWidthKg(forecastFrom(60, () => 80));
  const widthKg = getWidthKg(forecastFrom(60, (day) => (day === 35 ? 180 : 80)));
  expect(widthKg / correctWidthKg).toBeLessThan(1.1);
});

it('widens the range for a member whose weight swings', () => {
  expect(getWidthKg(forecastFrom(365, (day) => 80 + 3 * Math.sin(day / 10)))).toBeGreaterThan(6);
});
