import { calculateBmi } from '../composition/bmi';
import { ADULT_AGE_YEARS, type Member } from '../members/member';
import { EMPTY_COMPOSITION } from '../metrics/metrics';
import type {
  ImportSource,
  ManualMeasurement,
  ReadingAnnotations,
  ReadingValues,
} from '../readings/reading';
import { getWallClockMs } from '../time/localTime';

export type ImportedReading = ReadingValues & ReadingAnnotations;

export type ReadingOrigin = Pick<
  ImportedReading,
  'source' | 'impedanceOhm' | 'formulaVersion' | 'formula' | 'calibrationOffsetPct' | 'importSource'
>;

/** A valid reading from a file or a health store, not yet assigned to a member. */
export interface ImportRow extends ManualMeasurement {
  note: string | null;
  personName: string | null;
  heightCm: number | null;
  /** Null unless the row is from Barefoot's own export. */
  origin: ReadingOrigin | null;
}

interface ImportContext {
  importSource: ImportSource;
  now: number;
}

const MANUAL_ORIGIN: ReadingOrigin = {
  source: 'manual',
  impedanceOhm: null,
  formulaVersion: null,
  formula: null,
  calibrationOffsetPct: null,
  importSource: null,
};

const NO_ESTIMATES = {
  ...EMPTY_COMPOSITION,
  formulaVersion: null,
  formula: null,
  calibrationOffsetPct: null,
};

/**
 * A row from another app becomes a manual reading. A row from an export is restored as it was,
 * except that a minor gets no estimates.
 */
export function createImportedReadings(
  member: Member,
  rows: ImportRow[],
  context: ImportContext,
): ImportedReading[] {
  const birthDate = new Date(member.birthDate);
  const adulthoodWallClockMs = birthDate.setUTCFullYear(
    birthDate.getUTCFullYear() + ADULT_AGE_YEARS,
  );
  return rows.map((row) => {
    const reading = createImportedReading(member, row, context);
    const isMinor = getWallClockMs(reading) < adulthoodWallClockMs;
    return isMinor && reading.source === 'scale' ? Object.assign(reading, NO_ESTIMATES) : reading;
  });
}

function createImportedReading(
  member: Member,
  row: ImportRow,
  { importSource, now }: ImportContext,
): ImportedReading {
  const { takenAt, utcOffsetMinutes, weightKg } = row;
  const origin = row.origin ?? MANUAL_ORIGIN;
  const heightCm = (row.origin && row.heightCm) ?? member.heightCm;
  // One literal, because spreading parts into a reading takes longer than inserting it.
  return {
    memberId: member.id,
    // Today's date without a time means noon, which would outrank this morning's weigh-ins.
    takenAt: Math.min(takenAt, now),
    originalWeighIn: takenAt > now ? { takenAt, utcOffsetMinutes, weightKg } : null,
    utcOffsetMinutes,
    weightKg,
    heightCm,
    bmi: calculateBmi(weightKg, heightCm),
    fatPct: row.fatPct,
    visceralLevel: row.visceralLevel,
    waterPct: row.waterPct,
    skeletalMusclePct: row.skeletalMusclePct,
    muscleMassKg: row.muscleMassKg,
    boneMassKg: row.boneMassKg,
    proteinPct: row.proteinPct,
    bmrKcal: row.bmrKcal,
    bodyAge: row.bodyAge,
    source: origin.source,
    impedanceOhm: origin.impedanceOhm,
    formulaVersion: origin.formulaVersion,
    formula: origin.formula,
    calibrationOffsetPct: origin.calibrationOffsetPct,
    importSource: origin.importSource ?? importSource,
    note: row.note,
    noteUpdatedAt: row.note === null ? null : now,
  };
}

export function countRows(groups: { rows: ImportRow[] }[]): number {
  return groups.reduce((sum, { rows }) => sum + rows.length, 0);
}
