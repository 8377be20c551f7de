import { MAX_LISTED_PROBLEM_COUNT } from './limits';
import type { CompositionKey } from '../metrics/metrics';

export interface MetricProblem {
  reason: 'notANumber' | 'outOfRange';
  metricKey: CompositionKey | 'weightKg';
  cellText: string;
}

/** Why a row gives no reading. */
export type RowProblem =
  | MetricProblem
  | { reason: 'missingWeight' | 'otherRecordType' | 'extraCells' | 'duplicate' }
  | { reason: 'invalidDate' | 'futureDate' | 'ambiguousStones'; cellText: string };

/** Why a reading lacks an optional value of its row, or the end of its note. */
export type ValueProblem =
  | MetricProblem
  | { reason: 'invalidTime'; cellText: string }
  | { reason: 'noteTooLong' | 'noteEncoding' };

export type LineProblem = (RowProblem | ValueProblem) & { lineNumber: number };

/** Everything in a source that its rows do not hold. The lists are bounded; the counts are not. */
export interface ImportReport {
  skippedRows: LineProblem[];
  skippedRowCount: number;
  omittedValues: LineProblem[];
  omittedValueCount: number;
  /** The columns that have values and are not imported. */
  unusedColumnNames: string[];
}

/** Counts every problem and keeps the first of each reason, so a common one cannot hide a rare one. */
export class ProblemList {
  readonly listedProblems: LineProblem[] = [];
  totalCount = 0;
  private readonly countByReason = new Map<LineProblem['reason'], number>();

  addProblem(problem: RowProblem | ValueProblem, lineNumber: number): void {
    const reasonCount = (this.countByReason.get(problem.reason) ?? 0) + 1;
    this.countByReason.set(problem.reason, reasonCount);
    this.totalCount += 1;
    if (reasonCount <= MAX_LISTED_PROBLEM_COUNT)
      this.listedProblems.push({ ...problem, lineNumber });
  }
}
