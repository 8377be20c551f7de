import { strToU8 } from 'fflate';
import { createStore } from 'zustand/vanilla';

import type { Files, OutgoingFile, PickedFile, TextFile } from '@/platform/files';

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
    const stagedFile = {
      name: 'readings.csv',
      sizeBytes: text.length,
      readText: async () => text,
      readBytes: async () => strToU8(text),
      deleteCopy() {},
      ...overrides,
    };
    this.store.setState({ stagedFile });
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
    return {
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy() {},
    };
  }

  createCsvFile(name: string): OutgoingFile {
    // Like a file's content, the bytes are outside the JavaScript heap.
    const parts: Uint8Array[] = [];
    return {
      appendText: (text) => void parts.push(strToU8(text)),
      openShareSheet: async () => {
        const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
        const sharedFile = { name, text: parts.map((part) => decoder.decode(part)).join('') };
        this.store.setState({ sharedFile });
        if (IS_BROWSER) downloadCsvFile(sharedFile);
      },
    };
  }

  deleteSharedFiles(): void {
    this.store.setState({ sharedFile: null });
  }
}
