import { convertQuantity, parseQuantityCell } from './quantityCell';

it.each([
  ['81,250', 'kg', { amount: 81.25, unit: 'kg' }],
  ['81,250', 'g', { amount: 81250, unit: 'g' }],
  ['1.702,0', 'kcal', { amount: 1702, unit: 'kcal' }],
  ['8.125E+01', 'kg', { amount: 81.25, unit: 'kg' }],
  ['８１．５', 'kg', { amount: 81.5, unit: 'kg' }],
  ['179 LBS', 'kg', { amount: 179, unit: 'lb' }],
  ['12st 7.0lb', null, { amount: 12.5, unit: 'st' }],
  ['12 stone 7 pounds', null, { amount: 12.5, unit: 'st' }],
  ['12 st. 3½ lb.', null, { amount: 12.25, unit: 'st' }],
  ['12:07', 'st:lb', { amount: 12.5, unit: 'st' }],
  ['12-7', 'st', { amount: 12.5, unit: 'st' }],
  ['12-7', 'kg', { amount: NaN, unit: 'kg' }],
  ['179 1/2', 'lb', { amount: 179.5, unit: 'lb' }],
  ['81 oz', 'kg', { amount: NaN, unit: 'kg' }],
])('parses "%s" in a column of %s', (text, columnUnit, expected) => {
  expect(parseQuantityCell(text, columnUnit)).toEqual(expected);
});

it.each(['', '--', 'null', '0', '0,0%', '#DIV/0!'])('treats "%s" as a missing value', (text) => {
  expect(parseQuantityCell(text, '%')).toBeNull();
});

it('converts stones to kilograms', () => {
  expect(convertQuantity({ amount: 12.5, unit: 'st' }, 'kg')).toBeCloseTo(79.379, 3);
});

it('converts a percentage of the weight to a mass', () => {
  expect(convertQuantity({ amount: 4, unit: '%' }, 'kg', 80)).toBeCloseTo(3.2);
});

it('does not convert between unrelated units', () => {
  expect(convertQuantity({ amount: 80, unit: 'cm' }, 'kg')).toBeNaN();
});
