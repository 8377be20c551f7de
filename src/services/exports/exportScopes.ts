/** Keeps the stored export state consistent with the household and the switches. */
import isEqual from 'fast-deep-equal';

import { listExportPeriods, saveExportPeriod } from '@/db/exportQueries';
import { listMembers } from '@/db/memberQueries';
import { EXPORT_DESTINATIONS, getExportScope } from '@/domain/exports/exportJob';

import type { Dependencies } from '../accountContext';

export async function switchOffIfMemberDeleted({
  database,
  settings,
}: Dependencies<'database' | 'settings'>): Promise<void> {
  const { exportMemberId } = settings.getState();
  if (exportMemberId === null) return;
  const members = await database.read(listMembers);
  // A household without members has not been restored yet after a sign-in.
  if (members.length === 0 || members.some(({ id }) => id === exportMemberId)) return;
  await settings.update({ healthStoreOn: false, fitnessOn: false, exportMemberId: null });
}

/** Starts the period of each switch that went on, and ends that of each switch that went off. */
export async function updateExportPeriods({
  clock,
  database,
  settings,
}: Dependencies<'clock' | 'database' | 'settings'>): Promise<void> {
  const periods = await database.read(listExportPeriods);
  for (const destination of EXPORT_DESTINATIONS) {
    const scope = getExportScope(settings.getState(), destination);
    const memberIds = periods
      .filter((period) => period.destination === destination)
      .map(({ memberId }) => memberId);
    if (isEqual(memberIds, scope.memberId === null ? [] : [scope.memberId])) continue;
    await database.write('local', (db) => saveExportPeriod(db, scope, clock.getTime()));
  }
}
