export const FORMULAS = ['standard', 'athlete', 'jebb'] as const;
export type Formula = (typeof FORMULAS)[number];

export const FORMULA_LABELS: Record<Formula, string> = {
  standard: 'Standard',
  athlete: 'Athlete',
  jebb: 'Research',
};

/**
 * A body-fat result from a DXA scan or similar, with the scale measurement nearest to it. The offset
 * is derived from these, so it follows a change of formula on any phone.
 */
export interface Calibration {
  /** The day of the scan, `YYYY-MM-DD`. */
  date: string;
  fatPct: number;
  weightKg: number;
  impedanceOhm: number;
}
