import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import {
  formatOffset,
  getImpedanceQuantity,
  getMeasuredWeightQuantity,
} from '@/domain/composition/estimateFormat';
import { FORMULA_LABELS } from '@/domain/composition/formula';
import type { Reading } from '@/domain/readings/reading';
import { formatHeight } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';

import { LabeledValue } from './LabeledValue';

/** What the scale sent and how the rest was calculated. Renders nothing for any other reading. */
export function MeasuredValuesCard({ reading }: { reading: Reading }): ReactElement | null {
  const { weightKg, impedanceOhm, formula, calibrationOffsetPct } = reading;
  const massUnit = useSetting('massUnit');
  if (reading.source !== 'scale') return null;
  const height = formatHeight(reading.heightCm, massUnit);
  const calibration =
    calibrationOffsetPct === null
      ? ''
      : ` Body fat includes a calibration of ${formatOffset(calibrationOffsetPct)}.`;

  return (
    <Card testID="measured-values" gap={8}>
      <Text role="heading" variant="overline" color="foregroundSecondary">
        What the scale measured
      </Text>
      <Row align="flex-start" gap={12} wraps>
        <LabeledValue label="Exact weight" value={getMeasuredWeightQuantity(weightKg, massUnit)} />
        <LabeledValue
          label="Impedance"
          value={impedanceOhm === null ? 'Not measured' : getImpedanceQuantity(impedanceOhm)}
        />
        {formula && <LabeledValue label="Formula" value={FORMULA_LABELS[formula]} />}
      </Row>
      <Text variant="caption" color="foregroundTertiary">
        Everything else is worked out, with a height of {height}.{calibration}
      </Text>
    </Card>
  );
}
