import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';

import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { TEST_TIME } from '@testing/FakeClock';
import { renderScreen } from '@testing/renderScreen';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { ManualEntryScreen } from './ManualEntryScreen';

let context, sam;
const listReadings = () => context.database.read((db) => db.select().from(readings));
const getSaveButton = () => screen.getByRole('button', { name: 'Save reading' });
const enterText = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function pickDateTime(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent(screen.UNSAFE_getByType(context.datePicker.Picker), 'change', date);
  await pressButton('Done');
}

async function chooseMember(name) {
  await pressButton(/^Member:/);
  await userEvent.press(screen.getByRole('radio', { name: new RegExp(name) }));
}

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
  expect(context.loggedErrors.splice(0)).toEqual([new Error('disk full')]);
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

it('saves a note with the reading', async () => {
  const { isClosed } = await renderScreen(context, ManualEntryScreen);
  await enterText('Weight', '65');
  await enterText('Note', 'Hotel scale');
  await userEvent.press(getSaveButton());
  await waitFor(() => expect(isClosed()).toBe(true));
  expect(await listReadings()).toMatchObject([{ note: 'Hotel scale' }]);
});

it('accepts a time that is no longer in the future', async () => {
  const { isClosed } = await renderScreen(context, ManualEntryScreen);
  await enterText('Weight', '65');
  await pickDateTime('Time', new Date(TEST_TIME + 60_000));
  await screen.findByText('That time is in the future');
  context.clock.advanceTime(60_000);
  await userEvent.press(getSaveButton());
  await waitFor(() => expect(isClosed()).toBe(true));
});

it('refuses a date before birth', async () => {
  await renderScreen(context, ManualEntryScreen);
  await pickDateTime('Date', new Date(1980, 0, 1));
  expect(await screen.findByRole('alert')).toHaveTextContent('That date is before the birth date');
});

it('checks the stones field when it loses focus', async () => {
  await context.settings.update({ massUnit: 'st' });
  await renderScreen(context, ManualEntryScreen);
  await enterText('Weight, stones', '11.7');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter whole stones, then pounds');
});

it("keeps the app's member when an entry for another is discarded", async () => {
  await addMember(context, { name: 'Maya' });
  await context.settings.update({ selectedMemberId: sam.id });
  await renderScreen(context, ManualEntryScreen);
  await chooseMember('Maya');
  await enterText('Weight', '65');
  await pressButton('Back');
  await pressButton('Discard');
  expect(context.settings.getState().selectedMemberId).toBe(sam.id);
});

it('selects the member for whom the entry is saved', async () => {
  const maya = await addMember(context, { name: 'Maya' });
  await renderScreen(context, ManualEntryScreen);
  await chooseMember('Maya');
  await enterText('Weight', '65');
  await userEvent.press(getSaveButton());
  await waitFor(() => expect(context.settings.getState().selectedMemberId).toBe(maya.id));
});

it('does not take a future reading as the last weight', async () => {
  await addScaleReading(context, sam);
  await addScaleReading(context, sam, { weightKg: 70, takenAt: TEST_TIME + millisecondsInWeek });
  await renderScreen(context, ManualEntryScreen);
  expect(await screen.findByText('Last: 76.4 kg')).toBeOnTheScreen();
});

describe('for a member who hides their numbers', () => {
  let reading;
  beforeEach(async () => {
    reading = await addManualReading(context, sam);
    await context.database.write('user', (db) => db.update(members).set({ hidesNumbers: true }));
  });

  it('shows neither the last weight nor the BMI', async () => {
    await renderScreen(context, ManualEntryScreen);
    await enterText('Weight', '65');
    expect(screen.queryByText(/76\.4|22\.5/)).toBeNull();
  });

  it('does not open the values of a saved reading', async () => {
    await renderScreen(context, ManualEntryScreen, { readingId: reading.id });
    await screen.findByText('Show my numbers');
    expect(screen.queryByLabelText('Weight')).toBeNull();
  });
});
