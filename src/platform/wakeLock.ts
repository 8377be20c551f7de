import type * as ExpoKeepAwake from 'expo-keep-awake';

const TAG = 'scale';

/** Keeps the display from timing out. */
export interface WakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}

export function createWakeLock(library: typeof ExpoKeepAwake): WakeLock {
  return {
    acquire: () => library.activateKeepAwakeAsync(TAG),
    release: () => library.deactivateKeepAwake(TAG),
  };
}
