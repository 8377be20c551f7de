import type { ReactElement } from 'react';

import type { StandIns } from '../standIns';
import { FitnessControls } from './FitnessControls';
import { HealthStoreControls } from './HealthStoreControls';

export function IntegrationControls({ standIns }: { standIns: StandIns }): ReactElement {
  return (
    <>
      <HealthStoreControls store={standIns.healthStore.store} />
      <FitnessControls user={standIns.fitnessAuthorization} />
    </>
  );
}
