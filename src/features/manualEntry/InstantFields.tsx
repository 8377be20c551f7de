import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldMessage } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import type { ValueFieldProps } from '@/components/ui/formFields';
import { Grid } from '@/components/ui/Grid';
import { formatRelativeDay, formatTime } from '@/domain/time/dateFormat';
import { getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import { applyPickerDate, getPickerEndOfDay, toPickerDate } from '@/domain/time/pickerDate';
import { useToday } from '@/hooks/useToday';

interface InstantFieldsProps extends Omit<ValueFieldProps<LocalInstant>, 'onBlur'> {
  birthDate: string;
  columnCount: number;
  onBlur?(): void;
}

export function InstantFields({
  value,
  error,
  onChange,
  onBlur,
  birthDate,
  columnCount,
}: InstantFieldsProps): ReactElement {
  const today = useToday();

  function handlePick(date: Date): void {
    onChange(applyPickerDate(value, date));
    onBlur?.();
  }

  const pickerProps = { value: toPickerDate(value), isLabelHidden: true, onChange: handlePick };
  return (
    <Column gap={5}>
      <Grid columnCount={columnCount} gap={12}>
        <DateTimeField
          label="Date"
          mode="date"
          text={formatRelativeDay(getLocalDay(value), today)}
          minimumDate={parseISO(birthDate)}
          maximumDate={getPickerEndOfDay(today)}
          {...pickerProps}
        />
        <DateTimeField label="Time" mode="time" text={formatTime(value)} {...pickerProps} />
      </Grid>
      <FieldMessage error={error} />
    </Column>
  );
}
