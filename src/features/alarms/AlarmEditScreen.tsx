import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { StackScreenProps } from '@/routes';

import { AlarmForm } from './AlarmForm';
import { useAlarms } from './queries';

export function AlarmEditScreen({
  navigation,
  route,
}: StackScreenProps<'AlarmEdit'>): ReactElement {
  const query = useAlarms();
  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title="Alarm" onBack={navigation.goBack} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const alarm = query.data.find(({ id }) => id === route.params?.alarmId) ?? null;
  return <AlarmForm initialAlarm={alarm} onBack={navigation.goBack} />;
}
