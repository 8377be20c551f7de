export const MIN_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 500;

// Both are far enough below the request timeout to leave room for a connection that slows down.
const FAST_PAGE_MS = 3000;
const SLOW_PAGE_MS = 8000;

/** Adapts the number of documents in a page to the bandwidth: `pageSize` of them took `durationMs`. */
export function getNextPageSize(pageSize: number, durationMs: number): number {
  if (durationMs < FAST_PAGE_MS) return Math.min(pageSize * 2, MAX_PAGE_SIZE);
  if (durationMs > SLOW_PAGE_MS) return Math.max(Math.ceil(pageSize / 2), MIN_PAGE_SIZE);
  return pageSize;
}
