import { millisecondsInDay } from 'date-fns/constants';

import type { Reading } from './reading';
import { estimateCalibratedFatPct } from '../composition/composition';
import { getAgeYears, isMinor, type Member } from '../members/member';
import type { MetricKey } from '../metrics/metrics';
import { getLocalDay, type LocalInstant } from '../time/localTime';

export const COMPARED_METRIC_KEYS = ['weightKg', 'fatPct', 'bmi'] as const;
export const COMPARISON_PERIODS = ['previous', 'week', 'month'] as const;

const WEEK_MS = 7 * millisecondsInDay;
export const MONTH_MS = 30 * millisecondsInDay;

/** The fields that tell how a reading's values were obtained. */
export type ReadingMethod = LocalInstant &
  Pick<Reading, 'source' | 'importSource' | 'formula' | 'calibrationOffsetPct'> &
  Pick<Reading, 'heightCm' | 'weightKg' | 'impedanceOhm' | 'fatPct'>;

/** `profile` is the member's sex or birth date. */
export type MethodChange = 'source' | 'formula' | 'calibration' | 'height' | 'profile';

export const METHOD_CHANGE_LABELS: Record<MethodChange, string> = {
  source: 'Different source',
  formula: 'Formula changed',
  calibration: 'Calibration changed',
  height: 'Height changed',
  profile: 'Profile changed',
};

type ComparedMember = Pick<Member, 'sex' | 'birthDate'>;

export type ComparedReading = ReadingMethod & Pick<Reading, (typeof COMPARED_METRIC_KEYS)[number]>;
export type ComparisonPeriod = (typeof COMPARISON_PERIODS)[number];
export type Comparisons = Record<ComparisonPeriod, ComparedReading>;

/**
 * Selects the previous reading and those nearest to 7 and 30 days before `latest`.
 * `earlierReadings` are oldest first and exclude `latest`. Returns null if there are none.
 */
export function selectComparisons(
  latest: LocalInstant,
  earlierReadings: ComparedReading[],
): Comparisons | null {
  const previous = earlierReadings.at(-1);
  if (!previous) return null;
  return {
    previous,
    week: findNearestReading(earlierReadings, latest.takenAt - WEEK_MS),
    month: findNearestReading(earlierReadings, latest.takenAt - MONTH_MS),
  };
}

/** `readings` are oldest first and not empty. On a tie the older reading wins. */
export function findNearestReading<Item extends LocalInstant>(
  readings: Item[],
  instant: number,
): Item {
  const getDistance = ({ takenAt }: Item): number => Math.abs(takenAt - instant);
  return readings.reduce((nearest, reading) =>
    getDistance(reading) < getDistance(nearest) ? reading : nearest,
  );
}

/** Returns why two readings' values of `metricKey` are not comparable, or null if they are. */
export function getMethodChange(
  member: ComparedMember,
  metricKey: MetricKey,
  first: ReadingMethod,
  second: ReadingMethod,
): MethodChange | null {
  if (metricKey === 'fatPct' && (first.fatPct === null || second.fatPct === null)) return null;
  if (getOrigin(first) !== getOrigin(second)) return 'source';
  if (metricKey === 'weightKg') return null;
  if (metricKey === 'bmi') return hasHeightChange(member, first, second) ? 'height' : null;
  if (first.formula === null || second.formula === null) return null;
  if (first.formula !== second.formula) return 'formula';
  if (hasHeightChange(member, first, second)) return 'height';
  if (usesCurrentProfile(member, first) !== usesCurrentProfile(member, second)) return 'profile';
  return first.calibrationOffsetPct === second.calibrationOffsetPct ? null : 'calibration';
}

/** Returns each kind of change that affects one of the deltas between `latest` and `comparisons`. */
export function listMethodChanges(
  member: ComparedMember,
  latest: ComparedReading,
  comparisons: Comparisons,
): MethodChange[] {
  const changes = COMPARED_METRIC_KEYS.flatMap((key) =>
    COMPARISON_PERIODS.map((period) => getMethodChange(member, key, comparisons[period], latest)),
  );
  return [...new Set(changes.filter((change) => change !== null))];
}

/** A scale reading that was exported and imported again still comes from the scale. */
function getOrigin({ source, importSource }: ReadingMethod): string {
  return source === 'scale' ? source : (importSource ?? source);
}

/** A child's growth is not a change of method. */
function hasHeightChange(
  member: ComparedMember,
  first: ReadingMethod,
  second: ReadingMethod,
): boolean {
  if (first.heightCm === second.heightCm) return false;
  return !isMinor(member, Math.min(getLocalDay(first), getLocalDay(second)));
}

/** A reading stores neither sex nor age, so this checks that the member's reproduce its body fat. */
function usesCurrentProfile({ sex, birthDate }: ComparedMember, reading: ReadingMethod): boolean {
  const ageYears = getAgeYears(birthDate, getLocalDay(reading));
  return reading.fatPct === estimateCalibratedFatPct({ ...reading, sex, ageYears });
}
