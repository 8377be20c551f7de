import { createStore } from 'zustand/vanilla';

import type { SystemActions } from '@/platform/systemActions';

/** Records what a phone would have opened. */
export class FakeSystemActions implements SystemActions {
  readonly store = createStore<{ lastAction: string | null }>(() => ({ lastAction: null }));

  readonly openSettings = (): Promise<void> => this.recordAction('Opened Settings');
  readonly openUrl = (url: string): Promise<void> => this.recordAction(`Opened ${url}`);
  readonly shareText = (text: string): Promise<void> => this.recordAction(`Shared “${text}”`);

  private async recordAction(lastAction: string): Promise<void> {
    this.store.setState({ lastAction });
  }
}
