import type { ConnectionState } from '@/domain/exports/connectionStatus';
import type { ExportEntry, ExportJob } from '@/domain/exports/exportJob';
import type { ExportSample, SampleType } from '@/domain/exports/exportSamples';
import type { ReadonlyStore } from '@/platform/readonlyStore';

/** The destination refused a request and would refuse it again. */
export class ExportRejectedError extends Error {}

export interface ExportWriter {
  /** The types that may be written and deleted now. */
  permittedTypes: readonly SampleType[];
  /** Resolves to the sample's external id. */
  writeSample(sample: ExportSample, job: ExportJob): Promise<string>;
  /** Also resolves when the destination does not hold the entry. */
  deleteEntry(entry: ExportEntry, job: ExportJob): Promise<void>;
}

/** The link to one export destination. */
export interface ExportConnection extends ReadonlyStore<ConnectionState> {
  refreshState(): Promise<void>;
  /** Asks the user for access and, if it is granted, starts to export the member's new readings. */
  switchOn(memberId: string): Promise<void>;
  /** Resolves to null while the destination cannot be used. */
  openWriter(): Promise<ExportWriter | null>;
}
