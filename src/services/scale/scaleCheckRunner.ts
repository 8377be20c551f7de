import {
  applyCheckEvent,
  createScaleCheck,
  failCurrentStep,
  type ScaleCheck,
} from '@/domain/scale/scaleCheck';
import type { Cancel } from '@/platform/bluetooth/bluetooth';

import type { ConnectionLog } from './connectionLog';

export const CHECK_STEP_TIMEOUT_MS = 20_000;

/** Reports a new check, then its state after each event of `log` and each step timeout. */
export function runScaleCheck(
  log: ConnectionLog,
  pairedDeviceId: string | null,
  onChange: (check: ScaleCheck) => void,
): Cancel {
  let check = createScaleCheck(pairedDeviceId);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => updateCheck(failCurrentStep(check)), CHECK_STEP_TIMEOUT_MS);
  }

  function updateCheck(nextCheck: ScaleCheck): void {
    if (nextCheck.step !== check.step || nextCheck.failure !== check.failure) restartTimer();
    check = nextCheck;
    onChange(check);
  }

  const unsubscribe = log.subscribe((event) => updateCheck(applyCheckEvent(check, event)));
  restartTimer();
  onChange(check);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
