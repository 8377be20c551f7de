import { listFriendships } from '@/db/friendQueries';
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
    { ...JONAS, displayName: 'Jo', sharedMembers: SHARED_MEMBERS },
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
