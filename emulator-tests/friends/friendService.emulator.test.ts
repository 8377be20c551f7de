import { collection, disableNetwork, getDocs } from 'firebase/firestore';

import {
  findFriend,
  findFriendProfile,
  listFriendships,
  listServerSharedMembers,
} from '@/db/friendQueries';
import { type Friend, MAX_SHARED_MEMBER_COUNT } from '@/domain/friends/friendship';
import { createFriendCache } from '@/services/friends/friendCache';
import type { FriendConnection } from '@/services/friends/friendService';
import { createSharedMember, JONAS } from '@testing/friendFixtures';
import { closePhones, createSignedInPhone, startPhoneServices } from '@testing/signedInPhone';
import { addManualReading, addMember } from '@testing/testContext';
import { waitForData } from '@testing/waitForData';

import { mergeDocument } from '../functions/serverData';
import { callFunction } from '../functions/testUsers';

type Phone = Awaited<ReturnType<typeof createPhone>>;

let sam: Phone;
let jonas: Phone;

beforeEach(async () => {
  [sam, jonas] = await Promise.all([createPhone('Sam'), createPhone('Jonas')]);
});
afterEach(closePhones);

/** Returns the running services of a new account with one shared and one private member. */
async function createPhone(name: string) {
  const context = await createSignedInPhone(name);
  const member = await addMember(context, { name, sharedWithFriends: true });
  await addMember(context, { name: 'Private' });
  const services = await startPhoneServices(context);
  await services.sync.synchronize();
  const { friendCode } = await waitForData(context.database, findFriendProfile);
  return { ...services, ...context, member, friendCode };
}

function waitForFriendships(phone: Phone, isExpected: (friendships: Friend[]) => boolean) {
  return waitForData(phone.database, async (db) => {
    const friendships = await listFriendships(db);
    return isExpected(friendships) && friendships;
  });
}

function waitForConnection({ friends }: Phone, expected: FriendConnection): Promise<void> {
  return new Promise((resolve) => {
    if (friends.getState().connection === expected) resolve();
    friends.subscribe(({ connection }) => connection === expected && resolve());
  });
}

function readCachedJonas(): Promise<Friend | null> {
  return sam.database.read((db) => findFriend(db, jonas.account.id));
}

describe('before a friendship', () => {
  it('finds the owner of a code that is typed in lower case', async () => {
    const profile = await sam.friends.lookUpCode(jonas.friendCode.toLowerCase());

    expect(profile.friendCode).toBe(jonas.friendCode);
  });

  it('rejects a search for the account’s own code', async () => {
    await expect(sam.friends.lookUpCode(sam.friendCode)).rejects.toMatchObject({
      failure: 'ownCode',
    });
  });

  it('caches a request as outgoing and as incoming', async () => {
    await sam.friends.sendRequest(jonas.friendCode);

    expect(await waitForFriendships(sam, ({ length }) => length > 0)).toMatchObject([
      { friendId: jonas.account.id, displayName: 'Jonas', status: 'outgoing', sharedMembers: null },
    ]);
    expect(await waitForFriendships(jonas, ({ length }) => length > 0)).toMatchObject([
      { friendId: sam.account.id, displayName: 'Sam', status: 'incoming', sharedMembers: null },
    ]);
  });

  describe('a declined request', () => {
    beforeEach(async () => {
      await sam.friends.sendRequest(jonas.friendCode);
      await waitForFriendships(jonas, ({ length }) => length > 0);
      await jonas.friends.respondToRequest(sam.account.id, 'declined');
    });

    it('stays with its sender until they dismiss it', async () => {
      await waitForFriendships(sam, ([request]) => request?.status === 'declined');

      await callFunction(sam, 'removeFriend', { friendId: jonas.account.id });

      expect(await waitForFriendships(sam, ([request]) => request?.status !== 'declined')).toEqual(
        [],
      );
    });

    it('leaves the addressee’s list', async () => {
      expect(
        await waitForFriendships(jonas, ([request]) => request?.status !== 'incoming'),
      ).toEqual([]);
    });
  });

  it('does not report an uncaught function error as a lost connection', async () => {
    await mergeDocument(`accounts/${sam.account.id}/rateLimits/friendRequests`, { sentAt: 1 });

    await expect(sam.friends.sendRequest(jonas.friendCode)).rejects.toMatchObject({
      code: 'functions/internal',
    });
  });

  it('erases cached members that the rules deny, and stays live', async () => {
    await waitForConnection(sam, 'live');
    const cache = createFriendCache(sam.database);
    await cache.saveFriendships([{ ...JONAS, friendId: jonas.account.id }]);
    await cache.saveSharedMembers(jonas.account.id, [createSharedMember('Jonas', 88.2)]);

    // The query returns this friendship, but the rules do not find it under this id.
    await mergeDocument(`friendships/${sam.account.id}`, {
      requesterId: sam.account.id,
      addresseeId: jonas.account.id,
      requesterName: 'Sam',
      addresseeName: 'Jonas',
      status: 'accepted',
    });
    await waitForFriendships(sam, ([friend]) => friend?.sharedMembers?.length === 0);

    expect(sam.friends.getState().connection).toBe('live');
  });
});

