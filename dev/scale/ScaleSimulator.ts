import type { Bluetooth } from '@/platform/bluetooth/bluetooth';

import type { StandInOptions } from '../standInOptions';

export class ScaleSimulator implements Bluetooth {
  constructor(private readonly options: StandInOptions) {}
}
