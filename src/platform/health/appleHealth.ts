import type * as HealthKit from '@kingstinct/react-native-healthkit';

import type { SampleType } from '@/domain/exports/exportSamples';
import { getUtcOffsetMinutes } from '@/domain/time/localTime';

import type { SystemActions } from '../systemActions';
import {
  getNativeType,
  type HealthRecord,
  type HealthStore,
  READ_PAGE_SIZE,
  READABLE_TYPES,
} from './healthStore';

interface QuantityType {
  identifier: HealthKit.QuantityTypeIdentifierWriteable;
  unit: 'kg' | 'count' | '%';
}

// BMR is absent on purpose: BasalEnergyBurned is cumulative, so each reading would add a whole day.
const QUANTITY_TYPES = new Map<SampleType, QuantityType>([
  ['weight', { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' }],
  ['bmi', { identifier: 'HKQuantityTypeIdentifierBodyMassIndex', unit: 'count' }],
  ['bodyFat', { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%' }],
  ['leanMass', { identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg' }],
]);

const HEALTH_APP_URL = 'x-apple-health://';
/** `HKError.errorNoData`. The library passes on only the description of a native error. */
const NO_DATA_ERROR = /com\.apple\.healthkit Code=11\b/;

export const APPLE_HEALTH = {
  name: 'Apple Health',
  importSource: 'appleHealth' as const,
  permissionSteps: 'In Health, tap your picture, then Apps, then Barefoot.',
  missingReadingsHint:
    'Apple Health shares only what you allow. In Health, tap your picture, then Apps, then Barefoot, and allow it to read Weight and Body Fat Percentage.',
  sampleTypes: [...QUANTITY_TYPES.keys()],
};

export function createAppleHealth(
  library: typeof HealthKit,
  systemActions: SystemActions,
  applicationId: string,
): HealthStore {
  function isPermitted(type: SampleType): boolean {
    const status = library.authorizationStatusFor(getNativeType(QUANTITY_TYPES, type).identifier);
    return status === library.AuthorizationStatus.sharingAuthorized;
  }

  async function writeRecord({
    id,
    version,
    type,
    value,
    takenAt,
    source,
  }: HealthRecord): Promise<void> {
    const { identifier, unit } = getNativeType(QUANTITY_TYPES, type);
    // HealthKit's percent unit takes a fraction from 0 to 1.
    const quantity = unit === '%' ? value / 100 : value;
    const date = new Date(takenAt);
    const sample = await library.saveQuantitySample(identifier, unit, quantity, date, date, {
      // The library's types suggest shorter keys, but only these are reported to deduplicate.
      HKMetadataKeySyncIdentifier: id,
      HKMetadataKeySyncVersion: version,
      HKWasUserEntered: source === 'manual',
    });
    if (!sample) throw new Error(`HealthKit did not save the sample with id=${id}`);
  }

  async function deleteRecord(type: SampleType, id: string): Promise<void> {
    // A filter without a value would match every sample that the app has written.
    if (!id) throw new Error(`deleteRecord requires an id for type=${type}`);
    try {
      await library.deleteObjects(getNativeType(QUANTITY_TYPES, type).identifier, {
        metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: id },
      });
    } catch (error) {
      if (!NO_DATA_ERROR.test(String(error))) throw error;
    }
  }

  return {
    ...APPLE_HEALTH,

    async getAccess() {
      return library.isHealthDataAvailable()
        ? {
            availability: 'available',
            permittedTypes: APPLE_HEALTH.sampleTypes.filter(isPermitted),
          }
        : { availability: 'unavailable', permittedTypes: [] };
    },

    async requestAccess() {
      if (!library.isHealthDataAvailable()) return;
      const toShare = [...QUANTITY_TYPES.values()].map(({ identifier }) => identifier);
      await library.requestAuthorization({ toShare });
    },

    async writeRecords(records) {
      for (const record of records) await writeRecord(record);
    },

    async deleteRecords(type, ids) {
      for (const id of ids) await deleteRecord(type, id);
    },

    async requestReadAccess() {
      const toRead = READABLE_TYPES.map((type) => getNativeType(QUANTITY_TYPES, type).identifier);
      await library.requestAuthorization({ toRead });
      return [...READABLE_TYPES];
    },

    async readSamples(type, cursor) {
      const { identifier, unit } = getNativeType(QUANTITY_TYPES, type);
      const page = await library.queryQuantitySamplesWithAnchor(identifier, {
        anchor: cursor ?? undefined,
        limit: READ_PAGE_SIZE,
        unit,
      });
      const samples = page.samples
        .filter(({ sourceRevision }) => sourceRevision.source.bundleIdentifier !== applicationId)
        .map(({ quantity, startDate }) => ({
          takenAt: startDate.getTime(),
          utcOffsetMinutes: getUtcOffsetMinutes(startDate.getTime()),
          value: unit === '%' ? quantity * 100 : quantity,
        }));
      // A page can consist of deletions alone, so only an empty one is the last.
      const isEmpty = page.samples.length + page.deletedSamples.length === 0;
      return { samples, nextCursor: isEmpty ? null : page.newAnchor };
    },

    openSettings: () => systemActions.openUrl(HEALTH_APP_URL),
  };
}
