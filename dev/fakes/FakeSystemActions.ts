import { createStore } from 'zustand/vanilla';

import type { SystemActions } from '@/platform/systemActions';

/** Records what a phone would have opened. */
export class FakeSystemActions implements SystemActions {
  readonly store = createStore<{ lastAction: string | null }>(() => ({ lastAction: null }));
  /** Set it to open the app with a link. */
  readonly lastLink = createStore<string | null>(() => null);

  readonly openSettings = (): Promise<void> => this.recordAction('Opened Settings');
  readonly openUrl = (url: string): Promise<void> => this.recordAction(`Opened ${url}`);
  readonly shareText = (text: string): Promise<void> => this.recordAction(`Shared “${text}”`);

  subscribeToLinks(onLink: (url: string) => void): () => void {
    function reportLink(url: string | null): void {
      if (url) onLink(url);
    }

    reportLink(this.lastLink.getState());
    return this.lastLink.subscribe(reportLink);
  }

  clearLastLink(): void {
    this.lastLink.setState(null);
  }

  private async recordAction(lastAction: string): Promise<void> {
    this.store.setState({ lastAction });
  }
}
