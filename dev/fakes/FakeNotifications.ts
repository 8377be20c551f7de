import type { Notifications } from '@/platform/notifications';

import type { StandInOptions } from '../standInOptions';

export class FakeNotifications implements Notifications {
  constructor(private readonly options: StandInOptions) {}
}
