import { addSmoothedValues } from './smoothing';

function smoothValues(valueByDay) {
  const points = Object.entries(valueByDay).map(([day, value]) => ({ day: Number(day), value }));
  return addSmoothedValues(points, 3).map(({ smoothedValue }) => smoothedValue);
}

it('damps a one-day spike', () => {
  expect(smoothValues([80, 80, 80, 82, 80, 80, 80])[3]).toBeCloseTo(80.35, 1);
});

it('does not lag behind a steady change', () => {
  expect(smoothValues([83, 82, 81, 80, 79, 78, 77])[3]).toBeCloseTo(80);
});

it('does not carry values across a long gap', () => {
  expect(smoothValues({ 0: 90, 1: 90, 40: 80, 41: 80 })[2]).toBeCloseTo(80);
});
