import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import { readings } from '@/db/schema/readings';
import { TEST_TIME } from '@testing/FakeClock';
import { recordQueryPlans } from '@testing/queryPlans';
import { startRestore } from '@testing/startRestore';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { recordStableFrame } from './recordStableFrame';
import { createMemberService } from '../members/memberService';
import { createReadingService } from '../readings/readingService';

let context, sam, maya;

/** Records a frame `afterMs` after the previous one; by default a new weigh-in of 70 kg for Sam. */
function recordFrame({ afterMs = 1000, member = sam, isSelectedManually = true, ...fields } = {}) {
  context.clock.advanceTime(afterMs);
  const frame = {
    weightKg: 70,
    impedanceOhm: 520,
    isNewWeighIn: true,
    receivedAt: context.clock.getTime(),
    ...fields,
  };
  return recordStableFrame(context, frame, member.id, { isSelectedManually });
}

function listReadings() {
  return context.database.read((db) =>
    db.select().from(readings).where(eq(readings.deleted, false)),
  );
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  maya = await addMember(context, { name: 'Maya', sex: 'female', heightCm: 166 });
});

describe('saving', () => {
  it("stores the reading for the selected member at the phone's time", async () => {
    await recordFrame({ member: maya, afterMs: 0 });
    expect(await listReadings()).toMatchObject([
      { memberId: maya.id, source: 'scale', takenAt: TEST_TIME, utcOffsetMinutes: -300 },
    ]);
  });

  it('stores the inputs of the estimates with them', async () => {
    await recordFrame();
    expect(await listReadings()).toMatchObject([
      { bmi: 22.1, fatPct: 14.7, impedanceOhm: 520, heightCm: 178, formulaVersion: 1 },
    ]);
  });

  it.each([null, 1500])('stores only weight and BMI for impedanceOhm=%s', async (impedanceOhm) => {
    await recordFrame({ impedanceOhm });
    expect(await listReadings()).toMatchObject([{ bmi: 22.1, fatPct: null, impedanceOhm: null }]);
  });

  it('stores the impedance but no estimates for a minor', async () => {
    await recordFrame({ member: await addMember(context, { birthDate: '2010-01-01' }) });
    expect(await listReadings()).toMatchObject([{ fatPct: null, impedanceOhm: 520 }]);
  });

  it.each([
    [4.99, 'outOfRange'],
    [5, 'saved'],
    [250, 'saved'],
    [250.01, 'outOfRange'],
  ])('treats %s kg as %s', async (weightKg, type) => {
    expect(await recordFrame({ weightKg })).toMatchObject({ type });
  });

  it('never scans the readings', async () => {
    await recordFrame();
    const plans = await recordQueryPlans(context, () => recordFrame({ member: maya }));
    expect(plans.join()).not.toMatch(/SCAN (readings|recent)/);
  });
});

