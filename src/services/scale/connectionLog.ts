import type { ConnectionEvent } from '@/domain/scale/connectionEvent';
import { appendReportEntry, type ReportEntry } from '@/domain/scale/connectionReport';
import type { Cancel } from '@/platform/bluetooth/bluetooth';
import type { Clock } from '@/platform/clock';

/** The recent Bluetooth events of every screen. It is held in memory only. */
export interface ConnectionLog {
  recordEvent(event: ConnectionEvent): void;
  subscribe(onEvent: (event: ConnectionEvent) => void): Cancel;
  getEntries(): ReportEntry[];
}

export function createConnectionLog(clock: Clock): ConnectionLog {
  const listeners = new Set<(event: ConnectionEvent) => void>();
  let entries: ReportEntry[] = [];

  return {
    recordEvent(event) {
      entries = appendReportEntry(entries, event, clock.getTime());
      listeners.forEach((onEvent) => onEvent(event));
    },
    subscribe(onEvent) {
      listeners.add(onEvent);
      return () => listeners.delete(onEvent);
    },
    getEntries: () => entries,
  };
}
