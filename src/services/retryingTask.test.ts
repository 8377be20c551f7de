import { getBackoffDelayMs } from './backoff';
import { createRetryingTask } from './retryingTask';

beforeEach(() => jest.useFakeTimers());

function createFailingTask() {
  const runTask = jest.fn().mockRejectedValue(new Error('offline'));
  return { runTask, task: createRetryingTask(runTask, jest.fn()) };
}

it('doubles the delay from 1 s up to 5 minutes', () => {
  expect([1, 2, 3, 9, 10, 2000].map(getBackoffDelayMs)).toEqual([
    1000, 2000, 4000, 256_000, 300_000, 300_000,
  ]);
});

it('repeats a failed task with backoff', async () => {
  const { runTask, task } = createFailingTask();
  await task.run();
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 3999);
  expect(runTask).toHaveBeenCalledTimes(3);
});

it('resets the backoff on an explicit run', async () => {
  const { runTask, task } = createFailingTask();
  await task.run();
  await jest.advanceTimersByTimeAsync(600_000);
  await task.run();
  runTask.mockClear();
  await jest.advanceTimersByTimeAsync(1000);
  expect(runTask).toHaveBeenCalledTimes(1);
});

it('merges the requests made during a run into one more run', async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const task = createRetryingTask(runTask, jest.fn());
  await Promise.all([task.run(), task.run(), task.run()]);
  expect(runTask).toHaveBeenCalledTimes(2);
});

it('does not retry after stop', async () => {
  const { runTask, task } = createFailingTask();
  await task.run();
  task.stop();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(runTask).toHaveBeenCalledTimes(1);
});
