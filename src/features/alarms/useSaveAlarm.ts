import { formatAlarmTime, formatTimeUntilAlarm } from '@/domain/alarms/alarmFormat';
import { type Action, useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { AlarmInput } from '@/services/alarms/alarmService';

/** Saves an alarm and reports the result. `onStored` runs unless the alarm was refused. */
export function useSaveAlarm(onStored?: () => void): Action<[AlarmInput]> {
  const { clock } = usePlatform();
  const { alarms } = useServices();
  const showToast = useToast();

  return useAction(async (input: AlarmInput) => {
    const result = await alarms.saveAlarm(input);
    if (result === 'duplicate') {
      const time = formatAlarmTime(input.time);
      showToast(`You already have an alarm at ${time} on one of these days.`, 'danger');
      return;
    }
    if (result === 'limitExceeded') {
      showToast('Your phone can’t hold more alarms. Turn one off, or choose fewer days.', 'danger');
      return;
    }
    if (result === 'permissionDenied') {
      showToast('Allow notifications to turn this alarm on', 'danger');
    } else if (input.enabled) {
      showToast(`Alarm in ${formatTimeUntilAlarm(input, clock.getTime())}`);
    }
    onStored?.();
  }, 'Couldn’t save this alarm. Try again.');
}
