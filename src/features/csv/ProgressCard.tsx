import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatNumber } from '@/domain/units/quantity';

interface ProgressCardProps {
  title: string;
  message: string;
  percent: number;
  onCancel(): void;
}

export function ProgressCard({
  title,
  message,
  percent,
  onCancel,
}: ProgressCardProps): ReactElement {
  const quantity = [{ amount: formatNumber(percent), unit: '%' }];
  return (
    <Card isLeading>
      <EmptyState
        illustration={<QuantityText quantity={quantity} variant="numberXLarge" color="accent" />}
        title={title}
        message={message}
      >
        <Column
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.bar}
        >
          <ProgressBar percent={percent} />
        </Column>
        <Button label="Cancel" variant="tinted" onPress={onCancel} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { marginBottom: 14 } });
