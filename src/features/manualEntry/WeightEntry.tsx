import type { ReactElement } from 'react';

import { FieldMessage } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import type { ValueFieldProps } from '@/components/ui/formFields';
import { Text } from '@/components/ui/Text';
import { getAgeYears, type Member } from '@/domain/members/member';
import { parseWeightInput, type WeightInput } from '@/domain/metrics/metricInput';
import type { Reading } from '@/domain/readings/reading';
import { getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import { formatMetric } from '@/domain/units/quantity';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useSetting } from '@/hooks/useServices';

import { LargeWeightInput } from './LargeWeightInput';
import { LiveBmi } from './LiveBmi';
import { useLatestReading } from './queries';

interface WeightEntryProps extends ValueFieldProps<WeightInput> {
  member: Member;
  original: Reading | null;
  instant: LocalInstant;
  onNext(): void;
}

/** The weight field with the BMI that follows from it. */
export function WeightEntry({
  member,
  original,
  instant,
  ...inputProps
}: WeightEntryProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const { data: latestReading } = useLatestReading(member.id);
  const areNumbersHidden = useNumberVisibility().areNumbersHidden(member);
  const isRestorePending = useIsRestorePending();
  const weight = parseWeightInput(inputProps.value, { massUnit, initialValue: original?.weightKg });
  const profile = {
    sex: member.sex,
    ageYears: getAgeYears(member.birthDate, getLocalDay(instant)),
    heightCm: (original ?? member).heightCm,
  };
  const hint =
    latestReading && !original && !areNumbersHidden && !isRestorePending
      ? `Last: ${formatMetric('weightKg', latestReading.weightKg, massUnit)}`
      : 'Required';

  return (
    <Row align="stretch" gap={16}>
      <Column fills justify="space-between" gap={4}>
        <Text variant="overline" color="foregroundSecondary" aria-hidden>
          Weight
        </Text>
        <LargeWeightInput autoFocus={!original} {...inputProps} />
        <FieldMessage error={inputProps.error} hint={hint} />
      </Column>
      {!areNumbersHidden && <LiveBmi weightKg={weight.value} profile={profile} />}
    </Row>
  );
}
