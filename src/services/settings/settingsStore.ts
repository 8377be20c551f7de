import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { type Settings, settingsSchema } from '@/domain/settings/settings';
import type { KeyValueStore } from '@/platform/keyValueStore';
import type { ReadonlyStore } from '@/platform/readonlyStore';

export interface SettingsStore extends ReadonlyStore<Settings> {
  /** Stores `change`, then applies it. If storing fails, the settings stay as they were. */
  update(change: Partial<Settings>): Promise<void>;
  /** Removes the stored settings of this account. */
  erase(): Promise<void>;
}

export async function loadSettingsStore(
  keyValueStore: KeyValueStore,
  accountId: string,
): Promise<SettingsStore> {
  const storageKey = `settings.${accountId}`;
  const storedJson = await keyValueStore.getItem(storageKey);
  const store = createStore(() => settingsSchema.parse(JSON.parse(storedJson ?? '{}')));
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
