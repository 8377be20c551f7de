import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Separator } from '@/components/ui/ListCard';
import { useBottomPadding } from '@/components/ui/Screen';
import type { Member } from '@/domain/members/member';
import type { HistoryItem, HistoryReading } from '@/domain/readings/history';
import type { EpochDay } from '@/domain/time/localTime';
import { CorrectDateDialog } from '@/features/manualEntry';
import { useWeightVisibility } from '@/features/members';
import { useToday } from '@/hooks/useToday';
import { CARD_GAP, CARD_PADDING, RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { FutureDateNotice } from './FutureDateNotice';
import { HistoryRow } from './HistoryRow';
import { MonthHeader } from './MonthHeader';
import { useScrollRestoration } from './useScrollRestoration';
import type { Selection } from './useSelection';

interface HistoryListProps {
  items: HistoryItem[];
  /** The month at which the list opens; undefined opens it at the newest reading. */
  initialMonth: EpochDay | undefined;
  member: Member;
  selection: Selection;
  onOpenMonthPicker(month: EpochDay): void;
  onStartReached(): void;
  onEndReached(): void;
}

/** Each month looks like one card, but is drawn row by row so that the list can recycle rows. */
export function HistoryList({
  items,
  initialMonth,
  member,
  selection,
  onOpenMonthPicker,
  onStartReached,
  onEndReached,
}: HistoryListProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { isWeightHidden } = useWeightVisibility();
  const bottomPadding = useBottomPadding();
  const { listRef, isCollapsed, restoredIndex, handleContainerLayout, handleScroll } =
    useScrollRestoration();
  const [misdatedReading, setMisdatedReading] = useState<HistoryReading | null>(null);
  const headerIndexes = [...items.keys()].filter((index) => items[index]?.type === 'month');
  const monthIndex = items.findIndex(
    (item) => item.type === 'month' && item.month === initialMonth,
  );
  // The list can become shorter while it is collapsed.
  const initialIndex = Math.min(restoredIndex ?? monthIndex, items.length - 1);

  function pressReading(readingId: string): void {
    if (selection.isActive) selection.toggleReading(readingId);
    else navigation.navigate('ReadingDetail', { readingId });
  }

  function renderItem({ item, target }: ListRenderItemInfo<HistoryItem>): ReactElement {
    if (item.type === 'month') {
      return (
        <View style={target === 'StickyHeader' && styles.stickyHeader}>
          <MonthHeader item={item} member={member} onPress={() => onOpenMonthPicker(item.month)} />
        </View>
      );
    }
    const { reading } = item;
    return (
      <View
        style={[styles.row, item.startsMonth && styles.firstRow, item.endsMonth && styles.lastRow]}
      >
        {!item.startsMonth && <Separator />}
        <HistoryRow
          item={item}
          member={member}
          today={today}
          isWeightHidden={
            reading.needsConfirmation && isWeightHidden({ ...reading, memberId: member.id })
          }
          isSelected={selection.isActive ? selection.readingIds.includes(reading.id) : undefined}
          onPress={() => pressReading(reading.id)}
          onLongPress={() => selection.toggleReading(reading.id)}
        />
        {item.isInFuture && !selection.isActive && (
          <View style={styles.notice}>
            <FutureDateNotice onCorrect={() => setMisdatedReading(reading)} />
          </View>
        )}
      </View>
    );
  }

  return (
    <Column fills onLayout={handleContainerLayout}>
      {!isCollapsed && (
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          stickyHeaderIndices={headerIndexes}
          initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
          onScroll={handleScroll}
          onStartReached={onStartReached}
          onStartReachedThreshold={1}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          // At the newest reading, a new one must appear at the top and not above the visible area.
          maintainVisibleContentPosition={{ disabled: initialMonth === undefined }}
          contentContainerStyle={{
            paddingBottom: selection.isActive ? SCREEN_MARGIN : bottomPadding,
          }}
        />
      )}
      {misdatedReading && (
        <CorrectDateDialog
          reading={misdatedReading}
          member={member}
          onClose={() => setMisdatedReading(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stickyHeader: { backgroundColor: colors.background },
  row: {
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: CARD_PADDING - 2,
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
  notice: { paddingBottom: CARD_GAP },
}));
