import type * as ExpoSystemUi from 'expo-system-ui';
import type { Appearance } from 'react-native';

import type { Settings } from '@/domain/settings/settings';

export interface SystemUi {
  /** Makes the keyboard, pickers and system sheets follow the app's appearance. */
  setAppearance(appearance: Settings['appearance']): void;
  /** Sets the color that shows behind the app during transitions. */
  setRootBackgroundColor(color: string): Promise<void>;
}

export function createSystemUi(
  library: typeof ExpoSystemUi,
  nativeAppearance: typeof Appearance,
): SystemUi {
  return {
    setAppearance: (appearance) =>
      nativeAppearance.setColorScheme(appearance === 'auto' ? 'unspecified' : appearance),
    setRootBackgroundColor: (color) => library.setBackgroundColorAsync(color),
  };
}
