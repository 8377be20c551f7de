import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import type { UnsupportedFile } from '@/domain/csv/parseReadingsCsv';
import type { RefusedFile } from '@/services/csv/pickCsvFile';

import { type Fact, FactList } from './FactList';
import { explainFileProblem } from './importMessages';
import { ImportPage } from './ImportPage';
import { TagList } from './TagList';

const APP_NAMES = [
  'VeSync',
  'Renpho',
  'Withings',
  'Eufy',
  'Zepp Life',
  'Mi Fit',
  'Fitbit',
  'openScale',
  'Libra',
  'Barefoot',
];

const INSTRUCTIONS: Fact[] = [
  {
    icon: 'share-outline',
    title: 'Export from the other app',
    subtitle: 'Save the CSV file to this phone. If you get a ZIP file, unpack it first.',
  },
  {
    icon: 'eye-outline',
    title: 'Check the preview',
    subtitle: 'Nothing is added until you say so.',
  },
  {
    icon: 'checkmark-done-outline',
    title: 'Import as often as you like',
    subtitle: 'Readings you already have aren’t added twice.',
  },
];

interface StartStepProps {
  /** Why the last file could not be used. */
  problem?: RefusedFile | UnsupportedFile;
  onChooseFile(): void;
}

export function StartStep({ problem, onChooseFile }: StartStepProps): ReactElement {
  return (
    <ImportPage>
      <Card isLeading={!problem} aria-live="polite">
        {problem ? (
          <EmptyState
            illustration="document-text-outline"
            color="warning"
            {...explainFileProblem(problem)}
          >
            <Button label="Choose another file" icon="folder-open" onPress={onChooseFile} />
          </EmptyState>
        ) : (
          <EmptyState
            illustration="download-outline"
            title="Bring your history"
            message="Barefoot reads the CSV files from these apps just as they are."
          >
            <Column gap={20}>
              <TagList labels={APP_NAMES} justify="center" />
              <Button label="Choose a file" icon="folder-open" onPress={onChooseFile} />
            </Column>
          </EmptyState>
        )}
      </Card>
      <FactList title="How it works" facts={INSTRUCTIONS} />
    </ImportPage>
  );
}
