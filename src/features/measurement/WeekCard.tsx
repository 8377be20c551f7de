import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/domain/time/dateFormat';
import type { EpochDay } from '@/domain/time/localTime';
import { RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

interface WeekCardProps {
  firstDay: EpochDay;
  daysWithReading: EpochDay[];
}

export function WeekCard({ firstDay, daysWithReading }: WeekCardProps): ReactElement {
  const styles = useStyles();
  const days = Array.from({ length: daysInWeek }, (_, index) => firstDay + index);
  return (
    <Card gap={10} style={styles.card}>
      <Text role="heading" variant="overline" color="foregroundSecondary">
        This week
      </Text>
      <Row justify="space-between">
        {days.map((day) => (
          <DayMarker key={day} day={day} hasReading={daysWithReading.includes(day)} />
        ))}
      </Row>
    </Card>
  );
}

function DayMarker({ day, hasReading }: { day: EpochDay; hasReading: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatDay(day, 'longWeekday')}: ${hasReading ? 'weighed in' : 'no reading'}`}
      align="center"
      gap={4}
    >
      <Column align="center" justify="center" style={[styles.marker, hasReading && styles.checked]}>
        {hasReading && <Icon name="checkmark" size={18} />}
      </Column>
      <Text variant="caption" color="foregroundSecondary">
        {formatDay(day, 'narrowWeekday')}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, getTint }) => ({
  card: { paddingVertical: 13 },
  marker: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceInset,
  },
  checked: { ...getTint('accent'), borderWidth: 1 },
}));
