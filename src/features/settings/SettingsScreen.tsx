import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { AlarmSection } from '@/features/alarms';
import { RecognitionSwitch } from '@/features/members';
import { useSetting } from '@/hooks/useServices';
import type { StackScreenProps } from '@/routes';

import { AppearanceSection } from './AppearanceSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const lockEnabled = useSetting('lockEnabled');
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <AppearanceSection />
      <UnitsSection />

      <SectionHeader title="Weighing in" />
      <ListCard>
        <RecognitionSwitch icon="people-outline" />
      </ListCard>

      <AlarmSection />

      <SectionHeader title="Privacy" />
      <ListCard>
        <SwitchRow
          title="Passcode"
          icon="lock-closed-outline"
          isOn={lockEnabled}
          onChange={(isOn) =>
            navigation.navigate('Passcode', { action: isOn ? 'enable' : 'disable' })
          }
        />
        {lockEnabled && (
          <ListRow
            title="Change passcode"
            icon="keypad-outline"
            onPress={() => navigation.navigate('Passcode', { action: 'change' })}
          />
        )}
      </ListCard>

      <SectionHeader title="Your data" />
      <ListCard>
        <ListRow
          title="Import from another app"
          icon="download-outline"
          onPress={() => navigation.navigate('CsvImport')}
        />
        <ListRow
          title="Export readings"
          icon="share-outline"
          onPress={() => navigation.navigate('CsvExport')}
        />
      </ListCard>

      <SectionHeader title="Barefoot" />
      <ListCard>
        <ListRow
          title="Privacy"
          icon="shield-checkmark-outline"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title="About"
          icon="information-circle-outline"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
