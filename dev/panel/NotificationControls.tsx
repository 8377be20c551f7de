import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { ControlSection } from './ControlSection';
import { ControlSwitch } from './ControlSwitch';
import type { BrowserPlatform } from '../browser/browserPlatform';

interface NotificationControlsProps {
  standIns: Pick<BrowserPlatform, 'clock' | 'notifications'>;
}

export function NotificationControls({ standIns }: NotificationControlsProps): ReactElement {
  const { clock, notifications } = standIns;
  const { permission, pending } = useStore(notifications.store);

  function advanceToNextAlarm(): void {
    const nextDueAt = Math.min(...pending.map(({ dueAt }) => dueAt));
    clock.advanceTime(Math.max(nextDueAt - clock.getTime(), 0));
  }

  return (
    <ControlSection title="Notifications">
      <ControlSwitch
        label="Deny notifications"
        isOn={permission === 'denied'}
        onChange={(isOn) => void notifications.setPermission(isOn ? 'denied' : 'granted')}
      />
      {pending.map(({ id, weekday, dueAt }) => (
        <Text key={id} variant="caption">
          {weekday === null ? 'Daily' : 'Weekly'}, next on {format(dueAt, 'EEE d MMM, HH:mm')}
        </Text>
      ))}
      <Button
        label="Skip to the next alarm"
        variant="tinted"
        isSmall
        disabled={pending.length === 0}
        onPress={advanceToNextAlarm}
      />
    </ControlSection>
  );
}
