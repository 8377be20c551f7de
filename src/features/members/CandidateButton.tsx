import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { getLastWeight, type MemberCandidate } from '@/domain/recognition/candidates';
import { formatMetric } from '@/domain/units/quantity';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useSetting } from '@/hooks/useServices';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { Avatar } from './Avatar';

/** Two buttons fit a row on every phone, and one does at large text sizes. */
const MIN_WIDTH = 116;

interface CandidateButtonProps extends Pick<TouchableProps, 'aria-label' | 'disabled'> {
  candidate: MemberCandidate;
  isSuggested: boolean;
  /** Puts the text beside the avatar, for a button that has a row to itself. */
  isWide: boolean;
  onPress(): void;
}

export function CandidateButton({
  candidate,
  isSuggested,
  isWide,
  ...props
}: CandidateButtonProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const massUnit = useSetting('massUnit');
  const isRestorePending = useIsRestorePending();
  const { areNumbersHidden } = useNumberVisibility();

  function describeLastWeight(): string {
    const lastWeightKg = getLastWeight(candidate);
    if (lastWeightKg === null) return isRestorePending ? 'Still restoring' : 'No readings yet';
    if (areNumbersHidden(candidate)) return 'Numbers hidden';
    return `Last ${formatMetric('weightKg', lastWeightKg, massUnit)}`;
  }

  const align = isWide ? undefined : 'center';
  const description = describeLastWeight();
  return (
    <Touchable
      feedback="scale"
      accessibilityHint={isSuggested ? `Suggested. ${description}` : description}
      style={[
        styles.button,
        isWide && styles.wide,
        isSuggested && styles.suggested,
        { flexBasis: MIN_WIDTH * Math.max(fontScale, 1) },
      ]}
      {...props}
    >
      <Avatar member={candidate} size={60} />
      <Column gap={2} style={styles.text}>
        <Text variant="button" align={align} numberOfLines={2} style={styles.name}>
          {candidate.name}
        </Text>
        <Text variant="caption" color="foregroundSecondary" align={align}>
          {description}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, getTint }) => ({
  button: {
    flexGrow: 1,
    gap: 8,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: 2,
    paddingTop: 16,
    paddingBottom: 12,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
  suggested: { ...getTint('accent'), borderColor: colors.accent },
  wide: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: 12,
    paddingTop: 12,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  name: { fontSize: 18, lineHeight: 24 },
}));
