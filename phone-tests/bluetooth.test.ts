import { NativeModules, Platform } from 'react-native';
import * as BlePlx from 'react-native-ble-plx';

import { readings } from '@/db/schema/readings';
import { FRAME_CHARACTERISTIC } from '@/domain/scale/frameDecoder';
import { createBleAdapter } from '@/platform/bluetooth/bleAdapter';
import { systemClock } from '@/platform/clock';
import { createScaleService } from '@/services/scale/scaleService';
import { addMember, createTestContext } from '@testing/testContext';

import { createRejection, NATIVE_DEVICE_ID, NATIVE_ERRORS } from './support/nativeBleErrors';

const nativeModule = NativeModules.BlePlx;

let context, scale, statuses, isPermissionGranted;
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const listReadings = () => context.database.read((db) => db.select().from(readings));

async function startListening() {
  const stopListening = scale.listenForReadings(NATIVE_DEVICE_ID);
  await advanceTime(1);
  return stopListening;
}

async function weighIn(durationMs = 8000) {
  nativeModule.simulator.stepOn({ weightKg: 72.53, impedanceOhm: 531 });
  await advanceTime(durationMs);
}

beforeEach(async () => {
  nativeModule.resetModule();
  isPermissionGranted = true;
  const permission = { isGranted: async () => isPermissionGranted };
  const bluetooth = createBleAdapter(BlePlx, permission, Platform);
  context = { ...(await createTestContext()), bluetooth, clock: systemClock };
  await addMember(context);
  jest.useFakeTimers();
  scale = createScaleService(context);
  statuses = new Set();
  scale.subscribe(({ status }) => statuses.add(status));
});

afterEach(async () => {
  await scale.stop();
  // The manager is a singleton, which outlives the adapter.
  await new BlePlx.BleManager().destroy();
  jest.useRealTimers();
});

it('creates no native client before its first use, because that prompts on iOS', async () => {
  await scale.start();
  expect(nativeModule.hasClient).toBe(false);
});

describe('scanning', () => {
  function discoverScales() {
    const discovery = { scales: [] };
    discovery.cancel = scale.discoverScales({
      onScales: (scales) => (discovery.scales = scales),
      onStatus() {},
    });
    return discovery;
  }

  it('lists the ESF-551 and not the other model', async () => {
    const discovery = discoverScales();
    await weighIn(1000);
    expect(discovery.scales).toEqual([
      { id: NATIVE_DEVICE_ID, name: 'Etekcity Smart Fitness Scale', rssi: -58 },
    ]);
  });

  it('uses low latency and receives repeated advertisements', async () => {
    await startListening();
    expect(nativeModule.scanOptions).toEqual({ scanMode: 2, allowDuplicates: true });
  });

  it('is not stopped by the cancellation of a scan that it replaced', async () => {
    const discovery = discoverScales();
    await advanceTime(1);
    await startListening();
    discovery.cancel();
    await weighIn();
    expect(await listReadings()).toHaveLength(1);
  });

  it('saves a weigh-in after a rejected start', async () => {
    const rejection = createRejection(NATIVE_ERRORS.scanStartFailed);
    jest.spyOn(nativeModule, 'startDeviceScan').mockRejectedValueOnce(rejection);
    await startListening();
    await weighIn();
    expect(await listReadings()).toHaveLength(1);
  });

  it('reports disabled location services', async () => {
    nativeModule.simulator.radio.setState({ isLocationOn: false });
    await startListening();
    await advanceTime(1000);
    expect(scale.getState().status).toBe('locationOff');
  });
});

describe('the adapter state', () => {
  it.each([
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionNeeded'],
    ['Unsupported', 'unsupported'],
    ['Resetting', 'off'],
  ])('%s gives the status %s', async (state, expected) => {
    await startListening();
    nativeModule.setAdapterState(state);
    await advanceTime(1);
    expect(scale.getState().status).toBe(expected);
  });

  it('ranks below a missing permission', async () => {
    isPermissionGranted = false;
    nativeModule.setAdapterState('PoweredOff');
    await startListening();
    expect(scale.getState().status).toBe('permissionNeeded');
  });
});

