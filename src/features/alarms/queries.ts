import type { UseQueryResult } from '@tanstack/react-query';

import { listAlarms } from '@/db/alarmQueries';
import { alarms } from '@/db/schema/alarms';
import type { Alarm } from '@/domain/alarms/alarm';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useAlarms(): UseQueryResult<Alarm[]> {
  return useDatabaseQuery(['alarms'], [alarms], listAlarms);
}
