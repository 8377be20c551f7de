import { type ReactElement, useState } from 'react';

import { getQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';

import { QuantityText } from './QuantityText';

const STEP_COUNT = 24;

/** A weight that counts from its previous value to each new one. */
export function AnimatedWeight({ weightKg }: { weightKg: number }): ReactElement {
  const massUnit = useSetting('massUnit');
  const [{ startKg, endKg }, setRange] = useState({ startKg: weightKg, endKg: weightKg });
  if (weightKg !== endKg) setRange({ startKg: endKg, endKg: weightKg });

  const steps = Array.from({ length: startKg === endKg ? 0 : STEP_COUNT }, (_, index) =>
    getQuantity('weightKg', startKg + ((endKg - startKg) * index) / STEP_COUNT, massUnit),
  );
  return (
    <QuantityText
      key={endKg}
      quantity={getQuantity('weightKg', endKg, massUnit)}
      countingSteps={steps}
      variant={massUnit === 'st' ? 'numberLarge' : 'numberXLarge'}
    />
  );
}
