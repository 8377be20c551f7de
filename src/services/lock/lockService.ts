import { createStore } from 'zustand/vanilla';

import { type ClockSample, hasBackgroundTimedOut } from '@/domain/lock/lock';
import type { AppStatus } from '@/platform/appState';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { BackgroundService, Dependencies } from '../accountContext';
import {
  createPasscodeStore,
  type PasscodeDependencies,
  type PasscodeState,
} from './passcodeStore';

interface LockState {
  isLocked: boolean;
  /** True while the passcode is on and the app is not active. */
  isCovered: boolean;
  /** How often a stay in the background has required the passcode since launch. */
  timeoutCount: number;
}

export interface LockService extends BackgroundService, ReadonlyStore<LockState> {
  passcode: ReadonlyStore<PasscodeState>;
  /** Reads secure storage. A failure is logged and leaves `digitCount` null and the app locked. */
  loadPasscode(): Promise<void>;
  /** Returns whether `passcode` is correct, and unlocks the app if it is. */
  submitPasscode(passcode: string): Promise<boolean>;
  /** Sets or replaces the passcode and unlocks the app. The caller has verified the user. */
  enableLock(passcode: string): Promise<void>;
  /** Removes the passcode and unlocks the app. The caller has verified the user. */
  disableLock(): Promise<void>;
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
}

/**
 * The `lockEnabled` setting alone decides whether the app locks. Secure storage cannot: it may
 * fail, and on iOS it outlives the app, so it may hold the hash of an earlier install.
 */
export function createLockService(
  dependencies: PasscodeDependencies & Dependencies<'appState' | 'settings'>,
): LockService {
  const { appState, clock, logError, settings } = dependencies;
  const passcodeStore = createPasscodeStore(dependencies);
  const isLockEnabled = (): boolean => settings.getState().lockEnabled;
  const store = createStore<LockState>(() => ({
    isLocked: isLockEnabled(),
    isCovered: false,
    timeoutCount: 0,
  }));
  let backgroundStart: ClockSample | null = null;
  let unsubscribe: (() => void) | undefined;

  function handleAppStatus(status: AppStatus): void {
    const now = { time: clock.getTime(), uptimeMs: clock.getUptimeMs() };
    if (status === 'background') backgroundStart ??= now;
    if (status === 'active' && backgroundStart) {
      if (isLockEnabled() && hasBackgroundTimedOut(backgroundStart, now)) {
        store.setState(({ timeoutCount }) => ({ isLocked: true, timeoutCount: timeoutCount + 1 }));
      }
      backgroundStart = null;
    }
    store.setState({ isCovered: isLockEnabled() && status !== 'active' });
  }

  function loadPasscode(): Promise<void> {
    return passcodeStore.loadPasscode().catch(logError);
  }

  /** A failure is only logged: the hash has no effect, and the next launch removes it. */
  function removeUnusedPasscode(): Promise<void> {
    return passcodeStore.removePasscode().catch(logError);
  }

  async function disableLock(): Promise<void> {
    await settings.update({ lockEnabled: false });
    store.setState({ isLocked: false });
    await removeUnusedPasscode();
  }

  return {
    ...store,
    passcode: passcodeStore,
    async start() {
      unsubscribe = appState.subscribe(({ status }) => handleAppStatus(status));
      if (isLockEnabled()) await loadPasscode();
      else void removeUnusedPasscode();
    },
    async stop() {
      unsubscribe?.();
      await passcodeStore.stopCountdown();
    },
    loadPasscode,
    async submitPasscode(passcode) {
      const isCorrect = await passcodeStore.verifyPasscode(passcode);
      if (isCorrect) store.setState({ isLocked: false });
      return isCorrect;
    },
    async enableLock(passcode) {
      await passcodeStore.savePasscode(passcode);
      await settings.update({ lockEnabled: true });
      store.setState({ isLocked: false });
    },
    disableLock,
    clear: disableLock,
  };
}
