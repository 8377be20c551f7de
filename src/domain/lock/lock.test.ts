import { hasBackgroundTimedOut, isValidPasscode } from './lock';

describe('isValidPasscode', () => {
  it.each(['0000', '12345', '123456'])('accepts %p', (passcode) => {
    expect(isValidPasscode(passcode)).toBe(true);
  });

  it.each(['', '123', '1234567', '12a4', '1234\n'])('rejects %p', (passcode) => {
    expect(isValidPasscode(passcode)).toBe(false);
  });
});

describe('hasBackgroundTimedOut', () => {
  const start = { time: 0, uptimeMs: 0 };

  it.each([
    ['exactly 60 s', { time: 60_000, uptimeMs: 60_000 }],
    ['a short sleep that paused uptime', { time: 30_000, uptimeMs: 1000 }],
    ['a small correction of the clock', { time: 9000, uptimeMs: 10_000 }],
  ])('is false after %s', (_description, end) => {
    expect(hasBackgroundTimedOut(start, end)).toBe(false);
  });

  it.each([
    ['more than 60 s', { time: 60_001, uptimeMs: 60_001 }],
    ['a long sleep that paused uptime', { time: 3_600_000, uptimeMs: 1000 }],
    ['2 minutes with the clock set back', { time: 5000, uptimeMs: 120_000 }],
    ['a sleep of unknown length with the clock set back', { time: -5000, uptimeMs: 20_000 }],
  ])('is true after %s', (_description, end) => {
    expect(hasBackgroundTimedOut(start, end)).toBe(true);
  });
});
