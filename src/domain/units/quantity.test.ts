import { formatHeight, formatMetric, formatQuantity, getDeltaQuantity } from './quantity';

describe('formatMetric', () => {
  it.each([
    ['weightKg', 76.44, 'kg', '76.4 kg'],
    ['weightKg', 250, 'lb', '551.2 lb'],
    ['weightKg', 76.4, 'st', '12 st 0.4 lb'],
    ['boneMassKg', 3, 'st', '6.6 lb'],
    ['fatPct', 20.4, 'lb', '20.4%'],
    ['bmrKcal', 1683, 'kg', '1,683 kcal'],
    ['fatPct', null, 'kg', '–'],
  ])('formats %s=%s in %s as %s', (key, value, massUnit, expected) => {
    expect(formatMetric(key, value, massUnit)).toBe(expected);
  });

  it('carries pounds that round to 14 into the stones', () => {
    expect(formatMetric('weightKg', 76.19, 'st')).toBe('12 st 0.0 lb');
  });
});

describe('getDeltaQuantity', () => {
  it.each([
    [-0.6, '\u22120.6 kg'],
    [0.6, '+0.6 kg'],
    [-0.04, '0.0 kg'],
    [null, '–'],
  ])('formats %s as %s', (delta, expected) => {
    expect(formatQuantity(getDeltaQuantity('weightKg', delta, 'kg'))).toBe(expected);
  });
});

describe('formatHeight', () => {
  it('shows only centimetres with kg', () => {
    expect(formatHeight(178, 'kg')).toBe('178 cm');
  });

  it('uses feet and inches with lb, carrying 12 inches into a foot', () => {
    expect(formatHeight(182, 'lb')).toBe('6 ft 0 in');
  });
});
