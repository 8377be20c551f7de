import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { calculateScanDifference, estimateFatPctOnDate } from '@/domain/composition/calibration';
import { getOffsetQuantity } from '@/domain/composition/estimateFormat';
import { type Calibration, FORMULA_LABELS } from '@/domain/composition/formula';
import type { Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import { formatDayAndTime } from '@/domain/time/dateFormat';
import { formatMetric, getQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { LabeledValue } from './LabeledValue';

interface OffsetCardProps {
  member: Member;
  /** The scale reading nearest to the scan. */
  reading: Reading;
  /** `YYYY-MM-DD`. */
  scanDate: string;
  /** Null while the form is incomplete or invalid. */
  calibration: Calibration | null;
}

/** Shows how the offset follows from the nearest scale reading and the scan. */
export function OffsetCard({
  member,
  reading,
  scanDate,
  calibration,
}: OffsetCardProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const { weightKg, impedanceOhm } = reading;
  const formulaFatPct =
    impedanceOhm === null
      ? null
      : estimateFatPctOnDate(member, { date: scanDate, weightKg, impedanceOhm });
  const scanQuantity = getQuantity('fatPct', calibration?.fatPct ?? null, massUnit);

  return (
    <Card testID="offset-card" gap={8}>
      <Row justify="space-between" gap={4} wraps>
        <Text role="heading" variant="overline" color="foregroundSecondary">
          Nearest weigh-in
        </Text>
        <Text variant="caption" color="foregroundSecondary">
          {formatDayAndTime(reading, today)} · {formatMetric('weightKg', weightKg, massUnit)}
        </Text>
      </Row>
      <Row align="flex-start" gap={12} wraps>
        <LabeledValue
          label={FORMULA_LABELS[member.formula]}
          value={getQuantity('fatPct', formulaFatPct, massUnit)}
        />
        <LabeledValue label="Your scan" value={scanQuantity} />
        <LabeledValue
          label="Correction"
          value={getOffsetQuantity(calibration && calculateScanDifference(member, calibration))}
        />
      </Row>
    </Card>
  );
}
