import { readings } from '@/db/schema/readings';
import { systemClock } from '@/platform/clock';
import { SIMULATED_SCALE } from '@dev/scale/ScaleSimulator';
import { addMember, createTestContext } from '@testing/testContext';

import { createScaleService } from './scaleService';

const WEIGH_IN_DURATION_MS = 8000;

let context, simulator, scale, stopListening;
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const listReadings = () => context.database.read((db) => db.select().from(readings));

async function weighIn(options, durationMs = WEIGH_IN_DURATION_MS) {
  simulator.stepOn({ weightKg: 72.53, impedanceOhm: 531, ...options });
  await advanceTime(durationMs);
}

beforeEach(async () => {
  jest.useRealTimers();
  context = { ...(await createTestContext()), clock: systemClock };
  await addMember(context);
  jest.useFakeTimers();
  simulator = context.bluetooth;
  scale = createScaleService(context);
  stopListening = scale.listenForReadings(SIMULATED_SCALE.id);
  await advanceTime(1);
});

describe('a weigh-in', () => {
  it('saves one reading', async () => {
    await weighIn();
    expect(await listReadings()).toMatchObject([{ weightKg: 72.53, impedanceOhm: 531 }]);
  });

  it('passes through weighing, measuring and saved', async () => {
    const phases = new Set();
    scale.recorder.subscribe((state) => phases.add(state.weighIn?.phase));
    await weighIn();
    expect([...phases]).toEqual(['weighing', 'measuring', 'saved', undefined]);
  });

  it('plays a haptic when it is saved', async () => {
    const playSuccess = jest.spyOn(context.haptics, 'playSuccess');
    await weighIn();
    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  it('keeps its result when the stable frame is retransmitted', async () => {
    await weighIn({}, 1000);
    simulator.sendFrame({ weightKg: 70 });
    simulator.sendFrame({ weightKg: 70 });
    await advanceTime(1);
    expect(scale.recorder.getState().lastResult.type).toBe('saved');
  });

  it('ends at once when the user steps off', async () => {
    await weighIn({}, 2000);
    simulator.stepOff();
    expect(scale.recorder.getState().weighIn).toBeNull();
  });

  it('times out and saves nothing without a stable frame', async () => {
    simulator.wakeScale();
    await advanceTime(1000);
    simulator.sendFrame({ weightKg: 70, stable: false });
    await advanceTime(11_000);
    expect(scale.recorder.getState().weighIn).toBeNull();
    expect(await listReadings()).toEqual([]);
  });
});

describe('a failed database write', () => {
  beforeEach(async () => {
    context.sqlite.onStatement = (sql) => {
      if (sql.startsWith('insert into "readings"')) throw new Error('disk full');
    };
    await weighIn();
    context.sqlite.onStatement = undefined;
  });

  it('is reported', () => {
    expect(scale.recorder.getState().unsavedFrames).toMatchObject([{ frame: { weightKg: 72.53 } }]);
  });

  it('is retried for the member who was selected at the time', async () => {
    const maya = await addMember(context, { name: 'Maya' });
    await context.settings.update({ selectedMemberId: maya.id });
    await scale.recorder.retryUnsavedFrames();
    expect(await listReadings()).toMatchObject([{ memberId: expect.not.stringMatching(maya.id) }]);
  });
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

  it('starts at most five scans in 30 s', async () => {
    const scan = jest.spyOn(simulator, 'scan');
    for (let count = 0; count < 29; count++) {
      stopListening();
      scale.listenForReadings(SIMULATED_SCALE.id);
      await advanceTime(1000);
    }
    // The first of the five started before the spy was installed.
    expect(scan).toHaveBeenCalledTimes(4);
    await advanceTime(2000);
    expect(scale.getState().status).toBe('scanning');
  });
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

  it('can be removed', async () => {
    await scale.pairScale(SIMULATED_SCALE);
    await scale.forgetScale();
    expect(await getDeviceAfterRestart()).toBeNull();
  });
});

describe('the wake lock', () => {
  it('is acquired when listening starts', () => {
    stopListening();
    const acquire = jest.spyOn(context.wakeLock, 'acquire');
    scale.listenForReadings(SIMULATED_SCALE.id);
    expect(acquire).toHaveBeenCalledTimes(1);
  });

  it('is released when listening stops', () => {
    const release = jest.spyOn(context.wakeLock, 'release');
    stopListening();
    expect(release).toHaveBeenCalledTimes(1);
  });

  it('is released after three minutes', async () => {
    const release = jest.spyOn(context.wakeLock, 'release');
    await advanceTime(180_000);
    expect(release).toHaveBeenCalledTimes(1);
  });
});
