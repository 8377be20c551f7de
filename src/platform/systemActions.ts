import type * as ExpoLinking from 'expo-linking';
import type { Share } from 'react-native';

/** Hands over to another app or to a system sheet, and receives the links that open this app. */
export interface SystemActions {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Reports the last link unless it was cleared, then each new one. The result unsubscribes. */
  subscribeToLinks(onLink: (url: string) => void): () => void;
  clearLastLink(): void;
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
    subscribeToLinks(onLink) {
      const lastUrl = linking.getLinkingURL();
      if (lastUrl) onLink(lastUrl);
      const subscription = linking.addEventListener('url', ({ url }) => onLink(url));
      return () => subscription.remove();
    },
    clearLastLink: () => linking.clearInitialURL(),
  };
}
