import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Flex';
import { Footnote } from '@/components/ui/Footnote';
import { Separator } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { RadioRow } from '@/components/ui/RadioRow';
import { findIndexOfDay, listComparableReadings } from '@/domain/readings/history';
import { formatRelativeDay, formatTime } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { getPickerDay, getPickerEndOfDay } from '@/domain/time/pickerDate';
import { formatMetric } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { ReadingDetail } from '@/services/readings/loadReadingDetail';
import { TILE_GAP } from '@/theme/layout';

import { useHistory } from './queries';

const LIST_HEIGHT = 340;
const ROWS_ABOVE_SELECTION = 2;

interface ReadingPickerDialogProps {
  detail: ReadingDetail;
  onSelect(readingId: string): void;
  onClose(): void;
}

/** Lists the member's other readings, starting at the current baseline. */
export function ReadingPickerDialog({
  detail,
  onSelect,
  onClose,
}: ReadingPickerDialogProps): ReactElement {
  const { reading, baseline } = detail;
  const { first, goalStart } = detail.shortcuts;
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const initialDay = getLocalDay(baseline ?? reading);
  const { query, jumpTo, loadNewerPages, loadOlderPages } = useHistory(
    reading.memberId,
    initialDay,
  );

  function selectReading(readingId: string): void {
    onSelect(readingId);
    onClose();
  }

  const shortcutProps = { variant: 'tinted', isSmall: true, style: styles.shortcut } as const;
  return (
    <Dialog title="Compare with" isScrollable={false} onClose={onClose}>
      {(first || goalStart) && (
        <Row gap={TILE_GAP} wraps>
          {first && (
            <Button
              label="First reading"
              onPress={() => selectReading(first.id)}
              {...shortcutProps}
            />
          )}
          {goalStart && (
            <Button
              label="Goal start"
              onPress={() => selectReading(goalStart.id)}
              {...shortcutProps}
            />
          )}
        </Row>
      )}
      <DateTimeField
        label="Jump to a date"
        isLabelHidden
        mode="date"
        text="Jump to a date"
        value={getPickerEndOfDay(query.data?.jump?.day ?? initialDay)}
        // After a flight west, the latest reading's own day is the phone's tomorrow.
        maximumDate={getPickerEndOfDay(today + 1)}
        onChange={(date) => jumpTo(getPickerDay(date))}
      />
      <View style={styles.list}>
        <QueryView query={query} skeletonHeights={[LIST_HEIGHT]}>
          {({ items, jump }) => {
            const options = listComparableReadings(items, reading.id);
            const initialIndex = jump
              ? findIndexOfDay(options, jump.day)
              : options.findIndex(({ id }) => id === baseline?.id) - ROWS_ABOVE_SELECTION;
            return (
              <FlashList
                key={jump?.id}
                data={options}
                keyExtractor={({ id }) => id}
                initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
                ItemSeparatorComponent={Separator}
                ListEmptyComponent={<Footnote>There is no other reading yet.</Footnote>}
                onStartReached={loadNewerPages}
                onStartReachedThreshold={1}
                onEndReached={loadOlderPages}
                onEndReachedThreshold={1}
                renderItem={({ item }) => (
                  <RadioRow
                    title={formatRelativeDay(getLocalDay(item), today)}
                    subtitle={formatTime(item)}
                    detail={formatMetric('weightKg', item.weightKg, massUnit)}
                    isSelected={item.id === baseline?.id}
                    onPress={() => selectReading(item.id)}
                  />
                )}
              />
            );
          }}
        </QueryView>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, paddingHorizontal: 8 },
  list: { height: LIST_HEIGHT, flexShrink: 1 },
});
