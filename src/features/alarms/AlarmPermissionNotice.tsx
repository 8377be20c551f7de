import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';

export function AlarmPermissionNotice(): ReactElement {
  const { systemActions } = usePlatform();
  const openSettings = useAction(systemActions.openSettings, 'Couldn’t open Settings.');
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off"
      message="Allow them to use alarms."
      action={{ label: 'Open Settings', onPress: openSettings.run }}
    />
  );
}
