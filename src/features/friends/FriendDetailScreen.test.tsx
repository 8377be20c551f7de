import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SharedMember } from '@/domain/friends/friendship';
import { createFriendCache } from '@/services/friends/friendCache';
import { createSharedMember, JONAS } from '@testing/friendFixtures';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { FriendDetailScreen } from './FriendDetailScreen';

async function renderFriend(sharedMembers: SharedMember[] | null) {
  const context = await createTestContext();
  const cache = createFriendCache(context.database);
  await addMember(context);
  await cache.saveFriendships([JONAS]);
  if (sharedMembers) await cache.saveSharedMembers('jonas', sharedMembers);
  const rendered = await renderScreen(context, FriendDetailScreen, { friendId: 'jonas' });
  await screen.findByRole('button', { name: 'Remove friend' });
  return { ...rendered, cache };
}

function confirmRemoval(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Remove friend' }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
}

it('shows the latest reading as 11 read-only tiles', async () => {
  await renderFriend([createSharedMember('Jonas', 88.2)]);

  expect(screen.getAllByTestId('metric-tile')).toHaveLength(11);
  expect(screen.getByLabelText('Weight, 88.2 kg')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Weight, 88.2 kg' })).toBeNull();
});

it('gives no verdict, because the member may be a child', async () => {
  await renderFriend([createSharedMember('Jonas', 88.2)]);

  expect(screen.getByLabelText('BMI, 25.5')).toBeOnTheScreen();
  expect(screen.queryByText(/\b(overweight|normal|high|low|range|percentile)\b/i)).toBeNull();
});

it('labels the cached copy Offline', async () => {
  await renderFriend([createSharedMember('Jonas', 88.2)]);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('switches to another shared member', async () => {
  await renderFriend([createSharedMember('Elin', 65.4), createSharedMember('Jonas', 88.2)]);

  fireEvent.press(screen.getByRole('button', { name: 'Member: Jonas' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Elin' }));

  expect(await screen.findByLabelText('Weight, 65.4 kg')).toBeOnTheScreen();
});

it.each([
  ['Nothing shared yet', []],
  ['No readings yet', [createSharedMember('Jonas', null)]],
  ['Connect to the internet to see what Jonas shares.', null],
])('shows the empty state "%s"', async (text, sharedMembers) => {
  await renderFriend(sharedMembers);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows neither readings nor Offline after the friendship ends', async () => {
  const { cache } = await renderFriend([createSharedMember('Jonas', 88.2)]);

  await act(() => cache.saveFriendships([]));

  expect(await screen.findByText('No longer friends')).toBeOnTheScreen();
  expect(screen.queryByTestId('metric-tile')).toBeNull();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('closes after a removal', async () => {
  const { cache, services, isClosed } = await renderFriend([]);
  jest.spyOn(services.friends, 'removeFriend').mockImplementation(cache.eraseFriendship);

  confirmRemoval();

  await waitFor(() => expect(isClosed()).toBe(true));
});

it('stays open and explains a removal that fails offline', async () => {
  const { isClosed } = await renderFriend([]);

  confirmRemoval();

  expect(await screen.findByText(/^Can’t connect/)).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});
