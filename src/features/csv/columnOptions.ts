import type { ColumnMeaning, CsvField } from '@/domain/csv/columns';
import type { CsvUnit } from '@/domain/csv/csvUnits';
import { mapCompositionKeys, METRICS } from '@/domain/metrics/metrics';

interface ColumnOption {
  label: string;
  /** The units that the user can choose from. */
  units?: CsvUnit[];
}

/** In the order of the picker. */
export const COLUMN_OPTIONS: Record<CsvField, ColumnOption> = {
  date: { label: 'Date' },
  time: { label: 'Time' },
  weightKg: { label: 'Weight', units: ['kg', 'lb', 'st', 'g'] },
  note: { label: 'Note' },
  personName: { label: 'Person' },
  ...mapCompositionKeys<ColumnOption>((key) => {
    const { label, unit } = METRICS[key];
    return unit === '%' || unit === 'kg' ? { label, units: ['%', 'kg', 'lb'] } : { label };
  }),
  weightUnit: { label: 'Weight’s unit' },
  weightStones: { label: 'Whole stones' },
  recordType: { label: 'Record type' },
  year: { label: 'Year' },
  month: { label: 'Month' },
  day: { label: 'Day' },
  heightCm: { label: 'Height, cm' },
  bmi: { label: 'BMI' },
  source: { label: 'Source' },
  impedanceOhm: { label: 'Impedance' },
  formulaVersion: { label: 'Version' },
  formula: { label: 'Formula' },
  calibrationOffsetPct: { label: 'Calibration' },
  importSource: { label: 'Imported from' },
};

/** A mass has no default unit, so the user is asked for one that the file does not state. */
export function createMeaning(field: CsvField): ColumnMeaning {
  const metric = Object.entries(METRICS).find(([key]) => key === field)?.[1];
  return { field, unit: metric?.unit === 'kg' ? null : (metric?.unit ?? '') };
}

/** Returns "Weight, kg", "Date" or "Skip". */
export function formatMeaning(meaning: ColumnMeaning | null): string {
  if (!meaning) return 'Skip';
  const { label, units } = COLUMN_OPTIONS[meaning.field];
  return units && meaning.unit ? `${label}, ${meaning.unit}` : label;
}
