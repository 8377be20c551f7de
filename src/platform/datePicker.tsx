import type NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';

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

export function createIosDatePicker(NativePicker: typeof NativeDateTimePicker): DatePicker {
  function Picker({ colorScheme, onChange, ...props }: DatePickerProps): ReactElement {
    return (
      <NativePicker
        {...props}
        display="spinner"
        themeVariant={colorScheme}
        onValueChange={(_event, value) => onChange(value)}
      />
    );
  }
  return { presentation: 'inline', Picker };
}

/** Uses the imperative API, because the library's component resets the open dialog at each render. */
export function createAndroidDatePicker(library: typeof DateTimePickerAndroid): DatePicker {
  function Picker({
    mode,
    value,
    minimumDate,
    maximumDate,
    onChange,
    onDismiss,
  }: DatePickerProps): null {
    const openDialog = useEffectEvent(() =>
      library.open({
        mode,
        value,
        minimumDate,
        maximumDate,
        onDismiss,
        onValueChange: (_event, date) => onChange(date),
      }),
    );
    useEffect(() => {
      openDialog();
      return () => void library.dismiss(mode);
    }, [mode]);
    return null;
  }
  return { presentation: 'systemDialog', Picker };
}
