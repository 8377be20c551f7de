/** What the session keeps across restarts, so that an interrupted sign-out or deletion resumes. */
import { z } from 'zod/v3';

import { type KeyValueStore, readStoredJson } from '@/platform/keyValueStore';

import type { SignedInAccount } from '../accountContext';

const accountSchema = z.object({ id: z.string().min(1), email: z.string() });

/**
 * `requested`: the user signed out, and the phone is not cleaned up yet. `unsynced`: it kept
 * changes that the server lacks. `forced`: Firebase ended the sign-in.
 */
const signOutStatusSchema = z.enum(['requested', 'unsynced', 'forced']);
export type SignOutStatus = z.infer<typeof signOutStatusSchema>;

/**
 * - `requested`: the user has asked for it on this phone, and the server has not answered.
 * - `expired`: the request did not arrive in time, and the user has not dismissed that message.
 * - `reported`: the server has deleted the account, and the user has not agreed to erase this phone.
 * - `confirmed`: the server has deleted it and the user has agreed. Only this status erases the phone.
 */
const deletionStatusSchema = z.enum(['requested', 'expired', 'reported', 'confirmed']);
export type DeletionStatus = z.infer<typeof deletionStatusSchema>;

interface StoredValue<Value> {
  /** Returns null if the value is missing or damaged. */
  load(): Promise<Value | null>;
  /** Null removes the value. */
  save(value: Value | null): Promise<void>;
}

/** The account that is signed in, or whose household is still on the phone after a sign-out. */
export function getStoredAccount(store: KeyValueStore): StoredValue<SignedInAccount> {
  return createStoredValue(store, 'session.account', accountSchema);
}

export function getStoredSignOut(store: KeyValueStore): StoredValue<SignOutStatus> {
  return createStoredValue(store, 'session.signOut', signOutStatusSchema);
}

export function getStoredDeletion(
  store: KeyValueStore,
  accountId: string,
): StoredValue<DeletionStatus> {
  return createStoredValue(store, `deletion.${accountId}`, deletionStatusSchema);
}

/** Called at a new sign-in, which would make the server accept a request of any age. */
export async function expireDeletionRequest(
  store: KeyValueStore,
  accountId: string,
): Promise<void> {
  const storedDeletion = getStoredDeletion(store, accountId);
  if ((await storedDeletion.load()) === 'requested') await storedDeletion.save('expired');
}

function createStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    load: () => readStoredJson(store, key, schema),
    save: (value) =>
      value === null ? store.removeItem(key) : store.setItem(key, JSON.stringify(value)),
  };
}
