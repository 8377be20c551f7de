import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function AccountScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Account" />} />;
}
