import type { ComponentProps, ReactElement } from 'react';

import { ErrorCard } from '@/components/ErrorCard';
import { Column } from '@/components/Flex';
import { Screen } from '@/components/Screen';

export function FailureScreen(props: ComponentProps<typeof ErrorCard>): ReactElement {
  return (
    <Screen>
      <Column fills justify="center">
        <ErrorCard {...props} />
      </Column>
    </Screen>
  );
}
