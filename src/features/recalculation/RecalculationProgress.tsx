import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { formatNumber } from '@/domain/units/quantity';

interface RecalculationProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onStop?(): void;
}

export function RecalculationProgress({
  label,
  progress,
  onStop,
}: RecalculationProgressProps): ReactElement {
  const percent = Math.floor(100 * progress);
  return (
    <Column gap={8}>
      <Row justify="space-between" gap={8}>
        <Text role="progressbar" variant="headline">
          {label}… {formatNumber(percent)}%
        </Text>
        {onStop && <TextButton label="Stop" onPress={onStop} style={styles.stopButton} />}
      </Row>
      <ProgressBar percent={percent} />
      {onStop && (
        <Text variant="callout" color="foregroundSecondary">
          If you stop or close the app now, every reading stays as it was.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ stopButton: { alignItems: 'flex-end', marginVertical: -8 } });
