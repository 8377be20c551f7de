import type { ReactElement } from 'react';

import { RangeGauge, RangeLabel } from '@/components/metrics/RangeGauge';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { calculateBmi } from '@/domain/composition/bmi';
import { matchReferenceRange } from '@/domain/composition/referenceRanges';
import { getHealthyWeightRange } from '@/domain/goal/targetInput';
import { getAgeYears, type Member } from '@/domain/members/member';
import { formatMetric } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

interface TargetGuidanceProps {
  member: Member;
  /** The value in the field; null while it is empty or invalid. */
  targetWeightKg: number | null;
}

/** The BMI at the typed target, and the member's healthy weight range. */
export function TargetGuidance({ member, targetWeightKg }: TargetGuidanceProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const profile = { ...member, ageYears: getAgeYears(member.birthDate, useToday()) };
  const healthyRange = getHealthyWeightRange(profile);
  const bmi = targetWeightKg === null ? null : calculateBmi(targetWeightKg, member.heightCm);
  const match = matchReferenceRange('bmi', bmi, profile);
  const formatWeight = (weightKg: number): string => formatMetric('weightKg', weightKg, massUnit);

  return (
    <Column gap={6}>
      {match && (
        <Row gap={8} accessible>
          <Text variant="labelStrong">BMI {formatMetric('bmi', bmi, massUnit)}</Text>
          <Column fills>
            <RangeGauge match={match} />
          </Column>
          <RangeLabel range={match.range} />
        </Row>
      )}
      <Text variant="caption" color="foregroundTertiary">
        {healthyRange
          ? `Healthy for your height: ${formatWeight(healthyRange.min)} to ${formatWeight(healthyRange.max)}`
          : 'Under-18s are still growing, so it’s best to agree a target with a doctor.'}
      </Text>
    </Column>
  );
}
