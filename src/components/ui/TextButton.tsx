import type { ReactElement } from 'react';

import type { ColorToken } from '@/theme/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Pick<TouchableProps, 'style' | 'aria-label' | 'disabled'> {
  label: string;
  onPress(): void;
  color?: ColorToken;
}

/** An inline action that looks like a link. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} {...props}>
      <Text variant="labelStrong" color={color} numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}
