import type { ReactElement } from 'react';

import type { Member } from '@/domain/member';
import { MEMBER_COLORS } from '@/theme/colors';

import { Column } from '../Flex';
import { Gloss } from '../Gloss';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface AvatarProps {
  member: Pick<Member, 'name' | 'colour'>;
  size?: number;
}

export function Avatar({ member, size = 40 }: AvatarProps): ReactElement {
  // Destructuring iterates by code point, so an emoji is not cut in half.
  const [initial] = member.name.trim().toLocaleUpperCase();
  const borderRadius = size / 2;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: MEMBER_COLORS[member.colour],
      }}
    >
      <Gloss borderRadius={borderRadius} />
      {initial === undefined ? (
        <Icon name="person" color="onMemberColor" size={size * 0.46} />
      ) : (
        <Text
          variant="button"
          color="onMemberColor"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial}
        </Text>
      )}
    </Column>
  );
}
