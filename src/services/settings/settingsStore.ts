import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/settings/settings';
import { type KeyValueStore, readStoredJson } from '@/platform/keyValueStore';
import type { ReadonlyStore } from '@/platform/readonlyStore';

export interface SettingsStore extends ReadonlyStore<Settings> {
  /** Stores `change`, then applies it. If storing fails, the settings stay as they were. */
  update(change: Partial<Settings>): Promise<void>;
  /** Removes the stored settings of this account. */
  erase(): Promise<void>;
}

/** A damaged value takes its default, except `lockEnabled`, which takes the result of `hasPasscode`. */
export async function loadSettingsStore(
  keyValueStore: KeyValueStore,
  accountId: string,
  hasPasscode: () => Promise<boolean>,
): Promise<SettingsStore> {
  const storageKey = `settings.${accountId}`;
  const settings = await readSettings(keyValueStore, storageKey, hasPasscode);
  const store = createStore(() => settings);
  const runExclusively = pLimit(1);

  return {
    ...store,
    update: (change) =>
      runExclusively(async () => {
        await keyValueStore.setItem(storageKey, JSON.stringify({ ...store.getState(), ...change }));
        store.setState(change);
      }),
    erase: () => runExclusively(() => keyValueStore.removeItem(storageKey)),
  };
}

async function readSettings(
  keyValueStore: KeyValueStore,
  storageKey: string,
  hasPasscode: () => Promise<boolean>,
): Promise<Settings> {
  const values = await readStoredJson(keyValueStore, storageKey, z.record(z.unknown()));
  if (typeof values?.lockEnabled === 'boolean') return settingsSchema.parse(values);
  // Without stored settings, a passcode in secure storage is that of an earlier install.
  if ((await keyValueStore.getItem(storageKey)) === null) return DEFAULT_SETTINGS;
  return settingsSchema.parse({ ...values, lockEnabled: await hasPasscode() });
}
