import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@testing/renderScreen';
import { createWeightHistory, STEADY_LOSS_KG } from '@testing/weightHistory';

import { GoalScreen } from './GoalScreen';

const TARGET = { targetWeightKg: 73 };

async function renderGoal(weightsKg, profile) {
  const { context } = await createWeightHistory(weightsKg, profile);
  await renderScreen(context, GoalScreen);
  return context;
}

function typeTarget(text) {
  fireEvent.changeText(screen.getByLabelText('Target weight'), text);
}

function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

it('starts a new goal with the next weigh-in', async () => {
  const context = await renderGoal([80]);
  context.clock.advanceTime(1000);
  typeTarget('73,5');
  pressButton('Save goal');
  expect(await screen.findByText('Starts with your next weigh-in')).toBeOnTheScreen();
  expect(screen.getByLabelText('73.5 kg')).toBeOnTheScreen();
});

it.each([
  ['', 'Enter a target weight'],
  ['251', 'Enter 5 to 250 kg'],
])('rejects the target "%s"', async (text, expectedMessage) => {
  await renderGoal([80]);
  typeTarget(text);
  pressButton('Save goal');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the BMI of the typed target', async () => {
  await renderGoal([80]);
  typeTarget('55');
  expect(await screen.findByText('BMI 17.4')).toBeOnTheScreen();
});

it('keeps the typed target when saving fails', async () => {
  const context = await renderGoal([80]);
  context.sqlite.onStatement = (sql) => {
    if (sql.startsWith('update "members"')) throw new Error('disk full');
  };
  typeTarget('73');
  pressButton('Save goal');
  await screen.findByText('Couldn’t save the goal. Try again.');
  expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('73');
});

it('has nothing to save for an untouched target in pounds', async () => {
  const { context } = await createWeightHistory([80], TARGET);
  await context.settings.update({ massUnit: 'lb' });
  await renderScreen(context, GoalScreen);
  await screen.findByLabelText('160.9 lb');
  expect(screen.queryByRole('button', { name: 'Save goal' })).toBeNull();
});

it('asks before discarding a typed target', async () => {
  await renderGoal([80], TARGET);
  typeTarget('70');
  pressButton('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('clears the goal after confirmation', async () => {
  await renderGoal([80], TARGET);
  pressButton('Clear goal');
  await screen.findByText('Clear this goal?');
  pressButton('Clear goal');
  expect(await screen.findByText('Set a goal')).toBeOnTheScreen();
});

it('shows the progress of a gain', async () => {
  await renderGoal([69, 70], TARGET);
  expect(await screen.findByLabelText('25% of goal')).toBeOnTheScreen();
  expect(screen.getByText('1.0 kg up in 2 days')).toBeOnTheScreen();
});

it('shows the weekly pace and the arrival', async () => {
  await renderGoal(STEADY_LOSS_KG, TARGET);
  expect(await screen.findByText('Arriving around early March')).toBeOnTheScreen();
  expect(screen.getByLabelText('−0.7 kg')).toBeOnTheScreen();
});
