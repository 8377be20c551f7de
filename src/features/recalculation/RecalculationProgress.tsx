import type { ReactElement } from 'react';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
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
    <>
      <Column
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        gap={8}
      >
        <Row justify="space-between" align="baseline" wraps>
          <Text variant="headline">{label}…</Text>
          <QuantityText
            quantity={[{ amount: formatNumber(percent), unit: '%' }]}
            variant="numberMedium"
          />
        </Row>
        <ProgressBar percent={percent} />
      </Column>
      {onStop && (
        <>
          <Text variant="callout" color="foregroundSecondary">
            If you stop or close the app now, every reading stays as it was.
          </Text>
          <Button label="Stop" variant="plain" onPress={onStop} />
        </>
      )}
    </>
  );
}
