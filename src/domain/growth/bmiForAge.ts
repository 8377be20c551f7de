/** BMI for age by the LMS method. The table is from the CDC's growth charts of 2000. */
import { daysInYear, monthsInYear } from 'date-fns/constants';

import LMS_TABLE from './cdcBmiForAge.json';
import { clampTo, type Interval } from '../math/interval';
import { ADULT_AGE_YEARS, getAgeYears, type Member, type Sex } from '../members/member';
import { type EpochDay, getLocalDay, type LocalInstant, parseIsoDate } from '../time/localTime';

export const MIN_CURVE_AGE_YEARS = 2;
const USUAL_PERCENTILES: Interval = { min: 5, max: 85 };
/** The LMS method loses precision above this percentile. */
export const MAX_EXACT_PERCENTILE = 95;

export type GrowthLevel = 'below' | 'usual' | 'above';

export const GROWTH_LEVEL_LABELS: Record<GrowthLevel, string> = {
  below: 'Below the usual range',
  usual: 'Healthy for age',
  above: 'Above the usual range',
};

export interface BmiForAge {
  percentile: number;
  level: GrowthLevel;
}

/** The Box-Cox power, the median and the coefficient of variation. */
interface LmsValues {
  l: number;
  m: number;
  s: number;
}

export function getAgeMonths(birthDate: string, day: EpochDay): number {
  return ((day - parseIsoDate(birthDate)) / daysInYear) * monthsInYear;
}

/** Places a reading on the curves. Returns null if it was taken before age 2, or as an adult. */
export function getBmiForAge(
  { sex, birthDate }: Pick<Member, 'sex' | 'birthDate'>,
  reading: LocalInstant & { bmi: number },
): BmiForAge | null {
  const day = getLocalDay(reading);
  const ageYears = getAgeYears(birthDate, day);
  if (ageYears < MIN_CURVE_AGE_YEARS || ageYears >= ADULT_AGE_YEARS) return null;
  const percentile = calculateBmiPercentile({
    sex,
    ageMonths: getAgeMonths(birthDate, day),
    bmi: reading.bmi,
  });
  return { percentile, level: getGrowthLevel(percentile) };
}

function getGrowthLevel(percentile: number): GrowthLevel {
  if (percentile < USUAL_PERCENTILES.min) return 'below';
  return percentile < USUAL_PERCENTILES.max ? 'usual' : 'above';
}

/** Returns the share of children of this sex and age who have a lower BMI, from 0 to 100. */
export function calculateBmiPercentile(child: {
  sex: Sex;
  ageMonths: number;
  bmi: number;
}): number {
  const { l, m, s } = interpolateLms(child.sex, child.ageMonths);
  return 100 * calculateNormalCdf(((child.bmi / m) ** l - 1) / (l * s));
}

export function calculateBmiAtZScore(sex: Sex, ageMonths: number, zScore: number): number {
  const { l, m, s } = interpolateLms(sex, ageMonths);
  return m * (1 + l * s * zScore) ** (1 / l);
}

/** An age outside the table takes the values of its nearest row. */
function interpolateLms(sex: Sex, ageMonths: number): LmsValues {
  const rows = LMS_TABLE[sex];
  const youngerRowCount = rows.filter((row) => row.ageMonths <= ageMonths).length;
  const [lower, upper] = rows.slice(clampTo(youngerRowCount - 1, { min: 0, max: rows.length - 2 }));
  if (!lower || !upper) throw new Error(`The LMS table of sex=${sex} has fewer than 2 rows`);
  const position = (ageMonths - lower.ageMonths) / (upper.ageMonths - lower.ageMonths);
  const fraction = clampTo(position, { min: 0, max: 1 });
  const interpolateValue = (key: keyof LmsValues): number =>
    lower[key] + fraction * (upper[key] - lower[key]);
  return { l: interpolateValue('l'), m: interpolateValue('m'), s: interpolateValue('s') };
}

/** Abramowitz and Stegun's approximation 26.2.17, whose error is below 1e-7. */
function calculateNormalCdf(zScore: number): number {
  const t = 1 / (1 + 0.2316419 * Math.abs(zScore));
  const polynomial =
    t *
    (0.31938153 + t * (-0.356563782 + t * (1.781477937 + t * (-1.821255978 + t * 1.330274429))));
  const tail = (Math.exp(-(zScore ** 2) / 2) / Math.sqrt(2 * Math.PI)) * polynomial;
  return zScore > 0 ? 1 - tail : tail;
}
