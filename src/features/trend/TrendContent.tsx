import { type ReactElement, useMemo } from 'react';

import { PeriodPager } from '@/components/chart/PeriodPager';
import { TrendChart } from '@/components/chart/TrendChart';
import { MetricGuide } from '@/components/metrics/MetricGuide';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getAgeYears, type Member } from '@/domain/members/member';
import { METRICS } from '@/domain/metrics/metrics';
import type { EpochDay } from '@/domain/time/localTime';
import { buildTrend, hasEnoughPoints, type TrendMode } from '@/domain/trend/trend';
import type { TrendData } from '@/services/trend/loadTrend';

import { EmptyTrend } from './EmptyTrend';
import { TrendGoalCard } from './TrendGoalCard';
import { TrendStatistics } from './TrendStatistics';

interface TrendContentProps {
  member: Member;
  data: TrendData;
  mode: TrendMode;
  onShowDay(day: EpochDay): void;
}

export function TrendContent({ member, data, mode, onShowDay }: TrendContentProps): ReactElement {
  const { metricKey, period, samples, earlierDay } = data;
  const trend = useMemo(() => buildTrend(data, mode), [data, mode]);
  const hasChart = hasEnoughPoints(trend);
  const ageYears = getAgeYears(member.birthDate, period.max);

  return (
    <>
      <Card isLeading>
        <PeriodPager period={period} hasEarlierData={earlierDay !== null} onShowDay={onShowDay} />
        {hasChart ? (
          <TrendChart trend={trend} targetWeightKg={member.targetWeightKg} />
        ) : (
          <EmptyTrend member={member} trend={trend} earlierDay={earlierDay} onShowDay={onShowDay} />
        )}
      </Card>
      {hasChart && <TrendStatistics trend={trend} />}
      {metricKey === 'weightKg' && <TrendGoalCard member={member} />}
      <SectionHeader title={`About ${METRICS[metricKey].label}`} />
      <Card>
        <MetricGuide
          metricKey={metricKey}
          value={samples.at(-1)?.value ?? null}
          profile={{ ...member, ageYears }}
          memberName={member.name}
        />
      </Card>
    </>
  );
}
