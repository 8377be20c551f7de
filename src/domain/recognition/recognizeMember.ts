/** Identifies a member by weight and impedance. docs/weighing-in.md describes the model. */
import { millisecondsInDay } from 'date-fns/constants';

import { calculateSum } from '../math/statistics';

export const RECENT_READING_COUNT = 20;

const MIN_PROBABILITY = 0.95;
const WEIGHT_SMOOTHING_PER_DAY = 0.7;
const WEIGHT_VARIANCE = { initial: 0.04, perDay: 0.2 };
const IMPEDANCE_SMOOTHING_PER_READING = 0.2;
const LOG_IMPEDANCE_SCALE = 0.055;

const GUEST_PRIOR = 0.03;
const GUEST: BodyModel = {
  weight: { center: 78, scale: 19 },
  logImpedance: { center: Math.log(505), scale: 0.17 },
};

export interface BodyMeasurement {
  takenAt: number;
  weightKg: number;
  impedanceOhm: number | null;
}

export interface Candidate {
  id: string;
  /** The last `RECENT_READING_COUNT` confirmed readings, oldest first. */
  recentReadings: BodyMeasurement[];
}

interface Distribution {
  center: number;
  scale: number;
}

interface BodyModel {
  weight: Distribution;
  logImpedance: Distribution;
}

/** Returns the id of the candidate whose probability is at least 95%, or null if there is none. */
export function recognizeMember(
  candidates: Candidate[],
  measurement: BodyMeasurement,
): string | null {
  const memberPrior = (1 - GUEST_PRIOR) / candidates.length;
  const scores = candidates.map(
    (candidate) => memberPrior * calculateLikelihood(candidate, measurement),
  );
  const totalScore = calculateSum(scores) + GUEST_PRIOR * calculateDensity(GUEST, measurement);
  const index = scores.findIndex((score) => score / totalScore >= MIN_PROBABILITY);
  return candidates[index]?.id ?? null;
}

/** Returns the probability density of `measurement` for the candidate; 0 without readings. */
export function calculateLikelihood(
  { recentReadings }: Candidate,
  measurement: BodyMeasurement,
): number {
  const weight = estimateWeight(recentReadings, measurement.takenAt);
  if (!weight) return 0;
  const logImpedance = estimateLogImpedance(recentReadings) ?? GUEST.logImpedance;
  return calculateDensity({ weight, logImpedance }, measurement);
}

function estimateWeight(readings: BodyMeasurement[], time: number): Distribution | null {
  const [firstReading, ...laterReadings] = readings;
  if (!firstReading) return null;
  let { weightKg: center, takenAt: lastTakenAt } = firstReading;
  for (const { weightKg, takenAt } of laterReadings) {
    const dayCount = Math.max(countDaysBetween(lastTakenAt, takenAt), 1);
    center += (1 - (1 - WEIGHT_SMOOTHING_PER_DAY) ** dayCount) * (weightKg - center);
    lastTakenAt = takenAt;
  }
  const { initial, perDay } = WEIGHT_VARIANCE;
  return { center, scale: Math.sqrt(initial + perDay * countDaysBetween(lastTakenAt, time)) };
}

function estimateLogImpedance(readings: BodyMeasurement[]): Distribution | null {
  const logImpedances = readings
    .map(({ impedanceOhm }) => impedanceOhm)
    .filter((impedanceOhm) => impedanceOhm !== null)
    .map(Math.log);
  if (logImpedances.length === 0) return null;
  const center = logImpedances.reduce(
    (mean, value) => mean + IMPEDANCE_SMOOTHING_PER_READING * (value - mean),
  );
  return { center, scale: LOG_IMPEDANCE_SCALE };
}

function calculateDensity(model: BodyModel, { weightKg, impedanceOhm }: BodyMeasurement): number {
  const weightDensity = calculateStudentDensity(weightKg, model.weight);
  if (impedanceOhm === null) return weightDensity;
  return weightDensity * calculateStudentDensity(Math.log(impedanceOhm), model.logImpedance);
}

/** Student's t with 4 degrees of freedom, whose heavy tails tolerate an outlier. */
function calculateStudentDensity(value: number, { center, scale }: Distribution): number {
  const standardScore = (value - center) / scale;
  return (0.375 / scale) * (1 + standardScore ** 2 / 4) ** -2.5;
}

function countDaysBetween(firstTime: number, secondTime: number): number {
  return Math.abs(secondTime - firstTime) / millisecondsInDay;
}
