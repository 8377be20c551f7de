import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SAMPLE_LABELS, type SampleType } from '@/domain/exports/exportSamples';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import type { Integration } from './useIntegration';

const CHIP_STATES = {
  inactive: { icon: null, color: 'foregroundSecondary', spokenSuffix: '' },
  sent: { icon: 'checkmark', color: 'accent', spokenSuffix: ', sent' },
  denied: { icon: 'close', color: 'foregroundTertiary', spokenSuffix: ', not permitted' },
} as const;

/** Lists what the destination takes and, while it is connected, which of that is permitted. */
export function SampleChips({ integration }: { integration: Integration }): ReactElement {
  const { sampleTypes, deniedTypes, status } = integration;

  function getChipState(type: SampleType): keyof typeof CHIP_STATES {
    if (status !== 'connected' && status !== 'partlyPermitted') return 'inactive';
    return deniedTypes.includes(type) ? 'denied' : 'sent';
  }

  return (
    <Row gap={6} wraps>
      {sampleTypes.map((type) => (
        <Chip key={type} label={SAMPLE_LABELS[type]} state={getChipState(type)} />
      ))}
    </Row>
  );
}

function Chip({ label, state }: { label: string; state: keyof typeof CHIP_STATES }): ReactElement {
  const styles = useStyles();
  const { icon, color, spokenSuffix } = CHIP_STATES[state];
  return (
    <Row
      accessible
      aria-label={label + spokenSuffix}
      gap={3}
      style={[styles.chip, state === 'sent' && styles.sent]}
    >
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text variant="captionMedium" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, getTint }) => ({
  chip: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surfaceInset,
  },
  sent: getTint('accent'),
}));
