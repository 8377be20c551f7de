import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Reading } from '@/domain/readings/reading';
import type { MemberCandidate } from '@/domain/recognition/candidates';
import { explainQuestion } from '@/domain/recognition/ownerQuestion';
import { formatDayAndTime } from '@/domain/time/dateFormat';
import { getQuantity } from '@/domain/units/quantity';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { useWeightVisibility } from './useWeightVisibility';

interface ReadingSummaryProps {
  reading: Reading;
  candidates: MemberCandidate[];
}

/** The weight and time of a reading whose owner is in question, and the reason for asking. */
export function ReadingSummary({ reading, candidates }: ReadingSummaryProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const isRestorePending = useIsRestorePending();
  const isHidden = useWeightVisibility().isWeightHidden(reading);
  return (
    <Column>
      <Row justify="space-between" wraps style={styles.row}>
        {!isHidden && (
          <QuantityText
            quantity={getQuantity('weightKg', reading.weightKg, massUnit)}
            variant="numberXLarge"
          />
        )}
        <Text variant="caption" color="foregroundSecondary">
          {formatDayAndTime(reading, today)}
        </Text>
      </Row>
      {reading.needsConfirmation && (
        <Text variant="callout" color="foregroundSecondary">
          {isRestorePending
            ? 'Your readings are still restoring. Tap who it was.'
            : explainQuestion(candidates, reading, isHidden ? null : massUnit)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 16 } });
