import type { HtmlDocument, Printer } from '@/platform/printer';

/** Keeps the shared document. In a browser, it also opens it in a tab, which can print it. */
export class FakePrinter implements Printer {
  sharedDocument: HtmlDocument | null = null;

  async sharePdf(sharedDocument: HtmlDocument): Promise<void> {
    this.sharedDocument = sharedDocument;
    if (typeof document === 'undefined') return;
    window.open(URL.createObjectURL(new Blob([sharedDocument.html], { type: 'text/html' })));
  }

  deleteSharedPdfs(): void {
    this.sharedDocument = null;
  }
}
