/**
 * The server stamps a write before it commits, so a slow write of another phone can appear behind
 * the cursor. A download that finds something new therefore also checks this far back.
 */
export const OVERLAP_SECONDS = 5;

/** A position in a collection. The writes of a batch share one timestamp, so it includes the id. */
export interface Position {
  seconds: number;
  nanoseconds: number;
  documentId: string;
}

/** The position of the last downloaded document. */
export interface Cursor extends Position {
  /** How many documents were downloaded from each second of the overlap. */
  overlapCounts?: Record<number, number>;
}

/** Precedes every document. */
export const START_CURSOR: Cursor = { seconds: 0, nanoseconds: 0, documentId: '0' };

/** Returns the server's time of `position` in epoch milliseconds. */
export function getServerTime({ seconds, nanoseconds }: Position): number {
  return seconds * 1000 + Math.floor(nanoseconds / 1_000_000);
}

/** Returns the cursor after `positions`, which follow `cursor` in ascending order. */
export function advanceCursor(cursor: Cursor, positions: Position[]): Cursor {
  const lastPosition = positions.at(-1) ?? cursor;
  const counts = { ...cursor.overlapCounts };
  for (const { seconds } of positions) counts[seconds] = (counts[seconds] ?? 0) + 1;
  const overlapEntries = Object.entries(counts).filter(
    ([seconds]) => Number(seconds) >= lastPosition.seconds - OVERLAP_SECONDS,
  );
  return { ...lastPosition, overlapCounts: Object.fromEntries(overlapEntries) };
}
