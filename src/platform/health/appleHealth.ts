import type * as HealthKit from '@kingstinct/react-native-healthkit';

import type { SampleType } from '@/domain/exports/exportSamples';

import type { SystemActions } from '../systemActions';
import { getNativeType, type HealthStore } from './healthStore';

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
  permissionSteps: 'In Health, tap your picture, then Apps, then Barefoot.',
  sampleTypes: [...QUANTITY_TYPES.keys()],
};

export function createAppleHealth(
  library: typeof HealthKit,
  systemActions: SystemActions,
): HealthStore {
  function isPermitted(type: SampleType): boolean {
    const status = library.authorizationStatusFor(getNativeType(QUANTITY_TYPES, type).identifier);
    return status === library.AuthorizationStatus.sharingAuthorized;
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

    async writeRecord({ id, version, type, value, takenAt, source }) {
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
    },

    async deleteRecord(type, id) {
      // A filter without a value would match every sample that the app has written.
      if (!id) throw new Error(`deleteRecord requires an id for type=${type}`);
      try {
        await library.deleteObjects(getNativeType(QUANTITY_TYPES, type).identifier, {
          metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: id },
        });
      } catch (error) {
        if (!NO_DATA_ERROR.test(String(error))) throw error;
      }
    },

    openSettings: () => systemActions.openUrl(HEALTH_APP_URL),
  };
}
