import { createFiles } from './files';

const ASSET = { uri: 'inbox/weight.csv', name: 'weight.csv', size: 11 };

/** The part of expo-file-system that the adapter uses, over a map from URI to text. */
function createFakeFileSystem(textByUri) {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get exists() {
      return this.listUris().length > 0;
    }
    get size() {
      return textByUri.get(this.uri).length;
    }
    listUris = () => [...textByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    create = () => textByUri.set(this.uri, '');
    write = (text, { append }) =>
      textByUri.set(this.uri, (append ? textByUri.get(this.uri) : '') + text);
    bytes = async () => Buffer.from(textByUri.get(this.uri));
    text = async () => textByUri.get(this.uri);
    delete = () => this.listUris().forEach((uri) => textByUri.delete(uri));
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
}

function createAdapter({
  os = 'ios',
  assets = [ASSET],
  textByUri = new Map([[ASSET.uri, 'Date,Weight']]),
} = {}) {
  const documentPicker = { getDocumentAsync: async () => ({ canceled: !assets, assets }) };
  const sharing = { shareAsync: jest.fn() };
  const files = createFiles(documentPicker, createFakeFileSystem(textByUri), sharing, os);
  return { files, sharing, textByUri };
}

it('reads the picked file', async () => {
  const file = await createAdapter().files.pickFile();
  expect(await file.readText()).toBe('Date,Weight');
});

it('reads the bytes of the picked file', async () => {
  const file = await createAdapter().files.pickFile();
  expect(await file.readBytes()).toEqual(Buffer.from('Date,Weight'));
});

it('resolves to null when the picker is cancelled', async () => {
  expect(await createAdapter({ assets: null }).files.pickFile()).toBeNull();
});

it('asks the file system for a size that the picker omits', async () => {
  const { files } = createAdapter({ assets: [{ ...ASSET, size: undefined }] });
  expect((await files.pickFile()).sizeBytes).toBe(11);
});

it('deletes the copy that iOS made', async () => {
  const { files, textByUri } = createAdapter({ os: 'ios' });
  (await files.pickFile()).deleteCopy();
  expect(textByUri.has(ASSET.uri)).toBe(false);
});

it('keeps the original that Android opened', async () => {
  const { files, textByUri } = createAdapter({ os: 'android' });
  (await files.pickFile()).deleteCopy();
  expect(textByUri.has(ASSET.uri)).toBe(true);
});

describe('a shared file', () => {
  let adapter;

  beforeEach(async () => {
    adapter = createAdapter();
    const file = adapter.files.createCsvFile('export.csv');
    file.appendText('Time,');
    file.appendText('Member');
    await file.openShareSheet();
  });

  it('reaches the share sheet with its text', () => {
    const [uri] = adapter.sharing.shareAsync.mock.lastCall;
    expect(adapter.textByUri.get(uri)).toBe('Time,Member');
  });

  it('is deleted on request', () => {
    adapter.files.deleteSharedFiles();
    expect([...adapter.textByUri.keys()]).toEqual([ASSET.uri]);
  });

  it('is deleted at the next launch', () => {
    createAdapter({ textByUri: adapter.textByUri });
    expect([...adapter.textByUri.keys()]).toEqual([ASSET.uri]);
  });
});
