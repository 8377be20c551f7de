import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Dial } from '@/features/scale';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScaledWidth } from '@/hooks/useIsCompact';
import type { WeighIn } from '@/services/scale/weighInTracker';
import { createStylesHook } from '@/theme/theme';

import { LiveWeight } from './LiveWeight';

/** The dial reaches `progress` over `durationMs`, about as long as the scale takes for the phase. */
const PHASES = {
  weighing: {
    title: 'Weighing',
    hint: 'Stand still, with both feet flat',
    completedStepCount: 0,
    progress: 0.35,
    durationMs: 2000,
  },
  measuring: {
    title: 'Measuring body composition',
    hint: 'Stay on the scale a moment longer',
    completedStepCount: 1,
    progress: 0.92,
    durationMs: 5000,
  },
  saved: {
    title: 'All done',
    hint: 'You can step off',
    completedStepCount: 3,
    progress: 1,
    durationMs: 100,
  },
};

const MAX_DIAL_SIZE = 268;
const STEP_LABELS = ['Weight', 'Composition', 'Saved'];
/** Below this scaled width the steps do not fit one line, and only the title names the phase. */
const MIN_STEPS_WIDTH = 310;

export function WeighInCard({ phase }: Pick<WeighIn, 'phase'>): ReactElement {
  const styles = useStyles();
  const dialSize = Math.min(useSafeAreaFrame().width * 0.75, MAX_DIAL_SIZE);
  const showsSteps = useScaledWidth() >= MIN_STEPS_WIDTH;
  const { title, hint, completedStepCount, progress, durationMs } = PHASES[phase];
  // The status bar announces the saved reading.
  useAnnouncement(phase === 'saved' ? undefined : hint);
  return (
    <Card isLeading gap={4} style={styles.card}>
      <Dial size={dialSize} progress={progress} durationMs={durationMs}>
        <LiveWeight />
      </Dial>
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="foregroundSecondary" align="center">
        {hint}
      </Text>
      {showsSteps && <Steps completedStepCount={completedStepCount} />}
    </Card>
  );
}

function Steps({ completedStepCount }: { completedStepCount: number }): ReactElement {
  const styles = useStyles();

  function getStepIcon(index: number): IconName {
    if (index < completedStepCount) return 'checkmark-circle';
    return index === completedStepCount ? 'radio-button-on' : 'ellipse-outline';
  }

  return (
    <Row gap={5} justify="center" wraps style={styles.steps} aria-hidden>
      {STEP_LABELS.map((label, index) => (
        <Row key={label} gap={5}>
          {index > 0 && <View style={styles.connector} />}
          <Icon
            name={getStepIcon(index)}
            size={17}
            color={index > completedStepCount ? 'foregroundTertiary' : 'accent'}
          />
          <Text
            variant="captionMedium"
            color={index === completedStepCount ? 'foreground' : 'foregroundTertiary'}
          >
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { alignItems: 'center', paddingHorizontal: 6, paddingVertical: 32 },
  title: { marginTop: 14 },
  steps: { marginTop: 14 },
  connector: { width: 10, height: 1, backgroundColor: colors.fieldBorder },
}));
