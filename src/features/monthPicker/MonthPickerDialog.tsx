import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Footnote } from '@/components/ui/Footnote';
import { Grid } from '@/components/ui/Grid';
import { QueryView } from '@/components/ui/QueryView';
import { getYear, listMonthsOfYear } from '@/domain/time/calendarYear';
import { type EpochDay, getFirstDayOfMonth } from '@/domain/time/localTime';
import type { MassUnit } from '@/domain/units/units';
import { useScaledWidth } from '@/hooks/useIsCompact';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useMember } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useSetting } from '@/hooks/useServices';
import { TILE_GAP } from '@/theme/layout';

import { MonthCell } from './MonthCell';
import { useYearOverview } from './queries';
import { YearPicker } from './YearPicker';

const MIN_THREE_COLUMN_WIDTHS: Record<MassUnit, number> = { kg: 300, lb: 300, st: 350 };
const UNIT_NAMES: Record<MassUnit, string> = { kg: 'kg', lb: 'lb', st: 'stones and pounds' };

interface MonthPickerDialogProps {
  memberId: string;
  /** Any day of the month to highlight. */
  selectedMonth: EpochDay;
  /** Receives the first day of the chosen month. `onClose` is called too. */
  onSelect(month: EpochDay): void;
  onClose(): void;
}

/** Offers the months in which the member has a reading, each with its average weight. */
export function MonthPickerDialog({
  memberId,
  selectedMonth,
  onSelect,
  onClose,
}: MonthPickerDialogProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const member = useMember(memberId);
  const { areNumbersHidden } = useNumberVisibility();
  const showsAverage = member !== undefined && !areNumbersHidden(member);
  const isRestorePending = useIsRestorePending();
  const columnCount = useScaledWidth() < MIN_THREE_COLUMN_WIDTHS[massUnit] ? 2 : 3;
  const [requestedYear, setRequestedYear] = useState(getYear(selectedMonth));
  const query = useYearOverview(memberId, requestedYear);

  function selectMonth(month: EpochDay): void {
    onClose();
    onSelect(month);
  }

  return (
    <Dialog title="Go to a month" onClose={onClose}>
      <QueryView query={query} skeletonHeights={[318]}>
        {({ years, year, months }) => (
          <>
            <YearPicker years={years} value={year} onChange={setRequestedYear} />
            <Grid columnCount={columnCount} gap={TILE_GAP}>
              {listMonthsOfYear(year).map((month) => (
                <MonthCell
                  key={month}
                  month={month}
                  summary={months.find((summary) => summary.month === month)}
                  showsAverage={showsAverage}
                  isSelected={month === getFirstDayOfMonth(selectedMonth)}
                  onPress={() => selectMonth(month)}
                />
              ))}
            </Grid>
          </>
        )}
      </QueryView>
      {showsAverage && <Footnote>Average weight in {UNIT_NAMES[massUnit]}</Footnote>}
      {isRestorePending && <Footnote>Still restoring. Some months haven’t arrived yet.</Footnote>}
    </Dialog>
  );
}
