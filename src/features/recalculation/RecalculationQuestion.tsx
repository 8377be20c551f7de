import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getCalibrationOffset } from '@/domain/composition/calibration';
import { FORMULA_LABELS } from '@/domain/composition/formula';
import { isMinor, type Member } from '@/domain/members/member';
import { formatCount, formatHeight, formatNumber } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { CARD_GAP } from '@/theme/layout';

import { RecalculationProgress } from './RecalculationProgress';
import type { Recalculation } from './useRecalculation';

interface RecalculationQuestionProps {
  member: Member;
  readingCount: number;
  previousHeightCm?: number;
  recalculation: Recalculation;
  onKeep(): void;
}

export function RecalculationQuestion({
  member,
  readingCount,
  previousHeightCm = member.heightCm,
  recalculation,
  onKeep,
}: RecalculationQuestionProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const isChild = isMinor(member, useToday());
  const { isRunning, progress } = recalculation;

  function describeCorrection(): string {
    if (!isChild) {
      const formula = `${getCalibrationOffset(member) === null ? '' : 'calibrated '}${FORMULA_LABELS[member.formula]}`;
      return `BMI and the scale’s estimates are worked out again, with ${formatHeight(member.heightCm, massUnit)} and the ${formula} formula.`;
    }
    return previousHeightCm === member.heightCm
      ? 'Recalculating removes the scale’s estimates, which are made for adults.'
      : `If ${member.name} has grown, they are right as they are. Recalculate their BMI only if ${formatHeight(previousHeightCm, massUnit)} was a mistake.`;
  }

  return (
    <Column gap={16}>
      <Column gap={6}>
        <Text variant="headline">
          {formatNumber(readingCount)} of {member.name}’s readings can be corrected.
        </Text>
        <Text color="foregroundSecondary">
          {describeCorrection()} Weights, times and entered items stay.
        </Text>
      </Column>
      <Column gap={CARD_GAP} justify="center" style={styles.actions}>
        {progress === null ? (
          <>
            <Button label="Only from now on" disabled={isRunning} onPress={onKeep} />
            <Button
              label={`Recalculate ${formatCount(readingCount, 'reading')}`}
              variant="tinted"
              isBusy={isRunning}
              onPress={recalculation.start}
            />
          </>
        ) : (
          <RecalculationProgress
            label="Recalculating"
            progress={progress}
            onStop={recalculation.cancel}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  /** The height of both buttons, so that a second tap on Recalculate hits neither Stop nor the scrim. */
  actions: { minHeight: 114 },
});
