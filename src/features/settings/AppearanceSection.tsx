import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { type Settings, THEME_COLORS } from '@/domain/settings/settings';
import { useSetting } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { ACCENT_COLORS } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const APPEARANCE_OPTIONS: SegmentOption<Settings['appearance']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const { scheme } = useTheme();
  const themeColor = useSetting('themeColour');
  const appearance = useSetting('appearance');
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SectionHeader title="Appearance" />
      <Card gap={12} style={styles.card}>
        <ColorPicker
          label="Theme colour"
          names={THEME_COLORS}
          value={themeColor}
          getColor={(name) => ACCENT_COLORS[name][scheme]}
          checkColor="onAccent"
          columnCount={THEME_COLORS.length}
          onChange={(value) => updateSettings({ themeColour: value })}
        />
        <SegmentedControl
          label="Light or dark"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
});
