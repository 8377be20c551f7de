import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { signOutUnlessDeleted } from '@/services/account/signOutAccount';

/** Returns the function that signs out of the open account. */
export function useSignOut(): () => Promise<void> {
  const platform = usePlatform();
  const { database, deletion } = useServices();
  return () => signOutUnlessDeleted({ ...platform, database }, deletion);
}
