import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import { clearLastStableFrame } from '@/db/scaleQueries';
import type { BluetoothStatus } from '@/domain/scale/connectionEvent';
import { formatConnectionReport } from '@/domain/scale/connectionReport';
import type { ScaleCheck } from '@/domain/scale/scaleCheck';
import type { Cancel } from '@/platform/bluetooth/bluetooth';
import { readStoredJson } from '@/platform/keyValueStore';
import type { ReadonlyStore } from '@/platform/readonlyStore';

import { version } from '../../../package.json';
import type { BackgroundService, Dependencies } from '../accountContext';
import { runWhileReady } from './bluetoothStatus';
import { createConnectionLog } from './connectionLog';
import { createFrameRecorder, type FrameRecorder } from './frameRecorder';
import { runScaleCheck } from './scaleCheckRunner';
import { maintainConnection, type ScaleListener } from './scaleConnection';
import { discoverScales, type DiscoveryListener, type NearbyScale } from './scaleDiscovery';
import { createScanner } from './scanner';

/** The pairing belongs to the phone, not to an account, and is never synced. */
const DEVICE_KEY = 'scaleDevice';
/** A display that times out ends the connection, and the scale does not repeat its stable frame. */
const WAKE_LOCK_DURATION_MS = 180_000;

const scaleDeviceSchema = z.object({ id: z.string(), name: z.string(), pairedAt: z.number() });

export type ScaleDevice = z.infer<typeof scaleDeviceSchema>;

export interface ScaleState {
  device: ScaleDevice | null;
  status: BluetoothStatus;
  hasConnectionFailures: boolean;
}

export interface ScaleService extends BackgroundService, ReadonlyStore<ScaleState> {
  recorder: FrameRecorder;
  /**
   * Connects to the scale whenever it is awake, and saves its readings until it is cancelled or a
   * later call replaces it. Without a `deviceId` it only scans.
   */
  listenForReadings(deviceId: string | null): Cancel;
  /** Listens for readings, and reports how far a weigh-in gets. */
  checkScale(deviceId: string | null, onChange: (check: ScaleCheck) => void): Cancel;
  createConnectionReport(): string;
  discoverScales(listener: DiscoveryListener): Cancel;
  pairScale(scale: Pick<NearbyScale, 'id' | 'name'>): Promise<void>;
  forgetScale(): Promise<void>;
  /** Removes the last weight that the duplicate rule stored. */
  clear(): Promise<void>;
}

type ScaleDependencies = Parameters<typeof createFrameRecorder>[0] &
  Dependencies<'bluetooth' | 'clock' | 'database' | 'keyValueStore' | 'logError' | 'wakeLock'>;

export function createScaleService(dependencies: ScaleDependencies): ScaleService {
  const { bluetooth, clock, database, keyValueStore } = dependencies;
  const store = createStore<ScaleState>(() => ({
    device: null,
    status: 'off',
    hasConnectionFailures: false,
  }));
  const log = createConnectionLog(clock);
  const scanner = createScanner(dependencies, log);
  const recorder = createFrameRecorder(dependencies);
  let cancelListening: Cancel | undefined;

  const listener: ScaleListener = {
    onFrame: recorder.handleFrame,
    onRepeatedFailure: () => store.setState({ hasConnectionFailures: true }),
    onStatus(status) {
      if (status === store.getState().status) return;
      if (status !== 'connected') recorder.cancelWeighIn();
      store.setState(status === 'scanning' ? { status } : { status, hasConnectionFailures: false });
      log.recordEvent({ type: 'status', status });
    },
  };

  function stopListening(): void {
    cancelListening?.();
    cancelListening = undefined;
    listener.onStatus('off');
  }

  function listenForReadings(deviceId: string | null): Cancel {
    const startOperation = (): Cancel =>
      deviceId === null
        ? scanner.scan(() => undefined, listener.onStatus)
        : maintainConnection({ bluetooth, clock, log, scanner }, deviceId, listener);

    stopListening();
    recorder.clearResult();
    const releaseWakeLock = acquireWakeLock(dependencies);
    const cancelOperation = runWhileReady(bluetooth, startOperation, listener.onStatus);
    const cancelThisCall = (): void => {
      releaseWakeLock();
      cancelOperation();
    };
    cancelListening = cancelThisCall;
    return () => {
      if (cancelListening === cancelThisCall) stopListening();
    };
  }

  async function saveDevice(device: ScaleDevice | null): Promise<void> {
    await keyValueStore.setItem(DEVICE_KEY, JSON.stringify(device));
    store.setState({ device });
  }

  return {
    ...store,
    recorder,
    async start() {
      store.setState({
        device: await readStoredJson(keyValueStore, DEVICE_KEY, scaleDeviceSchema),
      });
    },
    stop: async () => stopListening(),
    listenForReadings,
    checkScale(deviceId, onChange) {
      const cancelConnection = listenForReadings(deviceId);
      const cancelCheck = runScaleCheck(log, deviceId, onChange);
      return () => {
        cancelCheck();
        cancelConnection();
      };
    },
    createConnectionReport() {
      const pairedDeviceId = store.getState().device?.id ?? null;
      const header = {
        appVersion: version,
        systemVersion: bluetooth.systemVersion,
        pairedDeviceId,
      };
      return formatConnectionReport(header, log.getEntries());
    },
    discoverScales: ({ onScales, onStatus }) =>
      discoverScales(bluetooth, scanner, {
        onScales,
        onStatus(status) {
          log.recordEvent({ type: 'status', status });
          onStatus(status);
        },
      }),
    pairScale: ({ id, name }) => saveDevice({ id, name, pairedAt: clock.getTime() }),
    forgetScale: () => saveDevice(null),
    clear: () => database.write('local', clearLastStableFrame),
  };
}

/** Keeps the display on until the result is called, for `WAKE_LOCK_DURATION_MS` at most. */
function acquireWakeLock({ logError, wakeLock }: Dependencies<'logError' | 'wakeLock'>): Cancel {
  function releaseWakeLock(): void {
    clearTimeout(timer);
    wakeLock.release().catch(logError);
  }

  const timer = setTimeout(releaseWakeLock, WAKE_LOCK_DURATION_MS);
  wakeLock.acquire().catch(logError);
  return releaseWakeLock;
}
