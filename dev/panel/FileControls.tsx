import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import type { SampleFileKind } from '../seed/sampleCsvFiles';
import type { StandIns } from '../standIns';
import { ControlSection } from './ControlSection';

const SAMPLE_FILES: { kind: SampleFileKind; label: string }[] = [
  { kind: 'onePerson', label: 'Sample with one person' },
  { kind: 'household', label: 'Sample with a family' },
  { kind: 'ambiguous', label: 'Sample without a unit' },
  { kind: 'german', label: 'Sample with German headings' },
];

export function FileControls({ standIns: { files } }: { standIns: StandIns }): ReactElement {
  const { stagedFile } = useStore(files.store);
  return (
    <ControlSection title="Import">
      <Text variant="caption">
        {stagedFile
          ? `“Choose a file” will pick ${stagedFile.name}.`
          : '“Choose a file” opens your own files, unless you select a sample first.'}
      </Text>
      {SAMPLE_FILES.map(({ kind, label }) => (
        <Button
          key={kind}
          label={label}
          variant="tinted"
          isSmall
          onPress={() => files.stageSampleFile(kind)}
        />
      ))}
    </ControlSection>
  );
}
