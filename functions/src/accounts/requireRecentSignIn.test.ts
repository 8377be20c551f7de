import { requireRecentSignIn } from './requireRecentSignIn';

const NOW_SECONDS = 1_800_000_000;

beforeEach(() => jest.useFakeTimers({ now: NOW_SECONDS * 1000 }));
afterEach(() => jest.useRealTimers());

it('accepts a sign-in from five minutes ago', () => {
  expect(() => requireRecentSignIn(NOW_SECONDS - 300)).not.toThrow();
});

it('refuses an older sign-in', () => {
  expect(() => requireRecentSignIn(NOW_SECONDS - 301)).toThrow(
    expect.objectContaining({ details: { reason: 'recentSignInRequired' } }),
  );
});
