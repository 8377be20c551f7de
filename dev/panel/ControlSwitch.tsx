import type { ReactElement } from 'react';

import { Row } from '@/components/Flex';
import { Switch, type SwitchProps } from '@/components/Switch';
import { Text } from '@/components/Text';

export function ControlSwitch(props: SwitchProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text>{props.label}</Text>
      <Switch {...props} />
    </Row>
  );
}
