/** Suggests what each column holds, from its cells and with the header as a hint. */
import { assignColumn, type ColumnMeaning, type ColumnMeanings, type CsvField } from './columns';
import type { ColumnSample } from './columnSamples';
import { type CsvUnit, findUnit, isStonesUnit } from './csvUnits';
import { isDate } from './dateTimeCell';
import { getHeaderHint, type HeaderHint, isPoundsHeader, isWeightRecordType } from './headerHints';
import { resolveMeanings } from './layout';
import { isTimeOfDay } from './timeOfDay';
import { getWeightUnit, scoreWeightColumn } from './weightColumn';
import { isWithin } from '../math/interval';

type Column = ColumnSample & HeaderHint;

/** The fields that the cells decide, in order of precedence. A score of 0 rules a column out. */
const SCORERS: [CsvField, (column: Column) => number][] = [
  ['date', scoreDateColumn],
  ['time', scoreTimeColumn],
  ['recordType', ({ cells, meaning }) => Number(!meaning && cells.some(isWeightRecordType))],
  ['weightUnit', scoreUnitColumn],
  ['weightKg', scoreWeightColumn],
];

const DATE_PARTS = [
  { field: 'year', range: { min: 1970, max: 2069 } },
  { field: 'month', range: { min: 1, max: 12 } },
  { field: 'day', range: { min: 1, max: 31 } },
] as const;

export function suggestColumns(
  samples: ColumnSample[],
  declaredUnit: CsvUnit | null,
): ColumnMeanings {
  const columns = samples.map((sample) => ({
    ...sample,
    ...getHeaderHint(sample.header),
    // A header that is repeated further down is not a value.
    cells: sample.cells.filter((cell) => cell !== sample.header),
  }));
  let meanings = findDateParts(columns);

  for (const [field, scoreColumn] of SCORERS) {
    const scores = columns.map((column, index) => (meanings[index] ? 0 : scoreColumn(column)));
    const index = scores.indexOf(Math.max(1, ...scores));
    const column = columns[index];
    if (!column) continue;
    const unit = field === 'weightKg' ? getWeightUnit(column) : '';
    meanings = assignColumn(meanings, index, { field, unit });
  }
  const stonesAndPounds = findStonesAndPounds(columns);
  const candidates = columns.map(
    (column, index) => stonesAndPounds[index] ?? meanings[index] ?? getNamedMeaning(column),
  );
  const headerCells = samples.map(({ header }) => header);
  return resolveMeanings(headerCells, candidates, declaredUnit);
}

/** Returns what the header alone says about a column that the cells did not decide. */
function getNamedMeaning(column: Column): ColumnMeaning | null {
  const field = column.meaning?.field;
  const isDecidedByCells =
    SCORERS.some(([scoredField]) => scoredField === field) ||
    DATE_PARTS.some((part) => part.field === field);
  return isDecidedByCells ? null : column.meaning;
}

/** Finds a weight that is spread over a column of stones and the column after it. */
function findStonesAndPounds(columns: Column[]): ColumnMeanings {
  const stonesIndex = columns.findIndex(({ unit }) => isStonesUnit(unit));
  const [stones, pounds] = [columns[stonesIndex], columns[stonesIndex + 1]];
  if (!stones || !pounds || !isPoundsHeader(pounds.header)) return [];
  const hasWholeStones = isMostly(stones, (cell) => /^\d+(\.0+)?\D*$/.test(cell));
  if (!hasWholeStones || !isMostly(pounds, (cell) => /^\d/.test(cell))) return [];
  return columns.map((column) => {
    if (column === stones) return { field: 'weightKg', unit: 'st' };
    return column === pounds ? { field: 'weightKg', unit: 'lb' } : null;
  });
}

/** Finds a date that is spread over three columns: by their names, or by their numbers in order. */
function findDateParts(columns: Column[]): ColumnMeanings {
  const namedIndexes = DATE_PARTS.map(({ field }) =>
    columns.findIndex(({ meaning }) => meaning?.field === field),
  );
  const yearIndex = columns.findIndex((_, index) =>
    DATE_PARTS.every(({ range }, offset) =>
      isMostly(
        columns[index + offset],
        (cell) => /^\d+$/.test(cell) && isWithin(Number(cell), range),
      ),
    ),
  );
  const indexes = namedIndexes.includes(-1)
    ? [yearIndex, yearIndex + 1, yearIndex + 2]
    : namedIndexes;
  const isNeeded = !indexes.includes(-1) && !columns.some((column) => scoreDateColumn(column) > 0);
  return columns.map((_, index) => {
    const part = DATE_PARTS[indexes.indexOf(index)];
    return isNeeded && part ? { field: part.field, unit: '' } : null;
  });
}

function scoreDateColumn(column: Column): number {
  if (!isMostly(column, isDateOrTime) || !column.cells.some(isDate)) return 0;
  // A step count or an id can pass for a spreadsheet serial or for Unix time.
  const isText = isMostly(column, (cell) => Number.isNaN(Number(cell)));
  const isNamed = column.meaning?.field === 'date' || column.meaning?.field === 'time';
  // A birth date is the same in every row.
  const isVarying = column.cells.length > 1;
  return 1 + Number(isNamed) + 2 * Number(isText) + 4 * Number(isVarying);
}

function scoreTimeColumn(column: Column): number {
  // "12:09" can also be 12 st 9 lb.
  if (isStonesUnit(column.unit)) return 0;
  const isNamed = column.meaning?.field === 'time';
  if (isMostly(column, isTimeOfDay)) return isNamed ? 3 : 1;
  return isNamed && column.cells.length > 0 ? 2 : 0;
}

function scoreUnitColumn({ cells, meaning }: Column): number {
  const hasUnits = cells.some((cell) => ['kg', 'lb', 'st'].includes(findUnit(cell) ?? ''));
  const hasNumbers = cells.some((cell) => /^\d/.test(cell));
  return Number(hasUnits && !hasNumbers && meaning?.field !== 'note');
}

function isDateOrTime(cell: string): boolean {
  return isDate(cell) || isTimeOfDay(cell);
}

function isMostly(column: Column | undefined, isMatch: (cell: string) => boolean): boolean {
  const cells = column?.cells ?? [];
  return cells.length > 0 && cells.filter(isMatch).length >= cells.length / 2;
}
