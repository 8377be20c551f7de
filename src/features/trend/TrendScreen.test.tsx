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

it('leads with the trend weight and names the reading', async () => {
  await renderTrend([78, 77.5, 76.4]);
  expect(await screen.findByText('Trend today · scale 76.4 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('77.1 kg')).toBeOnTheScreen();
});

it('shows the change of the trend weight over the period', async () => {
  await renderTrend([78, 77.5, 76.4]);
  expect(await screen.findByLabelText('−0.9 kg')).toBeOnTheScreen();
});

it('compares AM and PM on the days that have both', async () => {
  const { context, member } = await createWeightHistory([80, 77, 76]);
  const takenAt = context.clock.getTime() - millisecondsInDay / 2;
  await addScaleReading(context, member, { takenAt, weightKg: 77.6 });
  await renderScreen(context, TrendScreen);
  await pressControl('radio', 'AM/PM');
  expect(await screen.findByLabelText('+0.6 kg')).toBeOnTheScreen();
});

it('opens the reading of a selected point', async () => {
  const { context, readings } = await createWeightHistory([78, 77]);
  const { openedRoutes } = await renderScreen(context, TrendScreen);
  const swipeDown = { nativeEvent: { actionName: 'decrement' } };
  fireEvent(await screen.findByTestId('trend-summary'), 'accessibilityAction', swipeDown);
  await pressControl('button', 'Open reading');
  expect(openedRoutes).toMatchObject([
    { name: 'ReadingDetail', params: { readingId: readings[1].id } },
  ]);
});

it('goes to a month from the period’s title', async () => {
  await renderTrend(Array(12).fill(77));
  await pressControl('button', /Dec 10 – Jan 8/);
  await pressControl('radio', '2026');
  fireEvent.press(await screen.findByLabelText(/^December 2026/));
  expect(await screen.findByText('Dec 2 – Dec 31')).toBeOnTheScreen();
});

it('keeps the date when the range and the metric change', async () => {
  await renderTrend(Array(33).fill(77));
  await pressControl('button', 'Previous period');
  await screen.findByText('Nov 10 – Dec 9');
  await pressControl('radio', '7 days');
  await pressControl('radio', 'BMI');
  expect(await screen.findByLabelText(/^BMI, Dec 3 – Dec 9\./)).toBeOnTheScreen();
});

it('shows no weight of a member who hides the numbers', async () => {
  await renderTrend([78, 77], { hidesNumbers: true });
  await screen.findByRole('button', { name: 'Show my numbers' });
  expect(screen.queryByText(/kg/)).toBeNull();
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

it('gives the distance to a goal beyond the axis break', async () => {
  await renderTrend([78, 77], { targetWeightKg: 73 });
  expect(await screen.findByText('Goal 73.0 kg · 4.4 kg to go')).toBeOnTheScreen();
});

it('opens Goal', async () => {
  const { openedRoutes } = await renderTrend([78, 77], { targetWeightKg: 73 });
  await pressControl('button', /Your goal/);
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
  await screen.findByTestId('trend-summary');
  context.sqlite.onStatement = () => {
    throw new Error('disk I/O error');
  };
  await pressControl('radio', 'BMI');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  context.sqlite.onStatement = undefined;
  fireEvent.press(retryButton);
  expect(await screen.findByLabelText(/^BMI, /)).toBeOnTheScreen();
  expect(context.loggedErrors.splice(0)).toHaveLength(1);
});
