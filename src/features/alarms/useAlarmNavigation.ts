import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlatform } from '@/hooks/usePlatform';

/**
 * Opens Measurement when the user taps an alarm notification. A tap that launches the app needs no
 * handling, because Measurement is the initial route.
 */
export function useAlarmNavigation(): void {
  const { notifications } = usePlatform();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.subscribeToTaps(() =>
        navigation.navigate('Tabs', { screen: 'Measurement' }, { pop: true }),
      ),
    [navigation, notifications],
  );
}
