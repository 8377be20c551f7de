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
import { SCREEN_MARGIN } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { Confetti } from './Confetti';
import { useGoal } from './queries';
import { useGoalBanner } from './useGoalBanner';

const TITLE = 'Goal reached';
const BADGE_SIZE = 44;
/** The banner does not scroll, so larger text would leave no room for the screen below it. */
const MAX_FONT_SCALE = 1.3;

/** Shows once per goal. It belongs in a screen's header, where scrolling cannot hide it. */
export function GoalReachedBanner({ member }: { member: Member }): ReactElement | null {
  const { isOpen, closeBanner } = useGoalBanner(member);

  useAnnouncement(isOpen ? TITLE : undefined);

  // A closed banner loads no goal, whose queries would otherwise delay the tiles of each weigh-in.
  return isOpen ? <OpenBanner member={member} onClose={closeBanner} /> : null;
}

function OpenBanner({ member, onClose }: { member: Member; onClose(): void }): ReactElement | null {
  const styles = useStyles();
  const massUnit = useSetting('massUnit');
  const { data: goal } = useGoal(member);

  if (!goal) return null;
  return (
    <FadeInView style={styles.banner}>
      <Card isLeading gap={16} style={styles.card}>
        <Column align="center" justify="center" style={styles.illustration}>
          <Confetti />
          <Column align="center" justify="center" style={styles.badge}>
            <HighlightGradient borderRadius={BADGE_SIZE / 2} />
            <Icon name="trophy" color="onAccent" size={22} />
          </Column>
        </Column>
        <Column fills>
          <Text
            role="heading"
            variant="title"
            color="accent"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {TITLE}
          </Text>
          <Text
            variant="callout"
            color="foregroundSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {describeAchievement(goal, massUnit)}
          </Text>
        </Column>
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color="foregroundSecondary"
          onPress={onClose}
          style={styles.closeButton}
        />
      </Card>
    </FadeInView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: 4, marginBottom: 6 },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  illustration: { width: 68, height: 68 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.accent,
  },
  closeButton: { position: 'absolute', top: 0, right: 0 },
}));
