import { findFriendProfile } from '@/db/friendQueries';
import { listMembers } from '@/db/memberQueries';
import { SessionPhone, TEST_USER } from '@testing/SessionPhone';
import { waitForSession, waitForState } from '@testing/sessionState';
import { addMember } from '@testing/testContext';

import { getDatabaseFileName } from '../account/accountDatabase';
import { signOutAccount } from '../account/signOutAccount';

const FILE_NAME = getDatabaseFileName(TEST_USER.uid);
const PAGE_SIZE_BYTES = 4096;

let phone: SessionPhone;

const waitForStatus = (status) => waitForSession(phone.session, status);

function restartWithStoredText(key: string, text: string) {
  return phone.restartApp(() => phone.platform.keyValueStore.setItem(key, text));
}

beforeEach(() => {
  phone = new SessionPhone();
});

afterEach(() => phone.session.stop());

it('opens the stored account before Firebase reports a user', async () => {
  await phone.signIn();
  await phone.restartApp();
  expect((await waitForStatus('open')).services.account.id).toBe('sam');
});

it('gives another account its own database', async () => {
  await addMember(await phone.signIn());
  phone.reportUser({ uid: 'jonas', email: null });
  await waitForStatus('loading');
  const { services } = await waitForStatus('open');
  expect(await services.database.read(listMembers)).toEqual([]);
});

it('opens the account on retry after a failure', async () => {
  jest.spyOn(phone.platform.sqlite, 'openConnection').mockRejectedValueOnce(new Error('disk full'));
  phone.reportUser(TEST_USER);
  await waitForStatus('failed');
  await phone.session.retry();
  expect(phone.session.getState().status).toBe('open');
});

it('shows no failure for a truncated stored account', async () => {
  await restartWithStoredText('session.account', '{"id":"sa');
  const statuses = new Set();
  phone.session.subscribe(({ status }) => statuses.add(status));

  await phone.signIn();

  expect([...statuses]).toEqual(['loading', 'open']);
});

it('stays locked with the same passcode when the settings are truncated', async () => {
  await (await phone.signIn()).lock.enableLock('2580');

  await restartWithStoredText('settings.sam', '{"themeColour":"te');

  const { lock } = (await waitForStatus('open')).services;
  expect(lock.getState().isLocked).toBe(true);
  expect(await lock.submitPasscode('2580')).toBe(true);
});

describe('a deletion request that has not reached the server', () => {
  beforeEach(async () => (await phone.signIn()).deletion.requestDeletion());

  it('expires at a new sign-in', async () => {
    phone.reportUser(null);
    await waitForStatus('signedOut');
    const { deletion } = await phone.signIn();
    expect(deletion.getState().status).toBe('expired');
  });

  it('is kept when Firebase reports the same user after a restart', async () => {
    await phone.restartApp();
    await phone.signIn();
    await phone.restartApp();
    const { deletion } = (await waitForStatus('open')).services;
    expect(deletion.getState().status).toBe('requested');
  });
});

describe('a database with a damaged header', () => {
  beforeEach(async () => {
    const services = await phone.signIn();
    await addMember(services);
    await services.lock.enableLock('2580');
    await phone.restartApp(() => phone.platform.sqlite.damageDatabase(FILE_NAME, 0, 100));
    await waitForStatus('damaged');
  });

  it('is replaced by an empty one that waits for the restore', async () => {
    await phone.session.restoreDatabase();
    expect(phone.session.getState().services.sync.getState().isRestorePending).toBe(true);
  });

  it('stays on the phone after it is replaced', async () => {
    const damagedFile = phone.platform.sqlite.databases.get(FILE_NAME);
    await phone.session.restoreDatabase();
    expect(phone.platform.sqlite.databases.get(FILE_NAME)).toBe(damagedFile);
  });

  it('is replaced once on a double tap', async () => {
    await Promise.all([phone.session.restoreDatabase(), phone.session.restoreDatabase()]);
    await phone.restartApp();
    await waitForStatus('open');
    expect([...phone.platform.sqlite.databases.keys()]).toEqual([FILE_NAME, 'barefoot-sam-1.db']);
  });

  it('leaves the app locked after it is replaced', async () => {
    await phone.session.restoreDatabase();
    expect(phone.session.getState().services.lock.getState().isLocked).toBe(true);
  });

  it('does not prevent a sign-out from removing the passcode', async () => {
    await signOutAccount(phone.platform);
    await waitForStatus('signedOut');
    expect(phone.platform.secureStore.values.size).toBe(0);
  });
});

it('reports a damaged page that is first read after launch', async () => {
  const { sqlite } = phone.platform;
  await phone.signIn();
  const [{ values }] = sqlite.databases
    .get(FILE_NAME)
    .exec("SELECT rootpage FROM sqlite_schema WHERE name = 'friend_profile'");
  const pageEnd = values[0][0] * PAGE_SIZE_BYTES;
  await phone.restartApp(() =>
    sqlite.damageDatabase(FILE_NAME, pageEnd - PAGE_SIZE_BYTES, pageEnd),
  );
  const { services } = await waitForStatus('open');

  await expect(services.database.read(findFriendProfile)).rejects.toThrow();

  expect(await waitForState(phone.session, ({ status }) => status !== 'open')).toEqual({
    status: 'damaged',
  });
});
