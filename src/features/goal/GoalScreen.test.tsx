import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@testing/renderScreen';
import { createWeightHistory, STEADY_LOSS_KG } from '@testing/weightHistory';

import { GoalScreen } from './GoalScreen';

async function renderGoal(weightsKg, profile) {
  const { context, member } = await createWeightHistory(weightsKg, {
    targetWeightKg: 73,
    ...profile,
  });
  return { member, ...(await renderScreen(context, GoalScreen)) };
}

it('waits for a weigh-in before showing progress', async () => {
  await renderGoal([]);
  expect(await screen.findByText('Starts with your next weigh-in')).toBeOnTheScreen();
  expect(screen.getByLabelText('0% of the way')).toBeOnTheScreen();
});

it('shows the change and the progress of a gain', async () => {
  await renderGoal([69, 70]);
  expect(await screen.findByLabelText('25% of the way')).toBeOnTheScreen();
  expect(screen.getByLabelText('+1.0 kg')).toBeOnTheScreen();
});

it('shows the next milestone', async () => {
  await renderGoal(STEADY_LOSS_KG);
  expect(await screen.findByText('Next milestone: 2 kg down')).toBeOnTheScreen();
  expect(screen.getByText('0.6 kg to go')).toBeOnTheScreen();
});

it('gives a range and no arrival for a target more than 12 weeks away', async () => {
  await renderGoal(STEADY_LOSS_KG);
  expect(await screen.findByText(/^In 4 weeks: 76\.\d to 79\.\d kg$/)).toBeOnTheScreen();
  expect(screen.queryByText(/around/)).toBeNull();
});

it('names the month of arrival at a near target', async () => {
  await renderGoal(STEADY_LOSS_KG, { targetWeightKg: 77.8 });
  expect(await screen.findByText('77.8 kg around February')).toBeOnTheScreen();
});

it('gives a minor no forecast', async () => {
  await renderGoal(STEADY_LOSS_KG, { birthDate: '2010-01-01' });
  await screen.findByText('Next milestone: 2 kg down');
  expect(screen.queryByText(/In 4 weeks|forecast/)).toBeNull();
});

it('shows no weight of a member who hides the numbers', async () => {
  await renderGoal(STEADY_LOSS_KG, { hidesNumbers: true });
  await screen.findByRole('button', { name: 'Show my numbers' });
  expect(screen.queryByText(/kg/)).toBeNull();
});

it('opens the member’s report', async () => {
  const { member, openedRoutes } = await renderGoal([80]);
  await screen.findByLabelText('0% of the way');
  fireEvent.press(screen.getByRole('button', { name: 'Share a report' }));
  expect(openedRoutes).toMatchObject([{ name: 'Report', params: { memberId: member.id } }]);
});
