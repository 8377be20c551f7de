import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          variant="plain"
          color="foregroundTertiary"
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -10 } });
