import type * as ExpoLinking from 'expo-linking';
import type { Share } from 'react-native';

/** Actions that hand over to another app or to a system sheet. */
export interface SystemActions {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export function createSystemActions(
  linking: typeof ExpoLinking,
  share: typeof Share,
): SystemActions {
  return {
    openSettings: () => linking.openSettings(),
    async openUrl(url) {
      await linking.openURL(url);
    },
    async shareText(text) {
      await share.share({ message: text });
    },
  };
}
