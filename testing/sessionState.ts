import type { ReadonlyStore } from '@/platform/readonlyStore';
import type { Session, SessionState } from '@/services/auth/session';

/** Resolves with the current or first later state of `store` that `isExpected` accepts. */
export function waitForState<State>(
  store: ReadonlyStore<State>,
  isExpected: (state: State) => boolean,
): Promise<State> {
  return new Promise((resolve) => {
    function checkState(state: State): void {
      if (!isExpected(state)) return;
      unsubscribe();
      resolve(state);
    }

    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

export async function waitForSession<Status extends SessionState['status']>(
  session: Session,
  status: Status,
): Promise<SessionState & { status: Status }> {
  const state = await waitForState(session, (current) => current.status === status);
  return state as SessionState & { status: Status };
}
