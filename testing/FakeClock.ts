import type { Clock } from '@/platform/clock';

/** Friday 8 January 2027, 07:12 in New York, the time zone of the tests. */
export const TEST_TIME = Date.parse('2027-01-08T07:12:00-05:00');

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  /** Assign it to imitate a user who changes the phone's clock. */
  time = TEST_TIME;
  uptimeMs = 0;
  /** Assign it to imitate travel; null follows the time zone of the process. */
  utcOffsetMinutes: number | null = null;

  getTime(): number {
    return this.time;
  }

  getUptimeMs(): number {
    return this.uptimeMs;
  }

  getUtcOffsetMinutes(instant: number): number {
    return this.utcOffsetMinutes ?? 0 - new Date(instant).getTimezoneOffset();
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
    this.uptimeMs += durationMs;
  }
}
