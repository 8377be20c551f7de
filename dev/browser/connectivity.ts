import type { NetworkStore } from '@/platform/network';

import { EMULATOR_PORTS } from '../emulators';

const EMULATOR_URL = new RegExp(`:(${Object.values(EMULATOR_PORTS).join('|')})/`);

/** Makes requests to the emulators fail while `network` is offline, as airplane mode would. */
export function simulateConnectivity(network: NetworkStore): void {
  const browserFetch = globalThis.fetch.bind(globalThis);
  globalThis.fetch = async (input, options) => {
    const url = input instanceof Request ? input.url : String(input);
    if (!network.getState().isOnline && EMULATOR_URL.test(url)) {
      throw new TypeError(`Failed to fetch url=${url}: the simulated network is offline`);
    }
    return browserFetch(input as RequestInfo, options);
  };
}
