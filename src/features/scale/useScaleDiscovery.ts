import { useEffect, useState } from 'react';

import type { BluetoothStatus } from '@/domain/scale/connectionEvent';
import { useServices } from '@/hooks/useServices';
import type { NearbyScale } from '@/services/scale/scaleDiscovery';

import { useCanUseBluetooth } from './useCanUseBluetooth';

/** Lists nearby scales while the screen is in the foreground. */
export function useScaleDiscovery(): { status: BluetoothStatus; scales: NearbyScale[] } {
  const { scale } = useServices();
  const canUseBluetooth = useCanUseBluetooth();
  const [status, setStatus] = useState<BluetoothStatus>('off');
  const [scales, setScales] = useState<NearbyScale[]>([]);

  useEffect(() => {
    if (!canUseBluetooth) return undefined;
    return scale.discoverScales({ onStatus: setStatus, onScales: setScales });
  }, [canUseBluetooth, scale]);

  return { status, scales };
}
