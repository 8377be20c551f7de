import { useForm } from '@tanstack/react-form';
import { type ReactElement, type ReactNode, useState } from 'react';

import { WeightField } from '@/components/metrics/WeightField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { getFieldProps } from '@/components/ui/formFields';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { HeightInput } from '@/domain/members/heightInput';
import {
  convertQuantities,
  getMemberValues,
  type InitialFields,
  type MemberFormFields,
  parseMemberForm,
} from '@/domain/members/memberForm';
import type { MassUnit } from '@/domain/units/units';
import { useAction } from '@/hooks/useAction';
import { useFormStatus, useInvalidFormToast } from '@/hooks/useFormStatus';
import { useServices, useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { Avatar } from './Avatar';
import { HeightField } from './HeightField';
import { BirthDateField, ColorField, NameField, SexField } from './profileFields';
import { UnitPicker } from './UnitPicker';

/** Room for a field's error and the notice below it. */
const KEYBOARD_CLEARANCE = 96;

interface MemberFormProps {
  header: ReactElement;
  initialFields: InitialFields;
  /** The names of the other members. */
  otherNames: string[];
  /** Offers the units and leaves out color, target and the switches. */
  isFirstMember?: boolean;
  submitLabel: string;
  onSave(fields: MemberFormFields): Promise<unknown>;
  /** Renders below the fields. */
  children(hasChanges: boolean): ReactNode;
}

export function MemberForm({
  header,
  initialFields,
  otherNames,
  isFirstMember = false,
  submitLabel,
  onSave,
  children,
}: MemberFormProps): ReactElement {
  const { settings } = useServices();
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const saveFields = useAction(onSave, 'Couldn’t save. Try again.');
  const [defaultValues] = useState(() => getMemberValues(initialFields, massUnit));
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: {
      onChange: ({ value }) => ({ fields: parseMemberForm(value, initialFields, today).errors }),
    },
    onSubmitInvalid: useInvalidFormToast(),
    onSubmit({ value }) {
      const { fields } = parseMemberForm(value, initialFields, today);
      if (fields) saveFields.run(fields);
    },
  });
  const { hasChanges, submitForm } = useFormStatus(form);

  const changeUnits = useAction(async (newUnit: MassUnit, height?: HeightInput) => {
    await settings.update({ massUnit: newUnit });
    const quantities = convertQuantities(form.state.values, initialFields, newUnit);
    form.setFieldValue('massUnit', newUnit);
    form.setFieldValue('targetWeight', quantities.targetWeight);
    form.setFieldValue('height', height ?? quantities.height);
  }, 'Couldn’t change the units. Try again.');

  return (
    <Screen
      header={header}
      keyboardClearance={KEYBOARD_CLEARANCE}
      footer={<Button label={submitLabel} isBusy={saveFields.isPending} onPress={submitForm} />}
    >
      <Card isLeading gap={14}>
        <Row gap={14}>
          <form.Subscribe selector={(state) => state.values}>
            {(values) => <Avatar member={values} size={56} />}
          </form.Subscribe>
          <Text variant="callout" color="foregroundSecondary">
            Barefoot works out BMI and body composition from these details.
          </Text>
        </Row>
        <form.Field name="name">
          {(field) => <NameField otherNames={otherNames} {...getFieldProps(field)} />}
        </form.Field>
        <form.Field name="sex">{(field) => <SexField {...getFieldProps(field)} />}</form.Field>
        <form.Field name="birthDate">
          {(field) => <BirthDateField {...getFieldProps(field)} />}
        </form.Field>
        {isFirstMember && (
          <Field label="Units">
            <UnitPicker value={massUnit} onChange={(newUnit) => changeUnits.run(newUnit)} />
          </Field>
        )}
        <form.Field name="height">
          {(field) => (
            <HeightField
              massUnit={massUnit}
              onSwitchToFeet={(height) => changeUnits.run('lb', height)}
              {...getFieldProps(field)}
            />
          )}
        </form.Field>
      </Card>

      {!isFirstMember && (
        <>
          <Card gap={14}>
            <form.Field name="colour">
              {(field) => <ColorField {...getFieldProps(field)} />}
            </form.Field>
            <form.Field name="targetWeight">
              {(field) => (
                <WeightField label="Target weight" hint="Optional" {...getFieldProps(field)} />
              )}
            </form.Field>
          </Card>
          <ListCard>
            <form.Field name="hidesNumbers">
              {(field) => (
                <SwitchRow
                  title="Hide my numbers"
                  subtitle="Weigh in without seeing the result"
                  isOn={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
            <form.Field name="sharedWithFriends">
              {(field) => (
                <SwitchRow
                  title="Share with friends"
                  subtitle="They see the latest reading and a year of weights"
                  isOn={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          </ListCard>
        </>
      )}
      {children(hasChanges)}
    </Screen>
  );
}
