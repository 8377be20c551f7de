import { type Clock, systemClock } from '@/platform/clock';

/** The system clock, which the control panel can move forward. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  readonly getUtcOffsetMinutes = systemClock.getUtcOffsetMinutes;

  getTime(): number {
    return systemClock.getTime() + this.offsetMs;
  }

  getUptimeMs(): number {
    return systemClock.getUptimeMs() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
