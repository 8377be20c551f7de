/** Sam's phone still shows a request that Jonas has answered since. */
import { createFriendActions, type FriendActions } from '@/services/friends/friendActions';
import { createFriendCache } from '@/services/friends/friendCache';
import { closePhones } from '@testing/signedInPhone';
import { createTestContext } from '@testing/testContext';

import { readDocument } from '../functions/serverData';
import {
  createUserPair,
  getFriendshipPath,
  respondToRequest,
  sendRequest,
  type TestUser,
} from '../functions/testUsers';

let sam: TestUser;
let jonas: TestUser;
let actions: FriendActions;

beforeEach(async () => {
  [sam, jonas] = await createUserPair();
  const phone = { ...(await createTestContext()), firebase: sam.firebase };
  actions = createFriendActions(phone, createFriendCache(phone.database));
  await sendRequest(sam, jonas);
});
afterEach(closePhones);

function readFriendship() {
  return readDocument(getFriendshipPath(sam, jonas));
}

it('does not end the friendship when an accepted request is withdrawn', async () => {
  await respondToRequest(jonas, sam, 'accepted');

  await expect(actions.removeRequest(jonas.id)).rejects.toThrow('alreadyFriends');

  expect(await readFriendship()).toMatchObject({ status: 'accepted' });
});

describe('dismissing a declined request after the addressee has sent their own', () => {
  beforeEach(async () => {
    await respondToRequest(jonas, sam, 'declined');
    await sendRequest(jonas, sam);
  });

  it('keeps their request', async () => {
    await expect(actions.removeRequest(jonas.id)).rejects.toThrow('requestAlreadyReceived');

    expect(await readFriendship()).toMatchObject({ status: 'pending' });
  });

  it('keeps the friendship if another phone has accepted it', async () => {
    await respondToRequest(sam, jonas, 'accepted');

    await expect(actions.removeRequest(jonas.id)).rejects.toThrow('alreadyFriends');

    expect(await readFriendship()).toMatchObject({ status: 'accepted' });
  });
});
