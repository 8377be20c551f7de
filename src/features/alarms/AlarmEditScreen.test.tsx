import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { listAlarms } from '@/db/alarmQueries';
import { DEFAULT_ALARM_SCHEDULE } from '@/domain/alarms/alarm';
import { createAlarmService } from '@/services/alarms/alarmService';
import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext, type TestContext } from '@testing/testContext';

import { AlarmEditScreen } from './AlarmEditScreen';

const WEEKEND_ALARM = { id: 'a', time: '08:30', weekdays: [6, 0], enabled: false };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await addMember(context);
});

const readAlarms = () => context.database.read(listAlarms);
const pressControl = async (label: string) => userEvent.press(await screen.findByLabelText(label));
const waitUntilClosed = (form) => waitFor(() => expect(form.isClosed()).toBe(true));

it('saves a new alarm enabled, with all seven weekdays', async () => {
  const form = await renderScreen(context, AlarmEditScreen);
  await pressControl('Save alarm');
  await waitUntilClosed(form);
  expect(await readAlarms()).toMatchObject([{ weekdays: [1, 2, 3, 4, 5, 6, 0], enabled: true }]);
});

it('shows the time until the saved alarm', async () => {
  await renderScreen(context, AlarmEditScreen);
  await pressControl('Save alarm');
  expect(await screen.findByText('Alarm in 23 hours 48 minutes')).toBeOnTheScreen();
});

it('stays open when the notification limit is exceeded', async () => {
  const alarms = createAlarmService(context);
  for (let index = 0; index < 16; index++) {
    await alarms.saveAlarm({ time: `08:${10 + index}`, weekdays: [1, 2, 3, 4], enabled: true });
  }
  const form = await renderScreen(context, AlarmEditScreen);
  await pressControl('Save alarm');
  expect(await screen.findByText(/^Your phone can’t hold more alarms/)).toBeOnTheScreen();
  expect(form.isClosed()).toBe(false);
});

it('says that an identical alarm exists', async () => {
  await createAlarmService(context).saveAlarm({ ...DEFAULT_ALARM_SCHEDULE, enabled: true });
  await renderScreen(context, AlarmEditScreen);
  await pressControl('Save alarm');
  expect(await screen.findByText(/^You already have an alarm at 7:00/)).toBeOnTheScreen();
});

describe('with a stored alarm', () => {
  let form;

  beforeEach(async () => {
    await createAlarmService(context).saveAlarm(WEEKEND_ALARM);
    form = await renderScreen(context, AlarmEditScreen, { alarmId: 'a' });
  });

  it('saves changed weekdays to the same alarm', async () => {
    await pressControl('Monday');
    await pressControl('Save alarm');
    await waitUntilClosed(form);
    expect(await readAlarms()).toMatchObject([{ id: 'a', time: '08:30', weekdays: [1, 6, 0] }]);
  });

  it('requires at least one weekday', async () => {
    await pressControl('Saturday');
    await pressControl('Sunday');
    await pressControl('Save alarm');
    expect(await screen.findByText('Choose at least one day')).toBeVisible();
  });

  it('asks before discarding a change', async () => {
    await pressControl('Monday');
    await pressControl('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('deletes it after confirmation', async () => {
    await pressControl('Delete alarm');
    await pressControl('Delete');
    await waitUntilClosed(form);
    expect(await readAlarms()).toEqual([]);
  });
});
