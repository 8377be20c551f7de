import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeltaText } from '@/components/metrics/DeltaText';
import { QuantityText } from '@/components/metrics/QuantityText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { formatShortDay, formatTime } from '@/domain/time/dateFormat';
import { type EpochDay, getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import { getQuantity } from '@/domain/units/quantity';
import { NoteDialog } from '@/features/notes';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { ReadingDetail } from '@/services/readings/loadReadingDetail';

import { CaptionedValue } from './CaptionedValue';

/** The leading card of Reading detail: the weight, its change and the note. */
export function WeightCard({ detail }: { detail: ReadingDetail }): ReactElement {
  const { reading, baseline, member } = detail;
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const hasLargeText = useHasLargeText();
  // At a large text size the change is below the weight, which then has the full width.
  const hasNarrowColumn = useIsCompact() && !hasLargeText;
  const weightVariant = hasNarrowColumn && massUnit === 'st' ? 'numberLarge' : 'numberXLarge';
  const [isEditingNote, setIsEditingNote] = useState(false);
  return (
    <>
      <ListCard isLeading testID="weight-card">
        <Column style={styles.weight}>
          <Text role="heading" variant="overline" color="foregroundSecondary">
            Weight
          </Text>
          <Row justify="space-between" wraps>
            <QuantityText
              quantity={getQuantity('weightKg', reading.weightKg, massUnit)}
              variant={weightVariant}
            />
            {baseline && (
              <CaptionedValue accessible>
                <DeltaText
                  metricKey="weightKg"
                  change={{ from: baseline.weightKg, to: reading.weightKg }}
                  targetWeightKg={member.targetWeightKg}
                  variant="numberMedium"
                />
                <Text variant="caption" color="foregroundTertiary">
                  {describeBaseline(reading, baseline, today)}
                </Text>
              </CaptionedValue>
            )}
          </Row>
        </Column>
        <Touchable
          aria-label={reading.note === null ? 'Add a note' : `Edit note: ${reading.note}`}
          onPress={() => setIsEditingNote(true)}
        >
          <Row gap={8} style={styles.note}>
            <Icon name="create-outline" size={18} />
            {reading.note === null ? (
              <Text variant="labelStrong" color="accent">
                Add a note
              </Text>
            ) : (
              <Text>{reading.note}</Text>
            )}
          </Row>
        </Touchable>
      </ListCard>
      {isEditingNote && <NoteDialog reading={reading} onClose={() => setIsEditingNote(false)} />}
    </>
  );
}

/** Returns "since Jan 7", "since 7:04 AM" within one day, or "against Jan 9" for a later baseline. */
function describeBaseline(reading: LocalInstant, baseline: LocalInstant, today: EpochDay): string {
  const day = getLocalDay(baseline);
  const time = day === getLocalDay(reading) ? formatTime(baseline) : formatShortDay(day, today);
  return `${baseline.takenAt > reading.takenAt ? 'against' : 'since'} ${time}`;
}

const styles = StyleSheet.create({
  weight: { paddingTop: 14, paddingBottom: 6 },
  note: { paddingVertical: 12 },
});
