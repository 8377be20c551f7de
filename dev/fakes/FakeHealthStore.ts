import type { HealthStore } from '@/platform/health/healthStore';

import type { StandInOptions } from '../standInOptions';

export class FakeHealthStore implements HealthStore {
  readonly name = 'Apple Health';
  constructor(private readonly options: StandInOptions) {}
}
