import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RangePicker } from '@/components/chart/RangePicker';
import { useTrendPeriod } from '@/components/chart/useTrendPeriod';
import { Row } from '@/components/ui/Flex';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { readings } from '@/db/schema/readings';
import type { TrendMode } from '@/domain/trend/trend';
import { SelectedMemberDropdown } from '@/features/members';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSelectedMember } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/routes';
import { loadTrend } from '@/services/trend/loadTrend';
import { TILE_GAP } from '@/theme/layout';

import { MetricPicker } from './MetricPicker';
import { TrendContent } from './TrendContent';

const MODE_OPTIONS: SegmentOption<TrendMode>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'halfDay', label: 'AM/PM' },
];

export function TrendScreen({ navigation, route }: TabScreenProps<'Trend'>): ReactElement {
  const member = useSelectedMember();
  // The route holds the metric, so that a tile and a chip change the same value.
  const metricKey = route.params?.metricKey ?? 'weightKg';
  const [mode, setMode] = useState<TrendMode>('daily');
  const { period, selectRange, showDay } = useTrendPeriod(useToday());
  const query = useDatabaseQuery(
    ['trend', member.id, metricKey, period],
    [readings],
    (db) => loadTrend(db, member.id, metricKey, period),
    { keepsPreviousData: true },
  );

  // A tile shows the latest reading, so the next visit must not open on an earlier period.
  useEffect(() => navigation.addListener('blur', () => showDay(null)), [navigation, showDay]);

  return (
    <Screen
      header={
        <ScreenHeader title="Trend">
          <SelectedMemberDropdown />
        </ScreenHeader>
      }
    >
      <MetricPicker
        value={metricKey}
        onChange={(key) => navigation.setParams({ metricKey: key })}
      />
      <Row gap={TILE_GAP} wraps>
        <RangePicker
          value={period.dayCount}
          onChange={selectRange}
          width={188}
          style={styles.rangePicker}
        />
        <SegmentedControl
          label="View"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
          width={128}
          style={styles.modePicker}
        />
      </Row>
      <QueryView query={query} skeletonHeights={[390, 66, 60]}>
        {(data) => <TrendContent member={member} data={data} mode={mode} onShowDay={showDay} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rangePicker: { flexGrow: 4 },
  modePicker: { flexGrow: 1 },
});
