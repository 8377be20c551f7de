import { findFriendProfile } from '@/db/friendQueries';
import { setDatabaseAside } from '@/services/account/accountDatabase';
import { fetchAccountStatus } from '@/services/account/accountFunctions';
import { waitForSession, waitForState } from '@testing/sessionState';
import { closePhones, createSecondPhone } from '@testing/signedInPhone';
import { waitForData } from '@testing/waitForData';

import { launchApp, updateAuthUser } from './sessionPhone';
import { countDocuments, deleteDocument } from '../functions/serverData';
import { callFunction } from '../functions/testUsers';
import { createSyncedHousehold, listLocalReadings } from '../sync/syncPhone';

const sendRequest = globalThis.fetch;

let phone, session, services;

beforeEach(async () => {
  ({ phone } = await createSyncedHousehold());
  await openApp();
});

afterEach(async () => {
  globalThis.fetch = sendRequest;
  await closePhones();
});

async function openApp() {
  session = launchApp(phone);
  ({ services } = await waitForSession(session, 'open'));
}

/** Passes the requests of the callable `name` to `handleRequest`. */
function interceptCalls(name: string, handleRequest: typeof fetch): void {
  globalThis.fetch = (url, options) =>
    (String(url).endsWith(`/${name}`) ? handleRequest : sendRequest)(url, options);
}

async function dropRequest(): Promise<never> {
  throw new TypeError('fetch failed');
}

async function dropResponse(url, options): Promise<never> {
  await sendRequest(url, options);
  return dropRequest();
}

/** Sends the request as if the password had been entered ten minutes earlier. Emulator tokens are unsigned. */
function sendWithOldSignIn(url, options): Promise<Response> {
  const [header, payload] = options.headers.Authorization.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const oldClaims = JSON.stringify({ ...claims, auth_time: claims.auth_time - 600 });
  const Authorization = `${header}.${Buffer.from(oldClaims).toString('base64url')}.`;
  return sendRequest(url, { ...options, headers: { ...options.headers, Authorization } });
}

async function requestFailingDeletion(injectFault: typeof fetch) {
  interceptCalls('deleteAccount', injectFault);
  await services.deletion.requestDeletion();
  await waitForState(services.deletion, (state) => state.hasLastAttemptFailed);
}

/** Firebase checks the user at each launch, and signs out one that no longer exists. */
async function expireSignIn() {
  await expect(phone.firebase.auth.currentUser.reload()).rejects.toThrow('auth/user-token-expired');
}

/** Resolves with the names of all that is stored once the phone reports the deletion as done. */
async function waitForErasure() {
  await waitForState(session, ({ outcome }) => outcome?.type === 'deleted');
  await session.stop();
  const { sqlite, keyValueStore, secureStore } = phone;
  return [sqlite.databases, keyValueStore.values, secureStore.values].flatMap((map) => [
    ...map.keys(),
  ]);
}

const countServerMembers = () => countDocuments(`accounts/${phone.account.id}/members`);

describe('on the phone that deletes', () => {
  it('removes the household from the server', async () => {
    await services.deletion.requestDeletion();
    await waitForErasure();
    expect(await countServerMembers()).toBe(0);
  });

  it('leaves no database, setting, passcode, alarm or sign-in', async () => {
    await session.stop();
    await setDatabaseAside(phone.keyValueStore, phone.account.id);
    await openApp();
    await services.lock.enableLock('2580');
    await services.alarms.saveAlarm({ time: '07:00', weekdays: [1], enabled: true });

    await services.deletion.requestDeletion();

    expect(await waitForErasure()).toEqual([]);
    expect(await phone.notifications.listScheduledIds()).toEqual([]);
    expect(phone.firebase.auth.currentUser).toBeNull();
  });

  it('asks Google to revoke the token, and finishes without an answer', async () => {
    const revocations = [];
    await services.settings.update({ fitnessOn: true });
    await phone.secureStore.setItem(`fitnessToken.${phone.account.id}`, 'token');
    interceptCalls(
      'unlinkFitness',
      (_url, { body }) => new Promise(() => revocations.push(JSON.parse(body).data)),
    );

    await services.deletion.requestDeletion();

    expect(await waitForErasure()).toEqual([]);
    expect(revocations).toEqual([{ refreshToken: 'token' }]);
  });

  it('keeps the readings until the server has answered', async () => {
    await requestFailingDeletion(dropRequest);
    expect(await listLocalReadings(phone)).toHaveLength(1);
  });

  it('finishes on retry after a lost response', async () => {
    await requestFailingDeletion(dropResponse);
    interceptCalls('deleteAccount', sendWithOldSignIn);
    await services.deletion.retry();
    expect(await waitForErasure()).toEqual([]);
  });

  it('sends a lost request again after a restart', async () => {
    await requestFailingDeletion(dropRequest);
    await session.stop();
    globalThis.fetch = sendRequest;
    session = launchApp(phone);
    await waitForErasure();
    expect(await countServerMembers()).toBe(0);
  });

  it('finishes after a lost response, a restart and the end of the sign-in', async () => {
    await requestFailingDeletion(dropResponse);
    await session.stop();
    await expireSignIn();
    session = launchApp(phone);
    expect(await waitForErasure()).toEqual([]);
  });

  it('continues a deletion that the server began, without the password', async () => {
    await updateAuthUser(phone.account.id, { customAttributes: '{"deletionStarted":true}' });
    interceptCalls('deleteAccount', sendWithOldSignIn);
    await services.deletion.requestDeletion();
    await waitForErasure();
    expect(await fetchAccountStatus(phone.firebase.functions, phone.account.id)).toBe('deleted');
  });

  it('drops a request that first arrives long after the password', async () => {
    interceptCalls('deleteAccount', sendWithOldSignIn);
    await services.deletion.requestDeletion();
    await waitForState(services.deletion, ({ status }) => status === 'expired');
    expect(await countServerMembers()).toBe(1);
  });
});

describe('on another phone', () => {
  async function deleteElsewhere() {
    await callFunction(await createSecondPhone(phone), 'deleteAccount');
  }

  const waitForReport = () =>
    waitForState(services.deletion, ({ status }) => status === 'reported');

  it('is reported while the app is open, and erases nothing', async () => {
    await services.sync.synchronize();
    await waitForData(services.database, findFriendProfile);
    await deleteElsewhere();
    await waitForReport();
    expect(await listLocalReadings(phone)).toHaveLength(1);
  });

  it('finishes a deletion that stopped part of the way', async () => {
    await updateAuthUser(phone.account.id, { customAttributes: '{"deletionStarted":true}' });
    await deleteDocument(`accounts/${phone.account.id}`);
    await services.sync.synchronize();
    await services.deletion.retry();
    expect(await countServerMembers()).toBe(0);
  });

  describe('that Firebase has signed out', () => {
    beforeEach(async () => {
      await session.stop();
      await deleteElsewhere();
      await expireSignIn();
      session = launchApp(phone);
      await waitForSession(session, 'signedOut');
      ({ services } = await waitForSession(session, 'open'));
    });

    it('is reported, and erases nothing', async () => {
      expect(services.deletion.getState().status).toBe('reported');
      expect(await listLocalReadings(phone)).toHaveLength(1);
    });

    it('erases everything when the user agrees', async () => {
      await services.deletion.confirmErasure();
      expect(await waitForErasure()).toEqual([]);
    });
  });
});
