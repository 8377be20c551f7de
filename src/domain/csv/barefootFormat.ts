/** Barefoot's own CSV format. Later releases must keep reading it; see docs/csv.md. */
import { minutesInHour } from 'date-fns/constants';
import Papa from 'papaparse';

import { type DataRecord, getCell } from './dataRecords';
import { parseQuantityCell } from './quantityCell';
import { isValidImpedance } from '../composition/composition';
import { FORMULAS } from '../composition/formula';
import type { ReadingOrigin } from '../import/importRow';
import type { Member } from '../members/member';
import { METRIC_KEYS, type MetricKey, METRICS } from '../metrics/metrics';
import { IMPORT_SOURCES, type ReadingAnnotations, type ReadingValues } from '../readings/reading';
import { type EpochDay, formatIsoDate, getWallClockMs, type LocalInstant } from '../time/localTime';

/** Excel needs it to read the names as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** What a spreadsheet evaluates, and the apostrophe that escapes it, so that escaping is reversible. */
const FORMULA_START = /^[=+\-@＝＋－＠\t\r\n']/;
/** Every ASCII character except letters and digits. */
const FILE_NAME_SEPARATORS = /[^a-z0-9\u0080-\uffff]+/gi;

/** Returns "Barefoot-Sam-2027-01-08.csv". */
export function formatExportFileName(today: EpochDay, memberName = ''): string {
  const title = `Barefoot ${memberName} ${formatIsoDate(today)}`;
  return `${title.replace(FILE_NAME_SEPARATORS, '-')}.csv`;
}

export function formatExportHeader(): string {
  const headerCells = [
    'Time',
    'Member',
    ...METRIC_KEYS.map(formatMetricHeader),
    'Source',
    'Height (cm)',
    'Impedance (ohm)',
    'Formula version',
    'Formula',
    'Calibration offset (%)',
    'Imported from',
    'Note',
  ];
  return BYTE_ORDER_MARK + formatLines([headerCells]);
}

export function formatExportRows(
  memberName: string,
  readings: (ReadingValues & ReadingAnnotations)[],
): string {
  return formatLines(
    readings.map((reading) => [
      formatIsoDateTime(reading),
      memberName,
      ...METRIC_KEYS.map((key) => reading[key]),
      reading.source,
      reading.heightCm,
      reading.impedanceOhm,
      reading.formulaVersion,
      reading.formula,
      reading.calibrationOffsetPct,
      reading.importSource,
      reading.note,
    ]),
  );
}

/** Returns each member under a distinct name: a second Sam is "Sam (2)". */
export function indexByExportName<Item extends Pick<Member, 'name'>>(
  members: Item[],
): Map<string, Item> {
  const memberByName = new Map<string, Item>();
  for (const member of members) {
    let name = member.name;
    for (let suffix = 2; memberByName.has(name); suffix++) name = `${member.name} (${suffix})`;
    memberByName.set(name, member);
  }
  return memberByName;
}

/** Removes the apostrophe that the export puts before a name or note such as "=1+1". */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text.slice(1)) ? text.slice(1) : text;
}

/** Reads how a reading of an export was made. The first release had only the standard formula. */
export function parseOrigin(record: DataRecord): ReadingOrigin {
  const isFromScale = getCell(record, 'source').toLowerCase() === 'scale';
  const impedanceOhm = parseInteger(getCell(record, 'impedanceOhm'));
  const formulaVersion = parseInteger(getCell(record, 'formulaVersion'));
  const hasEstimates = isFromScale && formulaVersion >= 1;
  const formula = findOption(FORMULAS, getCell(record, 'formula')) ?? 'standard';
  const offsetPct = parseFloat(getCell(record, 'calibrationOffsetPct').replace(',', '.'));
  const hasOffset = hasEstimates && Math.abs(offsetPct) <= METRICS.fatPct.validRange.max;
  return {
    source: isFromScale ? 'scale' : 'manual',
    impedanceOhm: isFromScale && isValidImpedance(impedanceOhm) ? impedanceOhm : null,
    formulaVersion: hasEstimates ? formulaVersion : null,
    formula: hasEstimates ? formula : null,
    calibrationOffsetPct: hasOffset ? offsetPct : null,
    importSource: findOption(IMPORT_SOURCES, getCell(record, 'importSource')) ?? null,
  };
}

/** Returns NaN for a missing or invalid value. */
function parseInteger(cell: string): number {
  return Math.round(parseQuantityCell(cell, 'ohm')?.amount ?? NaN);
}

function findOption<Option extends string>(
  options: readonly Option[],
  cell: string,
): Option | undefined {
  return cell === ''
    ? undefined
    : options.find((option) => option.toLowerCase() === cell.toLowerCase());
}

function formatLines(rows: (string | number | null)[][]): string {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;
}

function formatMetricHeader(key: MetricKey): string {
  const { label, unit } = METRICS[key];
  return unit === '' ? label : `${label} (${unit})`;
}

/** Returns "2027-01-08T07:12:41.000-05:00". */
function formatIsoDateTime(instant: LocalInstant): string {
  const offsetMinutes = Math.abs(instant.utcOffsetMinutes);
  const sign = instant.utcOffsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(offsetMinutes / minutesInHour)).padStart(2, '0');
  const minutes = String(offsetMinutes % minutesInHour).padStart(2, '0');
  return new Date(getWallClockMs(instant)).toISOString().replace('Z', `${sign}${hours}:${minutes}`);
}
