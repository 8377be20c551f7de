import { monthsInYear } from 'date-fns/constants';

import { calculateBmiAtZScore, getAgeMonths, MIN_CURVE_AGE_YEARS } from './bmiForAge';
import { clampTo, type Interval } from '../math/interval';
import { ADULT_AGE_YEARS, getAgeYears, type Member } from '../members/member';
import { getLocalDay, type LocalInstant } from '../time/localTime';

export const CHART_YEAR_COUNT = 5;
/** The completed years of age before the current one that the chart shows. */
const PAST_YEAR_COUNT = 3;

export const CURVE_PERCENTILES = [5, 50, 85, 95] as const;

export interface GrowthSample extends LocalInstant {
  weightKg: number;
  bmi: number;
}

export interface GrowthPoint {
  ageYears: number;
  bmi: number;
}

export interface GrowthChart {
  /** The bounds are whole years. */
  ageRange: Interval;
  bmiRange: Interval;
  curves: Record<(typeof CURVE_PERCENTILES)[number], GrowthPoint[]>;
  /** The child's own points, oldest first. */
  path: GrowthPoint[];
}

/** Builds the chart around the last of `samples`, which are oldest first and not empty. */
export function buildGrowthChart(
  { sex, birthDate }: Pick<Member, 'sex' | 'birthDate'>,
  samples: GrowthSample[],
): GrowthChart {
  const getCompletedYears = (sample: GrowthSample): number =>
    getAgeYears(birthDate, getLocalDay(sample));
  const firstYear = clampTo(Math.max(...samples.map(getCompletedYears)) - PAST_YEAR_COUNT, {
    min: MIN_CURVE_AGE_YEARS,
    max: ADULT_AGE_YEARS - CHART_YEAR_COUNT,
  });
  const ageRange = { min: firstYear, max: firstYear + CHART_YEAR_COUNT };

  const buildCurve = (zScore: number): GrowthPoint[] =>
    Array.from({ length: CHART_YEAR_COUNT * monthsInYear + 1 }, (_, monthIndex) => {
      const ageMonths = firstYear * monthsInYear + monthIndex;
      return {
        ageYears: ageMonths / monthsInYear,
        bmi: calculateBmiAtZScore(sex, ageMonths, zScore),
      };
    });
  const curves = {
    5: buildCurve(-1.6449),
    50: buildCurve(0),
    85: buildCurve(1.0364),
    95: buildCurve(1.6449),
  };

  const path = samples
    .filter((sample) => getCompletedYears(sample) >= firstYear)
    .map((sample) => ({
      ageYears: getAgeMonths(birthDate, getLocalDay(sample)) / monthsInYear,
      bmi: sample.bmi,
    }));
  const bmis = [...curves[5], ...curves[95], ...path].map(({ bmi }) => bmi);
  return { ageRange, bmiRange: { min: Math.min(...bmis), max: Math.max(...bmis) }, curves, path };
}
