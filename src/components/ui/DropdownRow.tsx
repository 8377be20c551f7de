import type { PropsWithChildren, ReactElement } from 'react';

import { DropdownButton, type DropdownButtonProps } from './DropdownButton';
import { Column, Row } from './Flex';
import { useHasLargeText } from './useHasLargeText';

/** The texts in `children` with a dropdown beside them, or below them at a large text size. */
export function DropdownRow({
  children,
  ...buttonProps
}: PropsWithChildren<Omit<DropdownButtonProps, 'hasOwnLine'>>): ReactElement {
  const isStacked = useHasLargeText();
  const Container = isStacked ? Column : Row;
  return (
    <Container gap={isStacked ? 4 : 10}>
      <Column fills={!isStacked} gap={1} accessible>
        {children}
      </Column>
      <DropdownButton hasOwnLine={isStacked} {...buttonProps} />
    </Container>
  );
}
