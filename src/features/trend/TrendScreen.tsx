import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DEFAULT_PERIOD_CHOICE } from '@/domain/trend/trendPeriod';
import { RestoreNotice } from '@/features/backup';
import { HiddenNumbersGuard, SelectedMemberDropdown } from '@/features/members';
import { useSelectedMember } from '@/hooks/useMembers';
import type { TabScreenProps } from '@/routes';
import type { TrendChoice } from '@/services/trend/loadTrend';

import { MetricPicker } from './MetricPicker';
import { TrendContent } from './TrendContent';

const DEFAULT_CHOICE: TrendChoice = {
  ...DEFAULT_PERIOD_CHOICE,
  metricKey: 'weightKg',
  mode: 'daily',
};

export function TrendScreen({ route: { params } }: TabScreenProps<'Trend'>): ReactElement {
  const member = useSelectedMember();
  const [choice, setChoice] = useState({ ...DEFAULT_CHOICE, ...params });
  const [appliedParams, setAppliedParams] = useState(params);

  // Each tap on a tile passes new params. A tile shows the latest reading, so the period ends today.
  if (params !== appliedParams) {
    setAppliedParams(params);
    setChoice({ ...choice, ...params, endDay: null });
  }

  function changeChoice(change: Partial<TrendChoice>): void {
    setChoice({ ...choice, ...change });
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Trend">
          <SelectedMemberDropdown />
        </ScreenHeader>
      }
    >
      <RestoreNotice />
      <HiddenNumbersGuard member={member}>
        <MetricPicker
          value={choice.metricKey}
          onChange={(metricKey) => changeChoice({ metricKey })}
        />
        <TrendContent key={member.id} member={member} choice={choice} onChange={changeChoice} />
      </HiddenNumbersGuard>
    </Screen>
  );
}
