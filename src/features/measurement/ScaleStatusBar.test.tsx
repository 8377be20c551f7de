import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SIMULATED_SCALE } from '@dev/scale/ScaleSimulator';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { MeasurementScreen } from './MeasurementScreen';

let context;
const sendFrame = (fields) =>
  act(async () => context.bluetooth.sendFrame({ weightKg: 70, impedanceOhm: 520, ...fields }));

beforeEach(async () => {
  context = await createTestContext();
  await addMember(context);
  jest.useFakeTimers();
  const { services } = await renderScreen(context, MeasurementScreen);
  await act(() => services.scale.pairScale(SIMULATED_SCALE));
  context.bluetooth.wakeScale();
  await screen.findByText('Connected');
});

afterEach(() => jest.useRealTimers());

it('offers to move a saved reading', async () => {
  await sendFrame();
  await userEvent.press(await screen.findByRole('button', { name: 'Not Sam?' }));
  expect(await screen.findByText('Whose reading is it?')).toBeOnTheScreen();
});

it('announces a saved reading to screen readers', async () => {
  await sendFrame();
  await screen.findByText('Saved for Sam');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('New reading: 70.0 kg');
});

it('says that a duplicate is already saved', async () => {
  await sendFrame();
  await sendFrame({ weightKg: 70.1 });
  expect(await screen.findByText('Already saved')).toBeOnTheScreen();
});

it('does not tell another member that a reading is already saved', async () => {
  await sendFrame();
  await sendFrame({ weightKg: 70.1 });
  await act(() => addMember(context, { name: 'Maya' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Switch to Maya' }));
  expect(await screen.findByText('Step on the scale')).toBeOnTheScreen();
});

it('names the valid range for a weight outside it', async () => {
  await sendFrame({ weightKg: 3 });
  expect(await screen.findByText('Not saved: outside 5 to 250 kg')).toBeOnTheScreen();
});

it('saves a reading on retry after a failed write', async () => {
  jest.spyOn(context.database, 'write').mockRejectedValueOnce(new Error('disk full'));
  await sendFrame();
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Saved for Sam')).toBeOnTheScreen();
});

it('opens Settings when the permission is denied', async () => {
  act(() => context.bluetooth.radio.setState({ isPermitted: false }));
  await userEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(context.systemActions.store.getState().lastAction).toBe('Opened Settings');
});

it('disconnects while the app is in the background', () => {
  act(() => context.appState.setState({ status: 'background' }));
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

it('stays connected under a system alert', () => {
  act(() => context.appState.setState({ status: 'inactive' }));
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
