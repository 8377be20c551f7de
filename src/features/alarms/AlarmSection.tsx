import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Alarm } from '@/domain/alarms/alarm';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';

import { AlarmPermissionNotice } from './AlarmPermissionNotice';
import { AlarmRow } from './AlarmRow';
import { ExactAlarmRow } from './ExactAlarmRow';
import { useAlarms } from './queries';

export function AlarmSection(): ReactElement {
  const query = useAlarms();
  return (
    <>
      <SectionHeader title="Alarms" />
      <QueryView query={query} skeletonHeights={[60]}>
        {(alarms) => <AlarmList alarms={alarms} />}
      </QueryView>
    </>
  );
}

function AlarmList({ alarms }: { alarms: Alarm[] }): ReactElement {
  const navigation = useNavigation();
  const { needsExactAlarmPermission } = usePlatform().notifications;
  const { hasPermission } = useStore(useServices().alarms);
  const hasAlarms = alarms.length > 0;
  return (
    <>
      {/* The permission is not requested until the first alarm is saved. */}
      {hasAlarms && !hasPermission && <AlarmPermissionNotice />}
      <ListCard>
        {alarms.map((alarm) => (
          <AlarmRow
            key={alarm.id}
            alarm={alarm}
            hasPermission={hasPermission}
            onEdit={() => navigation.navigate('AlarmEdit', { alarmId: alarm.id })}
          />
        ))}
        <ListRow
          title="Add an alarm"
          subtitle={hasAlarms ? undefined : 'A reminder to step on the scale'}
          icon="add"
          color="accent"
          trailing={null}
          aria-label="Add an alarm"
          onPress={() => navigation.navigate('AlarmEdit')}
        />
        {needsExactAlarmPermission && alarms.some(({ enabled }) => enabled) && <ExactAlarmRow />}
      </ListCard>
    </>
  );
}
