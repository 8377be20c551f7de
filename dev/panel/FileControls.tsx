import type { ReactElement } from 'react';

import type { StandIns } from '../standIns';

export function FileControls({ standIns }: { standIns: StandIns }): ReactElement | null {
  return null;
}