describe('the duplicate rule', () => {
  it.each([
    [60_000, 70.2, 'duplicate'],
    [60_000, 69.8, 'duplicate'],
    [60_001, 70, 'saved'],
    [1000, 70.21, 'saved'],
  ])('treats a frame %i ms after 70 kg with %s kg as %s', async (afterMs, weightKg, type) => {
    await recordFrame();
    expect(await recordFrame({ afterMs, weightKg })).toMatchObject({ type });
  });

  it('measures the interval from the last stable frame, even an ignored one', async () => {
    await recordFrame();
    await recordFrame({ afterMs: 50_000 });
    await recordFrame({ afterMs: 50_000 });
    expect(await listReadings()).toHaveLength(1);
  });

  it('holds across a restart', async () => {
    await recordFrame();
    context = await createTestContext(context);
    expect(await recordFrame()).toMatchObject({ type: 'duplicate' });
  });

  it('completes the earlier reading with a missing impedance', async () => {
    const { reading } = await recordFrame({ impedanceOhm: null });
    await recordFrame({ afterMs: 30_000, impedanceOhm: 542 });
    expect(await listReadings()).toMatchObject([
      { id: reading.id, impedanceOhm: 542, fatPct: 14.7 },
    ]);
  });

  it('replaces the weight of the reading that it completes', async () => {
    await recordFrame({ weightKg: 79.2, impedanceOhm: null });
    await recordFrame({ weightKg: 79 });
    expect(await listReadings()).toMatchObject([{ weightKg: 79, bmi: 24.9 }]);
  });

  it('completes an earlier reading that was moved to another member', async () => {
    const { reading } = await recordFrame({ impedanceOhm: null });
    await createReadingService(context).moveReading(reading.id, maya.id);
    await recordFrame({ member: maya });
    expect(await listReadings()).toMatchObject([{ memberId: maya.id, impedanceOhm: 520 }]);
  });

  it('saves a new weigh-in for another selected member', async () => {
    await recordFrame();
    expect(await recordFrame({ member: maya })).toMatchObject({ reading: { memberId: maya.id } });
  });

  it('reports the earlier reading of the other member as superseded', async () => {
    const { reading } = await recordFrame();
    expect((await recordFrame({ member: maya })).supersededReading.id).toBe(reading.id);
  });

  it('does not count the superseded reading as evidence against the selection', async () => {
    await recordFrame();
    expect((await recordFrame({ member: maya })).reading.needsConfirmation).toBe(false);
  });

  it('does not let recognition ignore a weigh-in for another selected member', async () => {
    await context.settings.update({ recognizesMembers: true });
    await addScaleReading(context, sam, { weightKg: 70, takenAt: TEST_TIME - millisecondsInDay });
    await recordFrame();
    expect(await recordFrame({ member: maya })).toMatchObject({ reading: { memberId: maya.id } });
  });

  it('saves a new weigh-in that is recognized as another member', async () => {
    await context.settings.update({ recognizesMembers: true });
    const yesterday = { weightKg: 70, takenAt: TEST_TIME - millisecondsInDay };
    await addScaleReading(context, sam, { ...yesterday, impedanceOhm: 450 });
    await addScaleReading(context, maya, { ...yesterday, impedanceOhm: 600 });
    await recordFrame({ impedanceOhm: 450 });
    expect(await recordFrame({ impedanceOhm: 600 })).toMatchObject({
      reading: { memberId: maya.id },
    });
  });

  it('does not let recognition save a weigh-in again that the user moved', async () => {
    await context.settings.update({ recognizesMembers: true });
    await addScaleReading(context, sam, { weightKg: 70, takenAt: TEST_TIME - millisecondsInDay });
    await createReadingService(context).moveReading((await recordFrame()).reading.id, maya.id);
    expect(await recordFrame({ member: maya, isSelectedManually: false })).toMatchObject({
      type: 'duplicate',
    });
  });

  describe('after the profile was edited', () => {
    beforeEach(async () => {
      const members = createMemberService(context);
      await members.editMember(sam.id, { birthDate: '2017-05-14' });
      await recordFrame();
      context.clock.advanceTime(20_000);
      await members.editMember(sam.id, { birthDate: '1987-05-14' });
    });

    it('saves a new weigh-in with the new profile', async () => {
      expect(await recordFrame()).toMatchObject({ type: 'saved', reading: { fatPct: 14.7 } });
    });

    it('ignores the weigh-in after that one', async () => {
      await recordFrame();
      expect(await recordFrame()).toMatchObject({ type: 'duplicate' });
    });
  });

  it('ignores a repeated frame after the selection changed', async () => {
    await recordFrame();
    expect(await recordFrame({ member: maya, isNewWeighIn: false })).toMatchObject({
      type: 'duplicate',
    });
  });

  it('saves a new weigh-in after the earlier reading was deleted', async () => {
    await createReadingService(context).deleteReading((await recordFrame()).reading.id);
    expect(await recordFrame()).toMatchObject({ type: 'saved' });
  });

  it('does not restore a deleted reading from a repeated frame', async () => {
    await createReadingService(context).deleteReading((await recordFrame()).reading.id);
    await recordFrame({ isNewWeighIn: false });
    expect(await listReadings()).toEqual([]);
  });

  it('does not report a repeated frame of a deleted reading as a duplicate', async () => {
    await createReadingService(context).deleteReadings([(await recordFrame()).reading.id]);
    expect(await recordFrame({ isNewWeighIn: false })).toEqual({ type: 'interrupted' });
  });
});

describe('the 5 kg rule', () => {
  it("confirms a member's first reading", async () => {
    expect((await recordFrame()).reading.needsConfirmation).toBe(false);
  });

  it.each([
    [65.4, false],
    [65.41, true],
    [55.39, true],
  ])('gives %s kg after 60.4 kg needsConfirmation=%s', async (weightKg, expected) => {
    await recordFrame({ weightKg: 60.4 });
    expect((await recordFrame({ weightKg })).reading.needsConfirmation).toBe(expected);
  });

  it('ignores a reading that a wrong clock dated in the future', async () => {
    await recordFrame();
    await addScaleReading(context, sam, {
      weightKg: 90,
      takenAt: TEST_TIME + 365 * millisecondsInDay,
    });
    expect((await recordFrame({ weightKg: 71 })).reading.needsConfirmation).toBe(false);
  });

  it("asks while a restore has not delivered the selected member's readings", async () => {
    await startRestore(context, sam);
    expect((await recordFrame()).reading.needsConfirmation).toBe(true);
  });

  it('does not ask for a member whom the restore has completed', async () => {
    await startRestore(context, maya);
    expect((await recordFrame()).reading.needsConfirmation).toBe(false);
  });

  it("does not recognize anyone while another member's readings are missing", async () => {
    await recordFrame();
    await context.settings.update({ recognizesMembers: true });
    await startRestore(context, maya);
    expect((await recordFrame({ weightKg: 70.3 })).reading.needsConfirmation).toBe(true);
  });

  it('compares with the last confirmed reading', async () => {
    await recordFrame();
    await recordFrame({ weightKg: 30 });
    expect((await recordFrame({ weightKg: 71 })).reading.needsConfirmation).toBe(false);
  });
});
