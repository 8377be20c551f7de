import { scaleProgress, type Steps } from '@/domain/csv/steps';
import type { Interval } from '@/domain/math/interval';

export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

/** The number of rows that are written or exported between two progress reports. */
export const BATCH_ROW_COUNT = 1000;

/** A pause can last a whole frame, so one after every step would dominate the duration. */
const TIME_SLICE_MS = 16;

/** Reports `progress` and lets the screen draw it. Throws once `signal` is aborted. */
export async function reportProgress(
  { onProgress, signal }: ProgressOptions,
  progress: number,
): Promise<void> {
  onProgress?.(progress);
  // A resolved promise would continue before rendering and touch events get their turn.
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new Error(`Aborted at progress=${progress}`);
}

/** Runs `steps`, and pauses for the screen whenever they have used up a time slice. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  options: ProgressOptions,
): Promise<Result> {
  let sliceStart = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await reportProgress(options, step.value);
      sliceStart = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}

/** Returns the options for a part of the work that covers `range` of the overall progress. */
export function narrowProgress(
  { onProgress, signal }: ProgressOptions,
  range: Interval,
): ProgressOptions {
  return { signal, onProgress: (fraction) => onProgress?.(scaleProgress(range, fraction)) };
}
