import { countExportJobs, countRefusedRemovals } from '@/db/exportQueueQueries';
import { createFitnessFunctions } from '@/services/exports/fitnessFunctions';
import { FUNCTION_TIMEOUT_MS } from '@/services/exports/fitnessPoints';
import { TEST_TIME } from '@testing/FakeClock';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading, addScaleReading } from '@testing/testContext';
import { createTestPlatform } from '@testing/testPlatform';

import { createLinkedPhone, createUnlinkedPhone } from './linkedPhone';

afterEach(() => jest.restoreAllMocks());
afterAll(closePhones);

describe('a reading', () => {
  it('becomes a weight in grams and a body-fat percentage at its local time', async () => {
    const { context, sam, service, googleUser } = await createLinkedPhone();
    const { fatPct } = await addScaleReading(context, sam, {
      takenAt: TEST_TIME,
      weightKg: 71.4,
      utcOffsetMinutes: 540,
    });
    await service.sendPendingJobs();
    const sampleTime = { physicalTime: '2027-01-08T12:12:00.000Z', utcOffset: '32400s' };
    const dataSource = { recordingMethod: 'ACTIVELY_MEASURED', device: { formFactor: 'SCALE' } };
    expect((await googleUser.getUserState()).points).toMatchObject([
      { dataSource, weight: { sampleTime, weightGrams: 71_400 } },
      { dataSource, bodyFat: { sampleTime, percentage: fatPct } },
    ]);
  });

  it('is not sent for another member', async () => {
    const { context, sam, maya, service, listPointValues } = await createLinkedPhone();
    await addManualReading(context, maya, { weightKg: 61 });
    await addManualReading(context, sam);
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([76_400]);
  });

  it('is replaced after an edit', async () => {
    const { context, sam, service, readings, listPointValues } = await createLinkedPhone();
    const reading = await addManualReading(context, sam, { fatPct: 21.5 });
    await service.sendPendingJobs();
    await readings.editManualReading(reading.id, { ...reading, weightKg: 80, fatPct: null });
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([80_000]);
  });

  it('is deleted when one of its points is already gone', async () => {
    const { context, sam, service, readings, googleUser, listPointValues } =
      await createLinkedPhone();
    const reading = await addScaleReading(context, sam);
    await service.sendPendingJobs();
    const [{ name }] = (await googleUser.getUserState()).points;
    const [refreshToken] = context.secureStore.values.values();
    const functions = createFitnessFunctions(context.firebase.functions);
    await functions.deleteFitnessPoint({ refreshToken, type: 'weight', name });
    await readings.deleteReading(reading.id);
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([]);
  });
});

it('links an account whose token may not read the identity', async () => {
  const { context, sam, service, googleUser } = await createUnlinkedPhone();
  await googleUser.setFault('identityForbidden');
  await service.switchOn('fitness', sam.id);
  expect(context.settings.getState().fitnessOn).toBe(true);
});

it('reports a delete as refused after another Google account was linked', async () => {
  const { context, sam, service, readings, googleUser } = await createLinkedPhone();
  const reading = await addManualReading(context, sam);
  await service.sendPendingJobs();
  const otherUser = createTestPlatform().fitnessAuthorization;
  googleUser.requestGrant = (client) => otherUser.requestGrant(client);
  await service.switchOn('fitness', sam.id);
  await readings.deleteReading(reading.id);
  await service.sendPendingJobs();
  const scope = { destination: 'fitness', memberId: sam.id };
  expect(await context.database.read((db) => countRefusedRemovals(db, scope))).toBe(1);
});

describe('after a failure', () => {
  /** Returns a phone whose first attempt to send a reading met `fault`, which is over now. */
  async function sendWithFault(fault) {
    const phone = await createLinkedPhone();
    const takenAt = phone.context.clock.getTime() - 123;
    const reading = await addManualReading(phone.context, phone.sam, { takenAt, fatPct: 21.5 });
    await phone.googleUser.setFault(fault);
    await phone.service.sendPendingJobs();
    await phone.googleUser.setFault(null);
    const scope = { destination: 'fitness', memberId: phone.sam.id };
    const countFailedJobs = () =>
      phone.context.database.read((db) => countExportJobs(db, scope, 'failed'));
    return { ...phone, reading, countFailedJobs };
  }

  it('refreshes a refused access token within the call', async () => {
    const { listPointValues } = await sendWithFault('expiredAccessToken');
    expect(await listPointValues()).toEqual([76_400, 21.5]);
  });

  it.each(['outage', 'rateLimit', 'noProfile', 'lostResponse', 'unfinishedOperation'])(
    'holds each point once when %s is retried',
    async (fault) => {
      const { service, listPointValues } = await sendWithFault(fault);
      await service.sendPendingJobs();
      expect(await listPointValues()).toEqual([76_400, 21.5]);
    },
  );

  it('deletes a point whose name was lost', async () => {
    const { service, readings, reading, listPointValues } = await sendWithFault('lostResponse');
    await readings.deleteReading(reading.id);
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([]);
  });

  it('keeps the point of another reading with the same time', async () => {
    const { context, sam, service, googleUser, listPointValues } = await createLinkedPhone();
    await addManualReading(context, sam, { weightKg: 70 });
    await service.sendPendingJobs();
    await addManualReading(context, sam, { weightKg: 71 });
    await googleUser.setFault('lostResponse');
    await service.sendPendingJobs();
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([70_000, 71_000]);
  });

  it('sends no second create while an unacknowledged call may be running', async () => {
    const { context, sam, service, listPointValues } = await createLinkedPhone();
    await addManualReading(context, sam);
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Connection reset'));
    await service.sendPendingJobs();
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([]);
    context.clock.advanceTime(FUNCTION_TIMEOUT_MS);
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([76_400]);
  });

  it.each(['invalidRequest', 'notOwned'])('does not retry %s', async (fault) => {
    const { service, countFailedJobs } = await sendWithFault(fault);
    await service.sendPendingJobs();
    expect(await countFailedJobs()).toBe(1);
  });

  it('sends a refused reading when the user retries', async () => {
    const { service, listPointValues } = await sendWithFault('invalidRequest');
    await service.retryFailedJobs('fitness');
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([76_400, 21.5]);
  });

  it('writes to the health store during an outage', async () => {
    const { context, sam, service, googleUser } = await createLinkedPhone();
    await service.switchOn('healthStore', sam.id);
    await googleUser.setFault('outage');
    await addManualReading(context, sam);
    await service.sendPendingJobs();
    expect(context.healthStore.records).toMatchObject([{ type: 'weight' }, { type: 'bmi' }]);
  });
});
