import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';

import { AlarmPermissionNotice } from './AlarmPermissionNotice';
import { AlarmRow } from './AlarmRow';
import { useAlarms } from './useAlarms';

export function AlarmSection(): ReactElement {
  const navigation = useNavigation();
  const query = useAlarms();
  return (
    <>
      <SectionHeader title="Alarms" />
      <QueryView query={query} skeletonHeights={[60]}>
        {(alarms) => (
          <>
            <AlarmPermissionNotice alarms={alarms} />
            <ListCard>
              {alarms.map((alarm) => (
                <AlarmRow
                  key={alarm.id}
                  alarm={alarm}
                  onEdit={() => navigation.navigate('AlarmEdit', { alarmId: alarm.id })}
                />
              ))}
              <ListRow
                title="Add an alarm"
                subtitle={alarms.length === 0 ? 'A reminder to step on the scale' : undefined}
                icon="add"
                color="accent"
                trailing={null}
                aria-label="Add an alarm"
                onPress={() => navigation.navigate('AlarmEdit')}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </>
  );
}
