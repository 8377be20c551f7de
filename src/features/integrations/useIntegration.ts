import { useEffect } from 'react';
import { useStore } from 'zustand';

import { countExportJobs } from '@/db/exportQueries';
import { exportJobs } from '@/db/schema/exportJobs';
import { type ConnectionStatus, getConnectionStatus } from '@/domain/exports/connectionStatus';
import {
  type ExportDestination,
  getExportScope,
  SWITCH_SETTINGS,
} from '@/domain/exports/exportJob';
import type { SampleType } from '@/domain/exports/exportSamples';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { GOOGLE_HEALTH } from '@/services/exports/fitnessConnection';

export interface Integration {
  destination: ExportDestination;
  name: string;
  isOn: boolean;
  status: ConnectionStatus;
  sampleTypes: readonly SampleType[];
  deniedTypes: SampleType[];
  pendingCount: number;
  failedCount: number;
}

/** Checks the connection again whenever the screen returns, since access changes in other apps. */
export function useIntegration(destination: ExportDestination): Integration {
  const services = useServices();
  const { healthStore, logError } = usePlatform();
  const connection = services.exports.connections[destination];
  const state = useStore(connection);
  const settings = useStore(services.settings);
  const isOn = settings[SWITCH_SETTINGS[destination]];
  const scope = getExportScope(settings, destination);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isInForeground) connection.refreshState().catch(logError);
  }, [connection, isInForeground, isOn, logError]);

  const { data: counts = { pendingCount: 0, failedCount: 0 } } = useDatabaseQuery(
    ['exportJobCounts', scope],
    [exportJobs],
    async (db) => ({
      pendingCount: await countExportJobs(db, scope, 'pending'),
      failedCount: await countExportJobs(db, scope, 'failed'),
    }),
  );

  const { name, sampleTypes } = destination === 'fitness' ? GOOGLE_HEALTH : healthStore;
  const status = getConnectionStatus(state, isOn);
  return {
    destination,
    name,
    isOn,
    status,
    sampleTypes,
    deniedTypes: state.deniedTypes,
    ...counts,
  };
}
