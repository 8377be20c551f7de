import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useContentVisibility } from '@/hooks/useContentVisibility';
import { usePlatform } from '@/hooks/usePlatform';
import type { DatePickerProps } from '@/platform/datePicker';
import { useTheme } from '@/theme/theme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field, FieldBox, type FieldProps } from './Field';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerOptions = Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
>;

interface DateTimeFieldProps extends FieldProps, PickerOptions {
  /** The formatted `value`; null while the user has not chosen one. */
  text: string | null;
}

/** A field that opens the phone's date or time picker. */
export function DateTimeField({
  label,
  isLabelHidden,
  hint,
  error,
  text,
  ...pickerOptions
}: DateTimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Touchable aria-label={`${label}: ${text ?? 'not set'}`} onPress={openPicker}>
        <FieldBox isFocused={isOpen} isInvalid={Boolean(error)}>
          <Icon
            name={pickerOptions.mode === 'date' ? 'calendar-outline' : 'time-outline'}
            size={19}
          />
          <Text color={text === null ? 'foregroundTertiary' : 'foreground'}>
            {text ?? 'Choose'}
          </Text>
        </FieldBox>
      </Touchable>
      {isOpen && <PickerDialog title={label} onClose={() => setIsOpen(false)} {...pickerOptions} />}
    </Field>
  );
}

interface PickerDialogProps extends PickerOptions {
  title: string;
  onClose(): void;
}

export function PickerDialog({
  title,
  value,
  onChange,
  onClose,
  ...limits
}: PickerDialogProps): ReactElement | null {
  const { presentation, Picker } = usePlatform().datePicker;
  const { scheme, colors } = useTheme();
  const isLocked = useContentVisibility() === 'locked';
  const [draft, setDraft] = useState(value);
  const pickerProps = {
    ...limits,
    value: draft,
    colorScheme: scheme,
    accentColor: colors.accent,
    onDismiss: onClose,
  };

  function confirmValue(date: Date): void {
    onClose();
    onChange(date);
  }

  if (presentation === 'systemDialog') {
    return isLocked ? null : <Picker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button label="Done" onPress={() => confirmValue(draft)} />}
    >
      <Column align="center">
        <Picker {...pickerProps} onChange={setDraft} />
      </Column>
    </Dialog>
  );
}
