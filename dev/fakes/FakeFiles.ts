import { createStore } from 'zustand/vanilla';

import type { Files, PickedFile, TextFile } from '@/platform/files';

import { chooseBrowserFile, downloadCsvFile } from '../browser/browserFileDialogs';
import { createSampleCsvFile, type SampleFileKind } from '../seed/sampleCsvFiles';
import type { StandInOptions } from '../standInOptions';

interface FakeFilesState {
  /** What the next `pickFile` returns. */
  stagedFile: PickedFile | null;
  /** The file that a phone would hold in its cache. */
  sharedFile: TextFile | null;
}

const IS_BROWSER = typeof document !== 'undefined';

/** Picks a staged file. In a browser, it otherwise opens the file dialog, and sharing downloads. */
export class FakeFiles implements Files {
  readonly store = createStore<FakeFilesState>(() => ({ stagedFile: null, sharedFile: null }));

  constructor(private readonly options: StandInOptions) {}

  stageFile({ text = '', ...overrides }: Partial<TextFile & PickedFile>): void {
    const defaults = { name: 'readings.csv', sizeBytes: text.length, deleteCopy() {} };
    this.store.setState({ stagedFile: { ...defaults, readText: async () => text, ...overrides } });
  }

  stageSampleFile(kind: SampleFileKind): void {
    this.stageFile(createSampleCsvFile(kind, this.options.clock));
  }

  async pickFile(): Promise<PickedFile | null> {
    const { stagedFile } = this.store.getState();
    this.store.setState({ stagedFile: null });
    if (stagedFile || !IS_BROWSER) return stagedFile;

    const file = await chooseBrowserFile();
    if (!file) return null;
    return { name: file.name, sizeBytes: file.size, readText: () => file.text(), deleteCopy() {} };
  }

  async shareCsvFile(file: TextFile): Promise<void> {
    this.store.setState({ sharedFile: file });
    if (IS_BROWSER) downloadCsvFile(file);
  }

  deleteSharedFiles(): void {
    this.store.setState({ sharedFile: null });
  }
}
