/**
 * The Firestore documents of members and readings. Every release must read what any other wrote:
 * the schemas ignore unknown fields, and a field that a later release adds needs a default here.
 */
import { z } from 'zod/v3';

import { getFieldUpdatedAt } from './memberPatch';
import type { SyncedRecord } from './syncState';
import { FORMULAS } from '../composition/formula';
import { GOAL_DIRECTIONS, MEMBER_COLORS, MEMBER_DEFAULTS, SEXES } from '../members/member';
import { mapCompositionKeys } from '../metrics/metrics';
import { IMPORT_SOURCES, type Reading, READING_SOURCES } from '../readings/reading';

const optionalNumber = z.number().nullable().default(null);
const liveRecordFields = {
  createdAt: z.number(),
  updatedAt: z.number(),
  deleted: z.literal(false),
};

const tombstoneSchema = z.object({ deleted: z.literal(true) });

const liveMemberSchema = z.object({
  ...liveRecordFields,
  name: z.string(),
  sex: z.enum(SEXES),
  birthDate: z.string(),
  heightCm: z.number(),
  colour: z.enum(MEMBER_COLORS).catch('slate'),
  targetWeightKg: optionalNumber,
  sharedWithFriends: z.boolean(),
  goalSetAt: optionalNumber,
  goalReachedAt: optionalNumber,
  goalDirection: z.enum(GOAL_DIRECTIONS).nullable().default(null),
  hidesNumbers: z.boolean().default(MEMBER_DEFAULTS.hidesNumbers),
  formula: z.enum(FORMULAS).default(MEMBER_DEFAULTS.formula),
  calibration: z
    .object({
      date: z.string(),
      fatPct: z.number(),
      weightKg: z.number(),
      impedanceOhm: z.number(),
    })
    .nullable()
    .default(null),
  heightSetAt: optionalNumber,
  fieldUpdatedAt: z.record(z.string(), z.number()),
});

const liveReadingSchema = z.object({
  ...liveRecordFields,
  takenAt: z.number(),
  utcOffsetMinutes: z.number(),
  source: z.enum(READING_SOURCES),
  weightKg: z.number(),
  bmi: z.number(),
  ...mapCompositionKeys(() => optionalNumber),
  heightCm: z.number(),
  impedanceOhm: optionalNumber,
  formulaVersion: optionalNumber,
  formula: z.enum(FORMULAS).nullable().default(null),
  calibrationOffsetPct: optionalNumber,
  note: z.string().nullable().default(null),
  noteUpdatedAt: optionalNumber,
  importSource: z.enum(IMPORT_SOURCES).nullable().default(null),
  originalWeighIn: z
    .object({ takenAt: z.number(), utcOffsetMinutes: z.number(), weightKg: z.number() })
    .nullable()
    .default(null),
});

export const memberDocumentSchema = z
  .discriminatedUnion('deleted', [liveMemberSchema, tombstoneSchema])
  .transform((document) => (document.deleted ? document : discardStaleDirection(document)));

export const readingDocumentSchema = z
  .discriminatedUnion('deleted', [liveReadingSchema, tombstoneSchema])
  .transform((document) => (document.deleted ? document : addMissingFormula(document)));

/** The fields that this release reads. When the list grows, sync downloads every document again. */
export const DOCUMENT_FIELDS = [
  ...Object.keys(liveMemberSchema.shape).map((name) => `members.${name}`),
  ...Object.keys(liveReadingSchema.shape).map((name) => `readings.${name}`),
];

export type LiveMemberDocument = z.infer<typeof liveMemberSchema>;
export type LiveReadingDocument = z.infer<typeof liveReadingSchema>;
export type MemberDocument = z.infer<typeof memberDocumentSchema>;
export type ReadingDocument = z.infer<typeof readingDocumentSchema>;

export function toTombstone({ createdAt, updatedAt }: SyncedRecord): object {
  return { createdAt, updatedAt, deleted: true };
}

/** Drops the fields that stay on the phone. `reading` must not be deleted. */
export function toReadingDocument(reading: Reading): LiveReadingDocument {
  return liveReadingSchema.parse(reading);
}

/** Release 1.0 changes a target without its direction, which then describes the previous goal. */
function discardStaleDirection(document: LiveMemberDocument): LiveMemberDocument {
  const isStale =
    getFieldUpdatedAt(document, 'goalDirection') < getFieldUpdatedAt(document, 'targetWeightKg');
  return isStale ? { ...document, goalDirection: null } : document;
}

/** Release 1.0 has only the standard formula and does not store its name. */
function addMissingFormula(document: LiveReadingDocument): LiveReadingDocument {
  const isMissing = document.formula === null && document.formulaVersion !== null;
  return isMissing ? { ...document, formula: 'standard' } : document;
}
