import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { renderScreen } from '@testing/renderScreen';
import { addScaleReading } from '@testing/testContext';
import { createWeightHistory } from '@testing/weightHistory';

import { TrendScreen } from './TrendScreen';

async function renderTrend(weightsKg, profile, params) {
  const { context } = await createWeightHistory(weightsKg, profile);
  return renderScreen(context, TrendScreen, params);
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

it('shows the lowest, average and highest values', async () => {
  await renderTrend([78, 77.5, 76.4]);
  const [lowest, average, highest] = await screen.findAllByTestId('statistic-tile');
  expect(lowest).toHaveTextContent('Lowest76.4kg');
  expect(average).toHaveTextContent('Average77.3kg');
  expect(highest).toHaveTextContent('Highest78.0kg');
});

it('shows the change over the period', async () => {
  await renderTrend([78, 77.5, 76.4]);
  expect(await screen.findByLabelText('−1.6 kg')).toBeOnTheScreen();
});

it('shows the difference of the AM and PM averages', async () => {
  const { context, member } = await createWeightHistory([77, 76]);
  const takenAt = context.clock.getTime() - millisecondsInDay / 2;
  await addScaleReading(context, member, { takenAt, weightKg: 77.3 });
  await renderScreen(context, TrendScreen);
  await pressControl('radio', 'AM/PM');
  expect(await screen.findByLabelText('+0.8 kg')).toBeOnTheScreen();
});

it('opens on the metric of the route', async () => {
  await renderTrend([78, 77], {}, { metricKey: 'fatPct' });
  expect(await screen.findByTestId('trend-summary')).toHaveAccessibleName(/^Body fat, /);
});

it('shows the reference ranges of a chosen metric', async () => {
  await renderTrend([78, 77]);
  await pressControl('radio', 'BMI');
  expect(await screen.findByText('18.5 to 24.9')).toBeOnTheScreen();
});

it('labels the goal line', async () => {
  await renderTrend([78, 77], { targetWeightKg: 73 });
  expect(await screen.findByText('Goal 73.0 kg')).toBeOnTheScreen();
});

it('opens Goal from a goal without a forecast', async () => {
  const { openedRoutes } = await renderTrend([78, 77], { targetWeightKg: 73 });
  await pressControl('button', /20% of goal/);
  expect(openedRoutes).toMatchObject([{ name: 'Goal' }]);
});

it('pages to the previous period and back', async () => {
  await renderTrend(Array(9).fill(77));
  await pressControl('radio', '7 days');
  await screen.findByText('Jan 2 – Jan 8');
  await pressControl('button', 'Previous period');
  await screen.findByText('Dec 26 – Jan 1');
  await pressControl('button', 'Next period');
  expect(await screen.findByText('Jan 2 – Jan 8')).toBeOnTheScreen();
});

it('disables both arrows when the current period holds every reading', async () => {
  await renderTrend([78, 77]);
  expect(await screen.findByRole('button', { name: 'Previous period' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

it('offers manual entry when there is not enough data', async () => {
  const { openedRoutes } = await renderTrend([78]);
  await screen.findByText('Not enough data');
  await pressControl('button', 'Add a reading');
  expect(openedRoutes).toMatchObject([{ name: 'ManualEntry' }]);
});

it('skips empty periods to reach earlier readings', async () => {
  const { context } = await createWeightHistory([78, 77]);
  context.clock.advanceTime(100 * millisecondsInDay);
  await renderScreen(context, TrendScreen);
  await pressControl('button', 'Show earlier readings');
  expect(await screen.findByTestId('trend-summary')).toHaveAccessibleName(/77\.0 kg on Jan 8/);
});

it('loads again after a failure', async () => {
  const { context } = await createWeightHistory([78, 77]);
  await renderScreen(context, TrendScreen);
  context.sqlite.onStatement = () => {
    throw new Error('disk I/O error');
  };
  await pressControl('radio', 'BMI');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  context.sqlite.onStatement = undefined;
  fireEvent.press(retryButton);
  expect(await screen.findByLabelText(/^BMI, /)).toBeOnTheScreen();
});
