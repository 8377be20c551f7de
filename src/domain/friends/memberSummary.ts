import { z } from 'zod';

import { MAX_NAME_LENGTH, MEMBER_COLORS } from '../members/member';
import { mapCompositionKeys } from '../metrics/metrics';

export const SUMMARY_DAY_COUNT = 365;

/**
 * All that a friend can read of a shared member: the document
 * `accounts/{uid}/memberSummaries/{memberId}`.
 */
export const memberSummarySchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  colour: z.enum(MEMBER_COLORS),
  latestReading: z
    .object({
      takenAt: z.number(),
      utcOffsetMinutes: z.number(),
      weightKg: z.number(),
      bmi: z.number(),
      ...mapCompositionKeys(() => z.number().nullable()),
    })
    .nullable(),
  /** Each day's last weight in the year that ends with `latestReading`, oldest first. */
  dailyWeights: z.array(z.object({ day: z.int(), weightKg: z.number() })).max(SUMMARY_DAY_COUNT),
});

export type MemberSummary = z.infer<typeof memberSummarySchema>;
