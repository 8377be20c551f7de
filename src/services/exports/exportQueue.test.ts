import { purgeReading } from '@/db/readingQueries';
import { exportJobs } from '@/db/schema/exportJobs';
import { upsertReadings } from '@/db/upsertReadings';
import { createExportHousehold, createTestExportService } from '@testing/exportHousehold';
import { recordQueryPlans } from '@testing/queryPlans';
import { addManualReading, addScaleReading, createTestContext } from '@testing/testContext';

/** Sam's readings go to the health store. */
async function createHousehold() {
  const context = await createTestContext();
  const household = await createExportHousehold(context);
  await context.healthStore.requestAccess();
  await context.settings.update({ healthStoreOn: true, exportMemberId: household.sam.id });
  return { ...household, healthStore: context.healthStore };
}

/** The health store also holds a manual reading of 76.4 kg with 20% body fat. */
async function createHouseholdWithExport() {
  const household = await createHousehold();
  const reading = await addManualReading(household.context, household.sam, { fatPct: 20 });
  await household.service.sendPendingJobs();
  expect(household.healthStore.records).toHaveLength(4);
  return { ...household, reading };
}

const listJobs = ({ database }) => database.read((db) => db.select().from(exportJobs));
const listValues = ({ records }) => records.map(({ type, value }) => `${type} ${value}`);

describe('writing', () => {
  it('writes each sample that the destination takes', async () => {
    const { healthStore } = await createHouseholdWithExport();
    expect(listValues(healthStore)).toEqual([
      'weight 76.4',
      'bmi 24.1',
      'bodyFat 20',
      'leanMass 61.12',
    ]);
  });

  it('leaves only the current samples after an edit', async () => {
    const { service, readings, reading, healthStore } = await createHouseholdWithExport();
    await readings.editManualReading(reading.id, { ...reading, weightKg: 80, fatPct: null });
    await service.sendPendingJobs();
    expect(listValues(healthStore)).toEqual(['weight 80', 'bmi 25.2']);
  });

  it('keeps an edit that is saved during the write', async () => {
    const { context, sam, service, readings, healthStore } = await createHousehold();
    const reading = await addManualReading(context, sam);
    jest.spyOn(healthStore, 'writeRecords').mockImplementationOnce(async (records) => {
      await healthStore.writeRecords(records);
      await readings.editManualReading(reading.id, { ...reading, weightKg: 80 });
    });
    await service.sendPendingJobs();
    await service.sendPendingJobs();
    expect(listValues(healthStore)).toEqual(['weight 80', 'bmi 25.2']);
  });

  it('writes nothing after the switch goes off', async () => {
    const { context, sam, service, healthStore } = await createHousehold();
    await addScaleReading(context, sam);
    await service.switchOff('healthStore');
    await service.sendPendingJobs();
    expect(healthStore.records).toEqual([]);
  });

  it('does not write the queued reading of an earlier export member', async () => {
    const { context, sam, maya, service, healthStore } = await createHousehold();
    await addScaleReading(context, sam);
    await service.switchOn('healthStore', maya.id);
    await service.sendPendingJobs();
    expect(healthStore.records).toEqual([]);
  });

  it('waits for the restore of a reading that sign-out erased', async () => {
    const { context, sam, service, healthStore } = await createHousehold();
    const reading = await addManualReading(context, sam);
    await context.database.write('local', (db) => purgeReading(db, reading.id));
    await service.sendPendingJobs();
    await context.database.write('sync', (db) => upsertReadings(db, [reading]));
    await service.sendPendingJobs();
    expect(listValues(healthStore)).toEqual(['weight 76.4', 'bmi 24.1']);
  });

  it('stores no measured value in the job', async () => {
    const { context } = await createHouseholdWithExport();
    expect(JSON.stringify(await listJobs(context))).not.toMatch(/76\.4|24\.1|61\.12/);
  });
});

