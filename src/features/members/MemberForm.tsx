import { useForm } from '@tanstack/react-form';
import { type ReactElement, type ReactNode, useState } from 'react';

import { WeightField } from '@/components/metrics/WeightField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { getFieldProps, getTextFieldProps } from '@/components/ui/formFields';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { MemberProfile } from '@/domain/members/member';
import { type MemberFormValues, parseMemberForm } from '@/domain/members/memberForm';
import { useAction } from '@/hooks/useAction';
import { useFormStatus, useInvalidFormToast } from '@/hooks/useFormStatus';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { Avatar } from './Avatar';
import { BirthDateField, ColorField, HeightField, SexField } from './profileFields';

interface MemberFormProps {
  header: ReactElement;
  initialValues: MemberFormValues;
  /** The member being edited; null for a new one. */
  original: MemberProfile | null;
  /** Leaves out colour, target and sharing. */
  isMinimal?: boolean;
  submitLabel: string;
  onSave(profile: MemberProfile): Promise<unknown>;
  /** Renders below the fields. */
  children(hasChanges: boolean): ReactNode;
}

export function MemberForm({
  header,
  initialValues,
  original,
  isMinimal = false,
  submitLabel,
  onSave,
  children,
}: MemberFormProps): ReactElement {
  const options = { massUnit: useSetting('massUnit'), today: useToday(), original };
  const saveProfile = useAction(onSave, 'Couldn’t save. Try again.');
  const [defaultValues] = useState(initialValues);
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onChange: ({ value }) => ({ fields: parseMemberForm(value, options).errors }) },
    onSubmitInvalid: useInvalidFormToast(),
    onSubmit({ value }) {
      const { profile } = parseMemberForm(value, options);
      if (profile) saveProfile.run(profile);
    },
  });
  const { hasChanges, submitForm } = useFormStatus(form);

  return (
    <Screen
      header={header}
      footer={<Button label={submitLabel} isBusy={saveProfile.isPending} onPress={submitForm} />}
    >
      <Card isLeading gap={14}>
        <Row gap={14}>
          <form.Subscribe selector={(state) => state.values}>
            {(values) => <Avatar member={values} size={56} />}
          </form.Subscribe>
          <Text variant="callout" color="foregroundSecondary">
            {original
              ? 'Changes apply from now on. Saved readings keep their values.'
              : 'Barefoot works out BMI and body composition from these details.'}
          </Text>
        </Row>
        <form.Field name="name">
          {(field) => (
            <TextField
              label="Name"
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
              {...getTextFieldProps(field)}
            />
          )}
        </form.Field>
        <form.Field name="sex">{(field) => <SexField {...getFieldProps(field)} />}</form.Field>
        <form.Field name="birthDate">
          {(field) => <BirthDateField {...getFieldProps(field)} />}
        </form.Field>
        <form.Field name="height">
          {(field) => <HeightField {...getFieldProps(field)} />}
        </form.Field>
      </Card>

      {!isMinimal && (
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
