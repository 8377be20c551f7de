import { getNextPageSize, MAX_PAGE_SIZE, MIN_PAGE_SIZE } from './pageSize';

it.each([
  ['doubles after a fast page', 100, 500, 200],
  ['grows to the target duration', 100, 5000, 140],
  ['shrinks to the target duration', 100, 10_000, 70],
  ['does not exceed the maximum', MAX_PAGE_SIZE, 500, MAX_PAGE_SIZE],
  ['does not fall below the minimum', MIN_PAGE_SIZE, 10_000, MIN_PAGE_SIZE],
])('%s', (_title, pageSize, durationMs, expected) => {
  expect(getNextPageSize(pageSize, durationMs)).toBe(expected);
});
