import { getIdSuffix } from './advertisement';
import type { ConnectionEvent } from './connectionEvent';

export const MAX_REPORT_ENTRY_COUNT = 200;

export interface ReportEntry {
  /** The time of the first occurrence. */
  time: number;
  description: string;
  occurrenceCount: number;
  /** True for notifications and frames, of which a weigh-in has about a hundred. */
  isTraffic: boolean;
}

export interface ReportHeader {
  appVersion: string;
  systemVersion: string;
  pairedDeviceId: string | null;
}

/** Returns the newest entries, with `event`. A run of traffic has one entry per description. */
export function appendReportEntry(
  entries: ReportEntry[],
  event: ConnectionEvent,
  time: number,
): ReportEntry[] {
  const description = describeEvent(event);
  const isTraffic = event.type === 'notification' || event.type === 'frame';
  const mergeableEntries = isTraffic ? getTrailingTraffic(entries) : entries.slice(-1);
  const equalEntry = mergeableEntries.find((entry) => entry.description === description);
  if (equalEntry) {
    return entries.map((entry) =>
      entry === equalEntry ? { ...entry, occurrenceCount: entry.occurrenceCount + 1 } : entry,
    );
  }
  const newEntry = { time, description, occurrenceCount: 1, isTraffic };
  return [...entries, newEntry].slice(-MAX_REPORT_ENTRY_COUNT);
}

export function formatConnectionReport(
  { appVersion, systemVersion, pairedDeviceId }: ReportHeader,
  entries: ReportEntry[],
): string {
  return [
    `Barefoot ${appVersion} connection report`,
    `System: ${systemVersion}`,
    `Paired scale: ${pairedDeviceId === null ? 'none' : `idSuffix=${getIdSuffix(pairedDeviceId)}`}`,
    '',
    ...entries.map(formatEntry),
  ].join('\n');
}

function getTrailingTraffic(entries: ReportEntry[]): ReportEntry[] {
  return entries.slice(entries.findLastIndex((entry) => !entry.isTraffic) + 1);
}

function formatEntry({ time, description, occurrenceCount }: ReportEntry): string {
  const line = `${new Date(time).toISOString()} ${description}`;
  return occurrenceCount > 1 ? `${line} count=${occurrenceCount}` : line;
}

function describeEvent(event: ConnectionEvent): string {
  switch (event.type) {
    case 'status':
      return `status ${event.status}`;
    case 'advertisement': {
      const { id, modelCode, rssi } = event.device;
      return `advertisement idSuffix=${getIdSuffix(id)} modelCode=${modelCode} rssi=${rssi}`;
    }
    case 'attempt':
      return event.isDirect ? 'connecting without a scan' : 'connecting';
    case 'error': {
      const codes = Object.entries(event.error.codes).map(([name, code]) => `${name}=${code}`);
      return [`${event.error.operation} failed`, ...codes].join(' ');
    }
    case 'attemptsExhausted':
      return 'attempts exhausted';
    case 'disconnection':
      return 'disconnected';
    case 'notification':
      return `notification byteCount=${event.byteCount}`;
    case 'frame':
      return `frame stable=${event.stable} hasImpedance=${event.hasImpedance}`;
  }
}
