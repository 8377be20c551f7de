import { act, screen, userEvent } from '@testing-library/react-native';

import { CHECK_STEP_TIMEOUT_MS } from '@/services/scale/scaleCheckRunner';
import { createScaleService } from '@/services/scale/scaleService';
import { SIMULATED_SCALE } from '@dev/scale/ScaleSimulator';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { ScaleCheckScreen } from './ScaleCheckScreen';

let context, member;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const getLastSystemAction = () => context.systemActions.store.getState().lastAction;

async function renderCheck() {
  context.bluetooth.wakeScale();
  const renderedScreen = await renderScreen(context, ScaleCheckScreen);
  await advanceTime(1000);
  return renderedScreen;
}

function sendFrame(fields) {
  return act(async () =>
    context.bluetooth.sendFrame({ weightKg: 70, impedanceOhm: 520, ...fields }),
  );
}

beforeEach(async () => {
  context = await createTestContext();
  member = await addMember(context);
  await createScaleService(context).pairScale(SIMULATED_SCALE);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('says beforehand that a weigh-in is saved', async () => {
  await renderCheck();
  expect(
    screen.getByText('A weigh-in during the check is saved like any other.'),
  ).toBeOnTheScreen();
});

it('cannot be restarted while a weigh-in may be under way', async () => {
  await renderCheck();
  expect(screen.getByRole('button', { name: 'Checking…' })).toBeDisabled();
});

it('marks all five steps as done after a weigh-in', async () => {
  await renderCheck();
  await sendFrame();
  expect(screen.getAllByLabelText(/^Done: /)).toHaveLength(5);
});

it('names the member who got the reading, without the weight', async () => {
  await renderCheck();
  await sendFrame();
  expect(await screen.findByText('Reading saved for Sam')).toBeOnTheScreen();
  expect(screen.queryByText(/70/)).toBeNull();
});

it('leads to the question about an unconfirmed reading', async () => {
  await addScaleReading(context, member, { takenAt: context.clock.getTime() - 3_600_000 });
  const { openedRoutes } = await renderCheck();
  await sendFrame({ weightKg: 60 });
  await pressButton('Answer');
  expect(openedRoutes).toMatchObject([{ name: 'Tabs', params: { screen: 'Measurement' } }]);
});

it('saves the reading on retry after a failed write', async () => {
  const error = new Error('disk full');
  await renderCheck();
  jest.spyOn(context.database, 'write').mockRejectedValueOnce(error);
  await sendFrame();
  await pressButton('Try again');
  expect(await screen.findByText('Reading saved for Sam')).toBeOnTheScreen();
  expect(context.loggedErrors.splice(0)).toEqual([error]);
});

it('says when a weigh-in after the check was not saved', async () => {
  await renderCheck();
  await sendFrame();
  await screen.findByText('Your scale is working');
  await sendFrame({ weightKg: 60, stable: false });
  act(() => context.bluetooth.dropConnection());
  expect(await screen.findByText('Nothing was saved')).toBeOnTheScreen();
});

it('clears a failure on Check again', async () => {
  await renderCheck();
  await sendFrame({ impedanceOhm: null });
  await screen.findByText('No impedance arrived');
  await pressButton('Check again');
  expect(await screen.findByText('Waiting for your weight')).toBeOnTheScreen();
});

it('opens Settings when the permission is denied', async () => {
  context.bluetooth.radio.setState({ isPermitted: false });
  await renderCheck();
  await pressButton('Open Settings');
  expect(getLastSystemAction()).toBe('Opened Settings');
});

it('names an Etekcity device with an unknown model code', async () => {
  context.bluetooth.fault.setState('unknownModel');
  await renderCheck();
  await advanceTime(CHECK_STEP_TIMEOUT_MS);
  expect(screen.getByText('Etekcity Smart Fitness Scale (model 77)')).toBeOnTheScreen();
});

it('shares the error codes in the report', async () => {
  context.bluetooth.fault.setState('connectionRefused');
  await renderCheck();
  await pressButton(/^Share a connection report/);
  expect(getLastSystemAction()).toContain('connect failed errorCode=201 androidErrorCode=133');
});

describe('without a paired scale', () => {
  beforeEach(async () => {
    await createScaleService(context).forgetScale();
    await renderCheck();
  });

  it('says that nothing is saved yet', () => {
    expect(
      screen.getByText('A weigh-in is saved only once the scale is paired.'),
    ).toBeOnTheScreen();
  });

  it('continues after pairing the scale that it found', async () => {
    await pressButton('Pair this scale');
    expect(await screen.findByText('Waiting for your weight')).toBeOnTheScreen();
  });
});
