import type * as HealthConnect from 'react-native-health-connect';

import { getUtcOffsetMinutes } from '@/domain/time/localTime';

import { type HealthStore, READ_PAGE_SIZE, READABLE_TYPES, type StoredSample } from './healthStore';

/** app.config.ts declares the read permission of each of these types, and that of the history. */
const RECORD_TYPES = { weight: 'Weight', bodyFat: 'BodyFat' } as const;
const ALL_TIME = { operator: 'after', startTime: new Date(0).toISOString() } as const;

export function createHealthConnectReader(
  library: typeof HealthConnect,
  applicationId: string,
): Pick<HealthStore, 'requestReadAccess' | 'readSamples'> {
  return {
    async requestReadAccess() {
      await library.initialize();
      // The library never reports whether the history permission was granted.
      await library.requestPermission([
        ...READABLE_TYPES.map((type) => ({
          accessType: 'read' as const,
          recordType: RECORD_TYPES[type],
        })),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      const permissions = await library.getGrantedPermissions();
      return READABLE_TYPES.filter((type) =>
        permissions.some(
          ({ accessType, recordType }) =>
            accessType === 'read' && recordType === RECORD_TYPES[type],
        ),
      );
    },

    async readSamples(type, cursor) {
      const { records, pageToken } = await library.readRecords(RECORD_TYPES[type], {
        timeRangeFilter: ALL_TIME,
        pageSize: READ_PAGE_SIZE,
        pageToken: cursor ?? undefined,
      });
      return {
        samples: records
          .filter(({ metadata }) => metadata?.dataOrigin !== applicationId)
          .map(toStoredSample),
        // The last page's token is null or empty, depending on the Android version.
        nextCursor: pageToken || null,
      };
    },
  };
}

function toStoredSample(record: HealthConnect.RecordResult<'Weight' | 'BodyFat'>): StoredSample {
  const takenAt = Date.parse(record.time);
  const { zoneOffset } = record;
  // The library's result type omits the fields that the two record types do not share.
  const values = record as
    HealthConnect.RecordResult<'Weight'> | HealthConnect.RecordResult<'BodyFat'>;
  return {
    takenAt,
    utcOffsetMinutes: zoneOffset ? zoneOffset.totalSeconds / 60 : getUtcOffsetMinutes(takenAt),
    value: 'weight' in values ? values.weight.inKilograms : values.percentage,
  };
}
