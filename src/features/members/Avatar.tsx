import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Flex';
import { HighlightGradient } from '@/components/ui/HighlightGradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/members/member';
import { MEMBER_COLOR_VALUES } from '@/theme/colors';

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
        backgroundColor: MEMBER_COLOR_VALUES[member.colour],
      }}
    >
      <HighlightGradient borderRadius={borderRadius} />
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
