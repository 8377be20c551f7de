import { millisecondsInSecond } from 'date-fns/constants';
import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import { isValidPasscode, LOCKOUT_DURATION_MS, MAX_FAILED_ATTEMPTS } from '@/domain/lock/lock';
import { readStoredJson } from '@/platform/keyValueStore';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { Dependencies } from '../accountContext';
import { getPasscodeKey, readPasscodeRecord } from './passcodeRecord';

const COUNTDOWN_INTERVAL_MS = 250;

export interface PasscodeState {
  /** Null until a passcode has been loaded or saved. */
  digitCount: number | null;
  failedAttemptCount: number;
  /** Input is disabled while this is above zero. */
  lockoutSecondsLeft: number;
}

/** One account's salted passcode hash and failed attempts, both kept in secure storage. */
interface PasscodeStore extends ReadonlyStore<PasscodeState> {
  /** Rejects if the record is missing or unreadable. */
  loadPasscode(): Promise<void>;
  /** Returns false for every `passcode` during a lockout. */
  verifyPasscode(passcode: string): Promise<boolean>;
  savePasscode(passcode: string): Promise<void>;
  removePasscode(): Promise<void>;
  stopCountdown(): Promise<void>;
}

export type PasscodeDependencies = Dependencies<
  'account' | 'clock' | 'crypto' | 'logError' | 'secureStore'
>;

export function createPasscodeStore(dependencies: PasscodeDependencies): PasscodeStore {
  const { account, clock, crypto, logError, secureStore } = dependencies;
  const recordKey = getPasscodeKey(account.id);
  const attemptCountKey = `passcodeAttempts.${account.id}`;
  const store = createStore<PasscodeState>(() => ({
    digitCount: null,
    failedAttemptCount: 0,
    lockoutSecondsLeft: 0,
  }));
  const runExclusively = pLimit(1);
  let countdownTimer: ReturnType<typeof setInterval> | undefined;

  function hashPasscode(passcode: string, salt: string): Promise<string> {
    return crypto.hashSha256(`${salt}:${passcode}`);
  }

  function setFailedAttemptCount(failedAttemptCount: number): void {
    store.setState({ failedAttemptCount });
    if (failedAttemptCount >= MAX_FAILED_ATTEMPTS) startLockout();
  }

  /** Counts uptime, which the user cannot set. A restart begins an unfinished lockout again. */
  function startLockout(): void {
    const endUptimeMs = clock.getUptimeMs() + LOCKOUT_DURATION_MS;
    store.setState({ lockoutSecondsLeft: LOCKOUT_DURATION_MS / millisecondsInSecond });
    clearInterval(countdownTimer);
    countdownTimer = setInterval(() => {
      const secondsLeft = Math.ceil((endUptimeMs - clock.getUptimeMs()) / millisecondsInSecond);
      if (secondsLeft > 0) store.setState({ lockoutSecondsLeft: secondsLeft });
      else runExclusively(resetAttempts).catch(logError);
    }, COUNTDOWN_INTERVAL_MS);
  }

  async function resetAttempts(): Promise<void> {
    clearInterval(countdownTimer);
    store.setState({ failedAttemptCount: 0, lockoutSecondsLeft: 0 });
    await secureStore.removeItem(attemptCountKey);
  }

  async function loadPasscode(): Promise<void> {
    const { digitCount } = await readPasscodeRecord(secureStore, account.id);
    setFailedAttemptCount(
      (await readStoredJson(secureStore, attemptCountKey, z.number().int().min(0))) ?? 0,
    );
    store.setState({ digitCount });
  }

  async function verifyPasscode(passcode: string): Promise<boolean> {
    const { failedAttemptCount, lockoutSecondsLeft } = store.getState();
    if (lockoutSecondsLeft > 0) return false;
    const { salt, passcodeHash } = await readPasscodeRecord(secureStore, account.id);
    // Stored before the comparison, so that ending the app cannot discard a failed attempt.
    await secureStore.setItem(attemptCountKey, String(failedAttemptCount + 1));
    const isCorrect = (await hashPasscode(passcode, salt)) === passcodeHash;
    if (isCorrect) await resetAttempts();
    else setFailedAttemptCount(failedAttemptCount + 1);
    return isCorrect;
  }

  async function savePasscode(passcode: string): Promise<void> {
    if (!isValidPasscode(passcode)) throw new Error('passcode must consist of 4 to 6 digits');
    const salt = crypto.createUuid();
    const passcodeHash = await hashPasscode(passcode, salt);
    const digitCount = passcode.length;
    await resetAttempts();
    await secureStore.setItem(recordKey, JSON.stringify({ salt, passcodeHash, digitCount }));
    store.setState({ digitCount });
  }

  async function removePasscode(): Promise<void> {
    await resetAttempts();
    await secureStore.removeItem(recordKey);
  }

  return {
    ...store,
    loadPasscode: () => runExclusively(loadPasscode),
    verifyPasscode: (passcode) => runExclusively(verifyPasscode, passcode),
    savePasscode: (passcode) => runExclusively(savePasscode, passcode),
    removePasscode: () => runExclusively(removePasscode),
    stopCountdown: () => runExclusively(() => clearInterval(countdownTimer)),
  };
}
