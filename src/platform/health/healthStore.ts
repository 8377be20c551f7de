import type { ExportSample, SampleType } from '@/domain/exports/exportSamples';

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

/** Write access to the phone's health store. */
export interface HealthStore {
  /** "Apple Health" or "Health Connect". */
  name: string;
  /** Tells the user where to change the permissions after `openSettings`. */
  permissionSteps: string;
  sampleTypes: readonly SampleType[];
  /** Must report `available` before a record is written or deleted. */
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission prompt, if the store is available and the system still asks. */
  requestAccess(): Promise<void>;
  writeRecord(record: HealthRecord): Promise<void>;
  /** Also resolves when the record does not exist. */
  deleteRecord(type: SampleType, id: string): Promise<void>;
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
