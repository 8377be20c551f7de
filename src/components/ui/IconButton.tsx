import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'style' | 'disabled'> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  variant?: 'tinted' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'tinted',
  disabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      {variant === 'tinted' ? (
        <IconBadge icon={icon} color={color} />
      ) : (
        <Icon name={icon} color={color} size={23} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disabled: { opacity: 0.3 },
});
