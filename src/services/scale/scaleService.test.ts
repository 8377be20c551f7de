import { readings } from '@/db/schema/readings';
import { systemClock } from '@/platform/clock';
import { SIMULATED_SCALE } from '@dev/scale/ScaleSimulator';
import { addMember, createTestContext } from '@testing/testContext';

import { createScaleService } from './scaleService';

const WEIGH_IN_DURATION_MS = 8000;

let context, simulator, scale, stopListening, isWakeLockHeld;
const wakeLock = {
  acquire: async () => (isWakeLockHeld = true),
  release: async () => (isWakeLockHeld = false),
};
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const listReadings = () => context.database.read((db) => db.select().from(readings));

async function weighIn(options, durationMs = WEIGH_IN_DURATION_MS) {
  simulator.stepOn({ weightKg: 72.53, impedanceOhm: 531, ...options });
  await advanceTime(durationMs);
}

beforeEach(async () => {
  jest.useRealTimers();
  context = { ...(await createTestContext()), clock: systemClock, wakeLock };
  await addMember(context);
  jest.useFakeTimers();
  simulator = context.bluetooth;
  scale = createScaleService(context);
  stopListening = scale.listenForReadings(SIMULATED_SCALE.id);
  await advanceTime(1);
});

it('saves one reading for a weigh-in', async () => {
  await weighIn();
  expect(await listReadings()).toMatchObject([{ weightKg: 72.53, impedanceOhm: 531 }]);
});

describe('the connection', () => {
  it('keeps scanning while only another model advertises', async () => {
    await advanceTime(5000);
    expect(scale.getState().status).toBe('scanning');
  });

  it('receives the reading after two failed attempts', async () => {
    simulator.failingAttemptCount = 2;
    await weighIn();
    expect(await listReadings()).toHaveLength(1);
  });

  it('reports repeated failures', async () => {
    simulator.failingAttemptCount = Infinity;
    await weighIn();
    expect(scale.getState()).toMatchObject({ status: 'scanning', hasConnectionFailures: true });
  });

  it('recovers from a link drop during the weigh-in', async () => {
    await weighIn({}, 2000);
    simulator.dropConnection();
    await advanceTime(WEIGH_IN_DURATION_MS);
    expect(await listReadings()).toHaveLength(1);
  });

  it('receives a second reading after the scale has slept', async () => {
    await weighIn({}, 120_000);
    await weighIn();
    expect(await listReadings()).toHaveLength(2);
  });

  it('disconnects when listening stops', async () => {
    await weighIn({}, 2000);
    stopListening();
    await advanceTime(WEIGH_IN_DURATION_MS);
    expect(await listReadings()).toEqual([]);
  });

  it('is not ended by the cancellation of an earlier listener', async () => {
    scale.listenForReadings(SIMULATED_SCALE.id);
    stopListening();
    await weighIn();
    expect(await listReadings()).toHaveLength(1);
  });

  it('receives a reading while the system refuses to scan', async () => {
    simulator.fault.setState('scanRefused');
    await advanceTime(1000);
    await weighIn();
    expect(await listReadings()).toHaveLength(1);
  });
});

describe('after a weigh-in and 5 s of refused connections', () => {
  beforeEach(async () => {
    await weighIn();
    simulator.fault.setState('connectionRefused');
    simulator.dropConnection();
    await advanceTime(5000);
    simulator.switchOffScale();
    await advanceTime(60_000);
  });

  it('reports no failure', () => {
    expect(scale.getState().hasConnectionFailures).toBe(false);
  });

  it('reports a failure when the next weigh-in is refused too', async () => {
    await weighIn();
    expect(scale.getState().hasConnectionFailures).toBe(true);
  });
});

describe('after six returns to Measurement in 18 s', () => {
  let scan;

  beforeEach(async () => {
    scan = jest.spyOn(simulator, 'scan');
    for (let count = 0; count < 6; count++) {
      stopListening();
      stopListening = scale.listenForReadings(SIMULATED_SCALE.id);
      await advanceTime(3000);
    }
  });

  it('has started only five scans', () => {
    // The first of the five started before the spy was installed.
    expect(scan).toHaveBeenCalledTimes(4);
  });

  it('receives a weigh-in before the next scan may start', async () => {
    await weighIn();
    expect(await listReadings()).toHaveLength(1);
  });

  it('does not count a sleeping scale as a failure', async () => {
    await advanceTime(30_000);
    expect(scale.createConnectionReport()).not.toContain('attempts exhausted');
  });

  it('still reports scanning', () => {
    expect(scale.getState().status).toBe('scanning');
  });

  it('scans again once it may', async () => {
    await advanceTime(20_000);
    expect(scan).toHaveBeenCalledTimes(5);
  });
});

it('reports locationOff without interruption while scan retries fail', async () => {
  const statuses = [];
  scale.subscribe(({ status }) => statuses.push(status));
  simulator.radio.setState({ isLocationOn: false });
  await advanceTime(30_000);
  expect(statuses).toEqual(['locationOff']);
});

describe.each([
  ['isPermitted', 'permissionNeeded'],
  ['isPoweredOn', 'poweredOff'],
  ['isLocationOn', 'locationOff'],
])('with %s=false', (flag, status) => {
  beforeEach(async () => {
    simulator.radio.setState({ [flag]: false });
    await advanceTime(1000);
  });

  it(`reports ${status}`, () => {
    expect(scale.getState().status).toBe(status);
  });

  it('scans again without a tap once it is true', async () => {
    simulator.radio.setState({ [flag]: true });
    await advanceTime(10_000);
    expect(scale.getState().status).toBe('scanning');
  });
});

describe('pairing', () => {
  async function getDeviceAfterRestart() {
    const restartedScale = createScaleService(context);
    await restartedScale.start();
    return restartedScale.getState().device;
  }

  it('survives a restart', async () => {
    await scale.pairScale(SIMULATED_SCALE);
    expect(await getDeviceAfterRestart()).toEqual({ ...SIMULATED_SCALE, pairedAt: Date.now() });
  });

  it.each(['{"id":"D0:4D', '{"id":7}', '[]'])('is absent when %s is stored', async (json) => {
    await context.keyValueStore.setItem('scaleDevice', json);
    expect(await getDeviceAfterRestart()).toBeNull();
  });

  it('can be removed', async () => {
    await scale.pairScale(SIMULATED_SCALE);
    await scale.forgetScale();
    expect(await getDeviceAfterRestart()).toBeNull();
  });
});

describe('the wake lock', () => {
  it('is held while listening', () => {
    expect(isWakeLockHeld).toBe(true);
  });

  it('is released when listening stops', () => {
    stopListening();
    expect(isWakeLockHeld).toBe(false);
  });

  it('is released after three minutes', async () => {
    await advanceTime(180_000);
    expect(isWakeLockHeld).toBe(false);
  });
});
