import type { ReactElement } from 'react';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { getQuantity } from '@/domain/units/quantity';
import { toDisplayValue, toStoredValue } from '@/domain/units/units';
import { useWeightVisibility } from '@/features/members';
import { useSelectedMember } from '@/hooks/useMembers';
import { useSetting } from '@/hooks/useServices';

import { useRecorder } from './useRecorder';

/** The number in the dial. It is the only component that an unstable frame renders. */
export function LiveWeight(): ReactElement | null {
  const massUnit = useSetting('massUnit');
  const memberId = useSelectedMember().id;
  const { isWeightHidden } = useWeightVisibility();
  // Rounding to the displayed precision skips the frames that would not change the text.
  const weightKg = useRecorder(
    ({ weighIn }) =>
      weighIn &&
      toStoredValue('weightKg', toDisplayValue('weightKg', weighIn.weightKg, massUnit), massUnit),
  );
  if (weightKg === null) return null;
  if (isWeightHidden({ memberId, weightKg })) return <Logo size={112} />;

  const hasStones = massUnit === 'st';
  return (
    <>
      <QuantityText
        quantity={getQuantity('weightKg', weightKg, massUnit)}
        variant={hasStones ? 'numberLarge' : 'numberHero'}
        hidesUnit={!hasStones}
      />
      {!hasStones && (
        <Text variant="overline" color="foregroundTertiary" aria-hidden>
          {massUnit}
        </Text>
      )}
    </>
  );
}