describe('between friends', () => {
  beforeEach(async () => {
    await sam.friends.sendRequest(jonas.friendCode);
    await jonas.friends.respondToRequest(sam.account.id, 'accepted');
    await waitForFriendships(sam, ([friend]) => Boolean(friend?.sharedMembers));
  });

  async function uploadReading(weightKg: number): Promise<void> {
    await addManualReading(jonas, jonas.member, { weightKg });
    await jonas.sync.synchronize();
  }

  function waitForCachedWeight(): Promise<number> {
    return waitForData(sam.database, async (db) => {
      const friend = await findFriend(db, jonas.account.id);
      return friend?.sharedMembers?.[0]?.latestReading?.weightKg;
    });
  }

  it('caches only the shared member, without sex or birth date', async () => {
    expect((await readCachedJonas())?.sharedMembers).toEqual([
      { id: jonas.member.id, name: 'Jonas', colour: 'blue', latestReading: null, dailyWeights: [] },
    ]);
  });

  it('erases a member who is no longer shared', async () => {
    await jonas.members.editMember(jonas.member.id, { sharedWithFriends: false });

    await waitForFriendships(sam, ([friend]) => friend?.sharedMembers?.length !== 1);

    expect(await readCachedJonas()).toMatchObject({ sharedMembers: [] });
  });

  it('erases a friend who ended the friendship, without an offline status', async () => {
    const connections = new Set<FriendConnection>();
    sam.friends.subscribe(({ connection }) => connections.add(connection));

    await jonas.friends.removeFriend(sam.account.id);
    await waitForFriendships(sam, ({ length }) => length === 0);

    expect(connections).not.toContain('offline');
  });

  it('follows a changed display name', async () => {
    await jonas.friends.changeDisplayName('Jo');

    await waitForFriendships(sam, ([friend]) => friend?.displayName !== 'Jonas');

    expect(await readCachedJonas()).toMatchObject({ displayName: 'Jo' });
  });

  it('keeps the cached copy when Firestore answers from its empty cache', async () => {
    const expected = await readCachedJonas();
    // The sync service would enable Firestore's network on reconnect.
    await sam.sync.stop();
    sam.network.setState({ isOnline: false });
    await disableNetwork(sam.firebase.firestore);

    sam.network.setState({ isOnline: true });
    // Firestore answers in order, so the service's listeners get their snapshots before this query.
    await getDocs(collection(sam.firebase.firestore, 'friendships'));
    await sam.friends.stop();

    expect(await readCachedJonas()).toEqual(expected);
  });

  it('catches up when the connection returns', async () => {
    sam.network.setState({ isOnline: false });
    await uploadReading(88.2);

    sam.network.setState({ isOnline: true });
    await waitForConnection(sam, 'live');

    expect(await waitForCachedWeight()).toBe(88.2);
  });

  it('retries after a failed cache write', async () => {
    sam.sqlite.onStatement = (sql) => {
      if (sql.startsWith('update "friendships"')) throw new Error('database or disk is full');
    };
    await Promise.all([waitForConnection(sam, 'failed'), uploadReading(88.2)]);

    sam.sqlite.onStatement = undefined;

    expect(await waitForCachedWeight()).toBe(88.2);
  });

  it('skips an invalid summary and keeps the others', async () => {
    await mergeDocument(`accounts/${jonas.account.id}/memberSummaries/invalid`, { name: ' ' });

    await uploadReading(88.2);

    expect(await waitForCachedWeight()).toBe(88.2);
  });

  it('drops a latest reading whose time is out of range', async () => {
    await uploadReading(88.2);
    await waitForCachedWeight();

    await mergeDocument(`accounts/${jonas.account.id}/memberSummaries/${jonas.member.id}`, {
      name: 'Jo',
      latestReading: { takenAt: 1e16 },
    });

    expect(
      await waitForFriendships(sam, ([friend]) => friend.sharedMembers[0].name === 'Jo'),
    ).toMatchObject([{ sharedMembers: [{ latestReading: null }] }]);
  });

  it('downloads a limited number of one friend’s summaries', async () => {
    sam.network.setState({ isOnline: false });
    for (let index = 0; index <= MAX_SHARED_MEMBER_COUNT; index++) {
      await mergeDocument(`accounts/${jonas.account.id}/memberSummaries/${index}`, {
        name: 'Elin',
      });
    }

    sam.network.setState({ isOnline: true });

    const [friend] = await waitForFriendships(
      sam,
      ([{ sharedMembers }]) => sharedMembers.length > 1,
    );
    expect(friend.sharedMembers).toHaveLength(MAX_SHARED_MEMBER_COUNT);
  });

  it('answers a search for the friend’s code with alreadyFriends', async () => {
    await expect(sam.friends.lookUpCode(jonas.friendCode)).rejects.toMatchObject({
      failure: 'alreadyFriends',
    });
  });

  it('leaves nothing on the phone after clear', async () => {
    await sam.friends.clear();

    expect(await sam.database.read(listFriendships)).toEqual([]);
    expect(await sam.database.read(findFriendProfile)).toBeNull();
  });
});

describe('the members that the server shares', () => {
  function waitForSharedNames(expectedCount: number): Promise<string[]> {
    return waitForData(sam.database, async (db) => {
      const members = await listServerSharedMembers(db);
      return members.length === expectedCount && members.map(({ name }) => name);
    });
  }

  beforeEach(() => waitForSharedNames(1));

  it('include one that another phone shared, before a sync pass', async () => {
    await mergeDocument(`accounts/${sam.account.id}/members/other`, {
      name: 'Maya',
      sharedWithFriends: true,
    });

    expect(await waitForSharedNames(2)).toEqual(['Sam', 'Maya']);
  });

  it('include an unshared member until that change is uploaded', async () => {
    sam.network.setState({ isOnline: false });
    await sam.members.editMember(sam.member.id, { sharedWithFriends: false });
    expect(await sam.database.read(listServerSharedMembers)).toHaveLength(1);

    sam.network.setState({ isOnline: true });
    expect(await waitForSharedNames(0)).toEqual([]);
  });
});
