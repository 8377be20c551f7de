import fc from 'fast-check';

import { buildValueAxis } from './valueAxis';
import { METRIC_KEYS, METRICS } from '../metrics/metrics';
import { MASS_UNITS, toDisplayValue } from '../units/units';

function getLabels(key, displayValues, massUnit = 'kg') {
  return buildValueAxis(key, displayValues, massUnit).ticks.map(({ label }) => label);
}

it('has round ticks', () => {
  expect(getLabels('weightKg', [73, 78.6])).toEqual(['74', '76', '78']);
});

it('centres a flat series', () => {
  expect(getLabels('weightKg', [80, 80])).toEqual(['79.0', '79.5', '80.0', '80.5', '81.0']);
});

it('gives an integer metric only whole ticks', () => {
  expect(getLabels('visceralLevel', [7, 8])).toEqual(['7', '8']);
});

it('keeps a single outlier on the axis', () => {
  expect(getLabels('weightKg', [80, 80.2, 250])).toEqual(['100', '150', '200', '250']);
});

it('limits the ticks for values far outside the valid range', () => {
  expect(getLabels('weightKg', [1, 1e12]).length).toBeLessThanOrEqual(5);
});

it('does not go below zero', () => {
  expect(buildValueAxis('boneMassKg', [0.1, 0.1], 'kg').min).toBe(0);
});

it('labels weight in stones and pounds', () => {
  expect(getLabels('weightKg', [166, 170], 'st')).toEqual([
    '11 st 12',
    '11 st 13',
    '12 st',
    '12 st 1',
    '12 st 2',
  ]);
});

it('encloses any valid values with two to five distinct labels', () => {
  const ratios = fc.array(fc.integer({ min: 0, max: 1000 }), { minLength: 1, maxLength: 3 });
  const keys = fc.constantFrom(...METRIC_KEYS);
  const property = fc.property(keys, fc.constantFrom(...MASS_UNITS), ratios, (key, unit, parts) => {
    const { min, max } = METRICS[key].validRange;
    const values = parts.map((part) =>
      toDisplayValue(key, min + ((max - min) * part) / 1000, unit),
    );
    const axis = buildValueAxis(key, values, unit);
    expect(axis.min).toBeLessThanOrEqual(Math.min(...values));
    expect(axis.max).toBeGreaterThanOrEqual(Math.max(...values));
    expect([2, 3, 4, 5]).toContain(new Set(axis.ticks.map(({ label }) => label)).size);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
