import { listMembers } from '@/db/memberQueries';
import { addMember } from '@testing/testContext';
import { createTestPlatform } from '@testing/testPlatform';

import { createSession } from './session';

const SAM = { uid: 'sam', email: 'sam@example.com' };

let platform, session, stopSession, reportUser;

function launchApp() {
  session = createSession(platform);
  stopSession = session.start();
}

function waitForStatus(status) {
  return new Promise((resolve) =>
    session.subscribe((state) => state.status === status && resolve(state.services)),
  );
}

function signInAs(user) {
  reportUser(user);
  return waitForStatus(user ? 'open' : 'signedOut');
}

beforeEach(() => {
  platform = createTestPlatform();
  platform.network.setState({ isOnline: false });
  jest.spyOn(platform.firebase.auth, 'onAuthStateChanged').mockReturnValue(jest.fn());
  launchApp();
  [reportUser] = platform.firebase.auth.onAuthStateChanged.mock.calls[0];
});

afterEach(() => stopSession());

it('opens the cached account before Firebase reports a user', async () => {
  await signInAs(SAM);
  stopSession();
  launchApp();
  expect((await waitForStatus('open')).account.id).toBe('sam');
});

it('gives another account its own database', async () => {
  await addMember(await signInAs(SAM));
  const { database } = await signInAs({ uid: 'jonas' });
  expect(await database.read(listMembers)).toEqual([]);
});

it('deletes nothing on a forced sign-out', async () => {
  await addMember(await signInAs(SAM));
  await signInAs(null);
  const { database } = await signInAs(SAM);
  expect(await database.read(listMembers)).toHaveLength(1);
});

it('opens the account on retry after a failure', async () => {
  jest.spyOn(platform.sqlite, 'openConnection').mockRejectedValueOnce(new Error('disk full'));
  reportUser(SAM);
  await waitForStatus('failed');
  session.retry();
  expect((await waitForStatus('open')).account.id).toBe('sam');
});
