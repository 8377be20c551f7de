import { createTestContext, type TestContext } from '@testing/testContext';
import { createTestPlatform, type TestPlatform } from '@testing/testPlatform';

import { createLockService, type LockService } from './lockService';

const PASSCODE = '258013';
const RECORD_KEY = 'passcode.test-account';

let context: TestContext;
let lock: LockService;

async function launchApp(platform: TestPlatform) {
  context = await createTestContext(platform);
  lock = createLockService(context);
  await lock.start();
}

async function restartApp() {
  await lock.stop();
  await launchApp(context);
}

function leaveAppFor(durationMs: number, status = 'background') {
  context.appState.setState({ status });
  context.clock.advanceTime(durationMs);
  context.appState.setState({ status: 'active' });
}

async function advanceTime(durationMs: number) {
  context.clock.advanceTime(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function submitWrongPasscodes(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await lock.submitPasscode('111111');
}

const isLocked = () => lock.getState().isLocked;
const getLockoutSeconds = () => lock.passcode.getState().lockoutSecondsLeft;
const readRecord = () => context.secureStore.values.get(RECORD_KEY);

beforeEach(async () => {
  await launchApp(createTestPlatform());
  jest.useFakeTimers();
  await lock.enableLock(PASSCODE);
});

afterEach(async () => {
  await lock.stop();
  jest.useRealTimers();
});

describe('locking', () => {
  it('locks at launch', async () => {
    await restartApp();
    expect(isLocked()).toBe(true);
  });

  it.each([
    [60_000, false],
    [60_001, true],
  ])('after %i ms in the background, isLocked is %p', (durationMs, expectedValue) => {
    leaveAppFor(durationMs);
    expect(isLocked()).toBe(expectedValue);
  });

  it('measures each stay in the background separately', () => {
    leaveAppFor(40_000);
    leaveAppFor(40_000);
    expect(isLocked()).toBe(false);
  });

  it('keeps measuring until the app is active', () => {
    context.appState.setState({ status: 'background' });
    context.clock.advanceTime(40_000);
    context.appState.setState({ status: 'inactive' });
    leaveAppFor(40_000);
    expect(isLocked()).toBe(true);
  });

  it('does not count time under a system prompt', () => {
    leaveAppFor(120_000, 'inactive');
    expect(isLocked()).toBe(false);
  });

  it('never locks after the lock is disabled', async () => {
    await lock.disableLock();
    leaveAppFor(120_000);
    expect(isLocked()).toBe(false);
  });

  it('unlocks with the correct passcode only', async () => {
    await restartApp();
    await submitWrongPasscodes(1);
    expect(isLocked()).toBe(true);
    await lock.submitPasscode(PASSCODE);
    expect(isLocked()).toBe(false);
  });
});

describe('lockout', () => {
  it('begins with the fifth wrong passcode', async () => {
    await submitWrongPasscodes(4);
    expect(getLockoutSeconds()).toBe(0);
    await submitWrongPasscodes(1);
    expect(getLockoutSeconds()).toBe(30);
  });

  it('refuses the correct passcode for 30 s', async () => {
    await submitWrongPasscodes(5);
    await advanceTime(29_750);
    expect(await lock.submitPasscode(PASSCODE)).toBe(false);
    await advanceTime(250);
    expect(await lock.submitPasscode(PASSCODE)).toBe(true);
  });

  it('resets the attempt count after a correct passcode', async () => {
    await submitWrongPasscodes(4);
    await lock.submitPasscode(PASSCODE);
    await restartApp();
    expect(lock.passcode.getState().failedAttemptCount).toBe(0);
  });

  it('counts attempts across a restart', async () => {
    await submitWrongPasscodes(4);
    await restartApp();
    await submitWrongPasscodes(1);
    expect(getLockoutSeconds()).toBe(30);
  });

  it('still begins when the stored attempt count is damaged', async () => {
    await context.secureStore.setItem('passcodeAttempts.test-account', '?');
    await restartApp();
    await submitWrongPasscodes(5);
    expect(getLockoutSeconds()).toBe(30);
  });

  it('is not shortened by setting the clock forward', async () => {
    await submitWrongPasscodes(5);
    context.clock.time += 3_600_000;
    await advanceTime(1000);
    expect(getLockoutSeconds()).toBe(29);
  });

  it('is not shortened by a restart with the clock set forward', async () => {
    await submitWrongPasscodes(5);
    context.clock.time += 3_600_000;
    await restartApp();
    expect(getLockoutSeconds()).toBe(30);
  });

  it('does not return after a restart once it has ended', async () => {
    await submitWrongPasscodes(5);
    await advanceTime(30_000);
    await restartApp();
    expect(getLockoutSeconds()).toBe(0);
  });

  it('ends when the passcode is replaced', async () => {
    await submitWrongPasscodes(5);
    await lock.enableLock('1397');
    expect(await lock.submitPasscode('1397')).toBe(true);
  });
});

describe('secure storage', () => {
  it('does not hold the passcode in plain text', () => {
    expect(readRecord()).not.toContain(PASSCODE);
  });

  it('holds a different hash each time the same passcode is set', async () => {
    const firstHash = JSON.parse(readRecord()).passcodeHash;
    await lock.enableLock(PASSCODE);
    expect(JSON.parse(readRecord()).passcodeHash).not.toBe(firstHash);
  });

  it('is empty after sign-out', async () => {
    await submitWrongPasscodes(1);
    await lock.clear();
    expect(context.secureStore.values.size).toBe(0);
  });

  it('ignores and removes the hash of an earlier install', async () => {
    context.keyValueStore.values.clear();
    await restartApp();
    await lock.stop();
    expect(isLocked()).toBe(false);
    expect(readRecord()).toBeUndefined();
  });

  it.each([
    ['unreadable', (store) => jest.spyOn(store, 'getItem').mockRejectedValue(new Error('locked'))],
    ['missing', (store) => store.values.clear()],
    ['corrupt', (store) => store.values.set(RECORD_KEY, '{}')],
  ])('keeps the app locked when the record is %s', async (_description, injectFault) => {
    injectFault(context.secureStore);
    await restartApp();
    await expect(lock.submitPasscode(PASSCODE)).rejects.toThrow();
    expect(isLocked()).toBe(true);
  });

  it('verifies no passcode when the attempt cannot be stored', async () => {
    jest.spyOn(context.secureStore, 'setItem').mockRejectedValue(new Error('full'));
    await expect(lock.submitPasscode(PASSCODE)).rejects.toThrow('full');
  });

  it('leaves the lock disabled when the hash cannot be stored', async () => {
    await lock.disableLock();
    jest.spyOn(context.secureStore, 'setItem').mockRejectedValue(new Error('full'));
    await expect(lock.enableLock(PASSCODE)).rejects.toThrow('full');
    expect(context.settings.getState().lockEnabled).toBe(false);
  });
});
