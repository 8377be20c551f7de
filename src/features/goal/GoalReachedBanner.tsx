import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { FadeInView } from '@/components/ui/FadeInView';
import { Column } from '@/components/ui/Flex';
import { HighlightGradient } from '@/components/ui/HighlightGradient';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { describeAchievement } from '@/domain/goal/goalText';
import type { Member } from '@/domain/members/member';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSetting } from '@/hooks/useServices';
import { withOpacity } from '@/theme/colors';
import { createStylesHook } from '@/theme/theme';

import { Confetti } from './Confetti';
import { useGoal } from './queries';
import { useGoalBanner } from './useGoalBanner';

const TITLE = 'Goal reached';
const BADGE_SIZE = 60;

/** Shows once per goal. Keep it mounted while the screen changes: it does not open a second time. */
export function GoalReachedBanner({ member }: { member: Member }): ReactElement | null {
  const styles = useStyles();
  const massUnit = useSetting('massUnit');
  const { data: goal } = useGoal(member);
  const { isOpen, closeBanner } = useGoalBanner(member);

  useAnnouncement(isOpen ? TITLE : undefined);

  if (!isOpen || !goal) return null;
  return (
    <FadeInView>
      <Card isLeading gap={2}>
        <Column align="center" style={styles.illustration}>
          <Confetti />
          <Column align="center" justify="center" style={styles.badge}>
            <HighlightGradient borderRadius={BADGE_SIZE / 2} />
            <Icon name="trophy" color="onAccent" size={30} />
          </Column>
        </Column>
        <Text role="heading" variant="screenTitle" color="accent" align="center">
          {TITLE}
        </Text>
        <Text color="foregroundSecondary" align="center">
          {describeAchievement(goal, massUnit)} Well done, {member.name}!
        </Text>
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color="foregroundSecondary"
          onPress={closeBanner}
          style={styles.closeButton}
        />
      </Card>
    </FadeInView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  illustration: { paddingVertical: 12 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 7px ${withOpacity(colors.accent, 0.16)}`,
  },
  closeButton: { position: 'absolute', top: 4, right: 2 },
}));
