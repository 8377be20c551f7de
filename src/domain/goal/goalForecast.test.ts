import { calculateForecast, formatArrivalDay } from './goalForecast';
import { parseIsoDate } from '../time/localTime';

const TODAY = parseIsoDate('2027-01-08');

/** Returns weights on a straight line that ends at 80 kg today. */
function createWeights(dailyChangeKg, daysAgo = [14, 12, 9, 7, 4, 2, 0]) {
  return daysAgo.map((offset) => ({ day: TODAY - offset, weightKg: 80 - dailyChangeKg * offset }));
}

describe('calculateForecast', () => {
  it('extends a loss to the target', () => {
    expect(calculateForecast(createWeights(-0.1), 75, TODAY)).toEqual({
      status: 'approaching',
      weeklyChangeKg: expect.closeTo(-0.7),
      arrivalDay: TODAY + 50,
    });
  });

  it('extends a gain to the target', () => {
    expect(calculateForecast(createWeights(0.05), 82, TODAY)).toMatchObject({
      arrivalDay: TODAY + 40,
    });
  });

  it('never arrives in the past', () => {
    expect(calculateForecast(createWeights(-0.1), 79.9, TODAY + 9)).toMatchObject({
      arrivalDay: TODAY + 9,
    });
  });

  it.each([
    ['insufficientData', 'six days of readings', createWeights(-0.1, [20, 16, 12, 8, 4, 0])],
    ['insufficientData', 'a spread of 13 days', createWeights(-0.1, [13, 10, 8, 6, 4, 2, 0])],
    ['diverging', 'a slope away from the target', createWeights(0.1)],
    ['steady', 'a pace that is displayed as zero', createWeights(-0.005)],
    ['distant', 'an arrival after more than two years', createWeights(-0.01)],
  ])('is %s with %s', (expectedStatus, _, weights) => {
    expect(calculateForecast(weights, 70, TODAY).status).toBe(expectedStatus);
  });
});

describe('formatArrivalDay', () => {
  it.each([
    ['2027-03-10', 'early March'],
    ['2027-03-11', 'mid-March'],
    ['2027-03-21', 'late March'],
    ['2028-03-05', 'March 2028'],
  ])('formats %s as %s', (isoDate, expected) => {
    expect(formatArrivalDay(parseIsoDate(isoDate), TODAY)).toBe(expected);
  });
});
