import { createStore } from 'zustand/vanilla';

import { clearLastStableFrame } from '@/db/scaleQueries';
import type { Cancel } from '@/platform/bluetooth/bluetooth';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import type { AccountContext, BackgroundService } from '../accountContext';
import { type BluetoothStatus, runWhileReady } from './bluetoothStatus';
import { createFrameRecorder, type FrameRecorder } from './frameRecorder';
import { maintainConnection, type ScaleListener } from './scaleConnection';
import { discoverScales, type DiscoveryListener, type NearbyScale } from './scaleDiscovery';
import { createScanner } from './scanner';

/** The pairing belongs to the phone, not to an account, and is never synced. */
const DEVICE_KEY = 'scaleDevice';
/** A display that times out ends the connection, and the scale does not repeat its stable frame. */
const WAKE_LOCK_DURATION_MS = 180_000;

export interface ScaleDevice {
  id: string;
  name: string;
  pairedAt: number;
}

export interface ScaleState {
  device: ScaleDevice | null;
  status: BluetoothStatus;
  hasConnectionFailures: boolean;
}

export interface ScaleService extends BackgroundService, ReadonlyStore<ScaleState> {
  recorder: FrameRecorder;
  /** Connects to the scale whenever it is awake, and saves its readings until cancelled. */
  listenForReadings(deviceId: string): Cancel;
  discoverScales(listener: DiscoveryListener): Cancel;
  pairScale(scale: Pick<NearbyScale, 'id' | 'name'>): Promise<void>;
  forgetScale(): Promise<void>;
  /** Removes the last weight that the duplicate rule stored. */
  clear(): Promise<void>;
}

export function createScaleService(context: AccountContext): ScaleService {
  const { bluetooth, clock, database, keyValueStore, logError, wakeLock } = context;
  const store = createStore<ScaleState>(() => ({
    device: null,
    status: 'off',
    hasConnectionFailures: false,
  }));
  const scanner = createScanner(bluetooth, clock);
  const recorder = createFrameRecorder(context);
  let cancelConnection: Cancel | undefined;
  let wakeLockTimer: ReturnType<typeof setTimeout> | undefined;

  const listener: ScaleListener = {
    onFrame: recorder.handleFrame,
    onRepeatedFailure: () => store.setState({ hasConnectionFailures: true }),
    onStatus(status) {
      if (status !== 'connected') recorder.cancelWeighIn();
      store.setState(status === 'scanning' ? { status } : { status, hasConnectionFailures: false });
    },
  };

  function acquireWakeLock(): void {
    wakeLock.acquire().catch(logError);
    wakeLockTimer = setTimeout(releaseWakeLock, WAKE_LOCK_DURATION_MS);
  }

  function releaseWakeLock(): void {
    clearTimeout(wakeLockTimer);
    wakeLock.release().catch(logError);
  }

  function stopListening(): void {
    releaseWakeLock();
    cancelConnection?.();
    cancelConnection = undefined;
    listener.onStatus('off');
  }

  async function saveDevice(device: ScaleDevice | null): Promise<void> {
    await keyValueStore.setItem(DEVICE_KEY, JSON.stringify(device));
    store.setState({ device });
  }

  return {
    ...store,
    recorder,
    async start() {
      store.setState({ device: JSON.parse((await keyValueStore.getItem(DEVICE_KEY)) ?? 'null') });
    },
    stop: async () => stopListening(),
    listenForReadings(deviceId) {
      const connect = (): Cancel => maintainConnection(context, scanner, deviceId, listener);
      recorder.clearResult();
      acquireWakeLock();
      cancelConnection ??= runWhileReady(bluetooth, connect, listener.onStatus);
      return stopListening;
    },
    discoverScales: (discoveryListener) => discoverScales(bluetooth, scanner, discoveryListener),
    pairScale: ({ id, name }) => saveDevice({ id, name, pairedAt: clock.getTime() }),
    forgetScale: () => saveDevice(null),
    clear: () => database.write('local', clearLastStableFrame),
  };
}
