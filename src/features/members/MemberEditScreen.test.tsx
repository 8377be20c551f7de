import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getMember } from '@/db/memberQueries';
import { renderScreen } from '@testing/renderScreen';
import { startRestore } from '@testing/startRestore';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { MemberEditScreen } from './MemberEditScreen';

let context, sam;
const renderEditor = () => renderScreen(context, MemberEditScreen, { memberId: sam.id });
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const loadSam = () => context.database.read((db) => getMember(db, sam.id));

async function saveMember(isClosed) {
  await pressButton('Save member');
  await waitFor(() => expect(isClosed()).toBe(true));
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context, { sharedWithFriends: true });
});

it('offers no delete for the last member', async () => {
  await renderEditor();
  expect(screen.queryByRole('button', { name: 'Delete member' })).toBeNull();
});

it('states the name and the count of confirmed readings before deleting', async () => {
  await addMember(context, { name: 'Maya' });
  await addScaleReading(context, sam);
  await addScaleReading(context, sam);
  await addScaleReading(context, sam, { needsConfirmation: true });
  await renderEditor();
  await pressButton('Delete member');
  expect(await screen.findByText(/Sam and their 2 readings/)).toBeOnTheScreen();
});

it('keeps a change that arrived while the form was open', async () => {
  const { services, isClosed } = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Height'), '180');
  await act(() => services.members.editMember(sam.id, { sharedWithFriends: false }));
  await saveMember(isClosed);
  expect(await loadSam()).toMatchObject({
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

it('offers no delete during an unfinished restore', async () => {
  await startRestore(context, await addMember(context, { name: 'Maya' }));
  await renderEditor();
  expect(screen.queryByRole('button', { name: 'Delete member' })).toBeNull();
});

it('warns about the name of another member', async () => {
  await renderScreen(context, MemberEditScreen);
  await userEvent.paste(screen.getByLabelText('Name'), ' sam');
  expect(screen.getByText('Sam is already a member')).toBeOnTheScreen();
});

it("fills a new member's form from the route", async () => {
  await renderScreen(context, MemberEditScreen, { prefill: { heightCm: 166 } });
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('166');
});

it('stores "Hide my numbers"', async () => {
  const { isClosed } = await renderEditor();
  await userEvent.press(screen.getByRole('switch', { name: 'Hide my numbers' }));
  await saveMember(isClosed);
  expect((await loadSam()).hidesNumbers).toBe(true);
});

it('keeps a height that was only shown in feet and inches', async () => {
  await context.settings.update({ massUnit: 'lb' });
  const { isClosed } = await renderEditor();
  await saveMember(isClosed);
  expect((await loadSam()).heightCm).toBe(178);
});

it("switches to feet and pounds for a height of 5'9, and converts the target", async () => {
  const { isClosed } = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Target weight'), '70');
  await userEvent.paste(screen.getByLabelText('Height'), "5'9");
  await pressButton('Switch');
  await saveMember(isClosed);
  expect(await loadSam()).toMatchObject({ heightCm: 175.3, targetWeightKg: expect.closeTo(70, 1) });
});

it('offers to correct earlier readings after a change of height', async () => {
  await addScaleReading(context, sam);
  await renderEditor();
  await userEvent.paste(screen.getByLabelText('Height'), '180');
  await pressButton('Save member');
  expect(await screen.findByRole('button', { name: /from now on/i })).toBeOnTheScreen();
});

it('opens Estimates', async () => {
  const { openedRoutes } = await renderEditor();
  await pressButton(/^Estimates/);
  expect(openedRoutes).toMatchObject([{ name: 'Estimates', params: { memberId: sam.id } }]);
});
