import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { StackScreenProps } from '@/routes';

import { ExportMemberCard } from './ExportMemberCard';
import { IntegrationCard } from './IntegrationCard';

export function IntegrationsScreen({ navigation }: StackScreenProps<'Integrations'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Integrations" onBack={navigation.goBack} />}>
      <ExportMemberCard />
      <SectionHeader title="On this phone" />
      <IntegrationCard destination="healthStore" />
      <SectionHeader title="Fitness platform" />
      <IntegrationCard destination="fitness" />
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <Footnote>
        While connected, edits and deletes are made there too. Google Health gets only the new
        readings of this phone.
      </Footnote>
    </Screen>
  );
}
