/** Replays 90 generated days of a family through the recorder, the saving rules and SQLite. */
import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import seedrandom from 'seedrandom';

import { readings } from '@/db/schema/readings';
import { roundTo } from '@/domain/math/rounding';
import { TEST_TIME } from '@testing/FakeClock';
import { CHILD_PROFILE } from '@testing/memberCandidates';
import { addMember, createTestContext } from '@testing/testContext';

import { createFrameRecorder } from './frameRecorder';
import { createReadingService } from '../readings/readingService';

const DAY_COUNT = 90;
const WEIGH_IN_INTERVAL_MS = 30_000;
/** Sam and Maya are 3 to 4 kg apart. The guest is not a member. */
const PEOPLE = [
  { name: 'Sam', weightKg: 77.4, dailyChangeKg: -0.01, impedanceOhm: 490, attendance: 0.9 },
  { name: 'Maya', weightKg: 73.4, dailyChangeKg: 0, impedanceOhm: 540, attendance: 0.8 },
  { name: 'Rosa', weightKg: 62, dailyChangeKg: -0.02, impedanceOhm: 570, attendance: 0.3 },
  { name: 'Leo', weightKg: 24, dailyChangeKg: 0.01, impedanceOhm: 700, attendance: 0.5 },
  { name: 'Guest', weightKg: 88, dailyChangeKg: 0, impedanceOhm: 460, attendance: 0.05 },
];

function generateWeighIns() {
  const getRandom = seedrandom('household');
  const getNormal = () =>
    Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  return Array.from({ length: DAY_COUNT }).flatMap((_, day) =>
    PEOPLE.filter(({ attendance }) => getRandom() < attendance).map((person, index) => ({
      name: person.name,
      receivedAt: TEST_TIME + day * millisecondsInDay + index * WEIGH_IN_INTERVAL_MS,
      weightKg: roundTo(person.weightKg + day * person.dailyChangeKg + 0.45 * getNormal(), 2),
      impedanceOhm:
        getRandom() < 0.1 ? null : Math.round(person.impedanceOhm * (1 + 0.05 * getNormal())),
    })),
  );
}

function recordWeighIn(recorder, frame) {
  recorder.handleFrame({ ...frame, stable: false });
  return new Promise((resolve) => {
    const unsubscribe = recorder.subscribe(({ lastResult }) => {
      unsubscribe();
      resolve(lastResult);
    });
    recorder.handleFrame({ ...frame, stable: true });
  });
}

/**
 * Members select themselves for their first weigh-in, and never again. Each question gets the true
 * answer, and a guest discards.
 */
async function replayHousehold(settings) {
  const context = await createTestContext();
  await context.settings.update(settings);
  const memberIds = {};
  for (const name of ['Sam', 'Maya', 'Rosa', 'Leo']) {
    memberIds[name] = (await addMember(context, { name, ...(name === 'Leo' && CHILD_PROFILE) })).id;
  }
  const recorder = createFrameRecorder(context);
  const service = createReadingService(context);

  async function answerQuestion({ id, memberId }, trueMemberId) {
    if (!trueMemberId) return service.deleteReading(id);
    const answer =
      memberId === trueMemberId
        ? service.confirmReading(id)
        : service.moveReading(id, trueMemberId);
    return recorder.selectOwner(await answer);
  }

  const weighIns = generateWeighIns();
  const newMemberNames = new Set(Object.keys(memberIds));
  let questionCount = 0;
  for (const { name, ...frame } of weighIns) {
    context.clock.time = frame.receivedAt;
    if (newMemberNames.delete(name)) await recorder.selectMember(memberIds[name]);
    const { reading } = await recordWeighIn(recorder, frame);
    if (!reading.needsConfirmation) continue;
    questionCount += 1;
    await answerQuestion(reading, memberIds[name]);
  }

  const storedReadings = await context.database.read((db) =>
    db
      .select({ memberId: readings.memberId, weightKg: readings.weightKg })
      .from(readings)
      .where(eq(readings.deleted, false))
      .orderBy(readings.takenAt),
  );
  const expectedReadings = weighIns
    .filter(({ name }) => name in memberIds)
    .map(({ name, weightKg }) => ({ memberId: memberIds[name], weightKg }));
  return { storedReadings, expectedReadings, questionRate: questionCount / weighIns.length };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it.each([false, true])(
  'stores every weigh-in for the right member with recognizesMembers=%s',
  async (recognizesMembers) => {
    const { storedReadings, expectedReadings } = await replayHousehold({ recognizesMembers });
    expect(storedReadings).toEqual(expectedReadings);
  },
);

it('asks about fewer than one weigh-in in ten with automatic recognition', async () => {
  const { questionRate } = await replayHousehold({ recognizesMembers: true });
  expect(questionRate).toBeLessThan(0.1);
});
