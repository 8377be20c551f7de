import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/theme/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Pick<TouchableProps, 'style' | 'aria-label' | 'disabled'> {
  label: string;
  onPress(): void;
  color?: ColorToken;
  /** For a button that is next to text of the same style. */
  isUnderlined?: boolean;
}

/** An inline action that looks like a link. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  isUnderlined = false,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} {...props}>
      <Text
        variant="labelStrong"
        color={color}
        numberOfLines={2}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ underlined: { textDecorationLine: 'underline' } });
