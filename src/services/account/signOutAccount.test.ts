import { listFriendships } from '@/db/friendQueries';
import { listMembers } from '@/db/memberQueries';
import { lastStableFrame } from '@/db/schema/lastStableFrame';
import { JONAS } from '@testing/friendFixtures';
import { SessionPhone, TEST_USER } from '@testing/SessionPhone';
import { waitForSession } from '@testing/sessionState';
import { addMember } from '@testing/testContext';
import { waitForData } from '@testing/waitForData';

import { signOutAccount } from './signOutAccount';
import { createFriendCache } from '../friends/friendCache';

let phone: SessionPhone;
let services;

const waitForSignIn = () => waitForSession(phone.session, 'signedOut');

async function signOut() {
  await signOutAccount(phone.platform);
  return waitForSignIn();
}

async function readSessionData() {
  const { notifications, secureStore } = phone.platform;
  return {
    alarmCount: (await notifications.listScheduledIds()).length,
    secureKeys: [...secureStore.values.keys()],
  };
}

const ALL_SESSION_DATA = { alarmCount: 1, secureKeys: ['passcode.sam', 'fitnessToken.sam'] };
const NO_SESSION_DATA = { alarmCount: 0, secureKeys: [] };

beforeEach(async () => {
  phone = new SessionPhone();
  services = await phone.signIn();
  await services.lock.enableLock('2580');
  await services.alarms.saveAlarm({ time: '07:00', weekdays: [1], enabled: true });
  await services.secureStore.setItem('fitnessToken.sam', 'token');
});

afterEach(() => phone.session.stop());

describe('a sign-out', () => {
  it('removes the alarms, the passcode and the fitness token', async () => {
    await signOut();
    expect(await readSessionData()).toEqual(NO_SESSION_DATA);
  });

  it('erases the friend cache', async () => {
    await createFriendCache(services.database).saveFriendships([JONAS]);
    await signOut();
    expect(await (await phone.signIn()).database.read(listFriendships)).toEqual([]);
  });

  it('erases the last weight that the duplicate rule stored', async () => {
    const countFrames = async (db) => db.$count(lastStableFrame);
    await addMember(services);
    services.scale.recorder.handleFrame({
      weightKg: 76.4,
      impedanceOhm: 520,
      stable: true,
      receivedAt: services.clock.getTime(),
    });
    await waitForData(services.database, countFrames);

    await signOut();

    expect(await (await phone.signIn()).database.read(countFrames)).toBe(0);
  });

  it('has nothing to report when no change was pending', async () => {
    expect((await signOut()).outcome).toBeNull();
  });

  it('keeps a household that is not backed up', async () => {
    await addMember(services);
    await signOut();
    expect(await (await phone.signIn()).database.read(listMembers)).toHaveLength(1);
  });

  it('names the account whose changes it kept', async () => {
    await addMember(services);
    expect((await signOut()).outcome).toEqual({ type: 'unsynced', email: TEST_USER.email });
  });
});

describe('a sign-out that Firebase rejects', () => {
  beforeEach(async () => {
    jest.spyOn(phone.platform.firebase.auth, 'signOut').mockRejectedValue(new Error('disk full'));
    await expect(signOutAccount(phone.platform)).rejects.toThrow('disk full');
  });

  it('removes nothing', async () => {
    await phone.session.stop();
    expect(await readSessionData()).toEqual(ALL_SESSION_DATA);
  });

  it('does not turn a later forced sign-out into a requested one', async () => {
    phone.reportUser(null);
    expect((await waitForSignIn()).outcome.type).toBe('forced');
  });
});

describe('an interrupted sign-out', () => {
  beforeEach(() => phone.restartApp(() => signOutAccount(phone.platform)));

  it('is finished at the next launch if Firebase had signed out', async () => {
    phone.reportUser(null);
    await waitForSignIn();
    expect(await readSessionData()).toEqual(NO_SESSION_DATA);
  });

  it('removes nothing if Firebase had not', async () => {
    await phone.signIn();
    expect(await readSessionData()).toEqual(ALL_SESSION_DATA);
  });
});

describe('a cleanup that fails', () => {
  beforeEach(() => {
    jest
      .spyOn(phone.platform.notifications, 'cancelNotification')
      .mockRejectedValueOnce(new Error('busy'));
  });

  it('is reported', async () => {
    expect((await signOut()).outcome.type).toBe('cleanupFailed');
  });

  it('runs again at the next launch', async () => {
    await signOut();
    await phone.restartApp();
    phone.reportUser(null);
    await waitForSignIn();
    expect(await readSessionData()).toEqual(NO_SESSION_DATA);
  });
});

describe('a forced sign-out', () => {
  beforeEach(async () => {
    await addMember(services);
    phone.reportUser(null);
    await waitForSignIn();
  });

  it('gives its reason', () => {
    expect(phone.session.getState().outcome).toEqual({ type: 'forced', email: TEST_USER.email });
  });

  it('still gives its reason after a restart', async () => {
    await phone.restartApp();
    phone.reportUser(null);
    expect((await waitForSignIn()).outcome.type).toBe('forced');
  });

  it('keeps the alarms, the passcode and the fitness token', async () => {
    expect(await readSessionData()).toEqual(ALL_SESSION_DATA);
  });

  it('keeps the household', async () => {
    expect(await (await phone.signIn()).database.read(listMembers)).toHaveLength(1);
  });
});
