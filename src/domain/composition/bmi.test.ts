import { calculateBmi } from './bmi';

it('rounds to one decimal', () => {
  expect(calculateBmi(65, 170)).toBe(22.5);
});

it('rounds an exact half upwards despite floating-point error', () => {
  expect(calculateBmi(63.872, 160)).toBe(25);
});
