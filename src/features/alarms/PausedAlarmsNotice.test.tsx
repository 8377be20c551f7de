import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { DEFAULT_ALARM_SCHEDULE } from '@/domain/alarms/alarm';
import { createAlarmService } from '@/services/alarms/alarmService';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { AlarmSection } from './AlarmSection';
import { PausedAlarmsNotice } from './PausedAlarmsNotice';

let context;
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const queryNotice = () => screen.queryByText('Your alarms are paused');

beforeEach(async () => {
  context = await createTestContext();
  await addMember(context);
  await createAlarmService(context).saveAlarm({ ...DEFAULT_ALARM_SCHEDULE, enabled: true });
  await context.notifications.setPermission('denied');
});

it('opens the system settings for a denied permission', async () => {
  await renderScreen(context, PausedAlarmsNotice);
  await pressButton('Review');
  await pressButton('Allow notifications');
  expect(context.systemActions.store.getState().lastAction).toBe('Opened Settings');
});

it('asks for a permission that was never requested on this phone', async () => {
  await context.notifications.setPermission('undetermined');
  await renderScreen(context, PausedAlarmsNotice);
  await pressButton('Review');
  await pressButton('Allow notifications');
  await waitFor(() => expect(queryNotice()).toBeNull());
});

it('disappears once the permission is granted', async () => {
  await renderScreen(context, PausedAlarmsNotice);
  await screen.findByText('Your alarms are paused');
  await context.notifications.setPermission('granted');
  await act(async () => context.appState.setState({ status: 'active' }));
  await waitFor(() => expect(queryNotice()).toBeNull());
});

it('disappears when the user turns the alarms off', async () => {
  await renderScreen(context, PausedAlarmsNotice);
  await pressButton('Review');
  await pressButton('Turn alarms off');
  await waitFor(() => expect(queryNotice()).toBeNull());
});

it('shows the switch of a paused alarm as off', async () => {
  await renderScreen(context, AlarmSection);
  await screen.findByText('Every day · Paused');
  expect(screen.getByRole('switch')).not.toBeChecked();
});
