import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { readings } from '@/db/schema/readings';
import { renderScreen } from '@testing/renderScreen';
import { addManualReading, addMember, createTestContext } from '@testing/testContext';

import { ManualEntryScreen } from './ManualEntryScreen';

let context, sam;
const listReadings = () => context.database.read((db) => db.select().from(readings));
const getSaveButton = () => screen.getByRole('button', { name: 'Save reading' });
const enterText = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context, { heightCm: 170 });
});

it('shows the range beside an invalid field', async () => {
  await renderScreen(context, ManualEntryScreen);
  await enterText('Body water', '95');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter 20 to 80%');
});

it('clears the muscle error when the weight is corrected', async () => {
  await renderScreen(context, ManualEntryScreen);
  await enterText('Weight', '7');
  await enterText('Muscle mass', '50');
  await screen.findByText('Enter 1 to 7 kg');
  await enterText('Weight', '70');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('asks for the weight on save', async () => {
  await renderScreen(context, ManualEntryScreen);
  await userEvent.press(getSaveButton());
  expect(await screen.findByText('Enter a weight')).toBeOnTheScreen();
});

it('saves once on a double tap and returns', async () => {
  const { isClosed } = await renderScreen(context, ManualEntryScreen);
  await enterText('Weight', '65,5');
  fireEvent.press(getSaveButton());
  fireEvent.press(getSaveButton());
  await waitFor(() => expect(isClosed()).toBe(true));
  expect(await listReadings()).toMatchObject([{ weightKg: 65.5, fatPct: null }]);
});

it('keeps the input when saving fails', async () => {
  await renderScreen(context, ManualEntryScreen);
  await enterText('Weight', '65');
  jest.spyOn(context.database, 'write').mockRejectedValueOnce(new Error('disk full'));
  await userEvent.press(getSaveButton());
  await screen.findByText('Couldn’t save the reading. Try again.');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('65');
});

it('edits an existing reading in place', async () => {
  const { id } = await addManualReading(context, sam, { weightKg: 76.43 });
  const { isClosed } = await renderScreen(context, ManualEntryScreen, { readingId: id });
  await enterText('Body fat', '21');
  await userEvent.press(getSaveButton());
  await waitFor(() => expect(isClosed()).toBe(true));
  expect(await listReadings()).toMatchObject([{ id, weightKg: 76.43, fatPct: 21 }]);
});

it('keeps a change that arrived while the form was open', async () => {
  const { id } = await addManualReading(context, sam);
  const { services, isClosed } = await renderScreen(context, ManualEntryScreen, { readingId: id });
  await enterText('Weight', '75');
  await act(() => services.readings.editManualReading(id, { fatPct: 22 }));
  await userEvent.press(getSaveButton());
  await waitFor(() => expect(isClosed()).toBe(true));
  expect(await listReadings()).toMatchObject([{ weightKg: 75, fatPct: 22 }]);
});

it('does not switch to another member when its member is deleted', async () => {
  await addMember(context, { name: 'Maya' });
  const { services } = await renderScreen(context, ManualEntryScreen);
  await act(() => services.members.deleteMember(sam.id));
  expect(await screen.findByText('This member is gone')).toBeOnTheScreen();
});
