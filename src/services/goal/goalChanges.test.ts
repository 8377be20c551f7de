import { getMember, updateMemberFields } from '@/db/memberQueries';
import { KG_PER_POUND } from '@/domain/units/units';
import { addManualReading, addMember, addScaleReading } from '@testing/testContext';
import { addDailyReadings, createWeightHistory } from '@testing/weightHistory';

import { claimGoalBanner } from './goalBanner';
import { createMemberService } from '../members/memberService';
import { createReadingService } from '../readings/readingService';

const YEAR_MS = 365 * 86_400_000;

async function createGoalOf70Kg(weightsKg) {
  const { context, member, readings } = await createWeightHistory(weightsKg, {
    targetWeightKg: 70,
  });
  const readMember = () => context.database.read((db) => getMember(db, member.id));
  return {
    context,
    member,
    readings,
    service: createReadingService(context),
    readMember,
    readReachedAt: async () => (await readMember()).goalReachedAt,
    claimBanner: async () => claimGoalBanner(context.database, await readMember()),
  };
}

describe('goalReachedAt', () => {
  it('stays null just short of the target', async () => {
    const { readReachedAt } = await createGoalOf70Kg([72, 70.05]);
    expect(await readReachedAt()).toBeNull();
  });

  it.each([
    ['a loss to exactly the target', [72, 70]],
    ['a gain past the target', [68, 70.4]],
    ['the first of several readings at the target', [72, 69.8, 71, 69.5]],
  ])('is the time of %s', async (_, weightsKg) => {
    const { readings, readReachedAt } = await createGoalOf70Kg(weightsKg);
    expect(await readReachedAt()).toBe(readings[1].takenAt);
  });

  it('ignores a reading that is back-dated to before the goal', async () => {
    const { context, member, readReachedAt } = await createGoalOf70Kg([72]);
    await addManualReading(context, member, { weightKg: 70, takenAt: member.goalSetAt - 60_000 });
    expect(await readReachedAt()).toBeNull();
  });

  it('waits until the reading is confirmed', async () => {
    const { context, member, service, readReachedAt } = await createGoalOf70Kg([78]);
    const reading = await addScaleReading(context, member, {
      weightKg: 69,
      needsConfirmation: true,
    });
    expect(await readReachedAt()).toBeNull();
    await service.confirmReading(reading.id);
    expect(await readReachedAt()).toBe(reading.takenAt);
  });

  it('is cleared when its reading is deleted', async () => {
    const { readings, service, readReachedAt } = await createGoalOf70Kg([72, 70]);
    await service.deleteReading(readings[1].id);
    expect(await readReachedAt()).toBeNull();
  });

  it('stays when another reading is deleted', async () => {
    const { readings, service, readReachedAt } = await createGoalOf70Kg([72, 70, 69]);
    await service.deleteReading(readings[2].id);
    expect(await readReachedAt()).toBe(readings[1].takenAt);
  });

  it('is cleared when its reading is edited away from the target', async () => {
    const { context, member, service, readReachedAt } = await createGoalOf70Kg([78]);
    const reading = await addManualReading(context, member, { weightKg: 67 });
    await service.editManualReading(reading.id, { ...reading, weightKg: 76 });
    expect(await readReachedAt()).toBeNull();
  });

  it('ignores a reading from a clock that was a year ahead', async () => {
    const { context, member, readReachedAt } = await createGoalOf70Kg([72]);
    await addScaleReading(context, member, {
      takenAt: context.clock.getTime() + YEAR_MS,
      weightKg: 70,
    });
    expect(await readReachedAt()).toBeNull();
  });

  it('follows the display in pounds', async () => {
    const { context, member } = await createWeightHistory([], {
      targetWeightKg: 160 * KG_PER_POUND,
    });
    await context.settings.update({ massUnit: 'lb' });
    const readings = await addDailyReadings(context, member, [
      160.1 * KG_PER_POUND,
      159.8 * KG_PER_POUND,
    ]);
    const { goalReachedAt } = await context.database.read((db) => getMember(db, member.id));
    expect(goalReachedAt).toBe(readings[1].takenAt);
  });
});

describe('a wrong clock', () => {
  it('does not keep a goal that was set a year ahead from starting', async () => {
    const { context, member, readMember } = await createGoalOf70Kg([]);
    context.clock.time -= YEAR_MS;
    const reading = await addScaleReading(context, member);
    expect((await readMember()).goalSetAt).toBe(reading.takenAt);
  });

  it('does not restart a goal under way when it is a year behind', async () => {
    const { context, member, readMember } = await createGoalOf70Kg(Array(8).fill(75));
    context.clock.time -= YEAR_MS;
    await addScaleReading(context, member);
    expect((await readMember()).goalSetAt).toBe(member.goalSetAt);
  });
});

describe('the banner', () => {
  it('is due once', async () => {
    const { claimBanner } = await createGoalOf70Kg([72, 70]);
    expect([await claimBanner(), await claimBanner()]).toEqual([true, false]);
  });

  it('is not due when the target is crossed a second time', async () => {
    const { context, member, claimBanner } = await createGoalOf70Kg([72, 70]);
    await claimBanner();
    await addDailyReadings(context, member, [71, 69]);
    expect(await claimBanner()).toBe(false);
  });

  it('is not due again after the first of several readings at the target is deleted', async () => {
    const { context, member, readings, service, claimBanner } = await createGoalOf70Kg([
      72, 70, 69.8,
    ]);
    await claimBanner();
    await service.deleteReading(readings[1].id);
    await addDailyReadings(context, member, [69.5]);
    expect(await claimBanner()).toBe(false);
  });

  it('is not due again after Undo restores its reading', async () => {
    const { readings, service, claimBanner } = await createGoalOf70Kg([72, 70]);
    await claimBanner();
    await service.restoreReadings([await service.deleteReading(readings[1].id)]);
    expect(await claimBanner()).toBe(false);
  });

  it('is not due after the reading moves to another member', async () => {
    const { context, readings, service, claimBanner } = await createGoalOf70Kg([72, 70]);
    await service.moveReading(readings[1].id, (await addMember(context, { name: 'Maya' })).id);
    expect(await claimBanner()).toBe(false);
  });

  it('is not due after the target changes', async () => {
    const { context, member, claimBanner } = await createGoalOf70Kg([72, 70]);
    await createMemberService(context).editMember(member.id, { targetWeightKg: 65 });
    expect(await claimBanner()).toBe(false);
  });

  it('is not due for a goal that was reached on another phone', async () => {
    const { context, member, readings, claimBanner } = await createGoalOf70Kg([72]);
    const { takenAt } = readings[0];
    await context.database.write('sync', (db) =>
      updateMemberFields(db, member, { goalReachedAt: takenAt }, takenAt),
    );
    await addDailyReadings(context, member, [71, 69]);
    expect(await claimBanner()).toBe(false);
  });
});
