import { millisecondsInDay } from 'date-fns/constants';

import { getMember } from '@/db/memberQueries';
import { members } from '@/db/schema/members';
import { upsertMember } from '@/db/sync/householdQueries';
import { upsertReadings } from '@/db/upsertReadings';
import { memberDocumentSchema } from '@/domain/sync/documents';
import { mergeMember } from '@/domain/sync/mergeMember';
import { addManualReading } from '@testing/testContext';
import { waitForData } from '@testing/waitForData';
import { addDailyReadings, createWeightHistory } from '@testing/weightHistory';

import { createGoalService } from './goalService';
import { loadGoal } from './loadGoal';
import { createMemberService } from '../members/memberService';

async function createHistory(weightsKg, targetWeightKg = null) {
  const { context, member, readings } = await createWeightHistory(weightsKg, { targetWeightKg });
  const { clock, database } = context;
  clock.advanceTime(1000);
  const service = createGoalService(context);
  return {
    context,
    member,
    readings,
    service,
    saveTarget: (target) =>
      createMemberService(context).editMember(member.id, { targetWeightKg: target }),
    saveGoal: (input) =>
      service.saveGoal(member.id, { targetWeightKg, direction: 'lose', start: null, ...input }),
    readMember: () => database.read((db) => getMember(db, member.id)),
    readGoal: () =>
      database.read(async (db) =>
        loadGoal(db, await getMember(db, member.id), clock.getTime(), 'kg'),
      ),
    backfillWeight: (weightKg) =>
      addManualReading(context, member, {
        takenAt: member.goalSetAt - millisecondsInDay,
        weightKg,
      }),
    removeDirection: () =>
      database.write('sync', (db) =>
        db.update(members).set({ goalDirection: null, fieldUpdatedAt: {} }),
      ),
  };
}

describe('a target saved without the Goal form', () => {
  it.each([
    ['the start weight after an old reading near the target', 74.5, 24, 'lose'],
    ['a reading of the last 7 days', 74.5, 6, 'gain'],
    ['an old reading more than 3 kg from the target', 71.9, 24, 'gain'],
  ])('takes its direction from %s', async (_, lastWeightKg, ageDays, direction) => {
    const { context, member, saveTarget, readGoal } = await createHistory([lastWeightKg]);
    context.clock.advanceTime(ageDays * millisecondsInDay);
    await saveTarget(75);
    await addDailyReadings(context, member, [78]);
    expect(await readGoal()).toMatchObject({ direction });
  });

  it('keeps its direction after an earlier reading is entered', async () => {
    const { backfillWeight, readGoal } = await createHistory([79, 78], 75);
    await backfillWeight(74.5);
    expect(await readGoal()).toMatchObject({ direction: 'lose', progressPercent: 25 });
  });

  it('keeps the progress when it changes in the same direction', async () => {
    const { saveTarget, readGoal } = await createHistory([100, 85], 75);
    await saveTarget(80);
    expect(await readGoal()).toMatchObject({ progressPercent: 75 });
  });

  it('starts again when it changes direction', async () => {
    const { saveTarget, readGoal } = await createHistory([100, 85], 75);
    await saveTarget(90);
    expect(await readGoal()).toMatchObject({ direction: 'gain', startReading: null });
  });
});

describe('saveGoal', () => {
  it('keeps the progress for a target in the same direction', async () => {
    const { saveGoal, readGoal } = await createHistory([100, 85], 75);
    await saveGoal({ targetWeightKg: 80 });
    expect(await readGoal()).toMatchObject({ progressPercent: 75 });
  });

  it('counts the readings since an earlier start', async () => {
    const { readings, saveGoal, readGoal } = await createHistory([110, 100, 85]);
    await saveGoal({ targetWeightKg: 80, start: readings[1].takenAt });
    expect(await readGoal()).toMatchObject({ progressPercent: 75 });
  });

  it('clears goalReachedAt for a new target', async () => {
    const { saveGoal, readMember } = await createHistory([77, 74], 75);
    await saveGoal({ targetWeightKg: 74.5 });
    expect(await readMember()).toMatchObject({ goalReachedAt: null });
  });

  it('keeps goalReachedAt when only the start moves back', async () => {
    const { readings, saveGoal, readMember } = await createHistory([77, 74], 75);
    await saveGoal({ start: 0 });
    expect(await readMember()).toMatchObject({ goalReachedAt: readings[1].takenAt });
  });

  it('clears goalReachedAt when the goal starts again', async () => {
    const { saveGoal, readMember } = await createHistory([77, 74], 75);
    await saveGoal({ start: 'now' });
    expect(await readMember()).toMatchObject({ goalReachedAt: null });
  });
});

