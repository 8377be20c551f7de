import type { Files } from '@/platform/files';

import type { StandInOptions } from '../standInOptions';

export class FakeFiles implements Files {
  constructor(private readonly options: StandInOptions) {}
}
