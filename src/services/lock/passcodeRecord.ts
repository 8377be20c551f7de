import { z } from 'zod/v3';

import { PASSCODE_LENGTHS } from '@/domain/lock/lock';
import { type KeyValueStore, readStoredJson } from '@/platform/keyValueStore';

const recordSchema = z.object({
  salt: z.string(),
  passcodeHash: z.string(),
  digitCount: z.custom<(typeof PASSCODE_LENGTHS)[number]>((value) =>
    PASSCODE_LENGTHS.includes(value),
  ),
});

export function getPasscodeKey(accountId: string): string {
  return `passcode.${accountId}`;
}

/** Rejects if the record is missing or damaged. */
export async function readPasscodeRecord(
  secureStore: KeyValueStore,
  accountId: string,
): Promise<z.infer<typeof recordSchema>> {
  const key = getPasscodeKey(accountId);
  const record = await readStoredJson(secureStore, key, recordSchema);
  if (!record) throw new Error(`Secure storage has no valid value for key=${key}`);
  return record;
}

/** A damaged record counts too, so that damage never unlocks the app. */
export async function hasStoredPasscode(
  secureStore: KeyValueStore,
  accountId: string,
): Promise<boolean> {
  return (await secureStore.getItem(getPasscodeKey(accountId))) !== null;
}
