/** Random sequences of edits and faults on two phones. `SYNC_MODEL_RUNS` sets their number. */
import fc from 'fast-check';

import { findLatestReading } from '@/db/readingQueries';
import { getBackupCounts } from '@/db/sync/queueQueries';
import { START_CURSOR } from '@/domain/sync/cursor';
import { MAX_PAGE_SIZE } from '@/domain/sync/pageSize';
import { isWriteAccepted } from '@/services/sync/syncErrors';
import { closePhones } from '@testing/signedInPhone';

import { HouseholdModel } from './HouseholdModel';
import { createModelPhones } from './modelPhones';
import { SYNC_ACTIONS } from './syncActions';
import { USER_ACTIONS } from './userActions';
import { createRulesEnvironment } from '../../rules/fixtures';
import { listLocalMembers, listLocalReadings, synchronizeInOrder } from '../syncPhone';

const RUN_COUNT = Number(process.env.SYNC_MODEL_RUNS ?? 15);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 551);
const RUN_TIMEOUT_MS = 30_000;

/** The other actions have weight 1. Edits that can conflict are more frequent than deletes. */
const ACTION_WEIGHTS = {
  toggleSharing: 4,
  editWeight: 3,
  editNote: 2,
  renameMember: 2,
  moveReading: 2,
  synchronize: 3,
  delayWrite: 2,
  loseAcknowledgement: 2,
  deliverHeldWrite: 3,
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof(
    ...Object.keys({ ...USER_ACTIONS, ...SYNC_ACTIONS }).map((name) => ({
      weight: ACTION_WEIGHTS[name] ?? 1,
      arbitrary: fc.constant(name),
    })),
  ),
  choice: fc.nat(1000),
  /** Whether the next steps run while this step's pass is still in flight. */
  isConcurrent: fc.boolean(),
});

let environment;

// `checkOrDiscardSequence` handles a corrupt stream, without repeating the other sequences.
jest.retryTimes(0);
beforeAll(async () => {
  environment = await createRulesEnvironment('demo-sync-model');
});
afterAll(() => environment.cleanup());

/** A concurrent download can remove the action's target, and the last member cannot be deleted. */
function ignoreRejectedTarget(error) {
  if (!/^No (member|reading) with id|is the last member/.test(error.message)) throw error;
}

async function addInitialHousehold(phones, model) {
  for (const choice of [0, 1]) {
    await USER_ACTIONS.addMember(phones[0], model, choice);
    await USER_ACTIONS.addReading(phones[0], model, choice);
  }
  await synchronizeInOrder(...phones);
}

/** Returns the writes that timed out. */
async function runSteps(phones, model, steps) {
  const heldWrites = [];
  const activePasses = phones.map(() => Promise.resolve());
  for (const { phoneIndex, action, choice, isConcurrent } of steps) {
    const phone = phones[phoneIndex];
    phones.forEach(({ clock }) => clock.advanceTime(1000));
    if (action in USER_ACTIONS) {
      await USER_ACTIONS[action](phone, model, choice).catch(ignoreRejectedTarget);
    } else {
      await activePasses[phoneIndex];
      activePasses[phoneIndex] = SYNC_ACTIONS[action](phone, heldWrites, choice);
      if (!isConcurrent) await activePasses[phoneIndex];
    }
  }
  await Promise.all(activePasses);
  return heldWrites;
}

async function expectPhoneToMatchModel(phone, model) {
  const members = await listLocalMembers(phone);
  const readings = (await listLocalReadings(phone)).filter((row) => !row.needsConfirmation);
  expect(members.filter(({ deleted }) => !deleted)).toMatchObject(model.listExpectedMembers());
  for (const { id } of model.listExpectedMembers()) {
    expect(readings.filter(({ memberId }) => memberId === id)).toMatchObject(
      model.listExpectedReadings(id),
    );
  }
  expect(await phone.database.read(getBackupCounts)).toMatchObject({
    pendingCount: 0,
    failedCount: 0,
    staleSummaryCount: 0,
  });
}

/** Returns the collection's documents that are not tombstones, by id. */
async function fetchLiveDocuments({ server }, parentMemberId) {
  const page = await server.fetchAfter(parentMemberId, START_CURSOR, MAX_PAGE_SIZE);
  return page
    .map(({ data, position }) => ({ ...data, id: position.documentId }))
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

async function expectServerToMatchModel(phone, model) {
  const expectedMembers = model.listExpectedMembers();
  expect(await fetchLiveDocuments(phone, null)).toMatchObject(expectedMembers);
  for (const { id, name, sharedWithFriends } of expectedMembers) {
    expect(await fetchLiveDocuments(phone, id)).toMatchObject(model.listExpectedReadings(id));
    const reading = await phone.database.read((db) =>
      findLatestReading(db, id, phone.clock.getTime()),
    );
    const latestReading = reading && expect.objectContaining({ weightKg: reading.weightKg });
    expect(await phone.server.fetchSummary(id)).toEqual(
      sharedWithFriends ? expect.objectContaining({ name, latestReading }) : undefined,
    );
  }
}

async function checkSequence(steps) {
  const model = new HouseholdModel();
  const phones = await createModelPhones(environment);
  await addInitialHousehold(phones, model);
  const heldWrites = await runSteps(phones, model, steps);

  phones.forEach(({ network }) => network.setState({ isOnline: true }));
  await synchronizeInOrder(phones[0], phones[1], phones[0]);
  for (const phone of phones) await expectPhoneToMatchModel(phone, model);

  // No pass follows these writes, so only the rules protect the server's state from them.
  for (const sendWrite of heldWrites) await isWriteAccepted(sendWrite());
  await expectServerToMatchModel(phones[0], model);
}

/** Replaces a sequence that failed because the emulator corrupted a gRPC stream. */
async function checkOrDiscardSequence(steps) {
  const initialCount = globalThis.corruptStreamCount;
  try {
    await checkSequence(steps);
  } catch (error) {
    fc.pre(globalThis.corruptStreamCount === initialCount);
    throw error;
  }
}

it(
  'leaves the latest edits on both phones and the server after any sequence of edits and faults',
  async () => {
    const steps = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });
    const property = fc.asyncProperty(steps, checkOrDiscardSequence);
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
