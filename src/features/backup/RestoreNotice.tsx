import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';

/** Says that readings are still missing while a restore is unfinished; otherwise renders nothing. */
export function RestoreNotice({
  message = 'Some readings haven’t arrived yet',
}: {
  message?: string;
}): ReactElement | null {
  if (!useIsRestorePending()) return null;
  return (
    <Notice icon="cloud-download-outline" color="info" title="Still restoring" message={message} />
  );
}
