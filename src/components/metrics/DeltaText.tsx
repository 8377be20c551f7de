import type { ReactElement } from 'react';

import { calculateDelta, isTowardsTarget, type ValueChange } from '@/domain/metrics/delta';
import type { MetricKey } from '@/domain/metrics/metrics';
import { getDeltaQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';

import { QuantityText, type QuantityTextProps } from './QuantityText';

interface DeltaTextProps extends Omit<QuantityTextProps, 'quantity'> {
  metricKey: MetricKey;
  change: ValueChange;
  targetWeightKg: number | null;
}

/** A signed difference. It is green only when the weight moved towards the member's target. */
export function DeltaText({
  metricKey,
  change,
  targetWeightKg,
  color,
  ...props
}: DeltaTextProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const delta = calculateDelta(metricKey, change, massUnit);
  const isProgress =
    metricKey === 'weightKg' && delta !== 0 && isTowardsTarget(change, targetWeightKg);
  const neutralColor = delta === null ? 'foregroundTertiary' : color;
  return (
    <QuantityText
      quantity={getDeltaQuantity(metricKey, delta, massUnit)}
      color={isProgress ? 'success' : neutralColor}
      {...props}
    />
  );
}
