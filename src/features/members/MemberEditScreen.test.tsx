import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getMember } from '@/db/memberQueries';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { MemberEditScreen } from './MemberEditScreen';

let context, sam;
const renderEditor = () => renderScreen(context, MemberEditScreen, { memberId: sam.id });

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context, { sharedWithFriends: true });
});

it('offers no delete for the last member', async () => {
  await renderEditor();
  expect(screen.queryByRole('button', { name: 'Delete member' })).toBeNull();
});

it('states the name and the reading count before deleting', async () => {
  await addMember(context, { name: 'Maya' });
  await addScaleReading(context, sam);
  await addScaleReading(context, sam);
  await renderEditor();
  await userEvent.press(screen.getByRole('button', { name: 'Delete member' }));
  expect(await screen.findByText(/Sam and their 2 readings/)).toBeOnTheScreen();
});

it('keeps a change that arrived while the form was open', async () => {
  const { services, isClosed } = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Height'), '180');
  await act(() => services.members.editMember(sam.id, { sharedWithFriends: false }));
  await userEvent.press(screen.getByRole('button', { name: 'Save member' }));
  await waitFor(() => expect(isClosed()).toBe(true));
  expect(await context.database.read((db) => getMember(db, sam.id))).toMatchObject({
    heightCm: 180,
    sharedWithFriends: false,
  });
});

it('says so when the member is deleted elsewhere', async () => {
  await addMember(context, { name: 'Maya' });
  const { services } = await renderEditor();
  await act(() => services.members.deleteMember(sam.id));
  expect(await screen.findByText('This member is gone')).toBeOnTheScreen();
});
