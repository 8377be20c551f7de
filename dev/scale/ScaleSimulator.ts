import { createStore } from 'zustand/vanilla';

import type { BluetoothError } from '@/domain/scale/connectionEvent';
import type {
  Advertisement,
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
import type { ScaleFault } from './scaleFaults';
import { createWeighInTimeline, type WeighInOptions } from './weighInTimeline';

export const SIMULATED_SCALE = { id: 'D0:4D:00:3C:05:51', name: 'Etekcity Smart Fitness Scale' };

const ADVERTISING_INTERVAL_MS = 100;
const CONNECTION_DELAY_MS = 300;
const CONNECTION_TIMEOUT_MS = 5000;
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
const UNKNOWN_MODEL_ADVERTISEMENT = {
  ...SCALE_ADVERTISEMENT,
  deviceId: 'D0:4D:00:3C:00:93',
  manufacturerData: encodeManufacturerData(77),
};

/** The codes that react-native-ble-plx reports on Android. */
const ERRORS = {
  scanRefused: { operation: 'scan', codes: { errorCode: 600 } },
  locationOff: { operation: 'scan', codes: { errorCode: 601 } },
  connectionTimeout: { operation: 'connect', codes: { errorCode: 2 } },
  connectionRefused: { operation: 'connect', codes: { errorCode: 201, androidErrorCode: 133 } },
  missingCharacteristic: { operation: 'subscribe', codes: { errorCode: 404 } },
} satisfies Record<string, BluetoothError>;

/** An Android phone's radio with an ESF-551 in range. It emits the bytes that the scale would. */
export class ScaleSimulator implements Bluetooth {
  readonly systemVersion = 'Simulator';
  readonly limitsScanStarts = true;
  readonly radio = createStore(() => ({
    isPoweredOn: true,
    isPermitted: true,
    isLocationOn: true,
  }));
  readonly fault = createStore<ScaleFault>(() => 'none');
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
        listener.onFailure('locationOff', ERRORS.locationOff);
      } else if (this.hasFault('scanRefused')) {
        clearInterval(timer);
        listener.onFailure('other', ERRORS.scanRefused);
      } else {
        this.listAdvertisements().forEach(listener.onAdvertisement);
      }
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** The request stays pending until the scale advertises or the timeout passes. */
  connect(deviceId: string, _characteristic: Characteristic, listener: ConnectionListener): Cancel {
    let pendingDurationMs = 0;
    const timer = setInterval(() => {
      pendingDurationMs += CONNECTION_DELAY_MS;
      if (deviceId === SIMULATED_SCALE.id && this.isAdvertising()) {
        clearInterval(timer);
        this.answerConnectionRequest(listener);
      } else if (pendingDurationMs >= CONNECTION_TIMEOUT_MS) {
        clearInterval(timer);
        listener.onDisconnect(ERRORS.connectionTimeout);
      }
    }, CONNECTION_DELAY_MS);
    return () => {
      clearInterval(timer);
      if (this.connection === listener) this.connection = null;
    };
  }

  /** Makes the scale advertise, without a weigh-in. */
  wakeScale(): void {
    this.isAwake = true;
    clearTimeout(this.sleepTimer);
    this.sleepTimer = setTimeout(() => {
      this.sendBytes(encodeSleepFrame(this.sequenceNumber++));
      this.switchOffScale();
    }, SLEEP_DELAY_MS);
  }

  /** Ends the advertising and the connection, and clears the scale's timers. */
  switchOffScale(): void {
    this.isAwake = false;
    clearTimeout(this.sleepTimer);
    this.cancelFrames();
    this.dropConnection();
  }

  /** Plays a whole weigh-in. A frame that is due while no phone is connected is lost. */
  stepOn(options: WeighInOptions): void {
    this.wakeScale();
    this.cancelFrames();
    this.frameTimers = createWeighInTimeline(options).map((frame) =>
      setTimeout(() => this.sendFrame(frame), frame.delayMs),
    );
  }

  stepOff(): void {
    this.cancelFrames();
    this.sendFrame({ weightKg: 0.2, stable: false });
  }

  sendFrame({ stable = true, ...fields }: MeasurementFields): void {
    if (this.hasFault('noFrames') || (stable && this.hasFault('noStableFrame'))) return;
    const frame = encodeMeasurementFrame({
      ...fields,
      stable,
      sequenceNumber: this.sequenceNumber++,
    });
    this.sendBytes(this.hasFault('invalidFrames') ? frame.reverse() : frame);
  }

  dropConnection(): void {
    const { connection } = this;
    this.connection = null;
    connection?.onDisconnect(null);
  }

  private cancelFrames(): void {
    this.frameTimers.forEach((timer) => clearTimeout(timer));
  }

  private hasFault(fault: ScaleFault): boolean {
    return this.fault.getState() === fault;
  }

  private isAdvertising(): boolean {
    const isAbsent = this.hasFault('noAdvertisement') || this.hasFault('unknownModel');
    return this.isAwake && !this.connection && !isAbsent;
  }

  private listAdvertisements(): Advertisement[] {
    if (this.hasFault('noAdvertisement')) return [];
    if (this.hasFault('unknownModel')) return this.isAwake ? [UNKNOWN_MODEL_ADVERTISEMENT] : [];
    return [OTHER_MODEL_ADVERTISEMENT, ...(this.isAdvertising() ? [SCALE_ADVERTISEMENT] : [])];
  }

  private answerConnectionRequest(listener: ConnectionListener): void {
    if (this.hasFault('connectionRefused') || this.failingAttemptCount-- > 0) {
      listener.onDisconnect(ERRORS.connectionRefused);
    } else if (this.hasFault('missingCharacteristic')) {
      listener.onDisconnect(ERRORS.missingCharacteristic);
    } else {
      this.connection = listener;
      listener.onConnect();
    }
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
