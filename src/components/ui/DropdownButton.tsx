import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_WIDTH_RATIO = 0.37;

interface DropdownButtonProps {
  /** What is being chosen; only screen readers announce it. */
  label: string;
  value: string;
  leading?: ReactNode;
  onPress(): void;
}

/** A pill that shows the current choice and opens a picker. */
export function DropdownButton({
  label,
  value,
  leading,
  onPress,
}: DropdownButtonProps): ReactElement {
  const styles = useStyles();
  const maxWidth = useSafeAreaFrame().width * MAX_WIDTH_RATIO;
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress}>
      <Row style={[styles.pill, { maxWidth }]}>
        {leading}
        <Text
          variant="labelStrong"
          color="foregroundSecondary"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
        <Icon name="chevron-down" color="foregroundSecondary" size={15} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    minHeight: 40,
    paddingLeft: 5,
    paddingRight: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  value: { marginLeft: 7, marginRight: 5 },
}));
