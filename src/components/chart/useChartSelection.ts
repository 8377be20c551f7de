import { useLayoutEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';

import type { EpochDay } from '@/domain/time/localTime';
import type { Trend } from '@/domain/trend/trend';
import { usePlatform } from '@/hooks/usePlatform';

export type SelectionStore = StoreApi<{ selectedDay: EpochDay | null }>;

export interface ChartSelection {
  /** The selected day on the UI thread, for the cursor. */
  cursorDay: SharedValue<EpochDay | null>;
  /** The same day for the readout. As a store, it renders only the components that subscribe. */
  store: SelectionStore;
  /** A worklet, which either thread can call. */
  selectDay(day: EpochDay | null): void;
}

/** Holds the selected day. Each new day plays a haptic, and a new `trend` clears it. */
export function useChartSelection(trend: Trend): ChartSelection {
  const { haptics } = usePlatform();
  const cursorDay = useSharedValue<EpochDay | null>(null);
  const [store] = useState<SelectionStore>(createSelectionStore);

  useLayoutEffect(() => {
    cursorDay.set(null);
    store.setState(store.getInitialState(), true);
  }, [cursorDay, store, trend]);

  function publishDay(selectedDay: EpochDay | null): void {
    if (selectedDay !== null) haptics.playSelection();
    store.setState({ selectedDay });
  }

  const selectDay = (day: EpochDay | null): void => {
    'worklet';
    if (day === cursorDay.get()) return;
    cursorDay.set(day);
    scheduleOnRN(publishDay, day);
  };

  return { cursorDay, store, selectDay };
}

function createSelectionStore(): SelectionStore {
  return createStore<{ selectedDay: EpochDay | null }>(() => ({ selectedDay: null }));
}
