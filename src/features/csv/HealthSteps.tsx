import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import type { HealthStore } from '@/platform/health/healthStore';
import type { HealthPreview, HealthProblem } from '@/services/import/previewHealthStore';

import { ImportPage } from './ImportPage';
import { PreviewStep } from './PreviewStep';
import type { CsvImport } from './useCsvImport';

export function HealthPreviewStep({
  preview,
  flow,
}: {
  preview: HealthPreview;
  flow: CsvImport;
}): ReactElement {
  const { name, importSource, missingReadingsHint } = usePlatform().healthStore;
  const { invalidCount, repeatedCount, omittedFatCount } = preview.report;
  const openSettings = useOpenHealthSettings();
  const omissions = [
    {
      count: repeatedCount,
      noun: 'repeated weight',
      reason: 'The same weigh-in was saved more than once.',
    },
    {
      count: invalidCount,
      noun: 'unusable weight',
      reason: 'Out of range, or dated in the future.',
    },
    {
      count: omittedFatCount,
      noun: 'body fat value',
      reason: 'Out of range. The weight is still imported.',
    },
  ].filter(({ count }) => count > 0);
  const source = {
    importSource,
    name,
    people: preview.people,
    skippedRowCount: invalidCount + repeatedCount,
    omittedValueCount: omittedFatCount,
  };
  return (
    <PreviewStep source={source} onChangeSource={flow.showStart} onImported={flow.showResult}>
      <SectionHeader title="Missing something?" />
      <ListCard>
        {omissions.map(({ count, noun, reason }) => (
          <ListRow key={noun} title={`${formatCount(count, noun)} left out`} subtitle={reason} />
        ))}
        <ListRow
          title={`Open ${name}`}
          color="accent"
          subtitle={missingReadingsHint}
          onPress={openSettings}
        />
      </ListCard>
    </PreviewStep>
  );
}

export function HealthProblemStep({
  problem: { reason },
  flow,
}: {
  problem: HealthProblem;
  flow: CsvImport;
}): ReactElement {
  const { healthStore } = usePlatform();
  const openSettings = useOpenHealthSettings();
  return (
    <ImportPage>
      <Card aria-live="polite">
        <EmptyState
          illustration="heart-outline"
          color="warning"
          {...explainHealthProblem(reason, healthStore)}
        >
          {reason !== 'unavailable' && (
            <>
              <Button
                label={`${reason === 'notInstalled' ? 'Get' : 'Open'} ${healthStore.name}`}
                onPress={openSettings}
              />
              <Button label="Try again" variant="tinted" onPress={flow.readHealthStore} />
            </>
          )}
          <Button
            label="Choose a file instead"
            variant={reason === 'unavailable' ? 'filled' : 'plain'}
            onPress={flow.chooseFile}
          />
        </EmptyState>
      </Card>
    </ImportPage>
  );
}

function useOpenHealthSettings(): () => void {
  const { healthStore } = usePlatform();
  return useAction(() => healthStore.openSettings(), `Couldn’t open ${healthStore.name}.`).run;
}

function explainHealthProblem(
  reason: HealthProblem['reason'],
  { name, missingReadingsHint }: HealthStore,
): { title: string; message: string } {
  switch (reason) {
    case 'unavailable':
      return { title: `${name} isn’t available`, message: 'This device doesn’t support it.' };
    case 'notInstalled':
      return { title: `${name} isn’t ready`, message: 'Install or update it, then try again.' };
    case 'denied':
      return {
        title: 'Permission needed',
        message: `Allow Barefoot to read Weight in ${name}, then try again.`,
      };
    case 'empty':
      return { title: 'No weights from other apps', message: missingReadingsHint };
  }
}
