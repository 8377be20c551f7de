import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { getMember } from '@/db/memberQueries';
import { renderScreen } from '@testing/renderScreen';
import { createWeightHistory } from '@testing/weightHistory';

import { GoalEditScreen } from './GoalEditScreen';

async function renderForm({ targetWeightKg = null, readingAgeDays = 1, massUnit = 'kg' } = {}) {
  const { context, member } = await createWeightHistory([80], { targetWeightKg });
  context.clock.advanceTime(readingAgeDays * millisecondsInDay);
  await context.settings.update({ massUnit });
  const { isClosed, services } = await renderScreen(context, GoalEditScreen);
  await screen.findByLabelText('Target weight');

  async function waitForSavedMember() {
    await waitFor(() => expect(isClosed()).toBe(true));
    return act(() => services.database.read((db) => getMember(db, member.id)));
  }

  return { context, member, services, waitForSavedMember };
}

function typeTarget(text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText('Target weight'), text));
}

function pressControl(name, role = 'button') {
  return act(async () => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
}

it('saves a target with the direction from a recent reading', async () => {
  const { waitForSavedMember } = await renderForm();
  await typeTarget('78,5');
  await pressControl('Save goal');
  expect(await waitForSavedMember()).toMatchObject({ targetWeightKg: 78.5, goalDirection: 'lose' });
});

it('asks for the direction after an old reading near the target', async () => {
  await renderForm({ readingAgeDays: 24 });
  await typeTarget('80.5');
  await pressControl('Save goal');
  expect(await screen.findByText('Choose Lose or Gain')).toBeOnTheScreen();
});

it('saves a chosen direction in place of the preselected one', async () => {
  const { waitForSavedMember } = await renderForm();
  await pressControl('Lose', 'radio');
  await typeTarget('80.5');
  await pressControl('Save goal');
  expect(await waitForSavedMember()).toMatchObject({ goalDirection: 'lose' });
});

it('starts again on request', async () => {
  const { context, waitForSavedMember } = await renderForm({ targetWeightKg: 73 });
  await pressControl('Start again');
  await pressControl('Save goal');
  expect(await waitForSavedMember()).toMatchObject({ goalSetAt: context.clock.getTime() });
});

it.each([
  ['', 'Enter a target weight'],
  ['251', 'Enter 5 to 250 kg'],
])('rejects the target "%s"', async (text, expectedMessage) => {
  await renderForm();
  await typeTarget(text);
  await pressControl('Save goal');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the BMI of the typed target', async () => {
  await renderForm();
  await typeTarget('55');
  expect(await screen.findByText('BMI 17.4')).toBeOnTheScreen();
});

it('keeps the typed target when a sync changes the goal', async () => {
  const { member, services } = await renderForm({ targetWeightKg: 73 });
  await typeTarget('70');
  await act(() => services.members.editMember(member.id, { targetWeightKg: null }));
  await waitFor(() => expect(screen.queryByText('Clear goal')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('70');
});

it('keeps the typed target when saving fails', async () => {
  const { context } = await renderForm();
  context.sqlite.onStatement = (sql) => {
    if (sql.startsWith('update "members"')) throw new Error('disk full');
  };
  await typeTarget('73');
  await pressControl('Save goal');
  await screen.findByText('Couldn’t save the goal. Try again.');
  expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('73');
  expect(context.loggedErrors.splice(0)).toHaveLength(1);
});

it('does not round an untouched target in pounds', async () => {
  const { waitForSavedMember } = await renderForm({ targetWeightKg: 73, massUnit: 'lb' });
  await pressControl('Save goal');
  expect(await waitForSavedMember()).toMatchObject({ targetWeightKg: 73 });
});

it('asks before discarding a typed target', async () => {
  await renderForm({ targetWeightKg: 73 });
  await typeTarget('70');
  await pressControl('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('clears the goal after confirmation', async () => {
  const { waitForSavedMember } = await renderForm({ targetWeightKg: 73 });
  await pressControl('Clear goal');
  await screen.findByText('Clear this goal?');
  await pressControl('Clear goal');
  expect(await waitForSavedMember()).toMatchObject({ targetWeightKg: null, goalDirection: null });
});
