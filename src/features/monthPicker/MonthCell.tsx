import type { ReactElement } from 'react';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MonthSummary } from '@/domain/readings/history';
import { formatDay } from '@/domain/time/dateFormat';
import type { EpochDay } from '@/domain/time/localTime';
import { formatCount, formatQuantity, getQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

interface MonthCellProps {
  month: EpochDay;
  /** Undefined for a month without readings, which cannot be chosen. */
  summary: MonthSummary | undefined;
  showsAverage: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function MonthCell({
  month,
  summary,
  showsAverage,
  isSelected,
  onPress,
}: MonthCellProps): ReactElement {
  const styles = useStyles();
  const massUnit = useSetting('massUnit');
  const average = getQuantity('weightKg', summary?.averageKg ?? null, massUnit);
  const description =
    showsAverage && summary?.averageKg
      ? `average ${formatQuantity(average)}`
      : formatCount(summary?.readingCount ?? 0, 'reading');
  const color = isSelected ? 'accent' : 'foreground';

  return (
    <Touchable
      feedback="scale"
      aria-label={`${formatDay(month, 'monthYear')}, ${description}`}
      aria-selected={isSelected}
      disabled={!summary}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected, !summary && styles.disabled]}
    >
      <Text variant="labelStrong" color={color}>
        {formatDay(month, 'month')}
      </Text>
      {showsAverage && (
        <QuantityText
          quantity={average}
          variant={massUnit === 'st' ? 'numberXSmall' : 'numberSmall'}
          color={color}
          hidesUnit={massUnit !== 'st'}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, getTint }) => ({
  cell: {
    minHeight: 60,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
  selected: getTint('accent'),
  disabled: { opacity: 0.45 },
}));
