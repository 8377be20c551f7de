import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

export function FutureDateNotice({ onCorrect }: { onCorrect(): void }): ReactElement {
  return (
    <Notice
      icon="time-outline"
      title="Dated in the future"
      action={{ label: 'Correct date', onPress: onCorrect }}
    />
  );
}
