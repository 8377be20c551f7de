import { z } from 'zod/v3';

import type { Interval } from '../math/interval';
import { MAX_NAME_LENGTH, MEMBER_COLORS } from '../members/member';
import { mapCompositionKeys, METRICS } from '../metrics/metrics';
import { type EpochDay, getLocalDay } from '../time/localTime';

export const SUMMARY_DAY_COUNT = 365;

const TAKEN_AT_RANGE: Interval = { min: Date.UTC(1900, 0), max: Date.UTC(2100, 0) };
const UTC_OFFSET_RANGE_MINUTES: Interval = { min: -1440, max: 1440 };

/** A name from another account: one line with at least one visible character. */
export const sharedNameSchema = z
  .string()
  .max(MAX_NAME_LENGTH)
  .regex(/^[^\n\r\u2028\u2029]*$/)
  .regex(/[^\s\u200b-\u200f\u2060]/);

function createRangeSchema({ min, max }: Interval): z.ZodNumber {
  return z.number().min(min).max(max);
}

const weightSchema = createRangeSchema(METRICS.weightKg.validRange);
const dailyWeightSchema = z.object({ day: z.number().int(), weightKg: weightSchema });
type DailyWeight = z.infer<typeof dailyWeightSchema>;

const latestReadingSchema = z.object({
  takenAt: createRangeSchema(TAKEN_AT_RANGE),
  utcOffsetMinutes: createRangeSchema(UTC_OFFSET_RANGE_MINUTES),
  weightKg: weightSchema,
  bmi: createRangeSchema(METRICS.bmi.validRange),
  ...mapCompositionKeys((key) => createRangeSchema(METRICS[key].validRange).nullable().catch(null)),
});

/**
 * All that a friend can read of a shared member: the document
 * `accounts/{uid}/memberSummaries/{memberId}`. Another release may have written it, so an unknown
 * field is dropped, and a missing or out-of-range value takes its default. Only the name is required.
 */
export const memberSummarySchema = z
  .object({
    name: sharedNameSchema,
    colour: z.enum(MEMBER_COLORS).catch('slate'),
    latestReading: latestReadingSchema.nullable().catch(null),
    dailyWeights: z
      .array(dailyWeightSchema.nullable().catch(null))
      .max(SUMMARY_DAY_COUNT)
      .catch([]),
  })
  .transform(({ dailyWeights, ...summary }) => ({
    ...summary,
    /** Each day's last weight in the year that ends with `latestReading`, oldest first. */
    dailyWeights: summary.latestReading
      ? selectYear(dailyWeights, getLocalDay(summary.latestReading))
      : [],
  }));

export type MemberSummary = z.infer<typeof memberSummarySchema>;

/** Returns at most one weight for each day of the year that ends with `lastDay`, oldest first. */
function selectYear(weights: (DailyWeight | null)[], lastDay: EpochDay): DailyWeight[] {
  return weights
    .filter((weight) => weight !== null)
    .filter(({ day }) => day <= lastDay && day > lastDay - SUMMARY_DAY_COUNT)
    .sort((first, second) => first.day - second.day)
    .filter(({ day }, index, sorted) => day !== sorted[index + 1]?.day);
}
