import { setImmediate as flushPromises } from 'node:timers/promises';

import { createBleAdapter } from './bleAdapter';
import { IOS_BLUETOOTH_PERMISSION } from './bluetoothPermission';

const CHARACTERISTIC = { serviceUuid: 'service', characteristicUuid: 'characteristic' };

function createAdapter(permission = IOS_BLUETOOTH_PERMISSION) {
  const createSubscription = () => ({ remove: jest.fn() });
  const manager = {
    onStateChange: jest.fn(createSubscription),
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    stopDeviceScan: jest.fn().mockResolvedValue(undefined),
    connectToDevice: jest.fn().mockResolvedValue({}),
    cancelDeviceConnection: jest.fn().mockRejectedValue({ errorCode: 205 }),
    onDeviceDisconnected: jest.fn(createSubscription),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({}),
    monitorCharacteristicForDevice: jest.fn(createSubscription),
  };
  const library = {
    BleManager: jest.fn(() => manager),
    ScanMode: { LowLatency: 2 },
    BleErrorCode: { LocationServicesDisabled: 601 },
  };
  return { library, manager, bluetooth: createBleAdapter(library, permission) };
}

/** Calls the listener that was last passed to the library's `method`. */
function emitEvent(method, ...parameters) {
  return method.mock.lastCall.find((argument) => typeof argument === 'function')(...parameters);
}

it('creates no manager before its first use, because that prompts on iOS', () => {
  expect(createAdapter().library.BleManager).not.toHaveBeenCalled();
});

describe('watchState', () => {
  it.each([
    ['PoweredOn', true, 'ready'],
    ['PoweredOff', true, 'poweredOff'],
    ['Unauthorized', true, 'permissionNeeded'],
    ['Resetting', true, 'unknown'],
    ['PoweredOff', false, 'permissionNeeded'],
  ])('maps %s with isGranted=%s to %s', async (state, isGranted, expected) => {
    const { manager, bluetooth } = createAdapter({ isGranted: async () => isGranted });
    const onState = jest.fn();
    bluetooth.watchState(onState);
    await emitEvent(manager.onStateChange, state);
    expect(onState).toHaveBeenCalledWith(expected);
  });
});

describe('scan', () => {
  function startScan(adapter = createAdapter()) {
    const listener = { onAdvertisement: jest.fn(), onFailure: jest.fn() };
    return { ...adapter, listener, cancelScan: adapter.bluetooth.scan(listener) };
  }

  it('uses low latency and no service filter', () => {
    expect(startScan().manager.startDeviceScan).toHaveBeenCalledWith(
      null,
      { scanMode: 2, allowDuplicates: true },
      expect.any(Function),
    );
  });

  it('decodes the manufacturer data', () => {
    const { manager, listener } = startScan();
    emitEvent(manager.startDeviceScan, null, {
      id: 'a',
      name: 'Scale',
      localName: null,
      manufacturerData: '0AY=',
      rssi: -50,
    });
    expect(listener.onAdvertisement).toHaveBeenCalledWith({
      deviceId: 'a',
      name: 'Scale',
      manufacturerData: Uint8Array.of(0xd0, 0x06),
      rssi: -50,
    });
  });

  it('reports disabled location services', () => {
    const { manager, listener } = startScan();
    emitEvent(manager.startDeviceScan, { errorCode: 601 }, null);
    expect(listener.onFailure).toHaveBeenCalledWith('locationOff');
  });

  it('reports a rejected start', async () => {
    const adapter = createAdapter();
    adapter.manager.startDeviceScan.mockRejectedValue({ errorCode: 600 });
    const { listener } = startScan(adapter);
    await flushPromises();
    expect(listener.onFailure).toHaveBeenCalledWith('other');
  });

  it('does not let a replaced scan stop its successor', () => {
    const firstScan = startScan();
    startScan(firstScan);
    firstScan.manager.stopDeviceScan.mockClear();
    firstScan.cancelScan();
    expect(firstScan.manager.stopDeviceScan).not.toHaveBeenCalled();
  });
});

describe('connect', () => {
  async function openConnection(adapter = createAdapter()) {
    const listener = { onConnect: jest.fn(), onNotification: jest.fn(), onDisconnect: jest.fn() };
    const disconnect = adapter.bluetooth.connect('a', CHARACTERISTIC, listener);
    await flushPromises();
    return { ...adapter, listener, disconnect };
  }

  it('passes a timeout and a larger MTU', async () => {
    const { manager } = await openConnection();
    expect(manager.connectToDevice).toHaveBeenCalledWith('a', { timeout: 5000, requestMTU: 185 });
  });

  it('subscribes to the characteristic without a delay', async () => {
    const { manager } = await openConnection();
    expect(manager.monitorCharacteristicForDevice).toHaveBeenCalledWith(
      'a',
      'service',
      'characteristic',
      expect.any(Function),
    );
  });

  it('decodes notifications', async () => {
    const { manager, listener } = await openConnection();
    emitEvent(manager.monitorCharacteristicForDevice, null, { value: 'pQI=' });
    expect(listener.onNotification).toHaveBeenCalledWith(Uint8Array.of(0xa5, 0x02));
  });

  it('reports one disconnection when both the monitor and the link end', async () => {
    const { manager, listener } = await openConnection();
    emitEvent(manager.monitorCharacteristicForDevice, { errorCode: 201 }, null);
    emitEvent(manager.onDeviceDisconnected, null);
    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('releases the link when service discovery fails', async () => {
    const adapter = createAdapter();
    adapter.manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue({
      errorCode: 300,
    });
    await openConnection(adapter);
    expect(adapter.manager.cancelDeviceConnection).toHaveBeenCalledWith('a');
  });

  it('reports nothing after the caller disconnects', async () => {
    const { manager, listener, disconnect } = await openConnection();
    disconnect();
    emitEvent(manager.monitorCharacteristicForDevice, { errorCode: 2 }, null);
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  it('does not subscribe when it is cancelled while connecting', async () => {
    const { manager, bluetooth } = createAdapter();
    bluetooth.connect('a', CHARACTERISTIC, {})();
    await flushPromises();
    expect(manager.monitorCharacteristicForDevice).not.toHaveBeenCalled();
  });
});
