import type { ReactElement } from 'react';

import { type ColorToken, useTheme } from '@/theme/theme';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  color?: ColorToken;
  size?: number;
  isRound?: boolean;
}

/** An icon on a tinted, rounded square. */
export function IconBadge({
  icon,
  color = 'accent',
  size = 40,
  isRound = false,
}: IconBadgeProps): ReactElement {
  const { getTint } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    borderWidth: 1,
  };
  return (
    <Column align="center" justify="center" style={[shape, getTint(color)]}>
      <Icon name={icon} color={color} size={size * 0.52} />
    </Column>
  );
}
