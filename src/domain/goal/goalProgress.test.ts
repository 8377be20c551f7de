import { calculateProgressPercent, isAtTarget } from './goalProgress';
import { KG_PER_POUND } from '../units/units';

describe('isAtTarget for a loss to 160.0 lb', () => {
  it.each([
    [160.1, false],
    [160.04, true],
    [159.8, true],
  ])('at %d lb is %s', (pounds, expected) => {
    const target = { targetWeightKg: 160 * KG_PER_POUND, direction: 'lose' };
    expect(isAtTarget(target, pounds * KG_PER_POUND, 'lb')).toBe(expected);
  });
});

describe('calculateProgressPercent towards 70 kg', () => {
  it.each([
    ['measures a loss', 'lose', 80, 76, 40],
    ['measures a gain', 'gain', 60, 67.5, 75],
    ['clamps a move away from the target to 0', 'lose', 80, 82, 0],
    ['clamps a weight past the target to 100', 'lose', 80, 65, 100],
    ['counts equality as 100', 'gain', 60, 70, 100],
    ['counts a weight that is displayed as 70.0 as 100', 'lose', 80, 70.04, 100],
    ['does not round up to 100', 'lose', 90, 70.05, 99],
    ['gives 100 for a start equal to the target', 'pending', 70, 70, 100],
    ['gives 100 while a start past the target stays there', 'lose', 69, 69.5, 100],
    ['gives 0 after leaving a start past the target', 'lose', 69, 71, 0],
    ['gives 0 after leaving a start equal to the target', 'pending', 70, 69, 0],
  ])('%s', (_, direction, startWeightKg, currentWeightKg, expected) => {
    const target = { targetWeightKg: 70, direction };
    expect(calculateProgressPercent(target, startWeightKg, currentWeightKg, 'kg')).toBe(expected);
  });
});
