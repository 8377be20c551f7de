import type { ExportSample, SampleType } from '@/domain/exports/exportSamples';
import type { ImportSource } from '@/domain/readings/reading';
import type { LocalInstant } from '@/domain/time/localTime';

export interface HealthAccess {
  /** `notInstalled` also covers a store that is disabled or needs an update. */
  availability: 'available' | 'notInstalled' | 'unavailable';
  permittedTypes: SampleType[];
}

export interface HealthRecord extends ExportSample {
  /** Chosen by the app. A record with the same id and a higher `version` replaces this one. */
  id: string;
  version: number;
}

export const READABLE_TYPES = ['weight', 'bodyFat'] as const;
export type ReadableType = (typeof READABLE_TYPES)[number];

/** A sample that another app wrote, in the units of `ExportSample`. */
export interface StoredSample extends LocalInstant {
  value: number;
}

export interface SamplePage {
  samples: StoredSample[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export const READ_PAGE_SIZE = 1000;

export interface HealthStore {
  /** "Apple Health" or "Health Connect". */
  name: string;
  /** The `importSource` of the readings that come from this store. */
  importSource: ImportSource;
  /** Tells the user where to change the permissions after `openSettings`. */
  permissionSteps: string;
  /** Tells the user why an import may lack readings, which neither store reports. */
  missingReadingsHint: string;
  sampleTypes: readonly SampleType[];
  /** Must report `available` before a record is written or deleted. */
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission prompt, if the store is available and the system still asks. */
  requestAccess(): Promise<void>;
  /** All `records` have the same type. */
  writeRecords(records: HealthRecord[]): Promise<void>;
  /** Also resolves when a record does not exist. */
  deleteRecords(type: SampleType, ids: string[]): Promise<void>;
  /**
   * Asks to read, and resolves to the types that may be requested from `readSamples`. HealthKit
   * does not reveal a denial: it lists every type, and a denied one has no samples.
   */
  requestReadAccess(): Promise<ReadableType[]>;
  /** Leaves out the records that this app wrote. A null `cursor` gives the first page. */
  readSamples(type: ReadableType, cursor: string | null): Promise<SamplePage>;
  /** Opens the store's own app, or its download page when it is not installed. */
  openSettings(): Promise<void>;
}

/** Returns the entry for `type` in a store's table of native types, and throws if it has none. */
export function getNativeType<NativeType>(
  nativeTypes: ReadonlyMap<SampleType, NativeType>,
  type: SampleType,
): NativeType {
  const nativeType = nativeTypes.get(type);
  if (!nativeType) throw new Error(`The health store does not support type=${type}`);
  return nativeType;
}
