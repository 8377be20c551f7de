import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Flex';
import { Switch, type SwitchProps } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';

export function ControlSwitch(props: SwitchProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text>{props.label}</Text>
      <Switch {...props} />
    </Row>
  );
}