describe('deleting', () => {
  it('deletes the samples and the job of a purged reading', async () => {
    const { context, service, readings, reading, healthStore } = await createHouseholdWithExport();
    await readings.deleteReading(reading.id);
    await context.database.write('sync', (db) => purgeReading(db, reading.id));
    await service.sendPendingJobs();
    expect(healthStore.records).toEqual([]);
    expect(await listJobs(context)).toEqual([]);
  });

  it('deletes while the switch is off', async () => {
    const { service, readings, reading, healthStore } = await createHouseholdWithExport();
    await service.switchOff('healthStore');
    await readings.deleteReading(reading.id);
    await service.sendPendingJobs();
    expect(healthStore.records).toEqual([]);
  });

  it('deletes the remaining samples when their permission returns', async () => {
    const { service, readings, reading, healthStore } = await createHouseholdWithExport();
    healthStore.store.setState({ permission: 'weightOnly' });
    await readings.deleteReading(reading.id);
    await service.sendPendingJobs();
    expect(healthStore.records).toHaveLength(3);
    healthStore.store.setState({ permission: 'all' });
    await service.sendPendingJobs();
    expect(healthStore.records).toEqual([]);
  });

  it('deletes a sample that was being written when the app stopped', async () => {
    const { context, sam, service, readings, healthStore } = await createHousehold();
    const reading = await addScaleReading(context, sam);
    healthStore.store.subscribe(() => service.stop());
    await service.sendPendingJobs();
    expect(healthStore.records).not.toEqual([]);
    await readings.deleteReading(reading.id);
    await createTestExportService(context).sendPendingJobs();
    expect(healthStore.records).toEqual([]);
  });
});

describe('a pass', () => {
  it('gets past a job that keeps failing', async () => {
    const { context, sam, service, healthStore } = await createHousehold();
    await addManualReading(context, sam, { weightKg: 70 });
    await addManualReading(context, sam, { weightKg: 80 });
    const writeRecords = healthStore.writeRecords.bind(healthStore);
    healthStore.writeRecords = async (records) => {
      if (records.some(({ value }) => value === 70)) throw new Error('Simulated failure');
      await writeRecords(records);
    };
    await service.sendPendingJobs();
    await service.sendPendingJobs();
    expect(listValues(healthStore)).toEqual(['weight 80', 'bmi 25.2']);
  });

  it('commits nothing when it makes no progress', async () => {
    const { context, service, readings, reading, healthStore } = await createHouseholdWithExport();
    await readings.deleteReading(reading.id);
    healthStore.store.setState({ isFailing: true });
    const onCommit = jest.fn();
    context.database.subscribe(onCommit);
    await service.sendPendingJobs();
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('reads only pending jobs, through an index', async () => {
    const { context, sam, service } = await createHousehold();
    await addScaleReading(context, sam);
    const plans = (await recordQueryPlans(context, service.sendPendingJobs)).join('\n');
    expect(plans).toContain('export_jobs_by_state (destination=? AND state=?)');
    expect(plans).not.toMatch(/SCAN (export_jobs|readings)/);
  });
});

describe('sending earlier readings', () => {
  /** Sam has `readingCount` readings without a job, which differ from a manual one by `fields`. */
  async function createHistory(readingCount, fields = {}) {
    const household = await createHousehold();
    const { context, sam, maya } = household;
    const template = { ...(await addManualReading(context, maya)), memberId: sam.id, ...fields };
    const rows = Array.from({ length: readingCount }, (_, index) => ({
      ...template,
      id: `old-${index}`,
    }));
    await context.database.write('local', (db) => upsertReadings(db, rows));
    return household;
  }

  async function sendHistory({ service, sam }) {
    await service.sendEarlierReadings(sam.id);
    await service.sendPendingJobs();
  }

  it('writes a thousand readings in under 30 requests', async () => {
    const household = await createHistory(1000);
    const writeRecords = jest.spyOn(household.healthStore, 'writeRecords');
    await sendHistory(household);
    expect(household.healthStore.records).toHaveLength(2000);
    expect(writeRecords.mock.calls.length).toBeLessThan(30);
  });

  it('sends readings that were imported from a file', async () => {
    const household = await createHistory(1, { importSource: 'file' });
    await sendHistory(household);
    expect(listValues(household.healthStore)).toEqual(['weight 76.4', 'bmi 24.1']);
  });

  it('sends nothing back to the store that it came from', async () => {
    const household = await createHistory(1, { importSource: 'appleHealth' });
    await sendHistory(household);
    expect(household.healthStore.records).toEqual([]);
  });

  it('resumes after a failure and a restart', async () => {
    const household = await createHistory(20);
    const { context, healthStore, service } = household;
    const unsubscribe = healthStore.store.subscribe(({ records, isFailing }) => {
      if (records.length > 10 && !isFailing) healthStore.store.setState({ isFailing: true });
    });
    await sendHistory(household);
    await service.stop();
    unsubscribe();
    healthStore.store.setState({ isFailing: false });
    await createTestExportService(context).sendPendingJobs();
    expect(healthStore.records).toHaveLength(40);
  });

  it('queues nothing when it is repeated', async () => {
    const household = await createHistory(3);
    await sendHistory(household);
    household.healthStore.store.setState({ isFailing: true });
    await sendHistory(household);
    expect((await listJobs(household.context)).map(({ state }) => state)).toEqual([
      'done',
      'done',
      'done',
    ]);
  });
});
