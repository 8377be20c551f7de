import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';

import releaseDocuments from '@testing/release-1.0/firestore.json';
import { installReleaseData } from '@testing/releaseFixtures';
import { closePhones } from '@testing/signedInPhone';
import { createTestContext } from '@testing/testContext';

import { mergeDocument, readDocument } from '../functions/serverData';
import {
  addServices,
  createSyncPhone,
  listLocalMembers,
  listLocalReadings,
  listServerDocuments,
  synchronizeInOrder,
} from '../sync/syncPhone';

const SAM_ID = 'old-0001';
const SAM_PATH = `members/${SAM_ID}`;
const MAYA_READINGS_PATH = 'members/old-0002/readings';
const READING_ID = 'old-0006';
const READING_PATH = `${MAYA_READINGS_PATH}/${READING_ID}`;

let phone;

function getFullPath(path) {
  return `accounts/${phone.account.id}/${path}`;
}

beforeEach(async () => {
  phone = await createSyncPhone();
  await phone.server.createAccount();
  for (const [path, data] of Object.entries(releaseDocuments)) {
    const serverTime = data.serverUpdatedAt && {
      serverUpdatedAt: Timestamp.fromMillis(data.updatedAt),
    };
    await mergeDocument(getFullPath(path), { ...data, ...serverTime });
  }
});
afterEach(closePhones);

describe('a new phone', () => {
  beforeEach(() => synchronizeInOrder(phone));

  it('restores every value that release 1.0 uploaded', async () => {
    const liveDocuments = Object.entries(releaseDocuments).filter(
      ([, { deleted }]) => deleted === false,
    );
    const expectedRows = liveDocuments.map(([path, { serverUpdatedAt, ...fields }]) =>
      expect.objectContaining({ ...fields, id: path.split('/').at(-1) }),
    );
    const rows = [...(await listLocalMembers(phone)), ...(await listLocalReadings(phone))];
    expect(rows).toHaveLength(7);
    expect(rows).toEqual(expect.arrayContaining(expectedRows));
  });

  it('writes the summary that a friend on release 1.0 expects', async () => {
    const path = `memberSummaries/${SAM_ID}`;
    expect(await readDocument(getFullPath(path))).toEqual({
      ...releaseDocuments[path],
      readingsUpdatedAt: expect.any(Number),
    });
  });

  it('uploads a note again after release 1.0 replaces the reading without it', async () => {
    await phone.readings.saveNote(READING_ID, 'After the run');
    await synchronizeInOrder(phone);
    await setDoc(doc(phone.firebase.firestore, getFullPath(READING_PATH)), {
      ...releaseDocuments[READING_PATH],
      weightKg: 60,
      updatedAt: phone.clock.getTime(),
      serverUpdatedAt: serverTimestamp(),
    });
    await synchronizeInOrder(phone);
    expect(await readDocument(getFullPath(READING_PATH))).toMatchObject({
      weightKg: 60,
      note: 'After the run',
    });
  });

  it('keeps a member field of a later release when it edits the member', async () => {
    await mergeDocument(getFullPath(SAM_PATH), { nickname: 'Sammy' });
    await phone.members.editMember(SAM_ID, { name: 'Samuel' });
    await synchronizeInOrder(phone);
    expect(await readDocument(getFullPath(SAM_PATH))).toMatchObject({
      name: 'Samuel',
      nickname: 'Sammy',
    });
  });

  it('keeps a reading field of a later release when it edits the reading', async () => {
    await mergeDocument(getFullPath(READING_PATH), { waistCm: 80 });
    await phone.readings.editManualReading(READING_ID, { weightKg: 60 });
    await synchronizeInOrder(phone);
    expect(await readDocument(getFullPath(READING_PATH))).toMatchObject({
      weightKg: 60,
      waistCm: 80,
    });
  });
});

describe('an upgraded phone', () => {
  beforeEach(async () => {
    await installReleaseData(phone, phone.account.id);
    phone = addServices(await createTestContext(phone, phone.account));
  });

  it('uploads the changes that release 1.0 had queued', async () => {
    await synchronizeInOrder(phone);
    expect(await listServerDocuments(phone, MAYA_READINGS_PATH)).toMatchObject([
      { weightKg: 61.4 },
      { deleted: true },
      { deleted: true },
      { weightKg: 61, formula: 'standard' },
    ]);
  });

  it('fetches a member field that release 1.0 skipped', async () => {
    await mergeDocument(getFullPath(SAM_PATH), { hidesNumbers: true });
    await synchronizeInOrder(phone);
    expect((await listLocalMembers(phone))[0]).toMatchObject({ id: SAM_ID, hidesNumbers: true });
  });

  it('merges a note that release 1.0 skipped with its own pending edit', async () => {
    await mergeDocument(getFullPath(READING_PATH), { note: 'After the run', noteUpdatedAt: 1 });
    await synchronizeInOrder(phone);
    expect(await listLocalReadings(phone)).toContainEqual(
      expect.objectContaining({ weightKg: 61.4, note: 'After the run', syncState: 'synced' }),
    );
  });
});
