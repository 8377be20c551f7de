import { subDays } from 'date-fns';

import { findFriendFailure } from '@/services/friends/friendErrors';
import { closePhones } from '@testing/signedInPhone';

import { mergeDocument, readDocument } from './serverData';
import {
  createUserPair,
  getFriendshipPath,
  removeFriend,
  removeRequest,
  respondToRequest,
  sendRequest,
  type TestUser,
} from './testUsers';

let sam: TestUser;
let jonas: TestUser;

beforeEach(async () => {
  [sam, jonas] = await createUserPair();
});
afterEach(closePhones);

function readFriendship() {
  return readDocument(getFriendshipPath(sam, jonas));
}

/** Returns the failure that the app would show for `call`. */
function getOutcome(call: Promise<void>) {
  return call.then(() => 'succeeded', findFriendFailure);
}

describe('without a friendship', () => {
  it('creates a pending request', async () => {
    await sendRequest(sam, jonas);

    expect(await readFriendship()).toMatchObject({
      requesterId: sam.id,
      addresseeId: jonas.id,
      status: 'pending',
    });
  });

  it('ignores case and spaces in the code', async () => {
    await sendRequest(sam, { friendCode: [...jonas.friendCode.toLowerCase()].join(' ') });

    expect(await readFriendship()).toMatchObject({ status: 'pending' });
  });

  it('refuses the caller’s own code', async () => {
    expect(await getOutcome(sendRequest(sam, sam))).toBe('ownCode');
  });

  it('refuses an unknown code', async () => {
    expect(await getOutcome(sendRequest(sam, { friendCode: 'ZZZZZZZZ' }))).toBe('codeNotFound');
  });

  it('refuses a response', async () => {
    expect(await getOutcome(respondToRequest(jonas, sam, 'accepted'))).toBe('requestNotFound');
  });

  it('treats a removal as done', async () => {
    expect(await getOutcome(removeFriend(sam, jonas))).toBe('succeeded');
  });

  it('stores one of two concurrent requests', async () => {
    const calls = [sendRequest(sam, jonas), sendRequest(sam, jonas)];

    const outcomes = await Promise.all(calls.map(getOutcome));

    expect(outcomes.sort()).toEqual(['requestAlreadySent', 'succeeded']);
  });

  it('stores one of two crossed requests', async () => {
    const calls = [sendRequest(sam, jonas), sendRequest(jonas, sam)];

    const outcomes = await Promise.all(calls.map(getOutcome));

    expect(outcomes.sort()).toEqual(['requestAlreadyReceived', 'succeeded']);
  });

  it('refuses the 21st request of a day, although the 20th was withdrawn', async () => {
    const sentAt = Array(19).fill(new Date());
    await mergeDocument(`accounts/${sam.id}/rateLimits/friendRequests`, { sentAt });
    await sendRequest(sam, jonas);
    await removeRequest(sam, jonas);

    expect(await getOutcome(sendRequest(sam, jonas))).toBe('tooManyRequests');
  });
});

describe('with a pending request', () => {
  beforeEach(() => sendRequest(sam, jonas));

  it('refuses a duplicate', async () => {
    expect(await getOutcome(sendRequest(sam, jonas))).toBe('requestAlreadySent');
  });

  it.each(['accepted', 'declined'] as const)('stores the response %s', async (status) => {
    await respondToRequest(jonas, sam, status);

    expect(await readFriendship()).toMatchObject({ status });
  });

  it('refuses a response from the requester', async () => {
    expect(await getOutcome(respondToRequest(sam, jonas, 'accepted'))).toBe('requestNotFound');
  });

  it('lets the requester withdraw it', async () => {
    await removeRequest(sam, jonas);

    expect(await readFriendship()).toBeUndefined();
  });

  it('lets release 1.0 withdraw it without isRequestOnly', async () => {
    await removeFriend(sam, jonas);

    expect(await readFriendship()).toBeUndefined();
  });
});

describe('with an accepted request', () => {
  beforeEach(async () => {
    await sendRequest(sam, jonas);
    await respondToRequest(jonas, sam, 'accepted');
  });

  it('refuses another request', async () => {
    expect(await getOutcome(sendRequest(jonas, sam))).toBe('alreadyFriends');
  });

  it('allows the same response again', async () => {
    expect(await getOutcome(respondToRequest(jonas, sam, 'accepted'))).toBe('succeeded');
  });

  it('lets the requester end the friendship', async () => {
    await removeFriend(sam, jonas);

    expect(await readFriendship()).toBeUndefined();
  });

  it('lets the addressee end the friendship', async () => {
    await removeFriend(jonas, sam);

    expect(await readFriendship()).toBeUndefined();
  });
});

describe('with a declined request', () => {
  beforeEach(async () => {
    await sendRequest(sam, jonas);
    await respondToRequest(jonas, sam, 'declined');
  });

  it('refuses to accept it afterwards', async () => {
    expect(await getOutcome(respondToRequest(jonas, sam, 'accepted'))).toBe('requestNotFound');
  });

  it('keeps the cooldown when the requester dismisses it', async () => {
    await removeRequest(sam, jonas);

    expect(await getOutcome(sendRequest(sam, jonas))).toBe('recentlyDeclined');
  });

  it('allows a new request after seven days', async () => {
    await mergeDocument(getFriendshipPath(sam, jonas), { respondedAt: subDays(new Date(), 8) });

    await sendRequest(sam, jonas);

    expect(await readFriendship()).toMatchObject({ status: 'pending', respondedAt: null });
  });
});
