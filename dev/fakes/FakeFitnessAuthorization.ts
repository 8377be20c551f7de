import type { FitnessAuthorization } from '@/platform/fitnessAuthorization';

import type { StandInOptions } from '../standInOptions';

export class FakeFitnessAuthorization implements FitnessAuthorization {
  constructor(private readonly options: StandInOptions) {}
}
