import type { ComponentProps, ReactElement } from 'react';

import { ErrorCard } from './ErrorCard';
import { Column } from './Flex';
import { Screen } from './Screen';

export function FailureScreen(props: ComponentProps<typeof ErrorCard>): ReactElement {
  return (
    <Screen>
      <Column fills justify="center">
        <ErrorCard {...props} />
      </Column>
    </Screen>
  );
}
