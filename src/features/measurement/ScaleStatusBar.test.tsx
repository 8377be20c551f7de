import { act, screen, userEvent } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { AccessibilityInfo } from 'react-native';

import { readings } from '@/db/schema/readings';
import { pressEnabledButton, renderWithScale, sendFrame } from '@testing/scaleScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { MeasurementScreen } from './MeasurementScreen';

let context, services, openedRoutes;

beforeEach(async () => {
  context = await createTestContext();
  const sam = await addMember(context);
  await addMember(context, { name: 'Maya' });
  jest.useFakeTimers();
  ({ services, openedRoutes } = await renderWithScale(context, MeasurementScreen));
  await act(() => services.scale.recorder.selectMember(sam.id));
});

afterEach(() => jest.useRealTimers());

it('moves a saved reading to another member', async () => {
  await sendFrame(context);
  await pressEnabledButton('Not Sam?');
  await pressEnabledButton('Move to Maya');
  expect(await screen.findByRole('button', { name: 'Not Maya?' })).toBeOnTheScreen();
});

it('adds a note to a saved reading', async () => {
  await sendFrame(context);
  await pressEnabledButton('Add a note');
  await userEvent.paste(await screen.findByLabelText('Note'), 'After a run');
  await pressEnabledButton(/^Save/);
  expect(await screen.findByRole('button', { name: 'Edit the note' })).toBeOnTheScreen();
});

it('does not call a reading saved once it is deleted', async () => {
  await sendFrame(context);
  await screen.findByText('Saved for Sam');
  const { reading } = services.scale.recorder.getState().lastResult;
  await act(() => services.readings.deleteReading(reading.id));
  expect(await screen.findByText('Step on the scale')).toBeOnTheScreen();
});

describe('after a second weigh-in that ends early', () => {
  beforeEach(async () => {
    await sendFrame(context);
    await screen.findByText('Saved for Sam');
    await sendFrame(context, { stable: false });
    act(() => context.bluetooth.stepOff());
  });

  it('says to step on again', () => {
    expect(screen.getByRole('status')).toHaveTextContent('Nothing savedStep on again');
  });

  it('offers Scale check', async () => {
    await pressEnabledButton('Scale check');
    expect(openedRoutes).toMatchObject([{ name: 'ScaleCheck' }]);
  });
});

describe('after stepping on again as another member', () => {
  beforeEach(async () => {
    await sendFrame(context);
    await pressEnabledButton('Switch to Maya');
    context.clock.advanceTime(20_000);
    await sendFrame(context, { stable: false });
    await sendFrame(context);
  });

  it('removes the earlier reading on request', async () => {
    await pressEnabledButton('Remove earlier reading');
    await pressEnabledButton('Switch to Sam');
    expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
  });

  it('keeps both readings on request', async () => {
    await pressEnabledButton('Keep both');
    expect(
      await context.database.read((db) => db.$count(readings, eq(readings.deleted, false))),
    ).toBe(2);
  });
});

it('announces a saved reading to screen readers', async () => {
  await sendFrame(context);
  await screen.findByText('Saved for Sam');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'New reading for Sam: 70.0 kg',
  );
});

it('says that a duplicate is already saved', async () => {
  await sendFrame(context);
  await sendFrame(context, { weightKg: 70.1 });
  expect(await screen.findByText('Already saved')).toBeOnTheScreen();
});

it('does not call a duplicate saved once its reading is deleted', async () => {
  await sendFrame(context);
  await sendFrame(context, { weightKg: 70.1 });
  await screen.findByText('Already saved');
  const { reading } = services.scale.recorder.getState().lastResult;
  await act(() => services.readings.deleteReadings([reading.id]));
  expect(await screen.findByText('Step on the scale')).toBeOnTheScreen();
});

it('does not tell another member that a reading is already saved', async () => {
  await sendFrame(context);
  await sendFrame(context, { weightKg: 70.1 });
  await userEvent.press(await screen.findByRole('button', { name: 'Switch to Maya' }));
  expect(await screen.findByText('Step on the scale')).toBeOnTheScreen();
});

it('names the valid range for a weight outside it', async () => {
  await sendFrame(context, { weightKg: 3 });
  expect(await screen.findByText('Not saved: outside 5 to 250 kg')).toBeOnTheScreen();
});

it('saves a reading on retry after a failed write', async () => {
  jest.spyOn(context.database, 'write').mockRejectedValueOnce(new Error('disk full'));
  await sendFrame(context);
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Saved for Sam')).toBeOnTheScreen();
  expect(context.loggedErrors.splice(0)).toEqual([new Error('disk full')]);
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
