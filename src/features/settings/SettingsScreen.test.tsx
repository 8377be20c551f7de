import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAlarmService } from '@/services/alarms/alarmService';
import { ACCENT_COLORS } from '@/theme/colors';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext, type TestContext } from '@testing/testContext';

import { SettingsScreen } from './SettingsScreen';

const ALARM_SWITCH = /^Alarm: 7:00\sAM, Saturday, Sunday$/;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await addMember(context);
});

async function renderSettings() {
  const settingsScreen = await renderScreen(context, SettingsScreen);
  await screen.findByText('Add an alarm');
  return settingsScreen;
}

it('applies a theme color at once', async () => {
  await renderSettings();
  await userEvent.press(screen.getByLabelText('orange'));
  expect(screen.getByText('Settings')).toHaveStyle({ color: ACCENT_COLORS.orange.light });
});

it('applies the dark appearance at once', async () => {
  await renderSettings();
  await userEvent.press(screen.getByText('Dark'));
  expect(screen.getByText('Settings')).toHaveStyle({ color: ACCENT_COLORS.teal.dark });
});

it('stores the mass unit', async () => {
  await renderSettings();
  await userEvent.press(screen.getByLabelText('Stones'));
  expect(context.settings.getState().massUnit).toBe('st');
});

it('stores automatic recognition', async () => {
  await renderSettings();
  await userEvent.press(screen.getByLabelText('Recognise us automatically'));
  expect(context.settings.getState().recognizesMembers).toBe(true);
});

it('reports a setting that cannot be stored', async () => {
  await renderSettings();
  jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('full'));
  await userEvent.press(screen.getByLabelText('Pounds'));
  expect(screen.getByText('Couldn’t save this setting. Try again.')).toBeOnTheScreen();
  expect(context.loggedErrors.splice(0)).toEqual([new Error('full')]);
});

it('opens the passcode setup from its switch', async () => {
  const { openedRoutes } = await renderSettings();
  await userEvent.press(screen.getByLabelText('Passcode'));
  expect(openedRoutes).toMatchObject([{ name: 'Passcode', params: { action: 'enable' } }]);
});

it('shows no permission warning before the first alarm', async () => {
  await renderSettings();
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

describe('with a disabled alarm', () => {
  beforeEach(() =>
    createAlarmService(context).saveAlarm({ time: '07:00', weekdays: [6, 0], enabled: false }),
  );

  it('enables it with its switch', async () => {
    await renderSettings();
    await userEvent.press(screen.getByLabelText(ALARM_SWITCH));
    await waitFor(() => expect(screen.getByLabelText(ALARM_SWITCH)).toBeChecked());
  });

  it('warns and keeps the switch off when permission is denied', async () => {
    await context.notifications.setPermission('denied');
    await renderSettings();
    await userEvent.press(screen.getByLabelText(ALARM_SWITCH));
    expect(await screen.findByText('Allow notifications to turn this alarm on')).toBeOnTheScreen();
    expect(screen.getByLabelText(ALARM_SWITCH)).not.toBeChecked();
  });

  it('opens the system settings from the warning', async () => {
    await context.notifications.setPermission('denied');
    await renderSettings();
    await userEvent.press(screen.getByText('Open Settings'));
    expect(context.systemActions.store.getState().lastAction).toBe('Opened Settings');
  });

  it('removes the warning on resume once permission is granted', async () => {
    await context.notifications.setPermission('denied');
    await renderSettings();
    await context.notifications.setPermission('granted');
    await act(async () => context.appState.setState({ status: 'active' }));
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('offers the exact-alarm setting on Android once it is enabled', async () => {
    context.notifications.needsExactAlarmPermission = true;
    await renderSettings();
    await userEvent.press(screen.getByLabelText(ALARM_SWITCH));
    await userEvent.press(await screen.findByText('Keep alarms on time'));
    expect(context.notifications.hasOpenedExactAlarmSettings).toBe(true);
  });
});
