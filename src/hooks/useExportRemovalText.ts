import { useQuery } from '@tanstack/react-query';

import type { ReadingSelection } from '@/domain/exports/exportJob';
import type { AffectedService } from '@/services/exports/exportService';

import { useServices } from './useServices';

function describeRemoval({ name, canDelete }: AffectedService): string {
  return canDelete
    ? `What this phone sent to ${name} is removed there too.`
    : `What this phone sent to ${name} stays there until you connect it again.`;
}

/**
 * Returns the sentences on what deleting `selection` does in the health services: an empty string if
 * none holds it, and undefined while that loads. Call it in the dialog, so that it is read afresh.
 */
export function useExportRemovalText(selection: ReadingSelection): string | undefined {
  const { exports } = useServices();
  const { data = [], isPending } = useQuery({
    queryKey: ['affectedServices', selection],
    queryFn: () => exports.listAffectedServices(selection),
    gcTime: 0,
  });
  return isPending ? undefined : data.map(describeRemoval).join(' ');
}
