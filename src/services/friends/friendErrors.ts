import { z } from 'zod/v3';

import { isConnectionError } from '../sync/syncErrors';

/** Apart from `unreachable`, the keys are the `details.reason` values of the friend functions. */
export const FRIEND_FAILURE_MESSAGES = {
  accountMissing: 'Your account is still being set up. Try again in a moment.',
  codeNotFound: 'No one has this code. Check it and try again.',
  ownCode: 'That’s your own code',
  alreadyFriends: 'You’re already friends',
  requestAlreadySent: 'You’ve already sent them a request',
  requestAlreadyReceived: 'They’ve already asked you. Accept their request instead.',
  recentlyDeclined: 'They declined your last request. You can ask again a week after that.',
  tooManyRequests: 'You’ve sent 20 requests in a day. Try again tomorrow.',
  requestNotFound: 'This request is no longer open',
  unreachable: 'Can’t connect. Check your connection and try again.',
};

export type FriendFailure = keyof typeof FRIEND_FAILURE_MESSAGES;

/** A failure that the user can understand and act on. */
export class FriendError extends Error {
  constructor(readonly failure: FriendFailure) {
    super(`The friend action failed with failure=${failure}`);
  }
}

const refusalSchema = z.object({
  details: z.object({
    reason: z.enum(Object.keys(FRIEND_FAILURE_MESSAGES) as [FriendFailure, ...FriendFailure[]]),
  }),
});

/** Returns null for an unexpected `error`. */
export function findFriendFailure(error: unknown): FriendFailure | null {
  if (isConnectionError(error)) return 'unreachable';
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}
