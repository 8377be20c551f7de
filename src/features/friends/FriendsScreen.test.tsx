import { act, fireEvent, screen } from '@testing-library/react-native';

import { listMembers } from '@/db/memberQueries';
import { createFriendCache, type FriendCache } from '@/services/friends/friendCache';
import { FriendError } from '@/services/friends/friendErrors';
import { createSharedMember, JONAS, OWN_PROFILE } from '@testing/friendFixtures';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext, type TestContext } from '@testing/testContext';

import { FriendsScreen } from './FriendsScreen';

let context: TestContext;
let cache: FriendCache;

beforeEach(async () => {
  context = await createTestContext();
  cache = createFriendCache(context.database);
  await addMember(context, { name: 'Sam', sharedWithFriends: true });
  await addMember(context, { name: 'Maya' });
  await cache.saveProfile(OWN_PROFILE);
});

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function searchCode(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Friend’s code'), text);
  await pressButton('Find');
}

it('asks for a connection when nothing is cached', async () => {
  await cache.saveProfile(null);
  await renderScreen(context, FriendsScreen);

  expect(await screen.findByText(/^Connect to the internet/)).toBeOnTheScreen();
});

it('shares the account’s code', async () => {
  await renderScreen(context, FriendsScreen);

  await pressButton('Share code');

  expect(context.systemActions.store.getState().lastAction).toContain('K7QM 4XHD');
});

describe('display name', () => {
  async function changeName(text: string): Promise<void> {
    await pressButton('Change name');
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    await pressButton('Save');
  }

  it('saves the trimmed name', async () => {
    const { friends } = (await renderScreen(context, FriendsScreen)).services;
    const changeDisplayName = jest.spyOn(friends, 'changeDisplayName').mockResolvedValue();

    await changeName(' Samuel ');

    expect(await screen.findByText('Name saved')).toBeOnTheScreen();
    expect(changeDisplayName).toHaveBeenCalledWith('Samuel');
  });

  it('rejects a blank name', async () => {
    await renderScreen(context, FriendsScreen);

    await changeName(' ');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function renderWithSearchResult() {
    const { friends } = (await renderScreen(context, FriendsScreen)).services;
    const profile = { friendCode: 'ABCD2345', displayName: 'Jonas' };
    jest.spyOn(friends, 'lookUpCode').mockResolvedValue(profile);
    return friends;
  }

  it('accepts a corrected code after an incomplete one', async () => {
    await renderWithSearchResult();
    await searchCode('ABCD');
    await screen.findByText('A code has 8 letters and digits');

    await searchCode('abcd 2345');

    expect(await screen.findByText('Jonas')).toBeOnTheScreen();
  });

  it('names the shared members before sending', async () => {
    await renderWithSearchResult();

    await searchCode('ABCD2345');

    expect(await screen.findByText(/they’ll see Sam’s readings,/)).toBeOnTheScreen();
  });

  it('shows the reason of a refusal', async () => {
    const friends = await renderWithSearchResult();
    jest.spyOn(friends, 'sendRequest').mockRejectedValue(new FriendError('alreadyFriends'));

    await searchCode('ABCD2345');
    await pressButton('Send request');

    expect(await screen.findByText('You’re already friends')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('names the shared members on an incoming request', async () => {
    await cache.saveFriendships([{ ...JONAS, status: 'incoming' }]);
    await renderScreen(context, FriendsScreen);

    expect(await screen.findByText('Would see Sam’s readings')).toBeOnTheScreen();
  });

  it.each([
    ['Accept Jonas', 'Your friends'],
    ['Decline Jonas', 'No friends yet'],
  ])('%s leads to "%s"', async (buttonName, expected) => {
    await cache.saveFriendships([{ ...JONAS, status: 'incoming' }]);
    const { friends } = (await renderScreen(context, FriendsScreen)).services;
    jest
      .spyOn(friends, 'respondToRequest')
      .mockImplementation((_id, status) =>
        cache.saveFriendships(status === 'accepted' ? [JONAS] : []),
      );

    await pressButton(buttonName);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows a declined request until it is dismissed', async () => {
    await cache.saveFriendships([{ ...JONAS, status: 'declined' }]);
    const { friends } = (await renderScreen(context, FriendsScreen)).services;
    jest.spyOn(friends, 'removeRequest').mockImplementation(cache.eraseFriendship);
    await screen.findByText('Declined your request');

    await pressButton('Dismiss request to Jonas');

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });

  it('explains why a request cannot be withdrawn offline', async () => {
    await cache.saveFriendships([{ ...JONAS, status: 'outgoing' }]);
    await renderScreen(context, FriendsScreen);

    await pressButton('Withdraw request to Jonas');

    expect(await screen.findByText(/^Can’t connect/)).toBeOnTheScreen();
  });
});

describe('friend list', () => {
  beforeEach(() => cache.saveFriendships([JONAS]));

  it('labels the cached copy Offline', async () => {
    await cache.saveSharedMembers('jonas', [createSharedMember('Jonas', 88.2)]);
    await renderScreen(context, FriendsScreen);

    expect(await screen.findByRole('button', { name: /^Jonas, 88.2 kg, Today/ })).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('names the member when the weight is not the friend’s own', async () => {
    await cache.saveSharedMembers('jonas', [createSharedMember('Elin', 65.4)]);
    await renderScreen(context, FriendsScreen);

    expect(await screen.findByText(/^Elin · Today/)).toBeOnTheScreen();
  });

  it('comes before the account’s own code', async () => {
    await renderScreen(context, FriendsScreen);

    const [firstText] = await screen.findAllByText(/^(Jonas|Your friend code)$/);

    expect(firstText).toHaveTextContent('Jonas');
  });

  it('names a member that the server still shares', async () => {
    const [, maya] = await context.database.read(listMembers);
    await cache.saveServerSharedMembers([{ id: maya.id, name: maya.name }]);
    await renderScreen(context, FriendsScreen);

    expect(await screen.findByText(/^Your friends see Sam’s and Maya’s/)).toBeOnTheScreen();
  });

  it('opens Friend detail', async () => {
    const { openedRoutes } = await renderScreen(context, FriendsScreen);

    await pressButton(/^Jonas/);

    expect(openedRoutes).toMatchObject([{ name: 'FriendDetail', params: { friendId: 'jonas' } }]);
  });
});
