import type { User } from 'firebase/auth';

import type { AccountContext } from '@/services/accountContext';
import type { AccountServices } from '@/services/accountServices';
import { createSession, type Session } from '@/services/auth/session';

import { waitForSession } from './sessionState';
import { createTestPlatform } from './testPlatform';

type TestUser = Pick<User, 'uid' | 'email'>;

export const TEST_USER: TestUser = { uid: 'sam', email: 'sam@example.com' };

/** An offline phone that runs the app's session. The test decides which user Firebase reports. */
export class SessionPhone {
  readonly platform = createTestPlatform();
  session: Session = createSession(this.platform);
  private readonly authListeners = new Set<(user: TestUser | null) => void>();

  constructor() {
    this.platform.network.setState({ isOnline: false });
    Object.assign(this.platform.firebase.auth, {
      signOut: async () => this.reportUser(null),
      onAuthStateChanged: (listener: (user: TestUser | null) => void) => {
        this.authListeners.add(listener);
        return () => this.authListeners.delete(listener);
      },
    });
    this.session.start();
  }

  reportUser(user: TestUser | null): void {
    this.authListeners.forEach((listener) => listener(user));
  }

  async signIn(user = TEST_USER): Promise<AccountServices & AccountContext> {
    this.reportUser(user);
    return { ...this.platform, ...(await waitForSession(this.session, 'open')).services };
  }

  /** Runs `changeStorage` while the app is closed. Firebase then reports nothing until `reportUser`. */
  async restartApp(changeStorage?: () => Promise<void>): Promise<void> {
    await this.session.stop();
    await changeStorage?.();
    this.session = createSession(this.platform);
    this.session.start();
  }
}
