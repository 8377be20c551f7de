import { createExportHousehold } from '@testing/exportHousehold';
import { addScaleReading, createTestContext } from '@testing/testContext';

import { recalculateReadings } from './recalculateReadings';

let context, sam, service, members;
const listRecords = () => context.healthStore.records.map(({ type, value }) => `${type} ${value}`);

async function recalculateAndExport(memberChange) {
  await members.editMember(sam.id, memberChange);
  await recalculateReadings(context, { memberId: sam.id });
  await service.sendPendingJobs();
}

beforeEach(async () => {
  ({ context, sam, service, members } = await createExportHousehold(await createTestContext()));
  await service.switchOn('healthStore', sam.id);
  await addScaleReading(context, sam, { weightKg: 80 });
  await service.sendPendingJobs();
  expect(listRecords()).toEqual(['weight 80', 'bmi 25.2', 'bodyFat 19.5', 'leanMass 64.4']);
});

it('replaces the health store’s records with the recalculated values', async () => {
  await recalculateAndExport({ heightCm: 187 });
  expect(listRecords()).toEqual(['weight 80', 'bmi 22.9', 'bodyFat 15.9', 'leanMass 67.28']);
});

it('deletes the records of estimates that no longer apply', async () => {
  await recalculateAndExport({ birthDate: '2015-01-01' });
  expect(listRecords()).toEqual(['weight 80', 'bmi 25.2']);
});
