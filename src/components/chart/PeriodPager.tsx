import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EpochDay } from '@/domain/time/localTime';
import { formatPeriod, type TrendPeriod } from '@/domain/trend/trendPeriod';
import { useToday } from '@/hooks/useToday';
import { CARD_PADDING } from '@/theme/layout';

import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface PeriodPagerProps {
  period: TrendPeriod;
  hasEarlierData: boolean;
  onShowDay(day: EpochDay): void;
}

/** The first row of a chart's card: the period's dates between previous and next arrows. */
export function PeriodPager({ period, hasEarlierData, onShowDay }: PeriodPagerProps): ReactElement {
  const today = useToday();
  return (
    <Row aria-live="polite" justify="space-between" style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label="Previous period"
        variant="plain"
        disabled={!hasEarlierData}
        onPress={() => onShowDay(period.min - 1)}
      />
      <Text variant="labelStrong" align="center">
        {formatPeriod(period, today)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next period"
        variant="plain"
        disabled={period.max >= today}
        onPress={() => onShowDay(period.max + period.dayCount)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  /** Extends into the card's padding, so that the arrows align with the content below. */
  pager: { marginTop: 3 - CARD_PADDING, marginHorizontal: 2 - CARD_PADDING },
});
