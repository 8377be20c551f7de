import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/domain/units/quantity';
import { useTheme } from '@/theme/theme';

interface RestoreProgressProps {
  restoredCount: number;
  /** 0 while it is unknown. */
  totalCount: number;
}

export function RestoreProgress({ restoredCount, totalCount }: RestoreProgressProps): ReactElement {
  const { colors } = useTheme();
  if (totalCount === 0) return <ActivityIndicator aria-label="Loading" color={colors.accent} />;

  // Another phone can add readings after they were counted.
  const shownCount = Math.min(restoredCount, totalCount);
  const label = `${formatNumber(shownCount)} of ${formatCount(totalCount, 'reading')}`;
  return (
    <Column role="progressbar" aria-label={label} accessible gap={8}>
      <ProgressBar percent={(100 * shownCount) / totalCount} />
      <Text variant="label" color="foregroundSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}
