import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EpochDay } from '@/domain/time/localTime';
import type { Trend } from '@/domain/trend/trend';
import { countDays, formatPeriod } from '@/domain/trend/trendPeriod';
import { CARD_PADDING } from '@/theme/layout';

import { MAX_HEADER_FONT_SCALE } from './chartStyle';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PeriodPagerProps {
  trend: Pick<Trend, 'period' | 'today'>;
  hasEarlierData: boolean;
  /** `endDay` is null for the period that ends today. */
  onChangeEndDay(endDay: EpochDay | null): void;
  onPressTitle?(): void;
}

/** The first row of a chart's card: the period's dates between previous and next arrows. */
export function PeriodPager({
  trend: { period, today },
  hasEarlierData,
  onChangeEndDay,
  onPressTitle,
}: PeriodPagerProps): ReactElement {
  const nextEndDay = period.max + countDays(period);
  const title = (
    <Text variant="labelStrong" align="center" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {formatPeriod(period, today)}
    </Text>
  );
  return (
    <Row aria-live="polite" justify="space-between" style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label="Previous period"
        variant="plain"
        disabled={!hasEarlierData}
        onPress={() => onChangeEndDay(period.min - 1)}
      />
      {onPressTitle ? (
        <Touchable accessibilityHint="Goes to a month" onPress={onPressTitle} style={styles.title}>
          <Row gap={4}>
            {title}
            <Icon name="chevron-down" color="foregroundSecondary" size={15} />
          </Row>
        </Touchable>
      ) : (
        title
      )}
      <IconButton
        icon="chevron-forward"
        label="Next period"
        variant="plain"
        disabled={period.max >= today}
        onPress={() => onChangeEndDay(nextEndDay < today ? nextEndDay : null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  /** Extends into the card's padding, so that the arrows align with the content below. */
  pager: { marginTop: -CARD_PADDING, marginBottom: -3, marginHorizontal: 2 - CARD_PADDING },
  title: { flexShrink: 1 },
});
