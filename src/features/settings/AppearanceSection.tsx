import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { Row } from '@/components/ui/Flex';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { type Settings, THEME_COLORS } from '@/domain/settings/settings';
import { useAction } from '@/hooks/useAction';
import { useServices, useSetting } from '@/hooks/useServices';
import { ACCENT_COLORS } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const APPEARANCE_OPTIONS: SegmentOption<Settings['appearance']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const MASS_UNIT_OPTIONS: SegmentOption<Settings['massUnit']>[] = [
  { value: 'kg', label: 'kg', accessibleLabel: 'Kilograms' },
  { value: 'lb', label: 'lb', accessibleLabel: 'Pounds' },
  { value: 'st', label: 'st', accessibleLabel: 'Stones' },
];

export function AppearanceSection(): ReactElement {
  const { settings } = useServices();
  const { scheme } = useTheme();
  const themeColour = useSetting('themeColour');
  const appearance = useSetting('appearance');
  const massUnit = useSetting('massUnit');
  const updateSettings = useAction(settings.update, 'Couldn’t save this setting. Try again.');

  return (
    <>
      <SectionHeader title="Appearance" />
      <Card gap={12} style={styles.card}>
        <ColorPicker
          label="Theme colour"
          names={THEME_COLORS}
          value={themeColour}
          getColor={(name) => ACCENT_COLORS[name][scheme]}
          checkColor="onAccent"
          columnCount={THEME_COLORS.length}
          onChange={(value) => updateSettings.run({ themeColour: value })}
        />
        <Row gap={8} wraps>
          <SegmentedControl
            label="Light or dark"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => updateSettings.run({ appearance: value })}
            width={154}
            style={styles.control}
          />
          <SegmentedControl
            label="Weight unit"
            options={MASS_UNIT_OPTIONS}
            value={massUnit}
            onChange={(value) => updateSettings.run({ massUnit: value })}
            width={132}
            style={styles.control}
          />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  control: { flexGrow: 1 },
});