describe('while listening', () => {
  let stopListening;

  beforeEach(async () => {
    stopListening = await startListening();
  });

  it('saves a weigh-in', async () => {
    await weighIn();
    expect(await listReadings()).toMatchObject([{ weightKg: 72.53, impedanceOhm: 531 }]);
  });

  it('connects once, with a timeout and a larger MTU', async () => {
    await weighIn();
    expect(nativeModule.connectionRequests).toEqual([{ timeout: 5000, requestMTU: 185 }]);
  });

  it('saves a stable frame that arrives straight after service discovery', async () => {
    nativeModule.simulator.wakeScale();
    while (!nativeModule.isConnected) await jest.advanceTimersToNextTimerAsync();
    nativeModule.simulator.sendFrame({ weightKg: 70 });
    await advanceTime(1);
    expect(await listReadings()).toHaveLength(1);
  });

  it('reports a working subscription without notifications as connected', async () => {
    nativeModule.simulator.wakeScale();
    await advanceTime(2000);
    expect(scale.getState().status).toBe('connected');
  });

  it('saves a weigh-in whose link dropped', async () => {
    await weighIn(2000);
    nativeModule.simulator.dropConnection();
    await advanceTime(6000);
    expect(await listReadings()).toHaveLength(1);
  });

  it('reports one disconnection and no error when the scale sleeps', async () => {
    await weighIn(60_000);
    expect(scale.createConnectionReport().match(/disconnected.*|failed/g)).toEqual([
      'disconnected',
    ]);
  });

  it('releases the link when listening stops', async () => {
    await weighIn(2000);
    stopListening();
    expect(nativeModule.isConnected).toBe(false);
  });

  it('releases the link when service discovery fails', async () => {
    nativeModule.discoveryError = NATIVE_ERRORS.discoveryFailed;
    await weighIn(500);
    expect(scale.createConnectionReport()).toContain('discover failed errorCode=300');
    expect(nativeModule.isConnected).toBe(false);
  });

  describe('to a scale that refuses the connection', () => {
    beforeEach(async () => {
      nativeModule.simulator.fault.setState('connectionRefused');
      await weighIn();
    });

    it('reports the system’s error code', () => {
      const expectedCodes = Platform.select({
        android: 'errorCode=201 androidErrorCode=133',
        ios: 'errorCode=200 iosErrorCode=10',
      });
      expect(scale.createConnectionReport()).toContain(`connect failed ${expectedCodes}`);
    });

    it('keeps the device id of the error’s message out of the report', () => {
      expect(scale.createConnectionReport()).not.toContain(NATIVE_DEVICE_ID);
    });
  });

  describe.each(['serviceNotFound', 'characteristicNotFound'])('with %s', (errorName) => {
    beforeEach(async () => {
      nativeModule.subscriptionFailure = { error: NATIVE_ERRORS[errorName], delayMs: 10 };
      await weighIn();
    });

    it('reports neither connected nor off', () => {
      expect([...statuses]).toEqual(['scanning']);
    });

    it('counts the links as failed attempts', () => {
      expect(scale.getState().hasConnectionFailures).toBe(true);
    });

    it('saves the next weigh-in once the subscription works', async () => {
      nativeModule.subscriptionFailure = null;
      await weighIn();
      expect(await listReadings()).toHaveLength(1);
    });
  });

  it('counts a subscription that fails seconds later as a failed attempt', async () => {
    nativeModule.subscriptionFailure = {
      error: NATIVE_ERRORS.notificationSetupFailed,
      delayMs: 2000,
    };
    await weighIn(10_000);
    expect(scale.createConnectionReport()).toContain('attempts exhausted');
  });
});

it('leaves no link and reports nothing when a connection is cancelled at once', async () => {
  const listener = { onConnect: jest.fn(), onNotification: jest.fn(), onDisconnect: jest.fn() };
  context.bluetooth.connect(NATIVE_DEVICE_ID, FRAME_CHARACTERISTIC, listener)();
  await weighIn();
  expect(nativeModule.isConnected).toBe(false);
  expect(Object.values(listener).flatMap(({ mock }) => mock.calls)).toEqual([]);
});

describe('after seven starts in 21 s', () => {
  beforeEach(async () => {
    for (let count = 0; count < 7; count++) {
      await startListening();
      await advanceTime(3000);
    }
  });

  it('has limited the scan starts only on Android', () => {
    expect(nativeModule.scanStartTimes).toHaveLength(Platform.select({ android: 5, ios: 7 }));
  });

  it('saves a weigh-in', async () => {
    await weighIn();
    expect(await listReadings()).toHaveLength(1);
  });

  it('saves a weigh-in a minute later', async () => {
    await advanceTime(60_000);
    await weighIn();
    expect(await listReadings()).toHaveLength(1);
  });
});
