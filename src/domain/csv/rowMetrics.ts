import type { CsvUnit } from './csvUnits';
import { type DataRecord, getCell, getWeightText } from './dataRecords';
import type { MetricProblem, RowProblem } from './problems';
import { type CellQuantity, convertQuantity, parseQuantityCell } from './quantityCell';
import { roundTo } from '../math/rounding';
import { type CompositionKey, isValidMetricValue, METRICS } from '../metrics/metrics';
import type { MassUnit } from '../units/units';

interface RowWeight {
  weightKg: number;
  /** The unit in the file, which also applies to the row's other masses that state none. */
  unit: CsvUnit | null;
}

/** Masses are stored to the gram. */
const KILOGRAM_DECIMAL_COUNT = 3;

export function parseWeight(record: DataRecord, massUnit: MassUnit | null): RowWeight | RowProblem {
  const cellText = getWeightText(record);
  const columnUnit = record.layout.columns.get('weightKg')?.unit ?? massUnit;
  const quantity = parseQuantityCell(cellText, columnUnit);
  if (!quantity) return { reason: 'missingWeight' };
  if (quantity.unit === 'st:lb' && quantity.amount % 1 > 0) {
    return { reason: 'ambiguousStones', cellText };
  }
  const weightKg = toMetricValue(record, 'weightKg', quantity);
  return isValidMetricValue('weightKg', weightKg)
    ? { weightKg, unit: quantity.unit }
    : createProblem('weightKg', weightKg, cellText);
}

/** Returns the metric in its storage unit, or null when the row has no valid value. */
export function parseCompositionValue(
  record: DataRecord,
  key: CompositionKey,
  { weightKg, unit }: RowWeight,
  onOmitValue: (problem: MetricProblem, lineNumber: number) => void,
): number | null {
  const column = record.layout.columns.get(key);
  if (!column) return null;
  const cellText = getCell(record, key);
  const quantity = parseQuantityCell(cellText, column.unit ?? unit);
  if (!quantity) return null;
  const value = toMetricValue(record, key, quantity, weightKg);
  if (isValidMetricValue(key, value, weightKg)) return value;
  onOmitValue(createProblem(key, value, cellText), record.lineNumber);
  return null;
}

function toMetricValue(
  { layout }: DataRecord,
  key: MetricProblem['metricKey'],
  quantity: CellQuantity,
  weightKg?: number,
): number {
  const { unit, precision } = METRICS[key];
  // A hand-entered value can have more decimals than are displayed, and an export restores them.
  if (layout.isBarefootExport && quantity.unit === unit && precision > 0) return quantity.amount;
  const value = convertQuantity(quantity, unit, weightKg);
  return roundTo(value, unit === 'kg' ? KILOGRAM_DECIMAL_COUNT : precision);
}

function createProblem(
  metricKey: MetricProblem['metricKey'],
  value: number,
  cellText: string,
): MetricProblem {
  return { reason: Number.isNaN(value) ? 'notANumber' : 'outOfRange', metricKey, cellText };
}
