import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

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
  onPress(): void;
}

export function CandidateButton({
  candidate,
  isSuggested,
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

  const description = describeLastWeight();
  return (
    <Touchable
      feedback="scale"
      accessibilityHint={isSuggested ? `Suggested. ${description}` : description}
      style={[
        styles.button,
        isSuggested && styles.suggested,
        { flexBasis: MIN_WIDTH * Math.max(fontScale, 1) },
      ]}
      {...props}
    >
      <Avatar member={candidate} size={60} />
      <Text variant="button" align="center" numberOfLines={2} style={styles.name}>
        {candidate.name}
      </Text>
      <Text variant="caption" color="foregroundSecondary" align="center">
        {description}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, getTint }) => ({
  button: {
    flexGrow: 1,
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
  name: { marginTop: 8, marginBottom: 2, fontSize: 18, lineHeight: 24 },
}));
