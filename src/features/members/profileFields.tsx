import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { ReactElement } from 'react';

import { ColorPicker } from '@/components/ui/ColorPicker';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import type { ValueFieldProps } from '@/components/ui/formFields';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { MEMBER_COLORS, type MemberColor, type Sex } from '@/domain/members/member';
import { EARLIEST_BIRTH_DATE, isSameName } from '@/domain/members/memberForm';
import { formatDay } from '@/domain/time/dateFormat';
import { formatIsoDate, parseIsoDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useToday';
import { MEMBER_COLOR_VALUES } from '@/theme/colors';

/** The birth-date picker opens at this age, which is a short scroll for most adults. */
const INITIAL_AGE_YEARS = 35;

const SEX_OPTIONS: SegmentOption<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];

interface NameFieldProps extends ValueFieldProps<string> {
  /** The names of the other members. */
  otherNames: string[];
}

export function NameField({ otherNames, onChange, ...props }: NameFieldProps): ReactElement {
  const duplicateName = otherNames.find((name) => isSameName(name, props.value));
  return (
    <Column gap={8}>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChange}
        {...props}
      />
      {duplicateName !== undefined && (
        <Notice
          title={`${duplicateName} is already a member`}
          message="Add an initial to tell them apart"
        />
      )}
    </Column>
  );
}

export function SexField({ value, error, onChange }: ValueFieldProps<Sex | null>): ReactElement {
  return (
    <Field label="Sex" error={error}>
      <SegmentedControl label="Sex" options={SEX_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}

export function BirthDateField({
  value,
  error,
  onChange,
}: ValueFieldProps<string | null>): ReactElement {
  const today = parseISO(formatIsoDate(useToday()));
  return (
    <DateTimeField
      label="Birth date"
      mode="date"
      error={error}
      text={value === null ? null : formatDay(parseIsoDate(value), 'monthDayYear')}
      value={value === null ? subYears(today, INITIAL_AGE_YEARS) : parseISO(value)}
      minimumDate={parseISO(EARLIEST_BIRTH_DATE)}
      maximumDate={today}
      onChange={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}

export function ColorField({ value, onChange }: ValueFieldProps<MemberColor>): ReactElement {
  return (
    <Field label="Colour tag">
      <ColorPicker
        label="Colour tag"
        names={MEMBER_COLORS}
        value={value}
        getColor={(name) => MEMBER_COLOR_VALUES[name]}
        checkColor="onMemberColor"
        columnCount={4}
        onChange={onChange}
      />
    </Field>
  );
}
