import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import type { Alarm } from '@/domain/alarm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

const FAILURE_MESSAGE = 'Couldn’t open Settings. Open it from your home screen.';

/** Names the system setting that keeps `alarms` from arriving, or from arriving on time. */
export function AlarmPermissionNotice({ alarms }: { alarms: Alarm[] }): ReactElement | null {
  const services = useServices();
  const { notifications, systemActions } = services;
  const { hasPermission } = useStore(services.alarms);
  const openSettings = useAction(() => systemActions.openSettings(), FAILURE_MESSAGE);
  const openExactAlarmSettings = useAction(
    () => notifications.openExactAlarmSettings(),
    FAILURE_MESSAGE,
  );

  // Before the first alarm is saved, the permission has not been requested.
  if (!hasPermission && alarms.length > 0) {
    return (
      <Notice
        icon="notifications-off"
        title="Notifications are off"
        message="Allow them to use alarms."
        action={{ label: 'Open Settings', onPress: openSettings.run }}
      />
    );
  }
  if (notifications.needsExactAlarmPermission && alarms.some(({ enabled }) => enabled)) {
    return (
      <Notice
        icon="alarm"
        color="accent"
        title="Alarms arriving late?"
        message="Allow “Alarms & reminders” for Barefoot."
        action={{ label: 'Open Settings', onPress: openExactAlarmSettings.run }}
      />
    );
  }
  return null;
}
