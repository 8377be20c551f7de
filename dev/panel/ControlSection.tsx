import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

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
