import { type EtekcityDevice, readModelCode } from '@/domain/scale/advertisement';
import type { Advertisement, Cancel } from '@/platform/bluetooth/bluetooth';

import type { Dependencies } from '../accountContext';
import type { ConnectionLog } from './connectionLog';

/** Android refuses a sixth scan start within 30 s. The extra second allows for clock differences. */
const MAX_STARTS_PER_WINDOW = 5;
const START_WINDOW_MS = 31_000;
/** Long enough that retries alone never reach the start limit. */
const RETRY_DELAY_MS = 8000;
/** A retry that fails again does so at once; the delay keeps the status from flickering. */
const RETRY_STATUS_DELAY_MS = 500;

/** `off` means that the scan waits until it may start. */
type ScanStatus = 'off' | 'scanning' | 'locationOff';

export interface Scanner {
  /** Returns false at the system's start limit, and for a while after a refused start. */
  canStartScan(): boolean;
  /** Scans as soon as it may and until it is cancelled, and starts again after a failure. */
  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onStatus: (status: ScanStatus) => void,
  ): Cancel;
}

/** All screens share one scanner, so that their starts count against one limit. */
export function createScanner(
  { bluetooth, clock }: Dependencies<'bluetooth' | 'clock'>,
  log: ConnectionLog,
): Scanner {
  let startTimes: number[] = [];
  let lastRefusalTime = -Infinity;

  function getStartDelayMs(): number {
    const limitingStart = bluetooth.limitsScanStarts ? startTimes.at(-MAX_STARTS_PER_WINDOW) : null;
    const windowEnd = (limitingStart ?? -Infinity) + START_WINDOW_MS;
    return Math.max(windowEnd, lastRefusalTime + RETRY_DELAY_MS) - clock.getUptimeMs();
  }

  return {
    canStartScan: () => getStartDelayMs() <= 0,

    scan(onAdvertisement, onStatus) {
      const logAdvertisement = createAdvertisementLogger(log);
      let timer: ReturnType<typeof setTimeout> | undefined;
      let cancelScan: Cancel | undefined;

      function startScan(): void {
        startTimes = [...startTimes, clock.getUptimeMs()].slice(-MAX_STARTS_PER_WINDOW);
        cancelScan = bluetooth.scan({
          onAdvertisement(advertisement) {
            logAdvertisement(advertisement);
            onAdvertisement(advertisement);
          },
          onFailure(reason, error) {
            log.recordEvent({ type: 'error', error });
            if (reason === 'other') lastRefusalTime = clock.getUptimeMs();
            scheduleRetry(Math.max(RETRY_DELAY_MS, getStartDelayMs()));
            onStatus(reason === 'locationOff' ? 'locationOff' : 'off');
          },
        });
      }

      function scheduleRetry(delayMs: number): void {
        clearTimeout(timer);
        timer = setTimeout(() => {
          timer = setTimeout(() => onStatus('scanning'), RETRY_STATUS_DELAY_MS);
          startScan();
        }, delayMs);
      }

      if (getStartDelayMs() > 0) {
        scheduleRetry(getStartDelayMs());
        onStatus('off');
      } else {
        startScan();
        onStatus('scanning');
      }
      return () => {
        clearTimeout(timer);
        cancelScan?.();
      };
    },
  };
}

/** Logs each Etekcity device once, and again if its name arrives in a later packet. */
function createAdvertisementLogger(log: ConnectionLog): (advertisement: Advertisement) => void {
  const devicesById = new Map<string, EtekcityDevice>();
  return ({ deviceId: id, name, manufacturerData, rssi }) => {
    const knownDevice = devicesById.get(id);
    const modelCode = knownDevice?.modelCode ?? readModelCode(manufacturerData);
    const addsName = knownDevice?.name === null && name !== null;
    if (modelCode === null || (knownDevice && !addsName)) return;
    const device = { id, name, modelCode, rssi };
    devicesById.set(id, device);
    log.recordEvent({ type: 'advertisement', device });
  };
}
