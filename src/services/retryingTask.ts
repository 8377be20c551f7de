import { getBackoffDelayMs } from './backoff';

/** Runs one asynchronous task at a time and repeats it with backoff until it succeeds. */
export interface RetryingTask {
  /**
   * Runs the task now and resets the backoff. During a run, one more run follows it.
   * Resolves when those runs have ended, whether or not they succeeded.
   */
  run(): Promise<void>;
  /** Aborts the signal, cancels the retry and ignores later `run` calls. */
  stop(): void;
}

export function createRetryingTask(
  runTask: (signal: AbortSignal) => Promise<void>,
  onFailure: (error: unknown) => void,
): RetryingTask {
  const abortController = new AbortController();
  const { signal } = abortController;
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptTask(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await runTask(signal);
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount));
      onFailure(error);
    }
  }

  async function runWhileRequested(): Promise<void> {
    do {
      isRunRequested = false;
      await attemptTask();
    } while (isRunRequested && !signal.aborted);
    activeRun = null;
  }

  async function requestRun(): Promise<void> {
    if (signal.aborted) return;
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    await activeRun;
  }

  return {
    run() {
      failureCount = 0;
      return requestRun();
    },
    stop() {
      abortController.abort();
      clearTimeout(retryTimer);
    },
  };
}
