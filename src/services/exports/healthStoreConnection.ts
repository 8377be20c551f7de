import { createStore } from 'zustand/vanilla';

import type { ConnectionProblem, ConnectionState } from '@/domain/exports/connectionStatus';
import { getSwitchOnChange } from '@/domain/exports/exportJob';
import type { SampleType } from '@/domain/exports/exportSamples';
import type { HealthAccess, HealthStore } from '@/platform/health/healthStore';

import type { Dependencies } from '../accountContext';
import type { ExportConnection, ExportWriter } from './exportConnection';

/** Health Connect limits the number of calls, not of records. */
const MAX_BATCH_SIZE = 256;

export function createHealthStoreConnection({
  healthStore,
  settings,
}: Dependencies<'healthStore' | 'settings'>): ExportConnection {
  const store = createStore<ConnectionState>(() => ({ problem: null, deniedTypes: [] }));
  let wasRequestDenied = false;

  function getProblem({ availability, permittedTypes }: HealthAccess): ConnectionProblem | null {
    if (availability !== 'available') return availability;
    // Health Connect reports a permission that was never requested as it reports a denied one.
    const isAccessExpected = wasRequestDenied || settings.getState().healthStoreOn;
    return isAccessExpected && permittedTypes.length === 0 ? 'denied' : null;
  }

  function publishAccess(access: HealthAccess): void {
    store.setState({
      problem: getProblem(access),
      deniedTypes: healthStore.sampleTypes.filter((type) => !access.permittedTypes.includes(type)),
    });
  }

  return {
    ...store,

    refreshState: async () => publishAccess(await healthStore.getAccess()),

    canDelete: async () => (await healthStore.getAccess()).permittedTypes.includes('weight'),

    async switchOn(memberId) {
      await healthStore.requestAccess();
      const access = await healthStore.getAccess();
      wasRequestDenied = access.permittedTypes.length === 0;
      publishAccess(access);
      if (wasRequestDenied) return;
      await settings.update(getSwitchOnChange(settings.getState(), 'healthStore', memberId));
    },

    async openWriter() {
      const access = await healthStore.getAccess();
      publishAccess(access);
      const { permittedTypes } = access;
      return permittedTypes.length > 0 ? createWriter(healthStore, permittedTypes) : null;
    },
  };
}

function createWriter(healthStore: HealthStore, permittedTypes: SampleType[]): ExportWriter {
  return {
    permittedTypes,
    maxBatchSize: MAX_BATCH_SIZE,
    replacesSamples: true,
    async writeSamples(samples) {
      const records = samples.map(({ readingId, ...sample }) => ({
        ...sample,
        id: getRecordId(readingId, sample.type),
      }));
      await healthStore.writeRecords(records);
      return records.map(({ id }) => id);
    },
    deleteEntries: (type, entries) =>
      healthStore.deleteRecords(
        type,
        entries.map(({ readingId }) => getRecordId(readingId, type)),
      ),
  };
}

function getRecordId(readingId: string, type: SampleType): string {
  return `${readingId}.${type}`;
}
