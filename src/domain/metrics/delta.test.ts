import { calculateDelta, isTowardsTarget } from './delta';

describe('calculateDelta', () => {
  it('subtracts the displayed values, not the stored ones', () => {
    expect(calculateDelta('weightKg', { from: 70.04, to: 70.06 }, 'kg')).toBe(0.1);
  });

  it('is in pounds for the stone unit', () => {
    expect(calculateDelta('weightKg', { from: 72, to: 71.4 }, 'st')).toBe(-1.3);
  });

  it('is null when a value is missing', () => {
    expect(calculateDelta('fatPct', { from: null, to: 20 }, 'kg')).toBeNull();
  });
});

describe('isTowardsTarget', () => {
  it.each([
    ['a loss above the target', 79, 70, true],
    ['a gain below the target', 81, 90, true],
    ['a gain above the target', 81, 70, false],
    ['no change', 80, 70, false],
    ['a member without a target', 79, null, false],
  ])('for %s', (_case, to, targetWeightKg, expected) => {
    expect(isTowardsTarget({ from: 80, to }, targetWeightKg)).toBe(expected);
  });
});
