import { act, fireEvent, screen } from '@testing-library/react-native';

import { HEALTH_CONNECT } from '@/platform/health/healthConnect';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { AboutScreen } from './AboutScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { version } from '../../../package.json';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await addMember(context);
});

it('shows the version on About', async () => {
  await renderScreen(context, AboutScreen);
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it('links to the source of the formulas on About', async () => {
  await renderScreen(context, AboutScreen);
  await act(async () => fireEvent.press(screen.getByRole('link', { name: /etekcity_esf551_ble/ })));
  expect(context.systemActions.store.getState().lastAction).toContain('/etekcity_esf551_ble');
});

it('lists the items that this phone’s health store takes on Privacy', async () => {
  context.healthStore.store.setState({ product: HEALTH_CONNECT });
  await renderScreen(context, PrivacyScreen);
  expect(
    screen.getByText(/Weight, Body fat, Lean mass, Bone mass, Body water, BMR/),
  ).toBeOnTheScreen();
});
