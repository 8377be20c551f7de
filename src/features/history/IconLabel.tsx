import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { IconLabelProps } from './readingLabels';

export function IconLabel({
  icon,
  label,
  color,
  isLabelHidden = false,
}: IconLabelProps & { isLabelHidden?: boolean }): ReactElement {
  return (
    <Row gap={4} role="img" aria-label={label}>
      <Icon name={icon} color={color} size={14} />
      {!isLabelHidden && (
        <Text variant="captionMedium" color={color}>
          {label}
        </Text>
      )}
    </Row>
  );
}
