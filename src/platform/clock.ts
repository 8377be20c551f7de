import { getUtcOffsetMinutes, type LocalInstant } from '@/domain/time/localTime';

export interface Clock {
  /** Returns epoch milliseconds. The user can change this clock. */
  getTime(): number;
  /** Returns monotonic milliseconds. It restarts with the app and may pause while the phone sleeps. */
  getUptimeMs(): number;
  /** Returns the phone's UTC offset at `instant`, positive east of Greenwich. */
  getUtcOffsetMinutes(instant: number): number;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getUptimeMs: () => performance.now(),
  getUtcOffsetMinutes,
};

/** Returns `takenAt`, by default now, with the phone's UTC offset at that instant. */
export function getLocalInstant(clock: Clock, takenAt = clock.getTime()): LocalInstant {
  return { takenAt, utcOffsetMinutes: clock.getUtcOffsetMinutes(takenAt) };
}
