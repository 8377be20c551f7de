import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getQuantity } from '@/domain/units/quantity';
import { Dial } from '@/features/scale';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import type { WeighIn } from '@/services/scale/weighInTracker';
import { createStylesHook } from '@/theme/theme';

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

const STEP_LABELS = ['Weight', 'Composition', 'Saved'];

export function WeighInCard({ weighIn }: { weighIn: WeighIn }): ReactElement {
  const styles = useStyles();
  const { title, hint, completedStepCount } = PHASES[weighIn.phase];
  // The status bar announces the saved reading.
  useAnnouncement(weighIn.phase === 'saved' ? undefined : hint);
  return (
    <Card isLeading gap={4} style={styles.card}>
      <WeightDial weighIn={weighIn} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="foregroundSecondary" align="center">
        {hint}
      </Text>
      <Steps completedStepCount={completedStepCount} />
    </Card>
  );
}

function WeightDial({ weighIn }: { weighIn: WeighIn }): ReactElement {
  const massUnit = useSetting('massUnit');
  const isCompact = useIsCompact();
  const { progress, durationMs } = PHASES[weighIn.phase];
  const animatedProgress = useAnimatedNumber(progress, { initialValue: 0, durationMs });
  const hasStones = massUnit === 'st';
  return (
    <Dial size={isCompact ? 240 : 268} progress={animatedProgress}>
      <QuantityText
        quantity={getQuantity('weightKg', weighIn.weightKg, massUnit)}
        variant={hasStones ? 'numberLarge' : 'numberHero'}
        hidesUnit={!hasStones}
      />
      {!hasStones && (
        <Text variant="overline" color="foregroundTertiary" aria-hidden>
          {massUnit}
        </Text>
      )}
    </Dial>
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
