import type { Member } from '@/domain/members/member';
import { type EpochDay, getLocalDay, getUtcOffsetMinutes } from '@/domain/time/localTime';
import { ALL_DAYS } from '@/domain/trend/dailyWeights';

export interface ReportPeriod {
  label: string;
  firstDay: EpochDay;
}

/** The first period is the default. */
export function listReportPeriods(
  { goalSetAt }: Member,
  today: EpochDay,
): [ReportPeriod, ...ReportPeriod[]] {
  const goalPeriods =
    goalSetAt === null
      ? []
      : [
          {
            label: 'Since the goal began',
            firstDay: getLocalDay({
              takenAt: goalSetAt,
              utcOffsetMinutes: getUtcOffsetMinutes(goalSetAt),
            }),
          },
        ];
  return [
    { label: 'Last 12 months', firstDay: today - 364 },
    { label: 'Last 3 months', firstDay: today - 89 },
    ...goalPeriods,
    { label: 'All readings', firstDay: ALL_DAYS.min },
  ];
}
