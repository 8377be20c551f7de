import { type CellQuantity, convertQuantity, parseQuantityCell } from './quantityCell';
import { type DataRecord, getCell, getWeightText } from './table';
import { roundTo } from '../math/rounding';
import {
  type Composition,
  COMPOSITION_KEYS,
  type CompositionKey,
  EMPTY_COMPOSITION,
  isValidMetricValue,
  METRICS,
} from '../metrics/metrics';
import type { MassUnit } from '../units/units';

type ImportedKey = CompositionKey | 'weightKg';

export interface RowMetrics extends Composition {
  weightKg: number;
}

export type MetricProblem =
  | { reason: 'missingWeight' }
  | { reason: 'notANumber' | 'outOfRange'; metricKey: ImportedKey; cellText: string };

/** Masses are stored to the gram. */
const KILOGRAM_DECIMAL_COUNT = 3;

/** Returns the metrics of `record` in their storage units, or the first one that is invalid. */
export function parseRowMetrics(
  record: DataRecord,
  massUnit: MassUnit | null,
): RowMetrics | MetricProblem {
  const { columns, weightUnit } = record.layout;
  const weight = parseQuantityCell(getWeightText(record), weightUnit ?? massUnit);
  if (!weight) return { reason: 'missingWeight' };
  const weightKg = toMetricValue(record, 'weightKg', weight);
  if (!isValidMetricValue('weightKg', weightKg)) return createProblem(record, 'weightKg', weightKg);

  const metrics: RowMetrics = { ...EMPTY_COMPOSITION, weightKg };
  for (const key of COMPOSITION_KEYS) {
    const column = columns[key];
    const quantity = column && parseQuantityCell(getCell(record, key), column.unit ?? weight.unit);
    if (!quantity) continue;
    const value = toMetricValue(record, key, quantity, weightKg);
    if (!isValidMetricValue(key, value, weightKg)) return createProblem(record, key, value);
    metrics[key] = value;
  }
  return metrics;
}

function toMetricValue(
  { layout }: DataRecord,
  key: ImportedKey,
  quantity: CellQuantity,
  weightKg?: number,
): number {
  const { unit, precision } = METRICS[key];
  // A hand-entered value can have more decimals than are displayed, and an export restores them.
  if (layout.isBarefootExport && quantity.unit === unit && precision > 0) return quantity.amount;
  const value = convertQuantity(quantity, unit, weightKg);
  return roundTo(value, unit === 'kg' ? KILOGRAM_DECIMAL_COUNT : precision);
}

function createProblem(record: DataRecord, metricKey: ImportedKey, value: number): MetricProblem {
  const reason = Number.isNaN(value) ? 'notANumber' : 'outOfRange';
  return { reason, metricKey, cellText: getCell(record, metricKey) };
}
