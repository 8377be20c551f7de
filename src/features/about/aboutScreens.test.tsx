import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppShell } from '@/navigation/AppShell';
import { HEALTH_CONNECT } from '@/platform/health/healthConnect';
import { renderOnPhone, renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { AboutScreen } from './AboutScreen';
import { PrivacyLinkModal } from './PrivacyLinkModal';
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

describe('the privacy link, while signed out', () => {
  const openLink = (url) => act(() => context.systemActions.lastLink.setState(url));
  const queryHeading = () => screen.queryByRole('heading', { name: 'Privacy' });

  function renderModal() {
    renderOnPhone(
      context,
      <AppShell appearance="light" themeColour="teal">
        <PrivacyLinkModal />
      </AppShell>,
    );
    return act(async () => {});
  }

  it('opens Privacy when it launched the app', async () => {
    openLink('barefoot://privacy');
    await renderModal();
    expect(queryHeading()).toBeOnTheScreen();
  });

  it('opens Privacy in the running app', async () => {
    await renderModal();
    openLink('barefoot://privacy');
    expect(queryHeading()).toBeOnTheScreen();
  });

  it('does not open Privacy again after it was closed', async () => {
    openLink('barefoot://privacy');
    await renderModal();
    fireEvent.press(screen.getByLabelText('Back'));
    await renderModal();
    expect(queryHeading()).toBeNull();
  });

  it('ignores another link', async () => {
    openLink('barefoot://fitness');
    await renderModal();
    expect(queryHeading()).toBeNull();
  });
});
