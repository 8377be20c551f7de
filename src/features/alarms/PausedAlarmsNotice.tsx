import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';

import { useAlarms } from './queries';

/** Shows while an enabled alarm lacks the notification permission. */
export function PausedAlarmsNotice(): ReactElement | null {
  const hasPermission = useStore(useServices().alarms, (state) => state.hasPermission);
  return hasPermission ? null : <MissingPermissionNotice />;
}

function MissingPermissionNotice(): ReactElement | null {
  const { systemActions } = usePlatform();
  const { alarms } = useServices();
  const hasEnabledAlarm = useAlarms().data?.some(({ enabled }) => enabled);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // iOS's Settings has no notification switch until the app has asked, as on a restored phone.
  const allowNotifications = useAction(async () => {
    if (!(await alarms.resumeAlarms())) await systemActions.openSettings();
  }, 'Couldn’t allow notifications. Try again.');
  const disableAlarms = useAction(alarms.disableAllAlarms, 'Couldn’t turn them off. Try again.');

  if (!hasEnabledAlarm) return null;
  return (
    <>
      <Notice
        icon="notifications-off"
        title="Your alarms are paused"
        action={{ label: 'Review', onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <Dialog
          title="Notifications are off"
          onClose={() => setIsDialogOpen(false)}
          actions={
            <>
              <Button label="Allow notifications" onPress={allowNotifications.run} />
              <Button label="Turn alarms off" variant="plain" onPress={disableAlarms.run} />
            </>
          }
        >
          <Text color="foregroundSecondary">
            Barefoot can’t remind you to weigh in. Allow its notifications, and your alarms start
            again by themselves.
          </Text>
        </Dialog>
      )}
    </>
  );
}