describe('a goal of release 1.0', () => {
  it('keeps its direction after the upgrade when an earlier reading is entered', async () => {
    const { service, removeDirection, backfillWeight, readGoal } = await createHistory(
      [79, 78],
      75,
    );
    await removeDirection();
    await service.start();
    await service.stop();
    await backfillWeight(74.5);
    expect(await readGoal()).toMatchObject({ direction: 'lose' });
  });

  it('takes its direction from the start weight when it starts after the upgrade', async () => {
    const { context, member, saveTarget, removeDirection, readMember } = await createHistory([
      74.5,
    ]);
    context.clock.advanceTime(24 * millisecondsInDay);
    await saveTarget(75);
    await removeDirection();
    await addDailyReadings(context, member, [78]);
    expect(await readMember()).toMatchObject({ goalDirection: 'lose', goalReachedAt: null });
  });

  it('gets its direction stored after a download', async () => {
    const { context, member, service, removeDirection } = await createHistory([79, 78], 75);
    await service.start();
    await removeDirection();
    const direction = await waitForData(
      context.database,
      async (db) => (await getMember(db, member.id)).goalDirection,
    );
    await service.stop();
    expect(direction).toBe('lose');
  });

  it('dates the stored direction like the goal, so that a later edit on another phone wins', async () => {
    const { member, service, removeDirection, readMember } = await createHistory([79, 78], 75);
    await removeDirection();
    await service.start();
    await service.stop();
    expect((await readMember()).fieldUpdatedAt.goalDirection).toBe(member.goalSetAt + 1);
  });
});

describe('a loss goal that a phone with release 1.0 changes to a gain', () => {
  /** Release 1.0 writes the target and the start, and leaves the stored direction unchanged. */
  async function downloadTarget({ context, readMember }, targetWeightKg) {
    const now = context.clock.getTime();
    const member = await readMember();
    const document = memberDocumentSchema.parse({
      ...member,
      targetWeightKg,
      goalSetAt: now,
      fieldUpdatedAt: { ...member.fieldUpdatedAt, targetWeightKg: now, goalSetAt: now },
    });
    const merged = mergeMember(member, document, { serverTime: now, seenSharingUpdatedAt: null });
    await context.database.write('sync', (db) => upsertMember(db, merged));
    await storeDirections(context);
  }

  async function downloadReading({ context, readings }, weightKg, takenAt) {
    const reading = { ...readings[0], id: context.crypto.createUuid(), weightKg, takenAt };
    await context.database.write('sync', (db) => upsertReadings(db, [reading]));
    await storeDirections(context);
  }

  async function storeDirections(context) {
    const service = createGoalService(context);
    await service.start();
    await service.stop();
  }

  it('does not keep the direction of the previous goal', async () => {
    const history = await createHistory([79, 78], 75);
    await downloadTarget(history, 82);
    await addDailyReadings(history.context, history.member, [78, 79]);
    expect(await history.readGoal()).toMatchObject({ direction: 'gain', progressPercent: 25 });
  });

  it('takes its direction from readings that are downloaded after it', async () => {
    const history = await createHistory([81, 80], 74);
    const goalSetAt = history.context.clock.getTime() + 20 * millisecondsInDay;
    history.context.clock.time = goalSetAt;
    await downloadTarget(history, 76);
    await downloadReading(history, 74, goalSetAt - millisecondsInDay);
    await downloadReading(history, 74, goalSetAt + 1000);
    expect(await history.readGoal()).toMatchObject({ direction: 'gain', progressPercent: 0 });
  });
});
