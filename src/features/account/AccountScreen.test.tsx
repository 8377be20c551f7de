import { fireEvent, screen } from '@testing-library/react-native';

import { createFriendCache } from '@/services/friends/friendCache';
import { JONAS } from '@testing/friendFixtures';
import { renderScreen } from '@testing/renderScreen';
import {
  addManualReading,
  addMember,
  createTestContext,
  type TestContext,
} from '@testing/testContext';

import { AccountScreen } from './AccountScreen';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderAccount() {
  const rendered = await renderScreen(context, AccountScreen);
  await screen.findByText(/^Offline/);
  return rendered;
}

it('describes a member’s age, height and sharing', async () => {
  await addMember(context, { sharedWithFriends: true });
  await renderAccount();
  expect(screen.getByText('39 · 178 cm · Shared with friends')).toBeOnTheScreen();
});

it('marks a member who hides their numbers, and shows no weight', async () => {
  await addManualReading(context, await addMember(context, { hidesNumbers: true }));
  await renderAccount();
  expect(screen.getByText('39 · 178 cm · Numbers hidden')).toBeOnTheScreen();
  expect(screen.queryByText(/76\.4/)).toBeNull();
});

it('opens a member for editing', async () => {
  const { id } = await addMember(context);
  const { openedRoutes } = await renderAccount();
  fireEvent.press(screen.getByLabelText('Edit Sam'));
  expect(openedRoutes).toMatchObject([{ name: 'MemberEdit', params: { memberId: id } }]);
});

it('expands a large household on request', async () => {
  for (const name of 'ABCDEFGH') await addMember(context, { name });
  await renderAccount();
  expect(screen.getAllByLabelText(/^Edit /)).toHaveLength(6);
  fireEvent.press(screen.getByText('Show all 8'));
  expect(screen.getAllByLabelText(/^Edit /)).toHaveLength(8);
});

it('counts the incoming friend requests', async () => {
  await addMember(context);
  await createFriendCache(context.database).saveFriendships([{ ...JONAS, status: 'incoming' }]);
  await renderAccount();
  expect(await screen.findByText('1 request')).toBeOnTheScreen();
});
