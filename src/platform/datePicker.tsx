import type NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DatePicker {
  /**
   * `systemDialog`: mounting `Picker` opens the system's dialog, which calls `onChange` once.
   * `inline`: `Picker` draws wheels inside the app's dialog and calls `onChange` at each turn.
   */
  presentation: 'systemDialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}

export function createDatePicker(
  NativePicker: typeof NativeDateTimePicker,
  operatingSystem: string,
): DatePicker {
  const isAndroid = operatingSystem === 'android';

  function Picker({ colorScheme, onChange, ...props }: DatePickerProps): ReactElement {
    return (
      <NativePicker
        {...props}
        display={isAndroid ? 'default' : 'spinner'}
        themeVariant={colorScheme}
        onValueChange={(_event, value) => onChange(value)}
      />
    );
  }

  return { presentation: isAndroid ? 'systemDialog' : 'inline', Picker };
}
