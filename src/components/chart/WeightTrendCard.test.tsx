import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { parseIsoDate } from '@/domain/time/localTime';
import { renderWithServices } from '@testing/renderScreen';
import { createTestContext } from '@testing/testContext';

import { ChartCanvas } from './ChartCanvas';
import { WeightTrendCard } from './WeightTrendCard';

const WEIGHTS = [
  { day: parseIsoDate('2026-12-10'), weightKg: 80 },
  { day: parseIsoDate('2026-12-25'), weightKg: 79 },
  { day: parseIsoDate('2027-01-08'), weightKg: 77.5 },
];

async function renderCard(weights = WEIGHTS) {
  const context = await createTestContext();
  await renderWithServices(context, <WeightTrendCard weights={weights} />);
  const plot = screen.getByTestId('trend-summary');
  return { context, plot };
}

/** `fireGestureHandler` always ends the gesture, so a drag in progress calls the handler itself. */
function dragTo(x) {
  return act(async () => getByGestureTestId('chart-drag').handlers.onUpdate({ x }));
}

function swipeDown(plot) {
  const event = { nativeEvent: { actionName: 'decrement' } };
  return act(async () => fireEvent(plot, 'accessibilityAction', event));
}

it('summarises the chart as text', async () => {
  const { plot } = await renderCard();
  expect(plot).toHaveAccessibleName(
    'Weight, Dec 10 – Jan 8. Daily: 3 points, from 80.0 kg on Dec 10 to 77.5 kg on Jan 8.',
  );
});

it('includes a weight whose date is ahead of the phone’s', async () => {
  const { plot } = await renderCard([
    ...WEIGHTS,
    { day: parseIsoDate('2027-01-09'), weightKg: 77 },
  ]);
  expect(plot).toHaveAccessibleName(/77\.0 kg on Jan 9/);
});

it('has not enough data in a range with one point', async () => {
  await renderCard();
  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));
  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});

it('shows the date and value of the point nearest to a drag', async () => {
  await renderCard();
  await dragTo(120);
  expect(screen.getByText('Trend on Dec 25 · scale 79.0 kg')).toBeOnTheScreen();
});

it('clears the selected point when the range changes', async () => {
  await renderCard();
  await dragTo(120);
  fireEvent.press(screen.getByRole('radio', { name: '90 days' }));
  expect(screen.getByText('Trend today · scale 77.5 kg')).toBeOnTheScreen();
});

it('leaves out weights and days that are out of range', async () => {
  const { plot } = await renderCard([
    { day: -1e12, weightKg: 80 },
    { day: WEIGHTS[0].day - 1, weightKg: 1e12 },
    ...WEIGHTS,
    { day: 1e12, weightKg: 80 },
  ]);
  fireEvent.press(screen.getByRole('radio', { name: 'All' }));
  expect(plot).toHaveAccessibleName(/Dec 10 – Jan 8\. Daily: 3 points/);
});

it('plays one haptic for each point that a drag reaches', async () => {
  const { context } = await renderCard();
  const playSelection = jest.spyOn(context.haptics, 'playSelection');
  for (const x of [0, 10, 140, 160]) await dragTo(x);
  expect(playSelection).toHaveBeenCalledTimes(2);
});

it('does not render the canvas again during a drag', async () => {
  await renderCard();
  const propsBefore = screen.UNSAFE_getByType(ChartCanvas).props;
  await dragTo(120);
  expect(screen.UNSAFE_getByType(ChartCanvas).props).toBe(propsBefore);
});

it('steps through the points with a screen reader', async () => {
  const { plot } = await renderCard();
  await swipeDown(plot);
  await swipeDown(plot);
  expect(plot).toHaveAccessibilityValue({ text: 'Dec 25, 79.0 kg' });
});

it('clears the day that a screen reader selected when the range changes', async () => {
  const { plot } = await renderCard();
  await swipeDown(plot);
  fireEvent.press(screen.getByRole('radio', { name: '90 days' }));
  expect(plot).not.toHaveAccessibilityValue({ text: /kg/ });
});
