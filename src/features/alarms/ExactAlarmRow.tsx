import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';

/** Opens Android's exact-alarm setting. It is no warning, because the grant cannot be read. */
export function ExactAlarmRow(): ReactElement {
  const { notifications } = usePlatform();
  const openSettings = useAction(
    () => notifications.openExactAlarmSettings(),
    'Couldn’t open it. Search for “Alarms & reminders” in your phone’s settings.',
  );
  return (
    <ListRow
      title="Keep alarms on time"
      subtitle="Allow “Alarms & reminders” for Barefoot"
      icon="alarm-outline"
      trailing={<Icon name="open-outline" color="foregroundTertiary" size={18} />}
      onPress={openSettings.run}
    />
  );
}
