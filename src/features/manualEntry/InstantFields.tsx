import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldMessage } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import type { ValueFieldProps } from '@/components/ui/formFields';
import { Grid } from '@/components/ui/Grid';
import { applyPickerDate, toPickerDate } from '@/domain/readings/manualEntry';
import { formatRelativeDay, formatTime } from '@/domain/time/dateFormat';
import { getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import { usePlatform } from '@/hooks/usePlatform';
import { useToday } from '@/hooks/useToday';

export function InstantFields({
  value,
  error,
  onChange,
  onBlur,
  columnCount,
}: ValueFieldProps<LocalInstant> & { columnCount: number }): ReactElement {
  const { clock } = usePlatform();
  const today = useToday();

  function handlePick(date: Date): void {
    onChange(applyPickerDate(value, date));
    onBlur();
  }

  const pickerProps = { value: toPickerDate(value), isLabelHidden: true, onChange: handlePick };
  return (
    <Column gap={5}>
      <Grid columnCount={columnCount} gap={12}>
        <DateTimeField
          label="Date"
          mode="date"
          text={formatRelativeDay(getLocalDay(value), today)}
          maximumDate={new Date(clock.getTime())}
          {...pickerProps}
        />
        <DateTimeField label="Time" mode="time" text={formatTime(value)} {...pickerProps} />
      </Grid>
      <FieldMessage error={error} />
    </Column>
  );
}
