import type { Db } from '@/db/database';
import type { ReadingChange } from '@/domain/reading';

import type { AccountContext } from '../accountContext';

/** Sets or clears the member's `goalReachedAt` after `change` was written. */
export async function updateGoalReached(
  db: Db,
  context: AccountContext,
  change: ReadingChange,
): Promise<void> {}
