import { addSeconds, startOfDay, subDays } from 'date-fns';
import seedrandom from 'seedrandom';

import { isWithin } from '@/domain/math/interval';
import { roundTo } from '@/domain/math/rounding';
import type { ScaleMeasurement } from '@/domain/readings/reading';
import { type Clock, getLocalInstant } from '@/platform/clock';

import type { SampleMember } from './sampleHouseholds';

/** Holidays without a scale, in days before today. */
const GAPS = [
  { min: 52, max: 57 },
  { min: 148, max: 165 },
  { min: 290, max: 299 },
];
/** Older days have no evening weigh-in, which keeps eight years quick to seed. */
const EVENING_DAY_COUNT = 430;
const MISSING_IMPEDANCE_PROBABILITY = 0.03;

/** Returns the same believable weigh-ins for the same member and day, oldest first. */
export function generateMeasurements(
  member: SampleMember,
  clock: Clock,
  maxDayCount: number,
): ScaleMeasurement[] {
  const now = clock.getTime();
  const dayCount = Math.min(member.weightCurve[0]?.[0] ?? 0, maxDayCount);
  const weighIns = [
    { hour: 6.6, probability: member.morningProbability, weightFactor: 1 },
    { hour: 20.7, probability: member.eveningProbability, weightFactor: 1.008 },
  ];
  const measurements: ScaleMeasurement[] = [];

  for (let daysAgo = dayCount; daysAgo >= 0; daysAgo--) {
    if (GAPS.some((gap) => isWithin(daysAgo, gap))) continue;
    const getRandom = seedrandom(`${member.profile.name} ${daysAgo}`);
    const fluctuation = 1 + 0.003 * Math.sin(daysAgo * 0.9) + 0.005 * (getRandom() - 0.5);
    const morningWeightKg = interpolateWeight(member, daysAgo) * fluctuation;

    const dayWeighIns = daysAgo > EVENING_DAY_COUNT ? weighIns.slice(0, 1) : weighIns;
    for (const { hour, probability, weightFactor } of dayWeighIns) {
      const secondOfDay = Math.round((hour + getRandom()) * 3600);
      const takenAt = addSeconds(startOfDay(subDays(now, daysAgo)), secondOfDay).getTime();
      if (getRandom() > probability || takenAt > now) continue;
      const hasImpedance = daysAgo < 2 || getRandom() > MISSING_IMPEDANCE_PROBABILITY;
      measurements.push({
        ...getLocalInstant(clock, takenAt),
        weightKg: roundTo(morningWeightKg * weightFactor, 2),
        impedanceOhm: hasImpedance ? Math.round(480 + 90 * getRandom()) : null,
      });
    }
  }
  return measurements;
}

function interpolateWeight({ weightCurve }: SampleMember, daysAgo: number): number {
  const older = weightCurve.findLast(([days]) => days >= daysAgo);
  const newer = weightCurve.find(([days]) => days <= daysAgo);
  if (!older || !newer) throw new RangeError(`daysAgo=${daysAgo} is outside weightCurve`);
  if (older === newer) return older[1];
  return older[1] + ((newer[1] - older[1]) * (older[0] - daysAgo)) / (older[0] - newer[0]);
}
