import type { IconName } from '@/components/ui/Icon';
import type { HistoryReading } from '@/domain/readings/history';
import type { ReadingSource } from '@/domain/readings/reading';
import type { SyncState } from '@/domain/sync/syncState';
import { formatCount } from '@/domain/units/quantity';
import type { ColorToken } from '@/theme/theme';

export interface IconLabelProps {
  icon: IconName;
  label: string;
  color: ColorToken;
}

const SOURCE_LABELS: Record<ReadingSource, IconLabelProps> = {
  scale: { icon: 'scale-outline', label: 'Scale', color: 'foregroundTertiary' },
  manual: { icon: 'pencil', label: 'By hand', color: 'foregroundTertiary' },
};

const IMPORTED_LABEL: IconLabelProps = {
  icon: 'download-outline',
  label: 'Imported',
  color: 'foregroundTertiary',
};

const SYNC_LABELS: Record<SyncState, IconLabelProps> = {
  local: { icon: 'cloud-upload-outline', label: 'Pending', color: 'warning' },
  synced: { icon: 'cloud-done-outline', label: 'Backed up', color: 'foregroundTertiary' },
  failed: { icon: 'cloud-offline-outline', label: 'Not backed up', color: 'danger' },
};

const UNCONFIRMED_LABEL: IconLabelProps = {
  icon: 'help-circle-outline',
  label: 'Unconfirmed',
  color: 'warning',
};

export function getStateLabel(reading: HistoryReading): IconLabelProps {
  return reading.needsConfirmation ? UNCONFIRMED_LABEL : SYNC_LABELS[reading.syncState];
}

export function getSourceLabel(reading: HistoryReading): IconLabelProps {
  return reading.importSource === null ? SOURCE_LABELS[reading.source] : IMPORTED_LABEL;
}

/** Returns "Reading deleted" or "3 readings deleted". With 0, another phone had removed them all. */
export function describeResult(readingCount: number, result: string): string {
  if (readingCount === 0) return 'Already moved or deleted on another phone';
  return `${readingCount === 1 ? 'Reading' : formatCount(readingCount, 'reading')} ${result}`;
}
