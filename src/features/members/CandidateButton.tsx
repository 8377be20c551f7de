import type { ReactElement } from 'react';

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

/** A `tile` takes half of a row. The others take a whole row, with the text beside the avatar. */
export type CandidateLayout = 'tile' | 'wideTile' | 'listRow';

interface CandidateButtonProps extends Pick<TouchableProps, 'aria-label' | 'disabled'> {
  candidate: MemberCandidate;
  isSuggested: boolean;
  layout: CandidateLayout;
  onPress(): void;
}

export function CandidateButton({
  candidate,
  isSuggested,
  layout,
  ...props
}: CandidateButtonProps): ReactElement {
  const styles = useStyles();
  const massUnit = useSetting('massUnit');
  const isRestorePending = useIsRestorePending();
  const { areNumbersHidden } = useNumberVisibility();

  function describeLastWeight(): string {
    const lastWeightKg = getLastWeight(candidate);
    if (lastWeightKg === null) return isRestorePending ? 'Still restoring' : 'No readings yet';
    if (areNumbersHidden(candidate)) return 'Numbers hidden';
    return `Last ${formatMetric('weightKg', lastWeightKg, massUnit)}`;
  }

  const align = layout === 'tile' ? 'center' : undefined;
  const isListRow = layout === 'listRow';
  const description = describeLastWeight();
  return (
    <Touchable
      feedback="scale"
      accessibilityHint={isSuggested ? `Suggested. ${description}` : description}
      style={[styles.button, styles[layout], isSuggested && styles.suggested]}
      {...props}
    >
      <Avatar member={candidate} size={isListRow ? 44 : 60} />
      <Column gap={2} style={styles.text}>
        <Text
          variant="button"
          align={align}
          numberOfLines={2}
          style={!isListRow && styles.tileName}
        >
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
    alignItems: 'center',
    justifyContent: 'flex-start',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
  suggested: { ...getTint('accent'), borderColor: colors.accent },
  tile: { flexBasis: '40%', gap: 8, paddingHorizontal: 2, paddingTop: 16, paddingBottom: 12 },
  wideTile: { width: '100%', flexDirection: 'row', justifyContent: 'center', gap: 14, padding: 12 },
  listRow: { width: '100%', flexDirection: 'row', gap: 12, padding: 8 },
  text: { flexShrink: 1, maxWidth: '100%' },
  tileName: { fontSize: 18, lineHeight: 24 },
}));
