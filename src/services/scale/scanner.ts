import type { Advertisement, Bluetooth, Cancel } from '@/platform/bluetooth/bluetooth';
import type { Clock } from '@/platform/clock';

/** Android refuses a sixth scan start within 30 s. The extra second allows for clock differences. */
const MAX_STARTS_PER_WINDOW = 5;
const START_WINDOW_MS = 31_000;
/** Long enough that retries alone never reach the start limit. */
const RETRY_DELAY_MS = 8000;

export type ScanStatus = 'off' | 'scanning' | 'locationOff';

export interface Scanner {
  /** Scans until it is cancelled, and starts again after a failure. */
  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onStatus: (status: ScanStatus) => void,
  ): Cancel;
}

/** Pairing and weighing share one scanner, so that their starts count against one limit. */
export function createScanner(bluetooth: Bluetooth, clock: Clock): Scanner {
  let startTimes: number[] = [];

  function getStartDelayMs(): number {
    const limitingStart = startTimes.at(-MAX_STARTS_PER_WINDOW);
    return limitingStart === undefined ? 0 : limitingStart + START_WINDOW_MS - clock.getUptimeMs();
  }

  return {
    scan(onAdvertisement, onStatus) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let cancelScan: Cancel | undefined;

      function startScan(): void {
        startTimes = [...startTimes, clock.getUptimeMs()].slice(-MAX_STARTS_PER_WINDOW);
        onStatus('scanning');
        cancelScan = bluetooth.scan({
          onAdvertisement,
          onFailure(reason) {
            onStatus(reason === 'locationOff' ? 'locationOff' : 'off');
            timer = setTimeout(startScan, Math.max(RETRY_DELAY_MS, getStartDelayMs()));
          },
        });
      }

      if (getStartDelayMs() > 0) {
        onStatus('off');
        timer = setTimeout(startScan, getStartDelayMs());
      } else {
        startScan();
      }
      return () => {
        clearTimeout(timer);
        cancelScan?.();
      };
    },
  };
}
