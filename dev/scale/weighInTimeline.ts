import { roundTo } from '@/domain/math/rounding';

import type { MeasurementFields } from './frameEncoder';

/** The timing of the one complete weigh-in that has been published. */
const FIRST_FRAME_DELAY_MS = 800;
const UNSTABLE_FRAME_COUNT = 30;
const SETTLED_FRAME_COUNT = 8;
const UNSTABLE_FRAME_INTERVAL_MS = 65;
const RESULT_DELAY_MS = { withImpedance: 4100, withoutImpedance: 2000 };
const MAX_OSCILLATION_KG = 1.1;

export interface WeighInOptions {
  weightKg: number;
  /** Null imitates socks. */
  impedanceOhm?: number | null;
}

export interface TimedFrame extends MeasurementFields {
  delayMs: number;
}

/** Returns the unstable frames, which settle on the weight, and then the one stable frame. */
export function createWeighInTimeline({
  weightKg,
  impedanceOhm = 520,
}: WeighInOptions): TimedFrame[] {
  const unstableFrames = Array.from({ length: UNSTABLE_FRAME_COUNT }, (_, index) => {
    const amplitude = Math.max(0, 1 - index / (UNSTABLE_FRAME_COUNT - SETTLED_FRAME_COUNT));
    const oscillationKg = MAX_OSCILLATION_KG * amplitude * Math.cos(index / 2);
    return {
      delayMs: FIRST_FRAME_DELAY_MS + index * UNSTABLE_FRAME_INTERVAL_MS,
      weightKg: Math.max(0, roundTo(weightKg - oscillationKg, 2)),
      stable: false,
    };
  });
  const lastUnstableDelayMs =
    FIRST_FRAME_DELAY_MS + (UNSTABLE_FRAME_COUNT - 1) * UNSTABLE_FRAME_INTERVAL_MS;
  const resultDelayMs = RESULT_DELAY_MS[impedanceOhm ? 'withImpedance' : 'withoutImpedance'];
  return [
    ...unstableFrames,
    { delayMs: lastUnstableDelayMs + resultDelayMs, weightKg, impedanceOhm },
  ];
}
