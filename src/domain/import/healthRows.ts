import { getRowStatus, WeighInIndex } from './duplicates';
import type { ImportRow } from './importRow';
import { EMPTY_COMPOSITION, isValidMetricValue } from '../metrics/metrics';
import type { WeighIn } from '../readings/reading';

export interface HealthReport {
  /** The weights that are out of range or in the future. */
  invalidCount: number;
  /** The weights that a second app also wrote. */
  repeatedCount: number;
  omittedFatCount: number;
}

/** A health store holds one person's data. */
const OWNER_ID = 'owner';

/** Returns the valid `measurements` of a health store as rows, each weigh-in once. */
export function createHealthRows(
  measurements: (WeighIn & { fatPct: number | null })[],
  now: number,
): { rows: ImportRow[]; report: HealthReport } {
  const report = { invalidCount: 0, repeatedCount: 0, omittedFatCount: 0 };
  const acceptedWeighIns = new WeighInIndex();
  const rows: ImportRow[] = [];

  for (const { fatPct, ...weighIn } of measurements) {
    const sameMinuteWeights = acceptedWeighIns.listWeightsInSameMinute(weighIn);
    if (!isValidMetricValue('weightKg', weighIn.weightKg) || weighIn.takenAt > now) {
      report.invalidCount += 1;
    } else if (getRowStatus(weighIn, OWNER_ID, sameMinuteWeights) === 'saved') {
      report.repeatedCount += 1;
    } else {
      const isFatValid = fatPct === null || isValidMetricValue('fatPct', fatPct);
      if (!isFatValid) report.omittedFatCount += 1;
      acceptedWeighIns.addWeighIn(OWNER_ID, weighIn);
      rows.push({
        ...EMPTY_COMPOSITION,
        ...weighIn,
        fatPct: isFatValid ? fatPct : null,
        note: null,
        personName: null,
        heightCm: null,
        origin: null,
      });
    }
  }
  return { rows, report };
}
