import fc from 'fast-check';

import { formatWeightInput, parseMetricInput, parseWeightInput } from './metricInput';
import { MASS_UNITS } from '../units/units';

const IN_KG = { massUnit: 'kg' };

describe('parseMetricInput', () => {
  it.each(['76.4', '76,4', ' 76.4 ', '76.4 kg', '76,4KG', '076.40', '７６．４', '٧٦٫٤'])(
    'reads %j as 76.4',
    (text) => {
      expect(parseMetricInput('weightKg', text, IN_KG)).toEqual({ value: 76.4 });
    },
  );

  it.each(['1683', '1,683', '1.683', '1 683'])('reads the BMR %j as 1683', (text) => {
    expect(parseMetricInput('bmrKcal', text, IN_KG)).toEqual({ value: 1683 });
  });

  it('reads an empty field as null', () => {
    expect(parseMetricInput('fatPct', ' ', IN_KG)).toEqual({ value: null });
  });

  it.each(['abc', '7.6.4', '-70', '1e2', '.', '168 lb'])('rejects %j', (text) => {
    expect(parseMetricInput('weightKg', text, IN_KG).error).toBe('Enter a number');
  });

  it('rejects a fraction for an integer metric', () => {
    expect(parseMetricInput('visceralLevel', '7.5', IN_KG).error).toBe('Enter a whole number');
  });

  it.each([
    ['weightKg', '4.9', 'Enter 5 to 250 kg'],
    ['weightKg', '250.1', 'Enter 5 to 250 kg'],
    ['fatPct', '76', 'Enter 3 to 75%'],
    ['waterPct', '95', 'Enter 20 to 80%'],
    ['visceralLevel', '60', 'Enter 1 to 59'],
    ['bodyAge', '9', 'Enter 10 to 99 yrs'],
  ])('names the range for %s=%s', (key, text, expected) => {
    expect(parseMetricInput(key, text, IN_KG).error).toBe(expected);
  });

  it('limits muscle mass to the weight', () => {
    expect(parseMetricInput('muscleMassKg', '71', { ...IN_KG, weightKg: 70 }).error).toBe(
      'Enter 1 to 70 kg',
    );
  });

  it('accepts the displayed maximum in pounds', () => {
    expect(parseMetricInput('weightKg', '551.2', { massUnit: 'lb' })).toEqual({ value: 250 });
  });
});

describe('parseWeightInput', () => {
  const parseStones = (amount, pounds) => parseWeightInput({ amount, pounds }, { massUnit: 'st' });

  it('adds stones and pounds', () => {
    expect(parseStones('11', '7')).toEqual({ value: 73.028 });
  });

  it('names the ambiguity of fractional stones', () => {
    expect(parseStones('11.7', '').error).toBe('Enter whole stones, then pounds');
  });

  it('rejects 14 pounds beside stones', () => {
    expect(parseStones('11', '14').error).toBe('Enter fewer than 14 pounds');
  });

  it('returns an untouched weight unchanged in every unit', () => {
    const anyWeightKg = fc.integer({ min: 5000, max: 250_000 }).map((grams) => grams / 1000);
    const property = fc.property(
      anyWeightKg,
      fc.constantFrom(...MASS_UNITS),
      (initialValue, massUnit) => {
        const input = formatWeightInput(initialValue, massUnit);
        expect(parseWeightInput(input, { massUnit, initialValue })).toEqual({
          value: initialValue,
        });
      },
    );
    fc.assert(property, { seed: 551, numRuns: 1000 });
  });
});
