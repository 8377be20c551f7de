import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

const INSTRUCTIONS_BY_APP = {
  VeSync: 'Open your scale, then its settings, and tap Export Data.',
  Renpho: 'Open Trends, then the history list, select all and tap Export.',
  Withings: 'In Settings, choose Export All Health Data. Use the ZIP from the e-mail as it is.',
  Fitbit: 'At takeout.google.com, export only Fitbit. Use the ZIP as it is.',
  Garmin: 'On the Garmin Connect website, open Health Stats › Weight, choose a period and Export.',
  'Zepp Life and Mi Fit':
    'In Settings, open Exercise user rights › Export data. The e-mail has a ZIP and its password.',
  Eufy: 'In EufyLife’s settings, open Privacy and Data, and export your data.',
  'openScale and Libra': 'In Settings, export your data as CSV.',
  'A spreadsheet': 'Save a copy as “CSV UTF-8”. The headings can be in any language.',
};

export function ExportInstructions(): ReactElement {
  return (
    <>
      <SectionHeader title="How to get your file" />
      <ListCard>
        {Object.entries(INSTRUCTIONS_BY_APP).map(([appName, instruction]) => (
          <ListRow key={appName} title={appName} subtitle={instruction} />
        ))}
      </ListCard>
      <Footnote>Menus differ between versions. If yours does, look for “Export”.</Footnote>
    </>
  );
}
