import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch label={rowProps.title} isOn={isOn} onChange={onChange} disabled={disabled} />
      }
    />
  );
}
