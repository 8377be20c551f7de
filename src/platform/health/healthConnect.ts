import type * as HealthConnect from 'react-native-health-connect';

import type { SampleType } from '@/domain/exports/exportSamples';

import { createHealthConnectReader } from './healthConnectReader';
import type { SystemActions } from '../systemActions';
import {
  getNativeType,
  type HealthAccess,
  type HealthRecord,
  type HealthStore,
} from './healthStore';

/** app.config.ts declares the write permission of each of these types. */
const RECORD_TYPES = new Map([
  ['weight', 'Weight'],
  ['bodyFat', 'BodyFat'],
  ['leanMass', 'LeanBodyMass'],
  ['boneMass', 'BoneMass'],
  ['waterMass', 'BodyWaterMass'],
  ['bmr', 'BasalMetabolicRate'],
] as const);

const DOWNLOAD_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const MAX_DELETE_ATTEMPTS = 3;

export const HEALTH_CONNECT = {
  name: 'Health Connect',
  importSource: 'healthConnect' as const,
  permissionSteps: 'In Health Connect, tap App permissions, then Barefoot.',
  missingReadingsHint:
    'Health Connect shares only the last 30 days unless you allow more. In Health Connect, tap App permissions, Barefoot, Additional access, then Access past data.',
  sampleTypes: [...RECORD_TYPES.keys()],
};

export function createHealthConnect(
  library: typeof HealthConnect,
  systemActions: SystemActions,
  applicationId: string,
): HealthStore {
  async function getAvailability(): Promise<HealthAccess['availability']> {
    const status = await library.getSdkStatus();
    if (status === library.SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
    return status === library.SdkAvailabilityStatus.SDK_UNAVAILABLE
      ? 'unavailable'
      : 'notInstalled';
  }

  async function listPermittedTypes(): Promise<SampleType[]> {
    await library.initialize();
    const writableTypes = (await library.getGrantedPermissions())
      .filter(({ accessType }) => accessType === 'write')
      .map(({ recordType }) => recordType);
    return HEALTH_CONNECT.sampleTypes.filter((type) =>
      writableTypes.includes(getNativeType(RECORD_TYPES, type)),
    );
  }

  function createMetadata({ id, version, source }: HealthRecord): HealthConnect.Metadata {
    const { DeviceType, RecordingMethod } = library;
    const identity = { clientRecordId: id, clientRecordVersion: version };
    if (source === 'manual') {
      return { ...identity, recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY };
    }
    return {
      ...identity,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DeviceType.TYPE_SCALE, manufacturer: 'Etekcity', model: 'ESF-551' },
    };
  }

  /**
   * Resolves to false if a record is missing. That has the same code as a failed call to the
   * provider, so a record counts as missing only when every attempt fails with it.
   */
  async function tryDeleteRecords(type: SampleType, ids: string[]): Promise<boolean> {
    for (let attemptCount = 0; attemptCount < MAX_DELETE_ATTEMPTS; attemptCount += 1) {
      try {
        await library.deleteRecordsByUuids(getNativeType(RECORD_TYPES, type), [], ids);
        return true;
      } catch (error) {
        if ((error as { code?: string }).code !== 'UNDERLYING_ERROR') throw error;
      }
    }
    return false;
  }

  return {
    ...HEALTH_CONNECT,
    ...createHealthConnectReader(library, applicationId),

    async getAccess() {
      const availability = await getAvailability();
      const permittedTypes = availability === 'available' ? await listPermittedTypes() : [];
      return { availability, permittedTypes };
    },

    async requestAccess() {
      if ((await getAvailability()) !== 'available') return;
      await library.initialize();
      await library.requestPermission(
        [...RECORD_TYPES.values()].map((recordType) => ({ accessType: 'write', recordType })),
      );
    },

    async writeRecords(records) {
      await library.insertRecords(
        records.map((record) => ({ ...toNativeRecord(record), metadata: createMetadata(record) })),
      );
    },

    async deleteRecords(type, ids) {
      if (await tryDeleteRecords(type, ids)) return;
      // One missing record fails the whole call.
      if (ids.length > 1) for (const id of ids) await tryDeleteRecords(type, [id]);
    },

    async openSettings() {
      if ((await getAvailability()) === 'available') library.openHealthConnectSettings();
      else await systemActions.openUrl(DOWNLOAD_URL);
    },
  };
}

function toNativeRecord({ type, value, takenAt }: HealthRecord): HealthConnect.HealthConnectRecord {
  const recordType = getNativeType(RECORD_TYPES, type);
  const time = new Date(takenAt).toISOString();
  // The library reads any unit that it does not know, `kg` included, as grams.
  const mass = { value, unit: 'kilograms' } as const;
  switch (recordType) {
    case 'Weight':
      return { recordType, time, weight: mass };
    case 'BodyFat':
      return { recordType, time, percentage: value };
    case 'BasalMetabolicRate':
      return { recordType, time, basalMetabolicRate: { value, unit: 'kilocaloriesPerDay' } };
    default:
      return { recordType, time, mass };
  }
}
