import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import type { ValueFieldProps } from '@/components/ui/formFields';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/TextField';
import { detectFeetAndInches, type HeightInput } from '@/domain/members/heightInput';
import type { MassUnit } from '@/domain/units/units';

interface HeightFieldProps extends ValueFieldProps<HeightInput> {
  massUnit: MassUnit;
  /** Offers a switch of units when feet and inches are typed into the cm field. */
  onSwitchToFeet?(height: HeightInput): void;
}

export function HeightField({
  value,
  error,
  massUnit,
  onChange,
  onBlur,
  onSwitchToFeet,
}: HeightFieldProps): ReactElement {
  const amountProps = {
    value: value.amount,
    onChangeText: (amount: string) => onChange({ ...value, amount }),
    onBlur,
  };

  if (massUnit === 'kg') {
    const heightInFeet = detectFeetAndInches(value.amount);
    return (
      <Column gap={8}>
        <NumberField label="Height" unit="cm" error={error} {...amountProps} />
        {heightInFeet && onSwitchToFeet && (
          <Notice
            icon="swap-horizontal"
            color="accent"
            title={`${heightInFeet.amount} ft ${heightInFeet.inches} in?`}
            message="Use feet and pounds"
            action={{ label: 'Switch', onPress: () => onSwitchToFeet(heightInFeet) }}
          />
        )}
      </Column>
    );
  }
  return (
    <Field label="Height" error={error}>
      <Row gap={10}>
        <Column fills>
          <NumberField label="Height, feet" isLabelHidden unit="ft" {...amountProps} />
        </Column>
        <Column fills>
          <NumberField
            label="Height, inches"
            isLabelHidden
            unit="in"
            value={value.inches}
            onChangeText={(inches) => onChange({ ...value, inches })}
            onBlur={onBlur}
          />
        </Column>
      </Row>
    </Field>
  );
}
