import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isMinor, type Member } from '@/domain/members/member';
import { describeRate } from '@/domain/trend/rateText';
import type { TrendDirection } from '@/domain/trend/weeklyRate';
import { formatMetric } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/routes';
import type { TrendSummary } from '@/services/trend/loadTrendSummary';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { useTrendSummary } from './queries';

const ROW_HEIGHT = 40;

export const DIRECTION_ICONS: Record<TrendDirection, IconName> = {
  down: 'trending-down',
  up: 'trending-up',
  steady: 'arrow-forward',
};

/** The weekly rate and the trend weight in one line, which opens Trend. A minor has none. */
export function TrendRow({ member }: { member: Member }): ReactElement | null {
  const query = useTrendSummary(member);
  if (isMinor(member, useToday())) return null;
  return (
    <QueryView query={query} skeletonHeights={[ROW_HEIGHT]}>
      {(summary) => summary && <SummaryRow summary={summary} />}
    </QueryView>
  );
}

function SummaryRow({ summary: { today, state, rate } }: { summary: TrendSummary }): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Measurement'>['navigation']>();
  const massUnit = useSetting('massUnit');
  const trendWeight = `Trend ${formatMetric('weightKg', state.trendKg, massUnit)}`;
  return (
    <Touchable
      feedback="scale"
      accessibilityHint="Opens the weight chart"
      onPress={() => navigation.navigate('Trend', { metricKey: 'weightKg' })}
      style={styles.target}
    >
      <Card gap={10} style={styles.card}>
        <Icon name={rate ? DIRECTION_ICONS[rate.direction] : 'analytics-outline'} size={22} />
        <Row fills wraps align="baseline" style={styles.text}>
          <Text variant="headline">{rate ? describeRate(rate, massUnit, today) : trendWeight}</Text>
          <Text variant="caption" color="foregroundTertiary">
            {rate ? trendWeight : 'No weekly rate yet'}
          </Text>
        </Row>
        <Icon name="chevron-forward" color="foregroundTertiary" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  /** The touch target extends into the gaps around the card. */
  target: { marginVertical: (ROW_HEIGHT - MIN_TOUCH_SIZE) / 2 },
  card: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: 12,
  },
  text: { columnGap: 6 },
});
