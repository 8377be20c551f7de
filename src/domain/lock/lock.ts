export const PASSCODE_LENGTHS = [4, 5, 6] as const;
export const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_DURATION_MS = 30_000;

const BACKGROUND_TIMEOUT_MS = 60_000;
/** Allows for the small corrections of network time. */
const CLOCK_TOLERANCE_MS = 2000;

/** The wall clock and the monotonic clock, read together. */
export interface ClockSample {
  time: number;
  uptimeMs: number;
}

export function isValidPasscode(passcode: string): boolean {
  return /^\d+$/.test(passcode) && PASSCODE_LENGTHS.some((length) => length === passcode.length);
}

/**
 * Returns whether a stay in the background from `start` to `end` requires the passcode. Uptime
 * pauses while the phone sleeps and the user can set the wall clock, so the longer of the two
 * durations counts, and a wall clock that was set back always requires it.
 */
export function hasBackgroundTimedOut(start: ClockSample, end: ClockSample): boolean {
  const wallDurationMs = end.time - start.time;
  const uptimeDurationMs = end.uptimeMs - start.uptimeMs;
  const isClockSetBack = wallDurationMs < uptimeDurationMs - CLOCK_TOLERANCE_MS;
  return isClockSetBack || Math.max(wallDurationMs, uptimeDurationMs) > BACKGROUND_TIMEOUT_MS;
}
