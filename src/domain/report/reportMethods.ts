import type { Report, ReportSource } from './report';
import { FORMULA_LABELS } from '../composition/formula';
import { calculateSum } from '../math/statistics';
import { isMinor } from '../members/member';
import { formatNumber } from '../units/quantity';

/** Returns the paragraphs that say where the report's values come from. */
export function describeMethods({ member, days, months, sources }: Report): string[] {
  const origins = [...new Set(sources.map(describeOrigin))].map((origin) => {
    const counts = sources
      .filter((source) => describeOrigin(source) === origin)
      .map(({ readingCount }) => readingCount);
    return `${formatNumber(calculateSum(counts))} ${origin}`;
  });
  const paragraphs = [
    `Weights: ${origins.join(', ')}. BMI is calculated from a self-reported height.`,
  ];
  if (isMinor(member, days.min))
    paragraphs.push('Under 18, BMI is read against age and sex, not against the adult ranges.');
  if (months.some(({ fatPct }) => fatPct !== null)) paragraphs.push(describeBodyFat(sources));
  return paragraphs;
}

function describeOrigin({ source, importSource }: ReportSource): string {
  if (importSource !== null) return 'imported';
  return source === 'scale' ? 'measured at home on an Etekcity ESF-551 scale' : 'entered by hand';
}

function describeBodyFat(sources: ReportSource[]): string {
  const formulaNames = new Set<string>();
  for (const { formula, isCalibrated } of sources) {
    if (formula)
      formulaNames.add(FORMULA_LABELS[formula] + (isCalibrated ? ' matched to a scan' : ''));
  }
  const origin =
    formulaNames.size === 0
      ? 'It was entered by hand or imported.'
      : `For scale readings it is calculated from weight, height, age, sex and foot-to-foot impedance (formula: ${[...formulaNames].join(', ')}), and has not been validated on this scale.`;
  const caveat =
    formulaNames.size > 1
      ? ' The formula changed in this period, so not all months are comparable.'
      : '';
  return `Body fat is an estimate. ${origin}${caveat} It cannot show whether a change of weight was fat or muscle.`;
}
