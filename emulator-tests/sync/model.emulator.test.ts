/** Random sequences of edits and faults on two phones. `SYNC_MODEL_RUNS` sets their number. */
import fc from 'fast-check';
import { onLog } from 'firebase/app';

import { findLatestReading } from '@/db/readingQueries';
import { toReadingDocument } from '@/domain/sync/documents';
import { closePhones } from '@testing/signedInPhone';

import { HouseholdModel } from './HouseholdModel';
import { SYNC_ACTIONS, USER_ACTIONS } from './modelActions';
import {
  createEmptyPhone,
  createSyncPhone,
  listLocalMembers,
  listLocalReadings,
  listServerDocuments,
  listServerReadings,
  synchronizeInOrder,
} from './syncPhone';

const RUN_COUNT = Number(process.env.SYNC_MODEL_RUNS ?? 8);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 551);
const RUN_TIMEOUT_MS = 30_000;
const CLOCK_SKEW_MS = 3_600_000;

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(USER_ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(SYNC_ACTIONS)) },
  ),
  choice: fc.nat(1000),
  /** Whether the next steps run while this step's pass is still in flight. */
  isConcurrent: fc.boolean(),
});

// A retry could hide a race, which is what this test looks for.
jest.retryTimes(0);
afterEach(closePhones);

/** A concurrent download can remove the action's target, and the last member cannot be deleted. */
function ignoreRejectedTarget(error) {
  if (!/^No (member|reading) with id|is the last member/.test(error.message)) throw error;
}

async function createPhones(model) {
  const phone = await createSyncPhone();
  for (const choice of [0, 1]) {
    await USER_ACTIONS.addMember(phone, model);
    await USER_ACTIONS.addReading(phone, model, choice);
  }
  const otherPhone = await createEmptyPhone(phone);
  await synchronizeInOrder(phone, otherPhone);
  return [phone, otherPhone];
}

async function runSteps(phones, model, steps) {
  const activePasses = phones.map(() => Promise.resolve());
  for (const { phoneIndex, action, choice, isConcurrent } of steps) {
    const phone = phones[phoneIndex];
    phones.forEach(({ clock }) => clock.advanceTime(1000));
    if (action in USER_ACTIONS) {
      await USER_ACTIONS[action](phone, model, choice).catch(ignoreRejectedTarget);
    } else {
      await activePasses[phoneIndex];
      activePasses[phoneIndex] = SYNC_ACTIONS[action](phone, choice);
      if (!isConcurrent) await activePasses[phoneIndex];
    }
  }
  await Promise.all(activePasses);
}

function dropLocalFields({ revision, syncState, changedFields, ...fields }) {
  return fields;
}

async function expectPhoneToMatchModel(phone, model) {
  const members = await listLocalMembers(phone);
  const readings = await listLocalReadings(phone);
  expect(members.map(({ id }) => id)).toEqual(model.listExpectedMemberIds());
  expect(readings.map(({ id }) => id)).toEqual(model.listExpectedReadingIds());
  expect(members.filter(({ id, name }) => model.isOverwritten(id, name))).toEqual([]);
  expect(readings.filter(({ id, weightKg }) => model.isOverwritten(id, weightKg))).toEqual([]);
  expect([...members, ...readings].filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
}

async function expectPhoneToMatchServer(phone) {
  const isLive = ({ deleted }) => !deleted;
  const members = await listLocalMembers(phone);
  const readings = await listLocalReadings(phone);
  expect((await listServerDocuments(phone, 'members')).filter(isLive)).toMatchObject(
    members.map(dropLocalFields),
  );
  for (const member of members) {
    const expected = readings
      .filter(({ memberId }) => memberId === member.id)
      .map((reading) => ({ id: reading.id, ...toReadingDocument(reading) }));
    expect((await listServerReadings(phone, member)).filter(isLive)).toMatchObject(expected);
  }
}

async function expectCurrentSummaries(phone) {
  const sharedMembers = (await listLocalMembers(phone)).filter(
    (member) => member.sharedWithFriends,
  );
  const expected = [];
  for (const { id, name } of sharedMembers) {
    const reading = await phone.database.read((db) => findLatestReading(db, id));
    expected.push({ id, name, latestReading: reading && { weightKg: reading.weightKg } });
  }
  expect(await listServerDocuments(phone, 'memberSummaries')).toMatchObject(expected);
}

async function checkSequence(steps, clockSkewMs) {
  const model = new HouseholdModel();
  const phones = await createPhones(model);
  phones[1].clock.advanceTime(clockSkewMs);
  await runSteps(phones, model, steps);

  phones.forEach(({ network }) => network.setState({ isOnline: true }));
  await synchronizeInOrder(phones[0], phones[1], phones[0]);

  for (const phone of phones) {
    await expectPhoneToMatchModel(phone, model);
    await expectPhoneToMatchServer(phone);
  }
  await expectCurrentSummaries(phones[0]);
}

/** Replaces a sequence that failed because the emulator corrupted a gRPC stream. */
async function checkOrDiscardSequence(steps, clockSkewMs) {
  let isStreamCorrupt = false;
  onLog(({ message }) => {
    isStreamCorrupt ||= message.includes('Received message larger than max');
  });
  try {
    await checkSequence(steps, clockSkewMs);
  } catch (error) {
    fc.pre(!isStreamCorrupt);
    throw error;
  }
}

it(
  'leaves both phones and the server in agreement after any sequence of edits and faults',
  async () => {
    const steps = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });
    const property = fc.asyncProperty(
      steps,
      fc.constantFrom(0, CLOCK_SKEW_MS),
      checkOrDiscardSequence,
    );
    await fc.assert(property.afterEach(closePhones), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
