import { isSupportedScale, SUPPORTED_MODEL_NAME } from '@/domain/scale/advertisement';
import type { BluetoothStatus } from '@/domain/scale/connectionEvent';
import type { Advertisement, Bluetooth, Cancel } from '@/platform/bluetooth/bluetooth';

import { runWhileReady } from './bluetoothStatus';
import type { Scanner } from './scanner';

/** Smaller changes are noise that would reorder the list under the user's finger. */
const MIN_RSSI_CHANGE = 6;

export interface NearbyScale {
  id: string;
  name: string;
  rssi: number;
}

export interface DiscoveryListener {
  onStatus(status: BluetoothStatus): void;
  /** Receives every supported scale found so far, the strongest signal first. */
  onScales(scales: NearbyScale[]): void;
}

export function discoverScales(
  bluetooth: Bluetooth,
  scanner: Scanner,
  { onStatus, onScales }: DiscoveryListener,
): Cancel {
  const scalesById = new Map<string, NearbyScale>();

  /** The name and the manufacturer data arrive in separate packets, so results merge by id. */
  function mergeAdvertisement({
    deviceId: id,
    manufacturerData,
    rssi,
    ...advertisement
  }: Advertisement): void {
    const known = scalesById.get(id);
    if (!known && !isSupportedScale(manufacturerData)) return;
    const name = advertisement.name ?? known?.name ?? SUPPORTED_MODEL_NAME;
    if (known?.name === name && Math.abs(known.rssi - rssi) < MIN_RSSI_CHANGE) return;
    scalesById.set(id, { id, name, rssi });
    onScales([...scalesById.values()].sort((a, b) => b.rssi - a.rssi));
  }

  return runWhileReady(bluetooth, () => scanner.scan(mergeAdvertisement, onStatus), onStatus);
}
