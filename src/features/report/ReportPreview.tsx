import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Sparkline } from '@/components/chart/Sparkline';
import { StatisticTiles } from '@/components/metrics/StatisticTiles';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { calculateSum } from '@/domain/math/statistics';
import { getWeightChange, type Report } from '@/domain/report/report';
import { formatDay } from '@/domain/time/dateFormat';
import { listLineValues } from '@/domain/trend/chartLines';
import type { DailyWeight } from '@/domain/trend/dailyWeights';
import { countDays } from '@/domain/trend/trendPeriod';
import { formatCount, getQuantity } from '@/domain/units/quantity';
import { useSetting } from '@/hooks/useServices';
import { CARD_PADDING, SCREEN_MARGIN } from '@/theme/layout';

export function ReportPreview({ report }: { report: Report }): ReactElement {
  const { days, first, latest, months } = report;
  const massUnit = useSetting('massUnit');
  const hasLargeText = useHasLargeText();
  const chartWidth = useSafeAreaFrame().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const readingCount = calculateSum(months.map((month) => month.readingCount));
  const { quantity, percentText } = getWeightChange(report, massUnit);

  return (
    <>
      <Card isLeading gap={12}>
        <Row gap={12}>
          {!hasLargeText && <IconBadge icon="document-text" />}
          <Column fills>
            <Text variant="button">A PDF for your doctor</Text>
            <Text variant="callout" color="foregroundSecondary">
              The trend and monthly averages of {formatCount(readingCount, 'reading')}
            </Text>
          </Column>
        </Row>
        <Sparkline weights={listLineWeights(report)} width={chartWidth} height={76} />
      </Card>
      <StatisticTiles
        statistics={[
          {
            label: 'Start',
            quantity: getQuantity('weightKg', first.weightKg, massUnit),
            caption: formatDay(days.min, 'monthDayYear'),
          },
          {
            label: 'Latest',
            quantity: getQuantity('weightKg', latest.weightKg, massUnit),
            caption: formatDay(days.max, 'monthDayYear'),
          },
          { label: 'Change', quantity, caption: percentText },
        ]}
      />
    </>
  );
}

/** Returns the trend weights with the smoothing that Trend's chart applies. */
function listLineWeights({ days, trendDays }: Report): DailyWeight[] {
  const points = trendDays.map(({ day, weightKg, trendKg }) => ({ day, value: weightKg, trendKg }));
  return listLineValues(points, countDays(days)).map(({ day, value }) => ({
    day,
    weightKg: value,
  }));
}
