import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { UnitPicker } from '@/features/members';
import { useSetting } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function UnitsSection(): ReactElement {
  const massUnit = useSetting('massUnit');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionHeader title="Units" />
      <Card style={styles.card}>
        <UnitPicker value={massUnit} onChange={(value) => updateSettings({ massUnit: value })} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
});
