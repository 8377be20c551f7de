import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';

import { Card, type CardProps } from './Card';

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** Puts a separator between its direct children. */
export function SeparatedList({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of separated rows. */
export function ListCard({ children, ...props }: Omit<CardProps, 'style'>): ReactElement {
  return (
    <Card style={useStyles().card} {...props}>
      <SeparatedList>{children}</SeparatedList>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: 0 },
  separator: { height: 1, backgroundColor: colors.separator },
}));
