import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { toPhoneInstant } from '@/domain/csv/dateTimeCell';
import { formatDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { formatCount } from '@/domain/units/quantity';

import { usePastImports } from './queries';
import { UndoImportDialog } from './UndoImportDialog';

const COLLAPSED_COUNT = 3;

export function PastImports({ onUndo }: { onUndo(importedAt: number): void }): ReactElement | null {
  const pastImports = usePastImports().data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  if (pastImports.length === 0) return null;
  const visibleImports = isExpanded ? pastImports : pastImports.slice(0, COLLAPSED_COUNT);
  return (
    <>
      <SectionHeader title="Earlier imports" />
      <ListCard>
        {visibleImports.map(({ importedAt, sourceName, readingCount }) => {
          const date = formatDay(getLocalDay(toPhoneInstant(importedAt)), 'monthDayYear');
          return (
            <ListRow
              key={importedAt}
              title={sourceName}
              maxTitleLineCount={1}
              subtitle={`${formatCount(readingCount, 'reading')} · ${date}`}
              trailing={
                <Text variant="labelStrong" color="accent">
                  Undo
                </Text>
              }
              onPress={() => setSelectedTime(importedAt)}
            />
          );
        })}
        {visibleImports.length < pastImports.length && (
          <ListRow
            title={`Show all ${pastImports.length}`}
            color="accent"
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      {selectedTime !== null && (
        <UndoImportDialog
          importedAt={selectedTime}
          onUndo={onUndo}
          onClose={() => setSelectedTime(null)}
        />
      )}
    </>
  );
}
