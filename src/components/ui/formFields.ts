import type { AnyFieldApi } from '@tanstack/react-form';

import type { TextFieldProps } from './TextField';

/** Returns the field's first error, once the user has left the field or tried to submit. */
export function getFieldError(field: AnyFieldApi): string | undefined {
  const { errors, isBlurred } = field.state.meta;
  if (!isBlurred) return undefined;
  const error: string | { message: string } | undefined = errors[0];
  return typeof error === 'object' ? error.message : error;
}

/** Connects a `TextField` to a string field of a TanStack form. */
export function getTextFieldProps(
  field: AnyFieldApi,
): Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'> {
  return {
    value: field.state.value,
    onChangeText: field.handleChange,
    onBlur: field.handleBlur,
    error: getFieldError(field),
  };
}

export interface ValueFieldProps<Value> {
  value: Value;
  error?: string;
  onChange(value: Value): void;
  onBlur(): void;
}

/** Connects a control with `value` and `onChange` props to a field of a TanStack form. */
export function getFieldProps<Field extends AnyFieldApi>(
  field: Field,
): ValueFieldProps<Field['state']['value']> {
  return {
    value: field.state.value,
    onChange: field.handleChange,
    onBlur: field.handleBlur,
    error: getFieldError(field),
  };
}
