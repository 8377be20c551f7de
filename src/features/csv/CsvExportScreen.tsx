import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function CsvExportScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CsvExport" />} />;
}
