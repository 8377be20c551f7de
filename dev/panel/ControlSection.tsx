import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function ControlSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Card gap={6}>
      <Text variant="overline" color="foregroundSecondary">
        {title}
      </Text>
      {children}
    </Card>
  );
}
