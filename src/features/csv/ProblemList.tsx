import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard, Separator } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { LineProblem } from '@/domain/csv/problems';
import { formatNumber } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';

import { explainProblem } from './importMessages';

const MAX_INLINE_ROW_COUNT = 3;

interface ProblemListProps {
  title: string;
  problems: LineProblem[];
  /** It exceeds the length of `problems` when only the first are listed. */
  totalCount: number;
  hidesValues: boolean;
}

export function ProblemList({
  title,
  problems,
  totalCount,
  hidesValues,
}: ProblemListProps): ReactElement | null {
  const massUnit = useSetting('massUnit');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (totalCount === 0) return null;
  const unlistedCount = totalCount - problems.length;
  const rows = problems.map((problem) => ({
    title: `Line ${problem.lineNumber}`,
    subtitle: explainProblem(problem, massUnit, hidesValues),
  }));
  return (
    <>
      <SectionHeader title={title} detail={formatNumber(totalCount)} />
      <ListCard>
        {rows.slice(0, MAX_INLINE_ROW_COUNT).map((row) => (
          <ListRow key={row.title + row.subtitle} {...row} />
        ))}
        {rows.length > MAX_INLINE_ROW_COUNT && (
          <ListRow
            title={unlistedCount > 0 ? 'Show more' : `Show all ${formatNumber(totalCount)}`}
            color="accent"
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </ListCard>
      {isDialogOpen && (
        <Dialog title={title} isScrollable={false} onClose={() => setIsDialogOpen(false)}>
          <FlatList
            data={rows}
            renderItem={({ item }) => <ListRow {...item} />}
            ItemSeparatorComponent={Separator}
          />
          {unlistedCount > 0 && (
            <Footnote>And {formatNumber(unlistedCount)} more for the same reasons</Footnote>
          )}
        </Dialog>
      )}
    </>
  );
}
