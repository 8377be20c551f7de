import type { Interval } from '../math/interval';

/** A long computation. It yields its progress, from 0 to 1, wherever the caller may pause it. */
export type Steps<Result> = Generator<number, Result>;

const ITEMS_PER_STEP = 100;

export function runWithoutPausing<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Returns the overall progress when `fraction` of the part that covers `range` is complete. */
export function scaleProgress({ min, max }: Interval, fraction: number): number {
  return min + (max - min) * fraction;
}

/** Visits at most `itemCount` items, and yields progress within `range` between them. */
export function* visitInSteps<Item>(
  items: Iterable<Item>,
  { itemCount, range }: { itemCount: number; range: Interval },
  visitItem: (item: Item) => void,
): Steps<void> {
  let visitedCount = 0;
  for (const item of items) {
    visitItem(item);
    visitedCount += 1;
    if (visitedCount % ITEMS_PER_STEP === 0) yield scaleProgress(range, visitedCount / itemCount);
  }
}
