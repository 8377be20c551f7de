import { readings } from '@/db/schema/readings';
import { systemClock } from '@/platform/clock';
import { SIMULATED_SCALE } from '@dev/scale/ScaleSimulator';
import { addMember, createTestContext } from '@testing/testContext';

import { CHECK_STEP_TIMEOUT_MS } from './scaleCheckRunner';
import { createScaleService } from './scaleService';

let context, simulator, scale, check;
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function startCheck(deviceId = SIMULATED_SCALE.id) {
  scale.checkScale(deviceId, (nextCheck) => (check = nextCheck));
}

async function weighIn(options, durationMs = CHECK_STEP_TIMEOUT_MS + 2000) {
  simulator.stepOn({ weightKg: 72.53, impedanceOhm: 531, ...options });
  await advanceTime(durationMs);
}

beforeEach(async () => {
  jest.useRealTimers();
  context = { ...(await createTestContext()), clock: systemClock };
  await addMember(context);
  jest.useFakeTimers({ now: Date.parse('2027-01-08T12:12:00Z') });
  simulator = context.bluetooth;
  scale = createScaleService(context);
});

describe('a weigh-in without a fault', () => {
  beforeEach(async () => {
    await scale.pairScale(SIMULATED_SCALE);
    startCheck();
    await weighIn();
  });

  it('completes the check', () => {
    expect(check).toMatchObject({ step: 'complete', failure: null });
  });

  it('leaves the check complete when the scale sleeps', async () => {
    await advanceTime(60_000);
    expect(check).toMatchObject({ step: 'complete', failure: null });
  });

  it('is saved', async () => {
    const savedReadings = await context.database.read((db) => db.select().from(readings));
    expect(savedReadings).toMatchObject([{ weightKg: 72.53 }]);
  });

  it('is reported without a name, weight, impedance or full address', () => {
    expect(scale.createConnectionReport().split('\n').slice(1)).toEqual([
      'System: Simulator',
      'Paired scale: idSuffix=0551',
      '',
      '2027-01-08T12:12:00.000Z status scanning',
      '2027-01-08T12:12:00.100Z advertisement idSuffix=0651 modelCode=136 rssi=-58',
      '2027-01-08T12:12:00.100Z advertisement idSuffix=0551 modelCode=2 rssi=-58',
      '2027-01-08T12:12:00.100Z connecting',
      '2027-01-08T12:12:00.400Z status connected',
      '2027-01-08T12:12:00.800Z notification byteCount=20 count=31',
      '2027-01-08T12:12:00.800Z notification byteCount=2 count=31',
      '2027-01-08T12:12:00.800Z frame stable=false hasImpedance=false count=30',
      '2027-01-08T12:12:06.785Z frame stable=true hasImpedance=true',
    ]);
  });
});

it.each([
  ['isPermitted', 'permissionNeeded'],
  ['isPoweredOn', 'poweredOff'],
  ['isLocationOn', 'locationOff'],
])('stops at the first step with %s=false', async (flag, failure) => {
  simulator.radio.setState({ [flag]: false });
  startCheck();
  await weighIn();
  expect(check).toMatchObject({ step: 'bluetooth', failure });
});

describe.each([
  ['noAdvertisement', 'advertisement', 'notFound'],
  ['unknownModel', 'advertisement', 'unsupportedModel'],
  ['connectionRefused', 'connection', 'connectionRefused'],
  ['missingCharacteristic', 'connection', 'subscriptionFailed'],
  ['noFrames', 'weight', 'noFrames'],
  ['invalidFrames', 'weight', 'invalidFrames'],
  ['noStableFrame', 'weight', 'noStableFrame'],
])('with the fault %s', (fault, step, failure) => {
  beforeEach(async () => {
    simulator.fault.setState(fault);
    startCheck();
    await weighIn({}, 60_000);
  });

  it(`stops at ${step} with ${failure}`, () => {
    expect(check).toMatchObject({ step, failure });
  });

  it('completes without a restart once the fault is gone', async () => {
    simulator.fault.setState('none');
    await weighIn();
    expect(check).toMatchObject({ step: 'complete', failure: null });
  });
});

it('reports a scan that the system refuses', async () => {
  simulator.fault.setState('scanRefused');
  startCheck();
  await advanceTime(CHECK_STEP_TIMEOUT_MS);
  expect(check.failure).toBe('scanFailed');
});

it('reports a link that drops during the weigh-in', async () => {
  startCheck();
  await weighIn({}, 2000);
  simulator.dropConnection();
  expect(check).toMatchObject({ step: 'weight', failure: 'connectionLost' });
});

it.each([null, 1500])('stops at impedance with impedanceOhm=%s', async (impedanceOhm) => {
  startCheck();
  await weighIn({ impedanceOhm });
  expect(check).toMatchObject({ step: 'impedance', failure: 'noImpedance' });
});

it('continues when Bluetooth is turned on', async () => {
  simulator.radio.setState({ isPoweredOn: false });
  startCheck();
  await advanceTime(1000);
  simulator.radio.setState({ isPoweredOn: true });
  expect(check).toMatchObject({ step: 'advertisement', failure: null });
});

it('reports an absent scale, not a failed scan, after Location is turned on', async () => {
  simulator.fault.setState('noAdvertisement');
  simulator.radio.setState({ isLocationOn: false });
  startCheck();
  await advanceTime(10_000);
  simulator.radio.setState({ isLocationOn: true });
  await advanceTime(2 * CHECK_STEP_TIMEOUT_MS);
  expect(check.failure).toBe('notFound');
});

describe.each([null, 'another-id'])('with pairedDeviceId=%s', (deviceId) => {
  beforeEach(async () => {
    startCheck(deviceId);
    await weighIn();
  });

  it('reports that the scale is not paired', () => {
    expect(check).toMatchObject({ step: 'advertisement', failure: 'notPaired' });
  });

  it('does not connect to it', () => {
    expect(scale.createConnectionReport()).not.toContain('connecting');
  });
});
