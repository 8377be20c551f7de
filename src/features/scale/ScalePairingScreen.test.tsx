import { act, screen, userEvent } from '@testing-library/react-native';

import { createScaleService } from '@/services/scale/scaleService';
import { SIMULATED_SCALE } from '@dev/scale/ScaleSimulator';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { ScalePairingScreen } from './ScalePairingScreen';

let context;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function renderPairing() {
  const renderedScreen = await renderScreen(context, ScalePairingScreen);
  await advanceTime(1000);
  return renderedScreen;
}

beforeEach(async () => {
  context = await createTestContext();
  await addMember(context);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('keeps looking while only another model advertises', async () => {
  await renderPairing();
  expect(screen.getByText('Looking for scales')).toBeOnTheScreen();
});

it('opens Scale check', async () => {
  const { openedRoutes } = await renderPairing();
  await pressButton(/^Scale check/);
  expect(openedRoutes).toMatchObject([{ name: 'ScaleCheck' }]);
});

it.each([
  ['isPermitted', 'Bluetooth permission needed'],
  ['isPoweredOn', 'Turn on Bluetooth'],
  ['isLocationOn', 'Turn on Location'],
])('with %s=false shows %p in place of the search', async (flag, expectedText) => {
  context.bluetooth.radio.setState({ [flag]: false });
  await renderPairing();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Looking for scales')).toBeNull();
});

it('does not ask for the permission again on a return to the foreground', async () => {
  const requestPermission = jest.spyOn(context.bluetooth, 'requestPermission');
  await renderPairing();
  act(() => context.appState.setState({ status: 'background' }));
  await act(async () => context.appState.setState({ status: 'active' }));
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

describe('with an awake scale', () => {
  const pressPair = () => pressButton(`Pair ${SIMULATED_SCALE.name}`);

  beforeEach(() => context.bluetooth.wakeScale());

  it('pairs it', async () => {
    const { services } = await renderPairing();
    await pressPair();
    expect(services.scale.getState().device).toMatchObject(SIMULATED_SCALE);
  });

  it('opens Measurement after pairing', async () => {
    const { openedRoutes } = await renderPairing();
    await pressPair();
    expect(openedRoutes).toMatchObject([{ name: 'Tabs', params: { screen: 'Measurement' } }]);
  });

  it('says when the pairing could not be stored', async () => {
    const error = new Error('disk full');
    await renderPairing();
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValueOnce(error);
    await pressPair();
    expect(await screen.findByText('Couldn’t pair the scale. Try again.')).toBeOnTheScreen();
    expect(context.loggedErrors.splice(0)).toEqual([error]);
  });
});

describe('with a paired scale', () => {
  beforeEach(() => createScaleService(context).pairScale(SIMULATED_SCALE));

  it('does not offer to pair it again', async () => {
    context.bluetooth.wakeScale();
    await renderPairing();
    expect(screen.queryByText('Found nearby')).toBeNull();
  });

  it('keeps it when forgetting is cancelled', async () => {
    await renderPairing();
    await pressButton('Forget scale');
    await pressButton('Cancel');
    expect(screen.getByText('Paired on Jan 8')).toBeOnTheScreen();
  });

  it('forgets it after confirmation', async () => {
    const { services } = await renderPairing();
    await pressButton('Forget scale');
    await userEvent.press(screen.getByLabelText('Forget scale'));
    expect(services.scale.getState().device).toBeNull();
  });
});
