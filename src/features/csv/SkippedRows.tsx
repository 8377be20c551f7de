import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { ListCard, Separator } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { SkippedRow } from '@/domain/csv/parseReadingsCsv';
import { formatCount, formatNumber } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';

import { explainSkippedRow } from './importMessages';

const MAX_INLINE_ROW_COUNT = 3;

export function SkippedRows({ rows }: { rows: SkippedRow[] }): ReactElement | null {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Skipped rows" detail={formatCount(rows.length, 'row')} />
      <ListCard>
        {rows.slice(0, MAX_INLINE_ROW_COUNT).map((row) => (
          <SkippedRowItem key={row.lineNumber} row={row} />
        ))}
        {rows.length > MAX_INLINE_ROW_COUNT && (
          <ListRow
            title={`Show all ${formatNumber(rows.length)}`}
            color="accent"
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </ListCard>
      {isDialogOpen && (
        <Dialog title="Skipped rows" isScrollable={false} onClose={() => setIsDialogOpen(false)}>
          <FlatList
            data={rows}
            keyExtractor={({ lineNumber }) => String(lineNumber)}
            renderItem={({ item }) => <SkippedRowItem row={item} />}
            ItemSeparatorComponent={Separator}
          />
        </Dialog>
      )}
    </>
  );
}

function SkippedRowItem({ row }: { row: SkippedRow }): ReactElement {
  const reason = explainSkippedRow(row, useSetting('massUnit'));
  return <ListRow title={`Line ${row.lineNumber}`} subtitle={reason} />;
}
