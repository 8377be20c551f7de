import type { StoreApi } from 'zustand/vanilla';

/** Observable state that only its owner changes. Components read it with Zustand's `useStore`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
