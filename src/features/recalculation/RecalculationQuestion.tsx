import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getCalibrationOffset } from '@/domain/composition/calibration';
import { FORMULA_LABELS } from '@/domain/composition/formula';
import { isMinor, type Member } from '@/domain/members/member';
import { formatCount, formatHeight } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { CARD_GAP } from '@/theme/layout';

interface RecalculationQuestionProps {
  member: Member;
  readingCount: number;
  previousHeightCm?: number;
  isBusy: boolean;
  onKeep(): void;
  onRecalculate(): void;
}

export function RecalculationQuestion({
  member,
  readingCount,
  previousHeightCm = member.heightCm,
  isBusy,
  onKeep,
  onRecalculate,
}: RecalculationQuestionProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const isChild = isMinor(member, useToday());
  const readingsText = formatCount(readingCount, 'reading');

  function describeCorrection(): string {
    if (!isChild) {
      const formula = `${getCalibrationOffset(member) === null ? '' : 'calibrated '}${FORMULA_LABELS[member.formula]}`;
      return `Recalculating works out BMI and the scale’s estimates again, with a height of ${formatHeight(member.heightCm, massUnit)} and the ${formula} formula.`;
    }
    return previousHeightCm === member.heightCm
      ? 'Recalculating leaves weight and BMI, because the scale’s estimates are made for adults.'
      : `If ${member.name} has grown, they are right as they are. Recalculate their BMI only if ${formatHeight(previousHeightCm, massUnit)} was a mistake.`;
  }

  return (
    <Column gap={16}>
      <Column gap={6}>
        <Text variant="headline">
          {member.name} has {readingsText} saved with other details.
        </Text>
        <Text color="foregroundSecondary">
          {describeCorrection()} Weights, times and anything entered by hand never change.
        </Text>
      </Column>
      <Column gap={CARD_GAP}>
        <Button label="Only from now on" disabled={isBusy} onPress={onKeep} />
        <Button
          label={`Recalculate ${readingsText}`}
          variant="tinted"
          isBusy={isBusy}
          onPress={onRecalculate}
        />
      </Column>
    </Column>
  );
}
