import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/Card';
import { PeriodPager } from '@/components/chart/PeriodPager';
import { TrendChart } from '@/components/chart/TrendChart';
import { MetricGuide } from '@/components/metrics/MetricGuide';
import { SectionHeader } from '@/components/SectionHeader';
import type { EpochDay } from '@/domain/localTime';
import { getAgeYears, type Member } from '@/domain/member';
import { METRICS } from '@/domain/metrics';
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
