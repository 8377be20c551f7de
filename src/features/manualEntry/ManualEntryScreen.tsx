import type { ReactElement } from 'react';

import { DeletedReadingCard } from '@/components/metrics/DeletedReadingCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useReading } from '@/hooks/useReading';
import type { StackScreenProps } from '@/routes';

import { ManualEntryForm } from './ManualEntryForm';

export function ManualEntryScreen({
  navigation,
  route,
}: StackScreenProps<'ManualEntry'>): ReactElement {
  return route.params ? (
    <ReadingEditor readingId={route.params.readingId} onBack={navigation.goBack} />
  ) : (
    <ManualEntryForm original={null} onBack={navigation.goBack} />
  );
}

function ReadingEditor({ readingId, onBack }: { readingId: string; onBack(): void }): ReactElement {
  const query = useReading(readingId);
  if (query.data) return <ManualEntryForm original={query.data} onBack={onBack} />;
  return (
    <Screen header={<ScreenHeader title="Edit reading" onBack={onBack} />}>
      <QueryView query={query}>{() => <DeletedReadingCard onBack={onBack} />}</QueryView>
    </Screen>
  );
}
