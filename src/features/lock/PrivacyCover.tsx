import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/Logo';
import { ScreenBackground } from '@/components/ui/ScreenBackground';

/** Hides the content from the app switcher. */
export function PrivacyCover(): ReactElement {
  return (
    <Column testID="privacy-cover" align="center" justify="center" style={StyleSheet.absoluteFill}>
      <ScreenBackground />
      <AppIcon size={84} />
    </Column>
  );
}
