import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Separator } from '@/components/ui/ListCard';
import { useBottomPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getLocalMonth, type HistoryEntry, isSameLocalMonth } from '@/domain/readings/history';
import { formatDay } from '@/domain/time/dateFormat';
import { formatMetric } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { CARD_GAP, CARD_PADDING, RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  entries: HistoryEntry[];
  targetWeightKg: number | null;
  onEndReached(): void;
}

/** Each month looks like one card, but is drawn row by row so that the list can recycle rows. */
export function HistoryList({
  entries,
  targetWeightKg,
  onEndReached,
}: HistoryListProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const rowProps = { today: useToday(), isCompact: useIsCompact(), targetWeightKg };
  const paddingBottom = useBottomPadding();

  function renderEntry({ item: entry, index }: ListRenderItemInfo<HistoryEntry>): ReactElement {
    const startsMonth = !isSameLocalMonth(entry, entries[index - 1]);
    const endsMonth = !isSameLocalMonth(entry, entries[index + 1]);
    return (
      <>
        {startsMonth && <MonthHeader entry={entry} />}
        <View style={[styles.row, startsMonth && styles.firstRow, endsMonth && styles.lastRow]}>
          {!startsMonth && <Separator />}
          <HistoryRow
            entry={entry}
            onPress={() => navigation.navigate('ReadingDetail', { readingId: entry.id })}
            {...rowProps}
          />
        </View>
      </>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={renderEntry}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // A new reading must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    />
  );
}

function MonthHeader({ entry }: { entry: HistoryEntry }): ReactElement {
  const styles = useStyles();
  const massUnit = useSetting('massUnit');
  const average = `Average ${formatMetric('weightKg', entry.monthAverageKg, massUnit)}`;
  return (
    <View style={styles.monthHeader}>
      <SectionHeader
        title={formatDay(getLocalMonth(entry), 'monthYear')}
        detail={entry.monthAverageKg === null ? undefined : average}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  monthHeader: { paddingTop: 4, paddingBottom: CARD_GAP },
  row: {
    paddingHorizontal: CARD_PADDING,
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
