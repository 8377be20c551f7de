import { format } from 'date-fns';
import Papa from 'papaparse';

import { calculateScaleValues } from '@/domain/readings/reading';
import type { Clock } from '@/platform/clock';
import type { TextFile } from '@/platform/files';

import { FRIEND_HOUSEHOLD, SAMPLE_HOUSEHOLD, type SampleMember } from './sampleHouseholds';
import { generateMeasurements } from './sampleMeasurements';

export type SampleFileKind = 'onePerson' | 'household' | 'ambiguous' | 'german';

/** States neither the unit nor the order of day and month. */
const AMBIGUOUS_TEXT = 'Date,Weight\n03/04/2025,176.8\n10/04/2025,175.9\n02/05/2025,174.6\n';

/** Returns an export as another scale app would write it. */
export function createSampleCsvFile(kind: SampleFileKind, clock: Clock): TextFile {
  if (kind === 'ambiguous') return { name: 'weight-log.csv', text: AMBIGUOUS_TEXT };
  if (kind === 'german') return { name: 'gewicht.csv', text: createGermanLog(clock) };
  if (kind === 'onePerson') {
    return { name: 'scale-export.csv', text: Papa.unparse(createRows(SAMPLE_HOUSEHOLD[0], clock)) };
  }
  const people = [...SAMPLE_HOUSEHOLD.slice(0, 2), ...FRIEND_HOUSEHOLD.slice(0, 1)];
  const rows = people.flatMap((person) =>
    createRows(person, clock).map((row) => ({ 'Family Members': person.profile.name, ...row })),
  );
  const invalidRows = [
    { ...rows[0], 'Family Members': 'Cat', 'Weight (kg)': 4.1 },
    { ...rows[0], Time: '2025-02-30 07:15:00' },
    { ...rows[0] },
  ];
  return { name: 'family-export.csv', text: Papa.unparse([...rows, ...invalidRows]) };
}

function createGermanLog(clock: Clock): string {
  const notes = ['Urlaub', 'Nach dem Lauf'];
  const rows = createRows(SAMPLE_HOUSEHOLD[0], clock).map((row, index) => {
    const [datum, zeit] = String(row.Time).split(' ');
    return {
      datum,
      zeit,
      gewicht: row['Weight (kg)'],
      fett: row['Body Fat (%)'],
      schritte: 4000 + ((index * 4421) % 9000),
      notiz: notes[index % 40],
    };
  });
  return Papa.unparse(rows);
}

function createRows(member: SampleMember, clock: Clock): Record<string, string | number | null>[] {
  return generateMeasurements(member, clock, Infinity).map((measurement) => {
    const values = calculateScaleValues({ id: '', ...member.profile }, measurement);
    return {
      Time: format(values.takenAt, 'yyyy-MM-dd HH:mm:ss'),
      'Weight (kg)': values.weightKg,
      'Body Fat (%)': values.fatPct,
      'Body Water (%)': values.waterPct,
      'Muscle Mass (kg)': values.muscleMassKg,
      'Bone Mass (kg)': values.boneMassKg,
      'BMR (kcal)': values.bmrKcal,
    };
  });
}
