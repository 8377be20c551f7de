import { createTestContext, type TestContext } from '@testing/testContext';

import {
  CONNECTION_TIMEOUT_MS,
  createFriendService,
  type FriendService,
  STABLE_CONNECTION_MS,
} from './friendService';

let context: TestContext;
let friends: FriendService;
/** The callbacks that the service gave to its latest listeners. */
let listeners;

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers();
  friends = createFriendService(context, (options) => {
    listeners = options;
    return () => undefined;
  });
  await friends.start();
});

afterEach(async () => {
  await friends.stop();
  jest.useRealTimers();
});

it('reports offline as soon as the network is lost', () => {
  context.network.setState({ isOnline: false });

  expect(friends.getState().connection).toBe('offline');
});

it('reports offline when the server has not answered within the timeout', () => {
  jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS - 1);
  expect(friends.getState().connection).toBe('connecting');

  jest.advanceTimersByTime(1);
  expect(friends.getState().connection).toBe('offline');
});

it('rejects an action at once without a network', async () => {
  context.network.setState({ isOnline: false });

  await expect(friends.changeDisplayName('Samuel')).rejects.toMatchObject({
    failure: 'unreachable',
  });
});

describe('backoff', () => {
  function failAfter(liveDurationMs: number): void {
    listeners.onMetadata({ fromCache: false });
    jest.advanceTimersByTime(liveDurationMs);
    listeners.onError(new Error('database or disk is full'));
  }

  /** Runs the retry timer and returns its delay. */
  function advanceToRetry(): number {
    const startTime = jest.now();
    jest.advanceTimersToNextTimer();
    return jest.now() - startTime;
  }

  beforeEach(() => {
    context.firebase.auth.currentUser = { uid: context.account.id };
    friends.reconnect();
    failAfter(0);
    advanceToRetry();
  });

  it('grows while each connection fails at once', () => {
    failAfter(0);

    expect(advanceToRetry()).toBe(2000);
  });

  it('resets after a stable connection', () => {
    failAfter(STABLE_CONNECTION_MS);

    expect(advanceToRetry()).toBe(1000);
  });
});
