/** The values and rules of the manual-entry form. */
import { millisecondsInMinute } from 'date-fns/constants';

import type { ManualMeasurement } from './reading';
import {
  formatMetricInput,
  formatWeightInput,
  parseMetricInput,
  parseWeightInput,
  type WeightInput,
} from '../metrics/metricInput';
import { type CompositionKey, mapCompositionKeys } from '../metrics/metrics';
import { getUtcOffsetMinutes, getWallClockMs, type LocalInstant } from '../time/localTime';
import type { MassUnit } from '../units/units';

export interface ManualEntryValues extends Record<CompositionKey, string> {
  instant: LocalInstant;
  weight: WeightInput;
}

export interface ManualEntryResult {
  /** Null unless every field is valid. */
  measurement: ManualMeasurement | null;
  errors: Partial<Record<keyof ManualEntryValues, string>>;
}

interface ManualEntryOptions {
  massUnit: MassUnit;
  now: LocalInstant;
  /** The reading being edited; null for a new one. */
  original: ManualMeasurement | null;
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
    ...mapCompositionKeys((key) => formatMetricInput(key, original?.[key] ?? null, massUnit)),
  };
}

export function parseManualEntry(
  values: ManualEntryValues,
  { massUnit, now, original }: ManualEntryOptions,
): ManualEntryResult {
  const weight = parseWeightInput(values.weight, { massUnit, initialValue: original?.weightKg });
  const weightKg = weight.value ?? undefined;
  const inputs = mapCompositionKeys((key) =>
    parseMetricInput(key, values[key], { massUnit, weightKg, initialValue: original?.[key] }),
  );
  const errors = {
    instant: values.instant.takenAt > now.takenAt ? 'That time is in the future' : undefined,
    weight: weightKg === undefined ? (weight.error ?? 'Enter a weight') : undefined,
    ...mapCompositionKeys((key) => inputs[key].error),
  };
  if (weightKg === undefined || Object.values(errors).some(Boolean))
    return { measurement: null, errors };

  const composition = mapCompositionKeys((key) => inputs[key].value);
  return { measurement: { ...values.instant, weightKg, ...composition }, errors };
}

/** Returns a `Date` that shows the wall-clock time of `instant` in the phone's time zone. */
export function toPickerDate(instant: LocalInstant): Date {
  const time = new Date(getWallClockMs(instant));
  return new Date(
    time.getUTCFullYear(),
    time.getUTCMonth(),
    time.getUTCDate(),
    time.getUTCHours(),
    time.getUTCMinutes(),
  );
}

/**
 * Moves `instant` to the wall-clock time of `date`, with the phone's UTC offset on that date.
 * A reading that was taken in another time zone keeps its own offset.
 */
export function applyPickerDate(instant: LocalInstant, date: Date): LocalInstant {
  const phoneOffsetMinutes = getUtcOffsetMinutes(date.getTime());
  const isInPhoneZone = instant.utcOffsetMinutes === getUtcOffsetMinutes(instant.takenAt);
  const utcOffsetMinutes = isInPhoneZone ? phoneOffsetMinutes : instant.utcOffsetMinutes;
  const shiftMs = (phoneOffsetMinutes - utcOffsetMinutes) * millisecondsInMinute;
  return { takenAt: date.getTime() + shiftMs, utcOffsetMinutes };
}
