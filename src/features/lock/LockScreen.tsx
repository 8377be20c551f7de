import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { usePlatform } from '@/hooks/usePlatform';
import { useToast } from '@/hooks/useToast';

import { CurrentPasscodeForm } from './CurrentPasscodeForm';
import { NewPasscodeForm } from './NewPasscodeForm';

export function LockScreen(): ReactElement {
  const { haptics } = usePlatform();
  const showToast = useToast();
  const [isPasswordVerified, setIsPasswordVerified] = useState(false);

  // Neither typing nor Android Back may reach the screens underneath.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <Column fills justify="center" gap={22}>
          <Column align="center">
            <AppIcon size={60} />
          </Column>
          {isPasswordVerified ? (
            <NewPasscodeForm onSaved={() => showToast('Passcode changed')} />
          ) : (
            <CurrentPasscodeForm
              onPasscodeVerified={haptics.playSuccess}
              onPasswordVerified={() => setIsPasswordVerified(true)}
            />
          )}
        </Column>
      </Screen>
    </View>
  );
}
