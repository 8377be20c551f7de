import { listMembers } from '@/db/memberQueries';
import { getAccountSync, hasSeenAccount, updateAccountSync } from '@/db/sync/progressQueries';

import type { PassContext } from './passContext';
import { AccountDeletedError } from './syncErrors';

/** Creates the account, and names it after the first member while it has no display name. */
export async function prepareAccount(pass: PassContext): Promise<void> {
  if ((await pass.read(getAccountSync)).isAccountReady) return;
  await assertAccountExists(pass);
  const displayName = await pass.request((server) => server.createAccount());
  const [firstMember] = await pass.read(listMembers);
  if (!firstMember) return;
  if (displayName === '') await pass.request((server) => server.writeDisplayName(firstMember.name));
  await pass.write((db) => updateAccountSync(db, { isAccountReady: true }));
}

/** Records the deletion and throws if an account that this phone has synced with is gone. */
export async function assertAccountExists(pass: PassContext): Promise<void> {
  if (!(await pass.read(hasSeenAccount))) return;
  if (await pass.request((server) => server.hasAccount())) return;
  await pass.write((db) => updateAccountSync(db, { isAccountDeleted: true }));
  throw new AccountDeletedError();
}
