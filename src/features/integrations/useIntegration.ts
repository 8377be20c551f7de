import { useEffect } from 'react';
import { useStore } from 'zustand';

import { type ConnectionStatus, getConnectionStatus } from '@/domain/exports/connectionStatus';
import {
  type ExportDestination,
  getExportScope,
  SWITCH_SETTINGS,
} from '@/domain/exports/exportJob';
import type { SampleType } from '@/domain/exports/exportSamples';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { GOOGLE_HEALTH } from '@/services/exports/fitnessConnection';

import { type JobCounts, useJobCounts } from './queries';

export interface Integration extends JobCounts {
  destination: ExportDestination;
  name: string;
  isOn: boolean;
  status: ConnectionStatus;
  sampleTypes: readonly SampleType[];
  deniedTypes: SampleType[];
}

/** Checks the connection again whenever the screen returns, since access changes in other apps. */
export function useIntegration(
  destination: ExportDestination,
  { checksWhileOff = false } = {},
): Integration {
  const services = useServices();
  const { healthStore, logError } = usePlatform();
  const connection = services.exports.connections[destination];
  const state = useStore(connection);
  const settings = useStore(services.settings);
  const isOn = settings[SWITCH_SETTINGS[destination]];
  const scope = getExportScope(settings, destination);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isInForeground && (isOn || checksWhileOff)) connection.refreshState().catch(logError);
  }, [checksWhileOff, connection, isInForeground, isOn, logError]);

  const counts = useJobCounts(scope);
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
