import { createStore } from 'zustand/vanilla';

import type {
  Bluetooth,
  BluetoothState,
  Cancel,
  Characteristic,
  ConnectionListener,
  ScanListener,
} from '@/platform/bluetooth/bluetooth';

import {
  encodeManufacturerData,
  encodeMeasurementFrame,
  encodeSleepFrame,
  type MeasurementFields,
} from './frameEncoder';
import { createWeighInTimeline, type WeighInOptions } from './weighInTimeline';

export const SIMULATED_SCALE = { id: 'D0:4D:00:3C:05:51', name: 'Etekcity Smart Fitness Scale' };

const ADVERTISING_INTERVAL_MS = 100;
const CONNECTION_DELAY_MS = 300;
const SLEEP_DELAY_MS = 24_000;
/** The payload of the default MTU, which splits each measurement frame in two. */
const NOTIFICATION_SIZE = 20;

const SCALE_ADVERTISEMENT = {
  deviceId: SIMULATED_SCALE.id,
  name: SIMULATED_SCALE.name,
  manufacturerData: encodeManufacturerData(2),
  rssi: -58,
};
/** An EFS-C651 next door, which has the same name and must be ignored. */
const OTHER_MODEL_ADVERTISEMENT = {
  ...SCALE_ADVERTISEMENT,
  deviceId: 'D0:4D:00:3C:06:51',
  manufacturerData: encodeManufacturerData(136),
};

/** A phone's Bluetooth radio with an ESF-551 in range. It emits the bytes that the scale would. */
export class ScaleSimulator implements Bluetooth {
  readonly radio = createStore(() => ({
    isPoweredOn: true,
    isPermitted: true,
    isLocationOn: true,
  }));
  /** The number of upcoming connection attempts that fail. */
  failingAttemptCount = 0;

  private isAwake = false;
  private connection: ConnectionListener | null = null;
  private sequenceNumber = 0;
  private frameTimers: ReturnType<typeof setTimeout>[] = [];
  private sleepTimer?: ReturnType<typeof setTimeout>;

  async requestPermission(): Promise<void> {}

  watchState(onState: (state: BluetoothState) => void): Cancel {
    const reportState = (): void => onState(this.getState());
    const timer = setTimeout(reportState);
    const unsubscribe = this.radio.subscribe(reportState);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  scan(listener: ScanListener): Cancel {
    const timer = setInterval(() => {
      if (!this.radio.getState().isLocationOn) {
        clearInterval(timer);
        listener.onFailure('locationOff');
        return;
      }
      listener.onAdvertisement(OTHER_MODEL_ADVERTISEMENT);
      if (this.isAwake && !this.connection) listener.onAdvertisement(SCALE_ADVERTISEMENT);
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  connect(deviceId: string, _characteristic: Characteristic, listener: ConnectionListener): Cancel {
    const timer = setTimeout(() => {
      if (deviceId !== SIMULATED_SCALE.id || !this.isAwake || this.failingAttemptCount-- > 0) {
        listener.onDisconnect();
        return;
      }
      this.connection = listener;
      listener.onConnect();
    }, CONNECTION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      if (this.connection === listener) this.connection = null;
    };
  }

  /** Makes the scale advertise, without a weigh-in. */
  wakeScale(): void {
    this.isAwake = true;
    clearTimeout(this.sleepTimer);
    this.sleepTimer = setTimeout(() => {
      this.sendBytes(encodeSleepFrame(this.sequenceNumber++));
      this.isAwake = false;
      this.dropConnection();
    }, SLEEP_DELAY_MS);
  }

  /** Plays a whole weigh-in. A frame that is due while no phone is connected is lost. */
  stepOn(options: WeighInOptions): void {
    this.wakeScale();
    this.frameTimers.forEach((timer) => clearTimeout(timer));
    this.frameTimers = createWeighInTimeline(options).map((frame) =>
      setTimeout(() => this.sendFrame(frame), frame.delayMs),
    );
  }

  stepOff(): void {
    this.frameTimers.forEach((timer) => clearTimeout(timer));
    this.sendFrame({ weightKg: 0.2, stable: false });
  }

  sendFrame(fields: MeasurementFields): void {
    this.sendBytes(encodeMeasurementFrame({ ...fields, sequenceNumber: this.sequenceNumber++ }));
  }

  dropConnection(): void {
    const { connection } = this;
    this.connection = null;
    connection?.onDisconnect();
  }

  private sendBytes(bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length; offset += NOTIFICATION_SIZE) {
      this.connection?.onNotification(bytes.subarray(offset, offset + NOTIFICATION_SIZE));
    }
  }

  private getState(): BluetoothState {
    const { isPermitted, isPoweredOn } = this.radio.getState();
    if (!isPermitted) return 'permissionNeeded';
    return isPoweredOn ? 'ready' : 'poweredOff';
  }
}
