/** A long computation. It yields its progress, from 0 to 1, wherever the caller may pause it. */
export type Steps<Result> = Generator<number, Result>;

export function runWithoutPausing<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
