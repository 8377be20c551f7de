import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PeriodPager } from '@/components/chart/PeriodPager';
import { RangePicker } from '@/components/chart/RangePicker';
import { TrendChart } from '@/components/chart/TrendChart';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { type BodyProfile, getReferenceRanges } from '@/domain/composition/referenceRanges';
import { isAtTarget } from '@/domain/goal/goalProgress';
import { formatDistance } from '@/domain/goal/goalText';
import type { Member } from '@/domain/members/member';
import { hasEnoughPoints, listPoints, type Trend, type TrendMode } from '@/domain/trend/trend';
import { chooseMonth } from '@/domain/trend/trendPeriod';
import type { MassUnit } from '@/domain/units/units';
import { MonthPickerDialog } from '@/features/monthPicker';
import { useSetting } from '@/hooks/useServices';
import type { TrendChoice, TrendData } from '@/services/trend/loadTrend';
import { CARD_PADDING } from '@/theme/layout';

import { EmptyTrend } from './EmptyTrend';

const MODE_OPTIONS: SegmentOption<TrendMode>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'halfDay', label: 'AM/PM' },
];
const PICKER_INSET = 8;

interface TrendChartCardProps {
  member: Member;
  data: TrendData;
  profile: BodyProfile;
  /** Ahead of `data` while a new choice loads. */
  choice: TrendChoice;
  onChange(change: Partial<TrendChoice>): void;
}

/** The period, the chart, and the pickers for the range and the view. */
export function TrendChartCard(props: TrendChartCardProps): ReactElement {
  const { member, data, choice, onChange } = props;
  const { trend, earlierDay } = data;
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  return (
    <Card isLeading>
      <PeriodPager
        trend={trend}
        hasEarlierData={earlierDay !== null}
        onChangeEndDay={(endDay) => onChange({ endDay })}
        onPressTitle={() => setIsPickingMonth(true)}
      />
      {hasEnoughPoints(trend) ? (
        <AnnotatedChart member={member} data={data} profile={props.profile} />
      ) : (
        <EmptyTrend
          member={member}
          trend={trend}
          earlierDay={earlierDay}
          onShowDay={(endDay) => onChange({ endDay })}
        />
      )}
      <Row gap={6} wraps style={styles.pickers}>
        <RangePicker
          value={choice.range}
          onChange={(range) => onChange({ range })}
          width={220}
          style={styles.rangePicker}
        />
        <SegmentedControl
          label="View"
          options={MODE_OPTIONS}
          value={choice.mode}
          onChange={(mode) => onChange({ mode })}
          width={112}
          style={styles.modePicker}
        />
      </Row>
      {isPickingMonth && (
        <MonthPickerDialog
          memberId={member.id}
          selectedMonth={trend.period.max}
          onSelect={(month) => onChange(chooseMonth(choice, month))}
          onClose={() => setIsPickingMonth(false)}
        />
      )}
    </Card>
  );
}

function AnnotatedChart({
  member,
  data: { trend, readings, markers, forecast },
  profile,
}: Pick<TrendChartCardProps, 'member' | 'data' | 'profile'>): ReactElement {
  const navigation = useNavigation();
  const massUnit = useSetting('massUnit');
  const annotations =
    trend.metricKey === 'weightKg'
      ? { markers, forecast, targetWeightKg: member.targetWeightKg }
      : { markers, referenceRanges: getReferenceRanges(trend.metricKey, profile) };

  function openReading(readingId: string): void {
    navigation.navigate('ReadingDetail', { readingId });
  }

  return (
    <TrendChart
      trend={trend}
      annotations={annotations}
      goalRemainder={describeTrendRemainder(member, trend, massUnit)}
      source={{ member, readings, openReading }}
    />
  );
}

/** Returns "9.3 kg to go", from the trend weight of a period that ends today. */
function describeTrendRemainder(
  { targetWeightKg, goalDirection: direction }: Member,
  trend: Trend,
  massUnit: MassUnit,
): string | undefined {
  const trendKg = trend.period.max === trend.today ? listPoints(trend).at(-1)?.trendKg : undefined;
  if (trendKg === undefined || targetWeightKg === null || direction === null) return undefined;
  if (isAtTarget({ targetWeightKg, direction }, trendKg, massUnit)) return undefined;
  return `${formatDistance(trendKg, targetWeightKg, massUnit)} to go`;
}

const styles = StyleSheet.create({
  pickers: { margin: PICKER_INSET - CARD_PADDING, marginTop: 10 },
  rangePicker: { flexGrow: 2 },
  modePicker: { flexGrow: 1 },
});
