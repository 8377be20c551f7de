import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} color="fieldBorder" />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...props} />;
}
