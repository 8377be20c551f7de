/** The values and rules of the manual-entry form. */
import type { ManualMeasurement, Reading } from './reading';
import {
  formatMetricInput,
  formatWeightInput,
  parseMetricInput,
  parseWeightInput,
  type WeightInput,
} from '../metrics/metricInput';
import { type CompositionKey, mapCompositionKeys } from '../metrics/metrics';
import { getLocalDay, type LocalInstant, parseIsoDate } from '../time/localTime';
import type { MassUnit } from '../units/units';

export interface ManualEntryValues extends Record<CompositionKey, string> {
  instant: LocalInstant;
  weight: WeightInput;
  note: string;
}

export interface ManualEntryResult {
  /** Null unless every field is valid. */
  measurement: ManualMeasurement | null;
  errors: Partial<Record<keyof ManualEntryValues, string>>;
}

interface ManualEntryOptions {
  massUnit: MassUnit;
  now: LocalInstant;
  birthDate: string;
  /** The reading being edited; null for a new one. */
  original: (ManualMeasurement & Pick<Reading, 'note'>) | null;
}

export function getManualEntryValues({
  massUnit,
  now,
  original,
}: ManualEntryOptions): ManualEntryValues {
  const { takenAt, utcOffsetMinutes } = original ?? now;
  return {
    instant: { takenAt, utcOffsetMinutes },
    weight: formatWeightInput(original?.weightKg ?? null, massUnit),
    note: original?.note ?? '',
    ...mapCompositionKeys((key) => formatMetricInput(key, original?.[key] ?? null, massUnit)),
  };
}

export function parseManualEntry(
  values: ManualEntryValues,
  { massUnit, now, birthDate, original }: ManualEntryOptions,
): ManualEntryResult {
  const weight = parseWeightInput(values.weight, { massUnit, initialValue: original?.weightKg });
  const weightKg = weight.value ?? undefined;
  const inputs = mapCompositionKeys((key) =>
    parseMetricInput(key, values[key], { massUnit, weightKg, initialValue: original?.[key] }),
  );
  const errors = {
    instant: getInstantError(values.instant, { now, birthDate }),
    weight: weightKg === undefined ? (weight.error ?? 'Enter a weight') : undefined,
    ...mapCompositionKeys((key) => inputs[key].error),
  };
  if (weightKg === undefined || Object.values(errors).some(Boolean))
    return { measurement: null, errors };

  const composition = mapCompositionKeys((key) => inputs[key].value);
  return { measurement: { ...values.instant, weightKg, ...composition }, errors };
}

/** Returns the message for a time at which the member cannot have been weighed. */
export function getInstantError(
  instant: LocalInstant,
  { now, birthDate }: Pick<ManualEntryOptions, 'now' | 'birthDate'>,
): string | undefined {
  if (instant.takenAt > now.takenAt) return 'That time is in the future';
  if (getLocalDay(instant) < parseIsoDate(birthDate)) return 'That date is before the birth date';
  return undefined;
}
