import { isSameDay } from 'date-fns';
import { millisecondsInSecond } from 'date-fns/constants';

import { unescapeFormula } from './barefootFormat';
import type { CsvField, CsvUnit } from './columns';
import { type CellDateTime, type DateTimeParser, toPhoneInstant } from './dateTimeCell';
import { parseQuantityCell } from './quantityCell';
import { type MetricProblem, parseRowMetrics } from './rowMetrics';
import { type DataRecord, getCell } from './table';
import { isValidImpedance } from '../composition/composition';
import { isWithin } from '../math/interval';
import { HEIGHT_RANGE_CM, isMinor, type Member } from '../members/member';
import {
  calculateManualValues,
  calculateScaleValues,
  type ManualMeasurement,
  type ReadingValues,
} from '../readings/reading';
import { getLocalDay, type LocalInstant } from '../time/localTime';
import { type MassUnit, toGrams } from '../units/units';

type ReadingOrigin = Pick<ReadingValues, 'source' | 'impedanceOhm' | 'formulaVersion'>;

/** A valid reading from a file, not yet assigned to a member. */
export interface CsvRow extends ManualMeasurement {
  personName: string | null;
  heightCm: number | null;
  /** Null unless the file is Barefoot's own export. */
  origin: ReadingOrigin | null;
}

export type RowProblem =
  | MetricProblem
  | { reason: 'extraCells' | 'duplicate' | 'todayWithoutTime' }
  | { reason: 'invalidDate' | 'futureDate'; cellText: string };

export interface RowOptions {
  parseDateTime: DateTimeParser;
  massUnit: MassUnit | null;
  now: number;
}

export function parseRow(record: DataRecord, options: RowOptions): CsvRow | RowProblem {
  const { cells, layout, dateTimeText } = record;
  // An unquoted delimiter, such as a decimal comma, moves every later value to another column.
  const extraCells = cells.slice(layout.headerCells.length);
  if (extraCells.some((cell) => /\d/.test(cell))) return { reason: 'extraCells' };

  const dateTime = options.parseDateTime(dateTimeText);
  if (!dateTime) return { reason: 'invalidDate', cellText: dateTimeText };
  if (dateTime.takenAt > options.now) {
    const isTodayWithoutTime =
      isSameDay(dateTime.takenAt, options.now) && !dateTimeText.includes(':');
    return isTodayWithoutTime
      ? { reason: 'todayWithoutTime' }
      : { reason: 'futureDate', cellText: dateTimeText };
  }

  const metrics = parseRowMetrics(record, options.massUnit);
  if ('reason' in metrics) return metrics;

  const heightCm = parseNumberCell(record, 'heightCm', 'cm');
  return {
    ...metrics,
    ...toLocalInstant(dateTime, layout.isBarefootExport),
    personName: unescapeFormula(getCell(record, 'personName')) || null,
    heightCm: isWithin(heightCm, HEIGHT_RANGE_CM) ? heightCm : null,
    origin: layout.isBarefootExport ? parseOrigin(record) : null,
  };
}

/**
 * A row from another app becomes a manual reading. A row from an export is restored as it was,
 * except that a minor gets no estimates.
 */
export function calculateImportedValues(member: Member, row: CsvRow): ReadingValues {
  if (!row.origin) return calculateManualValues(member, row);
  const heightCm = row.heightCm ?? member.heightCm;
  if (row.origin.source === 'scale' && isMinor(member, getLocalDay(row))) {
    return calculateScaleValues({ ...member, heightCm }, { ...row, ...row.origin });
  }
  return { ...calculateManualValues({ id: member.id, heightCm }, row), ...row.origin };
}

/** Two readings of one person are duplicates when they have the same second and weight. */
export function getDuplicateKey(reading: Pick<CsvRow, 'takenAt' | 'weightKg'>): string {
  return `${Math.floor(reading.takenAt / millisecondsInSecond)} ${toGrams(reading.weightKg)}`;
}

export function countRows(groups: { rows: CsvRow[] }[]): number {
  return groups.reduce((sum, { rows }) => sum + rows.length, 0);
}

/** Other apps write UTC wherever the reading was taken, so only Barefoot's zero offset is local. */
function toLocalInstant(dateTime: CellDateTime, isBarefootExport: boolean): LocalInstant {
  const { takenAt, statedOffsetMinutes } = dateTime;
  if (statedOffsetMinutes === null || (statedOffsetMinutes === 0 && !isBarefootExport)) {
    return toPhoneInstant(takenAt);
  }
  return { takenAt, utcOffsetMinutes: statedOffsetMinutes };
}

function parseOrigin(record: DataRecord): ReadingOrigin {
  if (getCell(record, 'source').toLowerCase() !== 'scale') {
    return { source: 'manual', impedanceOhm: null, formulaVersion: null };
  }
  const impedanceOhm = Math.round(parseNumberCell(record, 'impedanceOhm', 'ohm'));
  const formulaVersion = Math.round(parseNumberCell(record, 'formulaVersion', ''));
  return {
    source: 'scale',
    impedanceOhm: isValidImpedance(impedanceOhm) ? impedanceOhm : null,
    formulaVersion: formulaVersion >= 1 ? formulaVersion : null,
  };
}

/** Returns NaN for a missing or invalid value. */
function parseNumberCell(record: DataRecord, field: CsvField, unit: CsvUnit): number {
  return parseQuantityCell(getCell(record, field), unit)?.amount ?? NaN;
}
