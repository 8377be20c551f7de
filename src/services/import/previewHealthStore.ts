import { createHealthRows, type HealthReport } from '@/domain/import/healthRows';
import { groupByPerson } from '@/domain/import/people';
import type { PersonPreview } from '@/domain/import/personPreview';

import type { Dependencies } from '../accountContext';
import { readHealthMeasurements } from '../healthImport/readHealthMeasurements';
import { narrowProgress, type ProgressOptions, reportProgress } from '../progress';
import { loadPreview } from './loadPreview';

export interface HealthPreview {
  status: 'healthPreview';
  people: PersonPreview[];
  report: HealthReport;
}

export interface HealthProblem {
  status: 'healthProblem';
  /** HealthKit reports a denied read as `empty`. */
  reason: 'unavailable' | 'notInstalled' | 'denied' | 'empty';
}

const COMPARISON_PROGRESS = { min: 0.8, max: 1 };

/** Asks to read the health store, and previews the weights that other apps wrote there. */
export async function previewHealthStore(
  dependencies: Dependencies<'clock' | 'database' | 'healthStore'>,
  options: ProgressOptions = {},
): Promise<HealthPreview | HealthProblem> {
  await reportProgress(options, 0);
  const result = await readHealthMeasurements(dependencies.healthStore, options.signal);
  if (result.status !== 'read') return { status: 'healthProblem', reason: result.status };

  const { rows, report } = createHealthRows(result.measurements, dependencies.clock.getTime());
  if (rows.length === 0) return { status: 'healthProblem', reason: 'empty' };
  const comparisonOptions = narrowProgress(options, COMPARISON_PROGRESS);
  const people = await loadPreview(dependencies, groupByPerson(rows), comparisonOptions);
  return { status: 'healthPreview', people, report };
}
