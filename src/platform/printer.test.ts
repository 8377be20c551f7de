import { createPrinter } from './printer';

const DOCUMENT = { name: 'report.pdf', html: '<p>Sam</p>' };

/** `contentByUri` is the file system. */
function createAdapter(contentByUri = new Map()) {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    exists = true;
    create() {}
    delete() {
      for (const uri of contentByUri.keys()) if (uri.startsWith(this.uri)) contentByUri.delete(uri);
    }
    async move({ uri }) {
      contentByUri.set(uri, contentByUri.get(this.uri));
      contentByUri.delete(this.uri);
    }
  }
  const sharedFiles = [];
  const print = {
    async printToFileAsync(options) {
      contentByUri.set('cache/Print/1.pdf', options);
      return { uri: 'cache/Print/1.pdf' };
    },
  };
  const sharing = {
    shareAsync: async (uri, { mimeType }) =>
      sharedFiles.push({ uri, mimeType, ...contentByUri.get(uri) }),
  };
  const fileSystem = { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
  return { printer: createPrinter(print, fileSystem, sharing), contentByUri, sharedFiles };
}

it('shares the PDF under the name of the document', async () => {
  const { printer, sharedFiles } = createAdapter();
  await printer.sharePdf(DOCUMENT);
  expect(sharedFiles).toMatchObject([
    { uri: 'cache/shared-pdfs/report.pdf', mimeType: 'application/pdf', html: DOCUMENT.html },
  ]);
});

it('prints pages that fit both A4 and Letter', async () => {
  const { printer, sharedFiles } = createAdapter();
  await printer.sharePdf(DOCUMENT);
  expect(sharedFiles).toMatchObject([{ width: 595, height: 792 }]);
});

it('leaves no copy after the shared PDFs are deleted', async () => {
  const { printer, contentByUri } = createAdapter();
  await printer.sharePdf(DOCUMENT);
  printer.deleteSharedPdfs();
  expect(contentByUri.size).toBe(0);
});

it('deletes the PDF of a previous run', () => {
  const { contentByUri } = createAdapter(new Map([['cache/shared-pdfs/old.pdf', {}]]));
  expect(contentByUri.size).toBe(0);
});
