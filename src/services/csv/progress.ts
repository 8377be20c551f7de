export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

/** The number of rows that are written or exported between two progress reports. */
export const BATCH_ROW_COUNT = 500;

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
