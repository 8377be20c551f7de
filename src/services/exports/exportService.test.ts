import { members as memberTable } from '@/db/schema/members';
import { createExportHousehold, createTestExportService } from '@testing/exportHousehold';
import { addScaleReading, createTestContext } from '@testing/testContext';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

/** The service runs, and Sam's readings go to the health store. */
async function startExporting() {
  const household = await createExportHousehold(await createTestContext());
  await household.service.start();
  await household.service.switchOn('healthStore', household.sam.id);
  await runPendingWork();
  return { ...household, healthStore: household.context.healthStore };
}

it('exports a reading after it is saved', async () => {
  const { context, sam, healthStore } = await startExporting();
  await addScaleReading(context, sam);
  await runPendingWork();
  expect(healthStore.records).toHaveLength(4);
});

it('saves a reading while the destination does not answer', async () => {
  const { context, sam, healthStore } = await startExporting();
  jest.spyOn(healthStore, 'writeRecords').mockReturnValue(new Promise(() => {}));
  await addScaleReading(context, sam);
  await runPendingWork();
  await expect(addScaleReading(context, sam, { weightKg: 77 })).resolves.toMatchObject({
    weightKg: 77,
  });
});

it('retries a failed export after the backoff delay', async () => {
  const { context, sam, healthStore } = await startExporting();
  healthStore.store.setState({ isFailing: true });
  await addScaleReading(context, sam);
  await runPendingWork();
  healthStore.store.setState({ isFailing: false });
  await jest.advanceTimersByTimeAsync(1000);
  expect(healthStore.records).toHaveLength(4);
});

it('exports a queued reading after a restart', async () => {
  const { context, sam, service, healthStore } = await startExporting();
  await service.stop();
  await addScaleReading(context, sam);
  await createTestExportService(await createTestContext(context)).start();
  await runPendingWork();
  expect(healthStore.records).toHaveLength(4);
});

it('catches up when the app resumes with the permission restored', async () => {
  const { context, sam, healthStore } = await startExporting();
  healthStore.store.setState({ permission: 'none' });
  await addScaleReading(context, sam);
  await runPendingWork();
  context.appState.setState({ status: 'background' });
  healthStore.store.setState({ permission: 'all' });
  context.appState.setState({ status: 'active' });
  await runPendingWork();
  expect(healthStore.records).toHaveLength(4);
});

it('writes only the permitted types', async () => {
  const { context, sam, healthStore } = await startExporting();
  healthStore.store.setState({ permission: 'weightOnly' });
  await addScaleReading(context, sam);
  await runPendingWork();
  expect(healthStore.records).toMatchObject([{ type: 'weight' }]);
  expect(context.loggedErrors).toEqual([]);
});

it('switches the other destination off when the export member changes', async () => {
  const { context, maya, service } = await startExporting();
  await context.settings.update({ fitnessOn: true });
  await service.switchOn('healthStore', maya.id);
  expect(context.settings.getState()).toMatchObject({ healthStoreOn: true, fitnessOn: false });
});

it('switches export off when the export member is deleted', async () => {
  const { context, sam, members } = await startExporting();
  await context.settings.update({ fitnessOn: true });
  await members.deleteMember(sam.id);
  await runPendingWork();
  expect(context.settings.getState()).toMatchObject({
    healthStoreOn: false,
    fitnessOn: false,
    exportMemberId: null,
  });
});

it('deletes the exported readings of a deleted member', async () => {
  const { context, sam, members, healthStore } = await startExporting();
  await addScaleReading(context, sam);
  await runPendingWork();
  await members.deleteMember(sam.id);
  await runPendingWork();
  expect(healthStore.records).toEqual([]);
});

it('stays on when another member is deleted', async () => {
  const { context, maya, members } = await startExporting();
  await members.deleteMember(maya.id);
  await runPendingWork();
  expect(context.settings.getState().healthStoreOn).toBe(true);
});

it('stays on while the household waits for its restore', async () => {
  const { context } = await startExporting();
  await context.database.write('sync', (db) => db.delete(memberTable));
  await runPendingWork();
  expect(context.settings.getState().healthStoreOn).toBe(true);
});
