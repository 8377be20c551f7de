import { getSparklineWeights } from './dailyWeights';

function createWeights(weightsKg) {
  return weightsKg.map((weightKg, day) => ({ day, weightKg }));
}

it('keeps only the last 30 days', () => {
  const sparkline = getSparklineWeights(createWeights(Array(40).fill(70)));
  expect([sparkline[0].day, sparkline.at(-1).day]).toEqual([10, 39]);
});

it('does not smooth a short series', () => {
  const weights = createWeights([72, 71, 73]);
  expect(getSparklineWeights(weights)).toEqual(weights);
});

it('reduces a one-day spike of 1 kg to less than a third', () => {
  const sparkline = getSparklineWeights(createWeights([70, 70, 70, 71, 70, 70, 70]));
  expect(sparkline[3].weightKg).toBeCloseTo(70.27, 2);
});
