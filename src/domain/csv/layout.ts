import {
  type ColumnMeaning,
  type CsvField,
  type CsvUnit,
  findColumnMeaning,
  normalizeName,
} from './columns';
import { isMassUnit } from './quantityCell';
import { METRIC_KEYS, METRICS } from '../metrics/metrics';

interface Column extends ColumnMeaning {
  index: number;
}

/** What a header says about the rows below it. */
export interface Layout {
  headerCells: string[];
  columns: Partial<Record<CsvField, Column>>;
  /** The unit of the weight column; null when the file does not state it. */
  weightUnit: CsvUnit | null;
  isBarefootExport: boolean;
}

export type RequiredColumn = 'date' | 'weight';

/** Headers that identify Zepp Life with Mi Fit, and openScale 2. They always export kilograms. */
const KILOGRAM_SIGNATURES = [
  ['fatrate', 'musclerate'],
  ['datetime', 'caliper1', 'lbm'],
];

/** `declaredUnit` is the mass unit that the file states above the header. */
export function createLayout(headerCells: string[], declaredUnit: CsvUnit | null = null): Layout {
  const columns: Layout['columns'] = {};
  const knownColumns = headerCells.flatMap((headerCell, index) => {
    const meaning = findColumnMeaning(headerCell);
    return meaning ? [{ ...meaning, index }] : [];
  });
  for (const column of knownColumns) {
    if (getPriority(column) > getPriority(columns[column.field])) columns[column.field] = column;
  }

  const [stones, pounds] = ['st', 'lb'].map((unit) =>
    knownColumns.find((column) => column.field === 'weightKg' && column.unit === unit),
  );
  if (stones && pounds && columns.weightKg?.unit !== 'kg') {
    columns.weightKg = pounds;
    columns.weightStones = stones;
  }

  return {
    headerCells,
    columns,
    weightUnit: columns.weightKg?.unit ?? declaredUnit ?? findImpliedUnit(headerCells),
    isBarefootExport: columns.formulaVersion !== undefined,
  };
}

export function listMissingColumns({ columns }: Layout): RequiredColumn[] {
  const missingColumns: RequiredColumn[] = [];
  if (!columns.dateTime && !columns.date && !columns.time) missingColumns.push('date');
  if (!columns.weightKg) missingColumns.push('weight');
  return missingColumns;
}

const PRIORITY = { unusable: 0, derivedFromWeight: 1, direct: 2 };

/** Ranks the columns of one field, because Eufy and Renpho list both a mass and a percentage. */
function getPriority(column: ColumnMeaning | undefined): number {
  if (!column) return PRIORITY.unusable;
  const metricKey = METRIC_KEYS.find((key) => key === column.field);
  if (!metricKey) return PRIORITY.direct;
  const units = new Set([METRICS[metricKey].unit, isMassUnit(column.unit) ? 'kg' : column.unit]);
  if (units.size === 1) return PRIORITY.direct;
  return units.has('kg') && units.has('%') ? PRIORITY.derivedFromWeight : PRIORITY.unusable;
}

function findImpliedUnit(headerCells: string[]): CsvUnit | null {
  const names = new Set(headerCells.map(normalizeName));
  const isKnown = KILOGRAM_SIGNATURES.some((headers) => headers.every((name) => names.has(name)));
  return isKnown ? 'kg' : null;
}
