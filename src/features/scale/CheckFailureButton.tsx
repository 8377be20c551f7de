import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { type EtekcityDevice, SUPPORTED_MODEL_NAME } from '@/domain/scale/advertisement';
import { findUnpairedScale, type ScaleCheck } from '@/domain/scale/scaleCheck';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';

/** Renders nothing for a failure that only the user can resolve. */
export function CheckFailureButton({ check }: { check: ScaleCheck }): ReactElement | null {
  const { systemActions } = usePlatform();
  const { scale } = useServices();
  const openSettings = useAction(systemActions.openSettings, 'Couldn’t open Settings.');
  const pairScale = useAction(
    ({ id, name }: EtekcityDevice) => scale.pairScale({ id, name: name ?? SUPPORTED_MODEL_NAME }),
    'Couldn’t pair the scale. Try again.',
  );

  if (check.failure === 'permissionNeeded') {
    return <Button label="Open Settings" variant="tinted" isSmall onPress={openSettings.run} />;
  }
  const unpairedScale = check.failure === 'notPaired' && findUnpairedScale(check);
  if (!unpairedScale) return null;
  return (
    <Button
      label="Pair this scale"
      variant="tinted"
      isSmall
      onPress={() => pairScale.run(unpairedScale)}
    />
  );
}
