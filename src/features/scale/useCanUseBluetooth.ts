import { useEffect, useState } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { usePlatform } from '@/hooks/usePlatform';

/** Asks for the Bluetooth permission once. Returns true in the foreground, after any answer. */
export function useCanUseBluetooth(): boolean {
  const { bluetooth, logError } = usePlatform();
  const isInForeground = useIsInForeground();
  const [isPromptAnswered, setIsPromptAnswered] = useState(false);

  // Android's prompt sends the app to the background, so asking on every return would never end.
  useEffect(() => {
    bluetooth
      .requestPermission()
      .finally(() => setIsPromptAnswered(true))
      .catch(logError);
  }, [bluetooth, logError]);

  return isPromptAnswered && isInForeground;
}
