import type { ReactElement } from 'react';

import type { StandIns } from '../standIns';

export function IntegrationControls({ standIns }: { standIns: StandIns }): ReactElement | null {
  return null;
}
