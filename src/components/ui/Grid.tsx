import { Children, type PropsWithChildren, type ReactElement } from 'react';

import { Column, Row } from './Flex';

interface GridProps extends PropsWithChildren {
  columnCount: number;
  gap: number;
}

/** Lays its children out in equal columns. The cells of a row have the same height. */
export function Grid({ columnCount, gap, children }: GridProps): ReactElement {
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <Column gap={gap}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} align="stretch" gap={gap}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Column key={columnIndex} fills>
              {cells[rowIndex * columnCount + columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
