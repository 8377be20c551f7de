import type * as ExpoSecureStore from 'expo-secure-store';

import type { KeyValueStore } from './keyValueStore';

/** Keys may contain only letters, digits, `.`, `-` and `_`. On iOS, values survive a reinstall. */
export function createSecureStore(library: typeof ExpoSecureStore): KeyValueStore {
  const options = { keychainAccessible: library.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => library.getItemAsync(key, options),
    setItem: (key, value) => library.setItemAsync(key, value, options),
    removeItem: (key) => library.deleteItemAsync(key, options),
  };
}
