import type { WeighIn } from '../readings/reading';
import { getEpochMinute, getWallClockMs } from '../time/localTime';
import { getDifferenceGrams } from '../units/units';

/** Covers a weight that was rounded to 0.1 kg or 0.2 lb. */
const SAME_WEIGHT_TOLERANCE_GRAMS = 60;

export type RowStatus = 'new' | 'saved' | 'possibleDuplicate';
export type StatusCounts = Record<RowStatus, number>;

export interface SavedWeight {
  memberId: string;
  weightKg: number;
}

/** Finds the household's weights by the minute of their instant, and of their local time. */
export class WeighInIndex {
  private readonly weightsByUtcMinute = new Map<number, SavedWeight[]>();
  private readonly weightsByLocalMinute = new Map<number, SavedWeight[]>();

  addWeighIn(memberId: string, weighIn: WeighIn): void {
    const weight = { memberId, weightKg: weighIn.weightKg };
    appendWeight(this.weightsByUtcMinute, getEpochMinute(weighIn.takenAt), weight);
    appendWeight(this.weightsByLocalMinute, getEpochMinute(getWallClockMs(weighIn)), weight);
  }

  listWeightsInSameMinute(weighIn: WeighIn): SavedWeight[] {
    const byInstant = this.weightsByUtcMinute.get(getEpochMinute(weighIn.takenAt)) ?? [];
    const byLocalTime = this.weightsByLocalMinute.get(getEpochMinute(getWallClockMs(weighIn)));
    return byLocalTime ? byInstant.concat(byLocalTime) : byInstant;
  }
}

/** A null `memberId` stands for any member who has none of `sameMinuteWeights`. */
export function getRowStatus(
  { weightKg }: WeighIn,
  memberId: string | null,
  sameMinuteWeights: SavedWeight[],
): RowStatus {
  let status: RowStatus = 'new';
  for (const saved of sameMinuteWeights) {
    const isSameMember = saved.memberId === memberId;
    const isSameWeight =
      getDifferenceGrams(saved.weightKg, weightKg) <= SAME_WEIGHT_TOLERANCE_GRAMS;
    if (isSameMember && isSameWeight) return 'saved';
    if (isSameMember || isSameWeight) status = 'possibleDuplicate';
  }
  return status;
}

export function sumStatusCounts(counts: StatusCounts[]): StatusCounts {
  const sumStatus = (status: RowStatus): number =>
    counts.reduce((sum, item) => sum + item[status], 0);
  return {
    new: sumStatus('new'),
    saved: sumStatus('saved'),
    possibleDuplicate: sumStatus('possibleDuplicate'),
  };
}

export function createStatusCounts(): StatusCounts {
  return { new: 0, saved: 0, possibleDuplicate: 0 };
}

function appendWeight(
  weightsByMinute: Map<number, SavedWeight[]>,
  minute: number,
  weight: SavedWeight,
): void {
  const weights = weightsByMinute.get(minute);
  if (weights) weights.push(weight);
  else weightsByMinute.set(minute, [weight]);
}
