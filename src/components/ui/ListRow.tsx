import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/theme/theme';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  /** Truncates the title, for a name or address that would otherwise break inside a word. */
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Short status text before the trailing element, or below the title at a large text size. */
  detail?: string;
  /** Left out at a large text size, where the title needs the width. */
  icon?: IconName;
  /** Like `icon`, on a tinted square. */
  badge?: IconName;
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
  badge,
  color,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <Row gap={12} style={styles.row}>
      {leading}
      {badge && !hasLargeText && <IconBadge icon={badge} />}
      {icon && !hasLargeText && <Icon name={icon} color={color} size={22} />}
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
        {detail !== undefined && hasLargeText && (
          <Text variant="callout" color="foregroundTertiary">
            {detail}
          </Text>
        )}
      </Column>
      {detail !== undefined && !hasLargeText && (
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
