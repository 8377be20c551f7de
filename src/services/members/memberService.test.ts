import { getMember, listMembers } from '@/db/memberQueries';
import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { startRestore } from '@testing/startRestore';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { createMemberService } from './memberService';

let context, service, sam;
const loadSam = () => context.database.read((db) => getMember(db, sam.id));
const listReadings = () => context.database.read((db) => db.select().from(readings));

beforeEach(async () => {
  context = await createTestContext();
  service = createMemberService(context);
  sam = await addMember(context, { targetWeightKg: 73 });
  context.clock.advanceTime(1000);
});

it('has no limit on the member count', async () => {
  await Promise.all(Array.from({ length: 59 }, () => addMember(context)));
  expect(await context.database.read(listMembers)).toHaveLength(60);
});

describe('editMember', () => {
  it('queues only the changed fields', async () => {
    await context.database.write('sync', (db) =>
      db.update(members).set({ changedFields: [], syncState: 'synced' }),
    );
    await service.editMember(sam.id, { name: 'Sam', sex: 'female' });
    expect(await loadSam()).toMatchObject({ changedFields: ['sex'], syncState: 'local' });
  });

  it('records when the height changed', async () => {
    await service.editMember(sam.id, { heightCm: 180 });
    expect((await loadSam()).heightSetAt).toBe(context.clock.getTime());
  });

  it('keeps heightSetAt when another field changes', async () => {
    await service.editMember(sam.id, { name: 'Samuel' });
    expect((await loadSam()).heightSetAt).toBe(sam.heightSetAt);
  });

  it('leaves saved readings unchanged', async () => {
    const reading = await addScaleReading(context, sam);
    await service.editMember(sam.id, { heightCm: 160, sex: 'female' });
    expect(await listReadings()).toEqual([reading]);
  });

  it('keeps the goal when the same target is saved again', async () => {
    await service.editMember(sam.id, { name: 'Samuel', targetWeightKg: 73 });
    expect((await loadSam()).goalSetAt).toBe(sam.goalSetAt);
  });

  it('increases updatedAt when the clock was set back', async () => {
    context.clock.time = 0;
    await service.editMember(sam.id, { name: 'Samuel' });
    expect((await loadSam()).updatedAt).toBeGreaterThan(sam.updatedAt);
  });
});

describe('deleteMember', () => {
  it("removes only that member's readings", async () => {
    const mayaReading = await addScaleReading(context, await addMember(context, { name: 'Maya' }));
    await addScaleReading(context, sam);
    await service.deleteMember(sam.id);
    expect(await listReadings()).toEqual([mayaReading]);
  });

  it('leaves an unconfirmed reading to be answered under another member', async () => {
    const maya = await addMember(context, { name: 'Maya' });
    await addScaleReading(context, sam, { weightKg: 61.8, needsConfirmation: true });
    await service.deleteMember(sam.id);
    expect(await listReadings()).toMatchObject([
      { memberId: maya.id, weightKg: 61.8, needsConfirmation: true },
    ]);
  });

  it('rejects during a restore', async () => {
    await addMember(context, { name: 'Maya' });
    await startRestore(context, sam);
    await expect(service.deleteMember(sam.id)).rejects.toThrow('during a restore');
  });

  it('rejects the last member', async () => {
    await expect(service.deleteMember(sam.id)).rejects.toThrow('last member');
  });
});
