import { useNavigation, usePreventRemoveContext } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '@/hooks/usePlatform';
import type { StackScreenProps } from '@/routes';

const MAX_ABSENCE_MS = 5 * millisecondsInMinute;

/**
 * Opens Measurement after a long time in the background, so that the app is listening when the user
 * steps on. A screen that prevents its removal, such as a changed form or an import, stays open.
 */
export function useReturnToMeasurement(): void {
  const { appState, clock } = usePlatform();
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const { preventedRoutes } = usePreventRemoveContext();

  const openMeasurement = useEffectEvent(() => {
    if (Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove)) return;
    navigation.popTo('Tabs', { screen: 'Measurement' });
  });

  useEffect(() => {
    let leftAt = clock.getTime();
    return appState.subscribe(({ status }, previous) => {
      if (status === previous.status) return;
      if (status === 'background') leftAt = clock.getTime();
      if (previous.status === 'background' && clock.getTime() - leftAt > MAX_ABSENCE_MS)
        openMeasurement();
    });
  }, [appState, clock]);
}
