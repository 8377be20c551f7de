import { useEffect, useState } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import type { BluetoothStatus } from '@/services/scale/bluetoothStatus';
import type { NearbyScale } from '@/services/scale/scaleDiscovery';

/** Asks for the Bluetooth permission once, then lists nearby scales while in the foreground. */
export function useScaleDiscovery(): { status: BluetoothStatus; scales: NearbyScale[] } {
  const { bluetooth, logError } = usePlatform();
  const { scale } = useServices();
  const isInForeground = useIsInForeground();
  const [isPromptAnswered, setIsPromptAnswered] = useState(false);
  const [status, setStatus] = useState<BluetoothStatus>('off');
  const [scales, setScales] = useState<NearbyScale[]>([]);

  // Android's prompt sends the app to the background, so asking on every return would never end.
  useEffect(() => {
    bluetooth
      .requestPermission()
      .finally(() => setIsPromptAnswered(true))
      .catch(logError);
  }, [bluetooth, logError]);

  useEffect(() => {
    if (!isPromptAnswered || !isInForeground) return undefined;
    return scale.discoverScales({ onStatus: setStatus, onScales: setScales });
  }, [isInForeground, isPromptAnswered, scale]);

  return { status, scales };
}
