import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/theme/theme';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  /** Truncates the title, for a name or address that would otherwise break inside a word. */
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Short status text before the trailing element. */
  detail?: string;
  icon?: IconName;
  /** Colors the title and the icon, for a row that is an action. */
  color?: ColorToken;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable; null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  maxTitleLineCount,
  subtitle,
  detail,
  icon,
  color,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <Row gap={12} style={styles.row}>
      {leading}
      {icon && <Icon name={icon} color={color} size={22} />}
      <Column fills gap={1}>
        <Text
          variant={subtitle || color ? 'headline' : 'bodyMedium'}
          color={color}
          numberOfLines={maxTitleLineCount}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="foregroundTertiary">
            {subtitle}
          </Text>
        )}
      </Column>
      {detail !== undefined && (
        <Text variant="callout" color="foregroundTertiary" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-forward" color="foregroundTertiary" size={18} /> : trailing}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={() => onPress()} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: 10 },
  detail: { maxWidth: '40%' },
});
