import { type ReactElement, useEffect, useState } from 'react';

import { QueuedModal } from '@/components/ui/QueuedModal';
import { usePlatform } from '@/hooks/usePlatform';

import { PrivacyPolicy } from './PrivacyScreen';

/** app.config.ts routes Health Connect's privacy link to this URL. */
const PRIVACY_URL = 'barefoot://privacy';

/** Shows Privacy when its link opens the app. A modal needs no account and no navigator. */
export function PrivacyLinkModal(): ReactElement | null {
  const { systemActions } = usePlatform();
  const [lastUrl, setLastUrl] = useState<string | null>(null);

  useEffect(() => systemActions.subscribeToLinks(setLastUrl), [systemActions]);

  function closeModal(): void {
    systemActions.clearLastLink();
    setLastUrl(null);
  }

  if (lastUrl !== PRIVACY_URL) return null;
  return (
    <QueuedModal onClose={closeModal}>
      <PrivacyPolicy onBack={closeModal} />
    </QueuedModal>
  );
}
