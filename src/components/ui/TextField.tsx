import { type ReactElement, type ReactNode, useState } from 'react';

import { Field, FieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  icon?: IconName;
  trailing?: ReactNode;
  isOnBackground?: boolean;
  onBlur?(): void;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  isOnBackground,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)} isOnBackground={isOnBackground}>
        {icon && <Icon name={icon} color="foregroundTertiary" size={18} />}
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

/** A text field with the decimal pad and a unit. */
export function NumberField({ unit, ...props }: TextFieldProps & { unit: string }): ReactElement {
  return (
    <TextField
      variant="numberSmall"
      inputMode="decimal"
      // The decimal pad of iOS has a return key only when its type is set.
      enterKeyHint="done"
      maxLength={12}
      accessibilityHint={unit}
      trailing={
        <Text variant="caption" color="foregroundTertiary" aria-hidden>
          {unit}
        </Text>
      }
      {...props}
    />
  );
}
