import type { PropsWithChildren, ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { Column, Row } from './Flex';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Hides the visible label; the control keeps it as its accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** A form control with its label above and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap={5}>
      {!isLabelHidden && (
        <Text variant="label" color="foregroundSecondary" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

export function FieldMessage({
  hint,
  error,
}: Pick<FieldProps, 'hint' | 'error'>): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" variant="caption" color="danger">
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="foregroundTertiary">
      {hint}
    </Text>
  );
}

interface FieldBoxProps extends PropsWithChildren {
  isFocused: boolean;
  isInvalid: boolean;
  /** For a field that is not inside a card. */
  isOnBackground?: boolean;
}

export function FieldBox({
  isFocused,
  isInvalid,
  isOnBackground,
  children,
}: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      gap={8}
      style={[
        styles.box,
        isOnBackground && styles.onBackground,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surfaceInset,
  },
  onBackground: { backgroundColor: colors.surface },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
