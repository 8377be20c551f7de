import { format, isValid } from 'date-fns';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/platform/datePicker';
import { RADIUS } from '@/theme/layout';
import { FONTS } from '@/theme/typography';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the native picker, which draws nothing in a browser. */
export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  const pattern = INPUT_PATTERNS[mode];

  function handleInput(text: string): void {
    const parts = {
      date: format(value, INPUT_PATTERNS.date),
      time: format(value, INPUT_PATTERNS.time),
      [mode]: text,
    };
    const date = new Date(`${parts.date}T${parts.time}`);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        colorScheme,
        margin: 12,
        padding: 14,
        font: `20px ${FONTS.medium}`,
        background: 'none',
        border: `1px solid ${accentColor}`,
        borderRadius: RADIUS.control,
      }}
    />
  );
}
