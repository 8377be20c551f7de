/** Decides the mass unit and the date order of a file, or the question that the user must answer. */
import { DATE_ORDERS, type DateOrder, detectDateOrder } from './calendarDate';
import { parseQuantityCell } from './quantityCell';
import { type DataRecord, getWeightText } from './table';
import type { MassUnit } from '../units/units';

/** The user's answers. Each applies only where the file does not settle the question. */
export interface NotationAnswers {
  massUnit?: MassUnit;
  dateOrder?: DateOrder;
}

export type NotationQuestion =
  | { status: 'needsMassUnit'; exampleWeight: number }
  | { status: 'needsDateOrder'; exampleDate: string };

/** The first example of each kind in a file. */
export interface NotationEvidence {
  weightWithoutUnit?: number;
  dates: Partial<Record<DateOrder | 'ambiguous', string>>;
}

export function detectNotation(evidence: NotationEvidence, record: DataRecord): void {
  const dateOrder = detectDateOrder(record.dateTimeText);
  if (dateOrder) evidence.dates[dateOrder] ??= record.dateTimeText;
  evidence.weightWithoutUnit ??= findWeightWithoutUnit(record);
}

export function findAmbiguity(
  evidence: NotationEvidence,
  { massUnit, dateOrder }: NotationAnswers,
): NotationQuestion | null {
  const { weightWithoutUnit, dates } = evidence;
  if (weightWithoutUnit !== undefined && !massUnit) {
    return { status: 'needsMassUnit', exampleWeight: weightWithoutUnit };
  }
  const exampleDate = dates.ambiguous ?? dates.dayFirst;
  if (exampleDate !== undefined && !dateOrder && !inferDateOrder(evidence)) {
    return { status: 'needsDateOrder', exampleDate };
  }
  return null;
}

/** Returns undefined when no date proves an order, or when dates contradict each other. */
export function inferDateOrder({ dates }: NotationEvidence): DateOrder | undefined {
  const provenOrders = DATE_ORDERS.filter((order) => dates[order] !== undefined);
  return provenOrders.length === 1 ? provenOrders[0] : undefined;
}

function findWeightWithoutUnit(record: DataRecord): number | undefined {
  // A total below the readings has no date, and often no unit.
  if (record.layout.weightUnit !== null || !/\d/.test(record.dateTimeText)) return undefined;
  const weight = parseQuantityCell(getWeightText(record), null);
  return weight?.unit === null && weight.amount > 0 ? weight.amount : undefined;
}
