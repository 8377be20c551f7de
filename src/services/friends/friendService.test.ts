import { createTestContext, type TestContext } from '@testing/testContext';

import { CONNECTION_TIMEOUT_MS, createFriendService, type FriendService } from './friendService';

let context: TestContext;
let friends: FriendService;

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers();
  friends = createFriendService(context);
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
