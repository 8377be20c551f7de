import type { Member } from '@/domain/members/member';
import type { PlottedReading, Trend } from '@/domain/trend/trend';

import type { SelectionStore } from './useChartSelection';

/** What a chart of a household member has, and a friend's chart lacks. */
export interface ChartSource {
  member: Member;
  /** The readings behind the points, oldest first. */
  readings: PlottedReading[];
  openReading(readingId: string): void;
}

export interface ReadoutProps {
  trend: Trend;
  store: SelectionStore;
  source?: ChartSource;
}
