export const MIN_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 500;

/** Under half of the request timeout, which leaves a margin for a connection that slows down. */
const TARGET_PAGE_MS = 7000;

/**
 * Adapts the number of documents in a page to the bandwidth: `pageSize` of them took `durationMs`.
 * It at most doubles, because a short burst overestimates the bandwidth.
 */
export function getNextPageSize(pageSize: number, durationMs: number): number {
  const targetSize = Math.floor((pageSize * TARGET_PAGE_MS) / durationMs);
  return Math.max(MIN_PAGE_SIZE, Math.min(targetSize, 2 * pageSize, MAX_PAGE_SIZE));
}
