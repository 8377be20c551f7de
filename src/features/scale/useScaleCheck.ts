import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createScaleCheck, type ScaleCheck } from '@/domain/scale/scaleCheck';
import { useServices } from '@/hooks/useServices';

import { useCanUseBluetooth } from './useCanUseBluetooth';

/** Runs a check. It starts again after pairing and on each return to the foreground. */
export function useScaleCheck(): { check: ScaleCheck; restartCheck(): void } {
  const { scale } = useServices();
  const canUseBluetooth = useCanUseBluetooth();
  const deviceId = useStore(scale, ({ device }) => device?.id ?? null);
  const [check, setCheck] = useState(() => createScaleCheck(deviceId));
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!canUseBluetooth) return undefined;
    return scale.checkScale(deviceId, setCheck);
  }, [canUseBluetooth, deviceId, restartCount, scale]);

  return { check, restartCheck: () => setRestartCount(restartCount + 1) };
}
