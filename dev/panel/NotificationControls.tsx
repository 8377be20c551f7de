import type { ReactElement } from 'react';

import type { StandIns } from '../standIns';

export function NotificationControls({ standIns }: { standIns: StandIns }): ReactElement | null {
  return null;
}
