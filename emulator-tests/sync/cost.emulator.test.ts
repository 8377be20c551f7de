import { closePhones } from '@testing/signedInPhone';
import { addScaleReading } from '@testing/testContext';

import {
  createEmptyPhone,
  createSyncedHousehold,
  createTwoPhoneHousehold,
  importWeights,
  synchronizeInOrder,
} from './syncPhone';

const SHARED_WITH_GOAL = { sharedWithFriends: true, targetWeightKg: 70 };

afterEach(closePhones);

/** Runs one pass and returns each request with its first parameter and its response. */
async function recordPass(phone) {
  const requests = [];
  for (const [name, sendRequest] of Object.entries(phone.server)) {
    jest.spyOn(phone.server, name).mockImplementation(async (...parameters) => {
      const response = await sendRequest(...parameters);
      requests.push({ name, firstParameter: parameters[0], response });
      return response;
    });
  }
  await synchronizeInOrder(phone);
  return requests;
}

async function countWrittenDocuments(phone) {
  const writes = (await recordPass(phone)).filter(({ name }) => name.startsWith('write'));
  // A batch has an array of rows as its first parameter; any other write is one document.
  return writes.flatMap(({ firstParameter }) => firstParameter).length;
}

async function countReadDocuments(phone) {
  const reads = (await recordPass(phone)).filter(({ response }) => response !== undefined);
  return reads.flatMap(({ response }) => response).length;
}

describe('a weigh-in', () => {
  it('writes two documents for a shared member', async () => {
    const { phone, member } = await createSyncedHousehold(SHARED_WITH_GOAL);
    await addScaleReading(phone, member, { weightKg: 75 });
    expect(await countWrittenDocuments(phone)).toBe(2);
  });

  it('writes one document for an unshared member', async () => {
    const { phone, member } = await createSyncedHousehold();
    await addScaleReading(phone, member, { weightKg: 75 });
    expect(await countWrittenDocuments(phone)).toBe(1);
  });

  it('does not read a preceding large upload again', async () => {
    const { phone, member } = await createSyncedHousehold();
    await importWeights(phone, member, Array(150).fill(80));
    await synchronizeInOrder(phone);
    await addScaleReading(phone, member, { weightKg: 75 });
    // The weigh-in itself and the count of the overlap.
    expect(await countReadDocuments(phone)).toBe(2);
  });

  it('causes no write on the account’s other phone', async () => {
    const { phone, otherPhone, member } = await createTwoPhoneHousehold(SHARED_WITH_GOAL);
    await addScaleReading(phone, member, { weightKg: 75 });
    await synchronizeInOrder(phone);
    expect(await countWrittenDocuments(otherPhone)).toBe(0);
  });
});

describe('a pass with nothing new', () => {
  it('reads only the account document', async () => {
    const { phone } = await createSyncedHousehold(SHARED_WITH_GOAL);
    expect(await countReadDocuments(phone)).toBe(1);
  });

  it('commits no transaction', async () => {
    const { phone } = await createSyncedHousehold(SHARED_WITH_GOAL);
    const onCommit = jest.fn();
    phone.database.subscribe(onCommit);
    await synchronizeInOrder(phone);
    expect(onCommit).not.toHaveBeenCalled();
  });
});

it('writes nothing during a restore', async () => {
  const { phone } = await createSyncedHousehold(SHARED_WITH_GOAL);
  expect(await countWrittenDocuments(await createEmptyPhone(phone))).toBe(0);
});
