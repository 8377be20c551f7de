import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStatus } from '@/platform/appState';
import type { Platform } from '@/platform/platform';

import { FakeFiles } from './fakes/FakeFiles';
import { FakeFitnessAuthorization } from './fakes/FakeFitnessAuthorization';
import { FakeHealthStore } from './fakes/FakeHealthStore';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakePrinter } from './fakes/FakePrinter';
import { FakeSystemActions } from './fakes/FakeSystemActions';
import { ScaleSimulator } from './scale/ScaleSimulator';
import type { StandInOptions } from './standInOptions';

/** The simulated device capabilities that the development entry and the tests hand to the app. */
export interface StandIns extends Pick<
  Platform,
  'haptics' | 'screenCapture' | 'systemUi' | 'wakeLock'
> {
  appState: StoreApi<{ status: AppStatus }>;
  bluetooth: ScaleSimulator;
  files: FakeFiles;
  fitnessAuthorization: FakeFitnessAuthorization;
  healthStore: FakeHealthStore;
  network: StoreApi<{ isOnline: boolean }>;
  notifications: FakeNotifications;
  printer: FakePrinter;
  systemActions: FakeSystemActions;
}

export function createStandIns(options: StandInOptions): StandIns {
  return {
    appState: createStore<{ status: AppStatus }>(() => ({ status: 'active' })),
    bluetooth: new ScaleSimulator(),
    files: new FakeFiles(options),
    fitnessAuthorization: new FakeFitnessAuthorization(options),
    haptics: { playSuccess() {}, playWarning() {}, playSelection() {} },
    healthStore: new FakeHealthStore(options),
    network: createStore<{ isOnline: boolean }>(() => ({ isOnline: true })),
    notifications: new FakeNotifications(options),
    printer: new FakePrinter(),
    screenCapture: { async setBlocked() {} },
    systemActions: new FakeSystemActions(),
    systemUi: { setAppearance() {}, async setRootBackgroundColor() {} },
    wakeLock: { async acquire() {}, async release() {} },
  };
}
