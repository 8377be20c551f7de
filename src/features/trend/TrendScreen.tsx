import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function TrendScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Trend" />} />;
}
