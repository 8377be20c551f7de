import { collection, doc, onSnapshot, updateDoc } from 'firebase/firestore';

import type { FriendProfile } from '@/domain/friends/friendship';
import { signIn } from '@/services/auth/authentication';
import { closePhones, createSignedInPhone, TEST_PASSWORD } from '@testing/signedInPhone';

import { countDocuments, mergeDocument, readDocument } from './serverData';
import {
  callFunction,
  createUser,
  createUserPair,
  getFriendshipPath,
  sendRequest,
  type TestUser,
} from './testUsers';
import { MEMBER_DOCUMENT, READING_DOCUMENT, SUMMARY_DOCUMENT } from '../rules/fixtures';

afterEach(closePhones);

/** Returns the path of the member's document. */
async function addMemberWithReading(user: TestUser, memberId: string): Promise<string> {
  const memberPath = `accounts/${user.id}/members/${memberId}`;
  await mergeDocument(`${memberPath}/readings/first`, READING_DOCUMENT);
  await mergeDocument(memberPath, MEMBER_DOCUMENT);
  return memberPath;
}

describe('createAccount', () => {
  it('stores the e-mail address and a friend code', async () => {
    const user = await createUser();

    expect(await readDocument(`accounts/${user.id}`)).toEqual({
      email: user.email,
      friendCode: user.friendCode,
      displayName: '',
      createdAt: expect.anything(),
    });
  });

  it('publishes only the display name under the code', async () => {
    const user = await createUser();

    expect(await readDocument(`friendCodes/${user.friendCode}`)).toEqual({ displayName: '' });
  });

  it('returns the existing code and name to a repeated call', async () => {
    const user = await createUser();
    await mergeDocument(`accounts/${user.id}`, { displayName: 'Sam' });

    const profile = await callFunction(user, 'createAccount');

    expect(profile).toEqual({ friendCode: user.friendCode, displayName: 'Sam' });
  });

  it('gives concurrent first calls the same code', async () => {
    const phone = await createSignedInPhone();

    const [first, second] = await Promise.all([
      callFunction<FriendProfile>(phone, 'createAccount'),
      callFunction<FriendProfile>(phone, 'createAccount'),
    ]);

    expect(first.friendCode).toBe(second.friendCode);
  });
});

describe('deleteAccount', () => {
  it('removes the account, its code, members, readings and summaries', async () => {
    const user = await createUser();
    const memberPath = await addMemberWithReading(user, 'sam');
    const summaryPath = `accounts/${user.id}/memberSummaries/sam`;
    await mergeDocument(summaryPath, SUMMARY_DOCUMENT);

    await callFunction(user, 'deleteAccount');

    expect(await readDocument(`accounts/${user.id}`)).toBeUndefined();
    expect(await readDocument(`friendCodes/${user.friendCode}`)).toBeUndefined();
    expect(await readDocument(memberPath)).toBeUndefined();
    expect(await readDocument(summaryPath)).toBeUndefined();
    expect(await countDocuments(`${memberPath}/readings`)).toBe(0);
  });

  it('removes sent and received friendships', async () => {
    const user = await createUser();
    const [addressee, requester] = await createUserPair();
    await sendRequest(user, addressee);
    await sendRequest(requester, user);

    await callFunction(user, 'deleteAccount');

    expect(await readDocument(getFriendshipPath(user, addressee))).toBeUndefined();
    expect(await readDocument(getFriendshipPath(user, requester))).toBeUndefined();
  });

  it('removes the Auth user', async () => {
    const user = await createUser();

    await callFunction(user, 'deleteAccount');

    await expect(
      signIn(user.firebase.auth, { email: user.email, password: TEST_PASSWORD }),
    ).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('keeps an unexpired token from creating the account again', async () => {
    const user = await createUser();

    await callFunction(user, 'deleteAccount');

    await expect(callFunction(user, 'createAccount')).rejects.toThrow('has been deleted');
  });

  it('succeeds when it is repeated after a lost response', async () => {
    const user = await createUser();

    await callFunction(user, 'deleteAccount');

    await expect(callFunction(user, 'deleteAccount')).resolves.toBeNull();
  });
});

describe('purgeMemberReadings', () => {
  function waitUntilEmpty({ firebase }: TestUser, path: string): Promise<void> {
    return new Promise((resolve, reject) => {
      onSnapshot(collection(firebase.firestore, path), ({ empty }) => empty && resolve(), reject);
    });
  }

  it('removes the readings of the deleted member only', async () => {
    const user = await createUser();
    const keptPath = await addMemberWithReading(user, 'sam');
    const deletedPath = await addMemberWithReading(user, 'maya');

    await mergeDocument(deletedPath, { deleted: true });
    await waitUntilEmpty(user, `${deletedPath}/readings`);

    expect(await countDocuments(`${keptPath}/readings`)).toBe(1);
    expect(await readDocument(deletedPath)).toMatchObject({ deleted: true });
  });
});

describe('copyDisplayName', () => {
  /** Resolves when the friend code has the new name. */
  async function renameUser(user: TestUser, displayName: string): Promise<void> {
    const { firestore } = user.firebase;
    await updateDoc(doc(firestore, 'accounts', user.id), { displayName });
    await new Promise<void>((resolve, reject) => {
      onSnapshot(
        doc(firestore, 'friendCodes', user.friendCode),
        (snapshot) => snapshot.get('displayName') === displayName && resolve(),
        reject,
      );
    });
  }

  it('copies each name to its code and to its side of a friendship', async () => {
    const [sam, jonas] = await createUserPair();
    await sendRequest(sam, jonas);

    await renameUser(sam, 'Sam');
    await renameUser(jonas, 'Jonas');

    expect(await readDocument(getFriendshipPath(sam, jonas))).toMatchObject({
      requesterName: 'Sam',
      addresseeName: 'Jonas',
    });
  });
});
