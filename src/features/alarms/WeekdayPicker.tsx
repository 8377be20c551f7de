import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sortWeekdays, type Weekday, WEEKDAYS } from '@/domain/alarms/alarm';
import { formatWeekday } from '@/domain/alarms/alarmFormat';
import { useScaledWidth } from '@/hooks/useIsCompact';
import { usePlatform } from '@/hooks/usePlatform';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

/** The gap between two days is padding, so that it belongs to their touch targets. */
const CELL_PADDING = 2.5;
/** The narrowest screen with room for seven touch targets in one row. */
const MIN_SINGLE_ROW_WIDTH = 370;

const PRESETS: SegmentOption<Weekday[]>[] = [
  { label: 'Every day', value: [...WEEKDAYS] },
  { label: 'Weekdays', value: [1, 2, 3, 4, 5] },
  { label: 'Weekend', value: [6, 0] },
];

interface WeekdayPickerProps {
  /** In display order. */
  value: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const columnCount = useScaledWidth() < MIN_SINGLE_ROW_WIDTH ? 4 : WEEKDAYS.length;
  const preset = PRESETS.find((option) => isEqual(option.value, value));

  function toggleWeekday(weekday: Weekday): void {
    haptics.playSelection();
    const others = value.filter((selected) => selected !== weekday);
    onChange(value.includes(weekday) ? others : sortWeekdays([...others, weekday]));
  }

  return (
    <Column gap={10}>
      <SegmentedControl
        label="Repeat"
        options={PRESETS}
        value={preset?.value ?? null}
        onChange={onChange}
      />
      <View style={styles.grid}>
        <Grid columnCount={columnCount} gap={0}>
          {WEEKDAYS.map((weekday) => (
            <WeekdayCheckbox
              key={weekday}
              weekday={weekday}
              isChecked={value.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </Grid>
      </View>
    </Column>
  );
}

interface WeekdayCheckboxProps {
  weekday: Weekday;
  isChecked: boolean;
  onPress(): void;
}

function WeekdayCheckbox({ weekday, isChecked, onPress }: WeekdayCheckboxProps): ReactElement {
  const styles = useStyles();
  const color = isChecked ? 'accent' : 'foregroundTertiary';
  return (
    <Touchable
      role="checkbox"
      aria-label={formatWeekday(weekday, 'longWeekday')}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        <Text variant="footnoteStrong" color={color} numberOfLines={1}>
          {formatWeekday(weekday, 'weekday')}
        </Text>
        <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, getTint }) => ({
  grid: { margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  box: {
    alignItems: 'center',
    gap: 4,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceInset,
  },
  checkedBox: getTint('accent'),
}));
