import { doc, getDocFromServer, updateDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import { findFriendProfile } from '@/db/friendQueries';
import { friendCodeSchema } from '@/domain/friends/friendCode';
import type { FriendProfile, RequestResponse } from '@/domain/friends/friendship';

import type { Dependencies } from '../accountContext';
import type { FriendCache } from './friendCache';
import { parseFriendCodeEntry } from './friendDocuments';
import { findFriendFailure, FriendError } from './friendErrors';

const REQUEST_TIMEOUT_MS = 30_000;

/** Each action needs the server. A refusal or a connection failure rejects with `FriendError`. */
export interface FriendActions {
  /**
   * Returns the owner of the code in `codeText`, which may have spaces and lower case. Rejects if
   * a request to them would be refused, as for an existing friend.
   */
  lookUpCode(codeText: string): Promise<FriendProfile>;
  sendRequest(friendCode: string): Promise<void>;
  respondToRequest(requesterId: string, status: RequestResponse): Promise<void>;
  /** Withdraws the request to `addresseeId`, or dismisses a declined one. It never ends a friendship. */
  removeRequest(addresseeId: string): Promise<void>;
  removeFriend(friendId: string): Promise<void>;
  changeDisplayName(displayName: string): Promise<void>;
}

export function createFriendActions(
  {
    account,
    database,
    firebase,
    network,
  }: Dependencies<'account' | 'database' | 'firebase' | 'network'>,
  cache: FriendCache,
): FriendActions {
  async function runRequest<Result>(startRequest: () => Promise<Result>): Promise<Result> {
    if (!network.getState().isOnline) throw new FriendError('unreachable');
    try {
      return await pTimeout(startRequest(), REQUEST_TIMEOUT_MS);
    } catch (error) {
      const failure = findFriendFailure(error);
      throw failure ? new FriendError(failure) : error;
    }
  }

  async function callFunction(name: string, input: object): Promise<void> {
    await runRequest(() => httpsCallable(firebase.functions, name)(input));
  }

  return {
    async lookUpCode(codeText) {
      const friendCode = friendCodeSchema.parse(codeText);
      const ownProfile = await database.read(findFriendProfile);
      if (friendCode === ownProfile?.friendCode) throw new FriendError('ownCode');
      const reference = doc(firebase.firestore, 'friendCodes', friendCode);
      const profile = parseFriendCodeEntry(await runRequest(() => getDocFromServer(reference)));
      if (!profile) throw new FriendError('codeNotFound');
      await callFunction('checkFriendRequest', { friendCode });
      return profile;
    },
    sendRequest: (friendCode) => callFunction('sendFriendRequest', { friendCode }),
    respondToRequest: (requesterId, status) =>
      callFunction('respondFriendRequest', { requesterId, status }),
    async removeRequest(addresseeId) {
      await callFunction('removeFriend', { friendId: addresseeId, isRequestOnly: true });
      await cache.eraseFriendship(addresseeId);
    },
    async removeFriend(friendId) {
      await callFunction('removeFriend', { friendId });
      await cache.eraseFriendship(friendId);
    },
    changeDisplayName: (displayName) =>
      runRequest(() => updateDoc(doc(firebase.firestore, 'accounts', account.id), { displayName })),
  };
}
