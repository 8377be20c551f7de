/** Decides the mass unit and the date order of a file, or the question that the user must answer. */
import { type DateOrder, detectDateOrder, splitUnorderedDate } from './calendarDate';
import { type DataRecord, getWeightText } from './dataRecords';
import { parseQuantityCell } from './quantityCell';
import { normalizeTimeNotation } from './timeOfDay';
import type { MassUnit } from '../units/units';

/** The user's answers. Each applies only where the file does not settle the question. */
export interface NotationAnswers {
  massUnit?: MassUnit;
  dateOrder?: DateOrder;
}

export type NotationQuestion =
  | { status: 'needsMassUnit'; exampleWeight: number }
  | { status: 'needsDateOrder'; exampleDate: string; dateOrders: DateOrder[] };

export interface NotationEvidence {
  weightWithoutUnit?: number;
  /** The first date of each kind. `any` is the first whose order is not fixed by its form. */
  dates: Partial<Record<'dayFirst' | 'monthFirst' | 'ambiguous' | 'any', string>>;
  firstNumbers: Set<number>;
  lastNumbers: Set<number>;
}

const YEAR_LAST_ORDERS = ['dayFirst', 'monthFirst'] as const;
const STARTS_WITH_YEAR = /^\d{4}/;
const MAX_DAY = 31;

export function createEvidence(): NotationEvidence {
  return { dates: {}, firstNumbers: new Set(), lastNumbers: new Set() };
}

export function addEvidence(evidence: NotationEvidence, record: DataRecord): void {
  evidence.weightWithoutUnit ??= findWeightWithoutUnit(record);
  const text = record.dateText || record.timeText;
  const numbers = !STARTS_WITH_YEAR.test(text) && splitUnorderedDate(normalizeTimeNotation(text));
  if (!numbers) return;
  const [first, second, last] = numbers;
  const dateOrder = detectDateOrder(first, second);
  if (dateOrder) evidence.dates[dateOrder] ??= text;
  evidence.dates.any ??= text;
  evidence.firstNumbers.add(first);
  evidence.lastNumbers.add(last);
}

export function findAmbiguity(
  evidence: NotationEvidence,
  { massUnit, dateOrder }: NotationAnswers,
): NotationQuestion | null {
  const { weightWithoutUnit, dates } = evidence;
  if (weightWithoutUnit !== undefined && !massUnit) {
    return { status: 'needsMassUnit', exampleWeight: weightWithoutUnit };
  }
  if (dateOrder || inferDateOrder(evidence)) return null;
  if (dates.any !== undefined && mayStartWithYear(evidence)) {
    const dateOrders: DateOrder[] = ['yearFirst', ...YEAR_LAST_ORDERS];
    return { status: 'needsDateOrder', exampleDate: dates.any, dateOrders };
  }
  const exampleDate = dates.ambiguous ?? dates.dayFirst;
  if (exampleDate === undefined) return null;
  return { status: 'needsDateOrder', exampleDate, dateOrders: [...YEAR_LAST_ORDERS] };
}

/** Returns undefined when no date proves an order, or when dates contradict each other. */
export function inferDateOrder(evidence: NotationEvidence): DateOrder | undefined {
  const provenOrders = YEAR_LAST_ORDERS.filter((order) => evidence.dates[order] !== undefined);
  return provenOrders.length === 1 && !mayStartWithYear(evidence) ? provenOrders[0] : undefined;
}

/** A log has more different days than years, so "26/11/02, 26/11/03" is unlikely to end in years. */
function mayStartWithYear({ dates, firstNumbers, lastNumbers }: NotationEvidence): boolean {
  return (
    dates.monthFirst === undefined &&
    lastNumbers.size > firstNumbers.size &&
    [...lastNumbers].every((value) => value <= MAX_DAY)
  );
}

function findWeightWithoutUnit(record: DataRecord): number | undefined {
  if (record.layout.columns.get('weightKg')?.unit !== null) return undefined;
  // A total below the readings has no date, and often no unit.
  if (!/[\d\uff10-\uff19]/.test(record.dateText + record.timeText)) return undefined;
  const weight = parseQuantityCell(getWeightText(record), null);
  return weight?.unit === null && weight.amount > 0 ? weight.amount : undefined;
}
