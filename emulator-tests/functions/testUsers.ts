import { httpsCallable } from 'firebase/functions';

import type { FriendProfile, RequestResponse } from '@/domain/friends/friendship';
import type { FirebaseClients } from '@/platform/firebase';
import { createSignedInPhone } from '@testing/signedInPhone';

export interface TestUser {
  id: string;
  email: string;
  friendCode: string;
  firebase: FirebaseClients;
}

export async function callFunction<Output>(
  { firebase }: Pick<TestUser, 'firebase'>,
  name: string,
  input: unknown = {},
): Promise<Output> {
  return (await httpsCallable<unknown, Output>(firebase.functions, name)(input)).data;
}

/** Returns a new signed-in user with an account. Pass `closePhones` to `afterEach`. */
export async function createUser(): Promise<TestUser> {
  const phone = await createSignedInPhone();
  const { friendCode } = await callFunction<FriendProfile>(phone, 'createAccount');
  return { ...phone.account, friendCode, firebase: phone.firebase };
}

export function createUserPair(): Promise<[TestUser, TestUser]> {
  return Promise.all([createUser(), createUser()]);
}

export function getFriendshipPath(user: TestUser, otherUser: TestUser): string {
  return `friendships/${[user.id, otherUser.id].sort().join('_')}`;
}

export function sendRequest(
  requester: TestUser,
  { friendCode }: Pick<TestUser, 'friendCode'>,
): Promise<void> {
  return callFunction(requester, 'sendFriendRequest', { friendCode });
}

export function respondToRequest(
  addressee: TestUser,
  requester: TestUser,
  status: RequestResponse,
): Promise<void> {
  return callFunction(addressee, 'respondFriendRequest', { requesterId: requester.id, status });
}

export function removeFriend(user: TestUser, friend: TestUser): Promise<void> {
  return callFunction(user, 'removeFriend', { friendId: friend.id });
}

export function removeRequest(requester: TestUser, addressee: TestUser): Promise<void> {
  return callFunction(requester, 'removeFriend', { friendId: addressee.id, isRequestOnly: true });
}
