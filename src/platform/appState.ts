import type { AppState, AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonlyStore';

/** iOS reports `inactive` in the app switcher and under system prompts; Android never does. */
export type AppStatus = 'active' | 'inactive' | 'background';

export type AppStateStore = ReadonlyStore<{ status: AppStatus }>;

export function createAppStateStore(library: typeof AppState): AppStateStore {
  const store = createStore(() => ({ status: toAppStatus(library.currentState) }));
  library.addEventListener('change', (status) => store.setState({ status: toAppStatus(status) }));
  return store;
}

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'background' || status === 'inactive' ? status : 'active';
}
