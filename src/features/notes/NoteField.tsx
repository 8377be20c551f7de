import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH } from '@/domain/readings/reading';
import { formatCount } from '@/domain/units/quantity';

/** The remaining length is shown from this many characters down. */
const COUNTDOWN_LENGTH = 40;

export function NoteField({
  value = '',
  hint,
  multiline,
  ...props
}: Omit<TextFieldProps, 'label'>): ReactElement {
  const remainingLength = MAX_NOTE_LENGTH - value.length;
  return (
    <TextField
      label="Note"
      isLabelHidden
      value={value}
      hint={
        remainingLength > COUNTDOWN_LENGTH
          ? hint
          : `${formatCount(remainingLength, 'character')} left`
      }
      maxLength={MAX_NOTE_LENGTH}
      multiline={multiline}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      style={multiline && styles.multiline}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
});
