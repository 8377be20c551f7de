import type { ReactElement } from 'react';

import type { WeightInput } from '@/domain/metrics/metricInput';
import { useSetting } from '@/hooks/useServices';

import { Field, type FieldProps } from '../ui/Field';
import { Column, Row } from '../ui/Flex';
import { NumberField } from '../ui/TextField';

interface WeightFieldProps extends FieldProps {
  value: WeightInput;
  onChange(value: WeightInput): void;
  onBlur?(): void;
}

/** A weight in the user's unit: one input, or two for stones and pounds. */
export function WeightField({
  value,
  onChange,
  onBlur,
  ...fieldProps
}: WeightFieldProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const amountProps = {
    unit: massUnit,
    value: value.amount,
    onChangeText: (amount: string) => onChange({ ...value, amount }),
    onBlur,
  };
  if (massUnit !== 'st') return <NumberField {...fieldProps} {...amountProps} />;

  return (
    <Field {...fieldProps}>
      <Row gap={10}>
        <Column fills>
          <NumberField label={`${fieldProps.label}, stones`} isLabelHidden {...amountProps} />
        </Column>
        <Column fills>
          <NumberField
            label={`${fieldProps.label}, pounds`}
            isLabelHidden
            unit="lb"
            value={value.pounds}
            onChangeText={(pounds) => onChange({ ...value, pounds })}
            onBlur={onBlur}
          />
        </Column>
      </Row>
    </Field>
  );
}
