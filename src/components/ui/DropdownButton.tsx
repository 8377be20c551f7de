import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';
import { getMaxFontScale } from '@/theme/typography';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_WIDTH_RATIO = 0.37;
/** Leaves a header's title one line on a 390 pt phone. */
const MAX_WIDTH = 136;
/** Above this scale, a pill that shares its line has room for only two or three letters. */
const MAX_INLINE_FONT_SCALE = 1.4;

export interface DropdownButtonProps {
  /** What is being chosen; only screen readers announce it. */
  label: string;
  value: string;
  leading?: ReactNode;
  /** Lets the pill grow to its parent's width. */
  hasOwnLine?: boolean;
  onPress(): void;
}

/** A pill that shows the current choice and opens a picker. */
export function DropdownButton({
  label,
  value,
  leading,
  hasOwnLine = false,
  onPress,
}: DropdownButtonProps): ReactElement {
  const styles = useStyles();
  const maxWidth = Math.min(useSafeAreaFrame().width * MAX_WIDTH_RATIO, MAX_WIDTH);
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress}>
      <Row style={[styles.pill, hasOwnLine ? styles.ownLine : { maxWidth }]}>
        {leading}
        <Text
          variant="labelStrong"
          color="foregroundSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={
            hasOwnLine ? getMaxFontScale('labelStrong') : MAX_INLINE_FONT_SCALE
          }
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
  ownLine: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: 3 },
  value: { marginLeft: 7, marginRight: 5 },
}));
