import { listFriendships } from '@/db/friendQueries';
import { friendships } from '@/db/schema/friends';
import { findPrimaryMember } from '@/domain/friends/friendship';
import { createSharedMember, JONAS, OWN_PROFILE } from '@testing/friendFixtures';
import { createTestContext, type TestContext } from '@testing/testContext';

import { createFriendCache, type FriendCache } from './friendCache';

const SHARED_MEMBERS = [createSharedMember('Jonas', 88.2)];

let context: TestContext;
let cache: FriendCache;

beforeEach(async () => {
  context = await createTestContext();
  cache = createFriendCache(context.database);
  await cache.saveProfile(OWN_PROFILE);
  await cache.saveFriendships([JONAS]);
  await cache.saveSharedMembers(JONAS.friendId, SHARED_MEMBERS);
});

it('commits nothing for unchanged data', async () => {
  const onCommit = jest.fn();
  context.database.subscribe(onCommit);

  await cache.saveProfile(OWN_PROFILE);
  await cache.saveFriendships([JONAS]);
  await cache.saveSharedMembers(JONAS.friendId, SHARED_MEMBERS);
  await cache.saveServerSharedMembers([]);
  await cache.eraseFriendship('stranger');

  expect(onCommit).not.toHaveBeenCalled();
});

it('commits a change with the origin local', async () => {
  const onCommit = jest.fn();
  context.database.subscribe(onCommit);

  await cache.saveSharedMembers(JONAS.friendId, []);

  expect(onCommit.mock.calls).toMatchObject([[{ origin: 'local' }]]);
});

it('keeps the shared members of a renamed friend', async () => {
  await cache.saveFriendships([{ ...JONAS, displayName: 'Jo' }]);

  expect(await context.database.read(listFriendships)).toEqual([
    { ...JONAS, displayName: 'Jo', sharedMembers: SHARED_MEMBERS, ownMemberId: 'Jonas' },
  ]);
});

it('erases the shared members when a new request has replaced the friendship', async () => {
  await cache.saveFriendships([{ ...JONAS, status: 'incoming' }]);

  expect(await context.database.read(listFriendships)).toMatchObject([{ sharedMembers: null }]);
});

it('ignores shared members that arrive after a removal', async () => {
  await Promise.all([
    cache.saveFriendships([]),
    cache.saveSharedMembers(JONAS.friendId, [createSharedMember('Jonas', 88)]),
  ]);

  expect(await context.database.read(listFriendships)).toEqual([]);
});

it('bounds a summary that an earlier release cached', async () => {
  const [member] = SHARED_MEMBERS;
  const sharedMembers = [{ ...member, latestReading: { ...member.latestReading, takenAt: 1e16 } }];

  await context.database.write('local', (db) => db.update(friendships).set({ sharedMembers }));

  expect(await context.database.read(listFriendships)).toMatchObject([
    { sharedMembers: [{ latestReading: null }] },
  ]);
});

describe('the member in a friend’s row', () => {
  const ELIN = createSharedMember('Elin', 65.4);

  async function readPrimaryMemberId() {
    const [friend] = await context.database.read(listFriendships);
    return findPrimaryMember(friend).id;
  }

  beforeEach(() => cache.saveSharedMembers(JONAS.friendId, [ELIN, ...SHARED_MEMBERS]));

  it.each(['Jo', 'Elin'])('stays after the friend is renamed to %s', async (displayName) => {
    await cache.saveFriendships([{ ...JONAS, displayName }]);

    expect(await readPrimaryMemberId()).toBe('Jonas');
  });

  it('stays after that member is renamed', async () => {
    await cache.saveSharedMembers(JONAS.friendId, [ELIN, { ...SHARED_MEMBERS[0], name: 'Dad' }]);

    expect(await readPrimaryMemberId()).toBe('Jonas');
  });
});
