import type { IconName } from '@/components/ui/Icon';
import type { HistoryReading } from '@/domain/readings/history';
import type { ReadingSource } from '@/domain/readings/reading';
import type { SyncState } from '@/domain/sync/syncState';
import type { ColorToken } from '@/theme/theme';

export interface IconLabelProps {
  icon: IconName;
  label: string;
  color: ColorToken;
}

export const SOURCE_LABELS: Record<ReadingSource, IconLabelProps> = {
  scale: { icon: 'scale-outline', label: 'Scale', color: 'accent' },
  manual: { icon: 'pencil', label: 'By hand', color: 'foregroundSecondary' },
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
