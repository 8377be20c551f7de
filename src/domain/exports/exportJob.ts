import type { SampleType } from './exportSamples';
import type { Settings } from '../settings/settings';

export const EXPORT_DESTINATIONS = ['healthStore', 'fitness'] as const;
export type ExportDestination = (typeof EXPORT_DESTINATIONS)[number];

/** The setting behind each destination's switch. */
export const SWITCH_SETTINGS = { healthStore: 'healthStoreOn', fitness: 'fitnessOn' } as const;

/** A sample that was sent to a destination. It holds no value, because it outlives sign-out. */
export interface ExportEntry {
  type: SampleType;
  /** Null until the destination has acknowledged the write; it may or may not hold the sample. */
  externalId: string | null;
  /** Finds the sample when `externalId` is null. */
  takenAt: number;
  /** The job's `revision` when the sample was sent. */
  revision: number;
}

/** The export of one reading to one destination. It lasts until the reading is deleted there. */
export interface ExportJob {
  readingId: string;
  destination: ExportDestination;
  memberId: string;
  action: 'write' | 'delete';
  /** `failed`: the destination refused the job, and only the user queues it again. */
  state: 'pending' | 'done' | 'failed';
  /** Counts the changes of the reading, its deletion included. */
  revision: number;
  /** Tells an edit on another phone from a download of the version that is already queued. */
  readingUpdatedAt: number;
  entries: ExportEntry[];
}

/** Selects the jobs that may run: every delete, and the writes of one member. */
export interface ExportScope {
  destination: ExportDestination;
  /** Null while the destination is switched off. */
  memberId: string | null;
}

export function getExportScope(settings: Settings, destination: ExportDestination): ExportScope {
  const isOn = settings[SWITCH_SETTINGS[destination]];
  return { destination, memberId: isOn ? settings.exportMemberId : null };
}

/** A new member switches the other destination off, because its record is someone else's. */
export function getSwitchOnChange(
  settings: Settings,
  destination: ExportDestination,
  exportMemberId: string,
): Partial<Settings> {
  const isSameMember = settings.exportMemberId === exportMemberId;
  const reset = isSameMember ? {} : { healthStoreOn: false, fitnessOn: false };
  return { ...reset, exportMemberId, [SWITCH_SETTINGS[destination]]: true };
}

/** Returns whether `entry` has to go: it is of an earlier revision, or it was not acknowledged. */
export function isStaleEntry(entry: ExportEntry, { revision }: ExportJob): boolean {
  return entry.revision !== revision || entry.externalId === null;
}

/** Selects the readings of a delete. */
export type ReadingSelection = { readingIds: string[] } | { memberId: string };
