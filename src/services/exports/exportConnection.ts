import type { ConnectionState } from '@/domain/exports/connectionStatus';
import type { ExportEntry } from '@/domain/exports/exportJob';
import type { ExportSample, SampleType } from '@/domain/exports/exportSamples';
import type { ReadonlyStore } from '@/platform/readonlyStore';

/** The destination refused a request and would refuse it again. */
export class ExportRejectedError extends Error {}

export interface ReadingSample extends ExportSample {
  readingId: string;
  /** Grows with each edit of the reading, on any phone. */
  version: number;
}

export interface ExportWriter {
  /** The types that may be written and deleted now. */
  permittedTypes: readonly SampleType[];
  /** The most readings that one call takes. */
  maxBatchSize: number;
  /** Whether a write replaces the reading's earlier sample, which then needs no delete. */
  replacesSamples: boolean;
  /** Writes `samples` of one type, and resolves to their external ids in the same order. */
  writeSamples(samples: ReadingSample[]): Promise<string[]>;
  /** Also resolves when the destination does not hold an entry. */
  deleteEntries(type: SampleType, entries: (ExportEntry & { readingId: string })[]): Promise<void>;
}

/** The link to one export destination. */
export interface ExportConnection extends ReadonlyStore<ConnectionState> {
  refreshState(): Promise<void>;
  /** Resolves to whether the app has the access that a delete needs. */
  canDelete(): Promise<boolean>;
  /** Asks the user for access and, if it is granted, starts to export the member's new readings. */
  switchOn(memberId: string): Promise<void>;
  /** Resolves to null while the destination cannot be used. */
  openWriter(): Promise<ExportWriter | null>;
}
