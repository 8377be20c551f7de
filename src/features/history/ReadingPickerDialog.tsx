import { FlashList } from '@shopify/flash-list';
import { endOfDay } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { Dialog } from '@/components/ui/Dialog';
import { Footnote } from '@/components/ui/Footnote';
import { Separator } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { RadioRow } from '@/components/ui/RadioRow';
import type { Reading } from '@/domain/readings/reading';
import { formatRelativeDay, formatShortDay, formatTime } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { formatMetric } from '@/domain/units/quantity';
import { usePlatform } from '@/hooks/usePlatform';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { getLocalInstant } from '@/platform/clock';

import { useHistory } from './useHistory';

const LIST_HEIGHT = 380;

interface ReadingPickerDialogProps {
  /** The picker lists the other readings of this reading's member. */
  reading: Reading;
  selectedId: string | undefined;
  onSelect(readingId: string): void;
  onClose(): void;
}

export function ReadingPickerDialog({
  reading,
  selectedId,
  onSelect,
  onClose,
}: ReadingPickerDialogProps): ReactElement {
  const { clock } = usePlatform();
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const [endDate, setEndDate] = useState(() => endOfDay(clock.getTime()));
  const endDay = getLocalDay(getLocalInstant(clock, endDate.getTime()));
  const { query, loadNextPage } = useHistory(reading.memberId, {
    takenAt: endDate.getTime() + 1,
    createdAt: 0,
    id: '',
  });

  function selectReading(readingId: string): void {
    onSelect(readingId);
    onClose();
  }

  return (
    <Dialog title="Compare with" isScrollable={false} onClose={onClose}>
      <DateTimeField
        label="Jump to a date"
        isLabelHidden
        mode="date"
        text={endDay === today ? 'Jump to a date' : `${formatShortDay(endDay, today)} and earlier`}
        value={endDate}
        maximumDate={endOfDay(clock.getTime())}
        onChange={(date) => setEndDate(endOfDay(date))}
      />
      <View style={styles.list}>
        <QueryView query={query} skeletonHeights={[LIST_HEIGHT]}>
          {(entries) => (
            <FlashList
              data={entries.filter(
                ({ id, needsConfirmation }) => id !== reading.id && !needsConfirmation,
              )}
              keyExtractor={({ id }) => id}
              ItemSeparatorComponent={Separator}
              ListEmptyComponent={<Footnote>No other readings up to this date.</Footnote>}
              onEndReached={loadNextPage}
              renderItem={({ item }) => (
                <RadioRow
                  title={formatRelativeDay(getLocalDay(item), today)}
                  subtitle={formatTime(item)}
                  detail={formatMetric('weightKg', item.weightKg, massUnit)}
                  isSelected={item.id === selectedId}
                  onPress={() => selectReading(item.id)}
                />
              )}
            />
          )}
        </QueryView>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { height: LIST_HEIGHT, flexShrink: 1 } });
