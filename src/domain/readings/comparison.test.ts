import { millisecondsInDay } from 'date-fns/constants';

import { getMethodChange, selectComparisons } from './comparison';
import { calculateManualValues, calculateScaleValues, EMPTY_ANNOTATIONS } from './reading';

const LATEST = { takenAt: 1000 * millisecondsInDay };

function compareWith(...ageDays) {
  return selectComparisons(
    LATEST,
    ageDays.map((daysAgo) => ({ daysAgo, takenAt: LATEST.takenAt - daysAgo * millisecondsInDay })),
  );
}

it('returns null without an earlier reading', () => {
  expect(compareWith()).toBeNull();
});

it('selects the previous reading and those nearest to 7 and 30 days before the latest', () => {
  expect(compareWith(40, 28, 8, 5, 1)).toMatchObject({
    previous: { daysAgo: 1 },
    week: { daysAgo: 8 },
    month: { daysAgo: 28 },
  });
});

it('prefers the older reading on a tie', () => {
  expect(compareWith(8, 6).week.daysAgo).toBe(8);
});

it('uses the only earlier reading for every period', () => {
  const reading = { daysAgo: 400 };
  expect(compareWith(400)).toMatchObject({ previous: reading, week: reading, month: reading });
});

describe('getMethodChange', () => {
  const SAM = { sex: 'male', birthDate: '1987-05-14', heightCm: 178 };
  const MEASUREMENT = {
    takenAt: Date.UTC(2027, 0, 8),
    utcOffsetMinutes: 0,
    weightKg: 76.4,
    impedanceOhm: 520,
  };
  const CALIBRATION = { date: '2027-01-08', fatPct: 22, weightKg: 76.4, impedanceOhm: 520 };

  function createScaleReading(profile, measurement) {
    const values = calculateScaleValues({ ...SAM, ...profile }, { ...MEASUREMENT, ...measurement });
    return { ...EMPTY_ANNOTATIONS, ...values };
  }

  const current = createScaleReading();
  const manual = { ...current, ...calculateManualValues(SAM, current) };

  it('finds none across a birthday and a change of weight', () => {
    const earlier = createScaleReading({}, { takenAt: Date.UTC(2025, 0, 8), weightKg: 90 });
    expect(getMethodChange(SAM, 'fatPct', earlier, current)).toBeNull();
  });

  it.each([
    [{ formula: 'athlete' }, 'formula'],
    [{ calibration: CALIBRATION }, 'calibration'],
    [{ heightCm: 170 }, 'height'],
    [{ sex: 'female' }, 'profile'],
    [{ birthDate: '1978-05-14' }, 'profile'],
  ])('reports an estimate made with %j as %s', (profile, expected) => {
    expect(getMethodChange(SAM, 'waterPct', createScaleReading(profile), current)).toBe(expected);
  });

  it.each(['weightKg', 'bmi'])('ignores the formula for %s', (metricKey) => {
    const earlier = createScaleReading({ formula: 'jebb' });
    expect(getMethodChange(SAM, metricKey, earlier, current)).toBeNull();
  });

  it('reports a changed height for an adult’s BMI', () => {
    expect(getMethodChange(SAM, 'bmi', createScaleReading({ heightCm: 170 }), current)).toBe(
      'height',
    );
  });

  it('does not report a child’s growth', () => {
    const child = { ...SAM, birthDate: '2012-01-01' };
    expect(
      getMethodChange(child, 'bmi', createScaleReading({ heightCm: 170 }), current),
    ).toBeNull();
  });

  it('tells a manual reading from a scale reading', () => {
    expect(getMethodChange(SAM, 'weightKg', manual, current)).toBe('source');
  });

  it('tells an imported reading from a manual one', () => {
    expect(getMethodChange(SAM, 'fatPct', { ...manual, importSource: 'file' }, manual)).toBe(
      'source',
    );
  });

  it('treats an imported export of a scale reading as a scale reading', () => {
    expect(
      getMethodChange(SAM, 'fatPct', { ...current, importSource: 'file' }, current),
    ).toBeNull();
  });

  it('reports nothing for a body fat that one reading lacks', () => {
    expect(getMethodChange(SAM, 'fatPct', { ...manual, fatPct: null }, current)).toBeNull();
  });
});
