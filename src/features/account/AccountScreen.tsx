import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatCount } from '@/domain/units/quantity';
import { BackupStatusCard } from '@/features/backup';
import { useIncomingRequestCount } from '@/features/friends';
import { useIntegrationSummary } from '@/features/integrations';
import { useServices } from '@/hooks/useServices';
import type { TabScreenProps } from '@/routes';

import { HouseholdList } from './HouseholdList';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement {
  const isPaired = useStore(useServices().scale, ({ device }) => device !== null);
  const requestCount = useIncomingRequestCount();
  const integrationSummary = useIntegrationSummary();

  return (
    <Screen header={<ScreenHeader title="Account" />}>
      <HouseholdList />
      <ListCard>
        <ListRow
          icon="people-outline"
          title="Friends"
          detail={requestCount > 0 ? formatCount(requestCount, 'request') : undefined}
          onPress={() => navigation.navigate('Friends')}
        />
        <ListRow
          icon="bluetooth"
          title="Scale pairing"
          detail={isPaired ? 'Paired' : 'Not paired'}
          onPress={() => navigation.navigate('ScalePairing')}
        />
        <ListRow
          icon="heart-outline"
          title="Integrations"
          detail={integrationSummary}
          onPress={() => navigation.navigate('Integrations')}
        />
        <ListRow
          icon="settings-outline"
          title="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </ListCard>
      <BackupStatusCard />
    </Screen>
  );
}
