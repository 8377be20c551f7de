import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoPrint from 'expo-print';
import type * as ExpoSharing from 'expo-sharing';

import { PAGE } from '@/domain/report/reportStyle';

export interface HtmlDocument {
  /** The name of the PDF file. */
  name: string;
  html: string;
}

export interface Printer {
  /** Opens the share sheet with a PDF. It stays in the cache, because the receiver may read it later. */
  sharePdf(document: HtmlDocument): Promise<void>;
  deleteSharedPdfs(): void;
}

export function createPrinter(
  print: typeof ExpoPrint,
  { Directory, File, Paths }: typeof ExpoFileSystem,
  sharing: typeof ExpoSharing,
): Printer {
  const directory = new Directory(Paths.cache, 'shared-pdfs');

  function deleteSharedPdfs(): void {
    if (directory.exists) directory.delete();
  }

  // The previous run may have ended while a PDF was in the cache.
  deleteSharedPdfs();

  return {
    async sharePdf({ name, html }) {
      const { width, height, margin } = PAGE;
      // Only iOS reads `margins`; Android takes them from the document's `@page` rule.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await print.printToFileAsync({ html, width, height, margins });
      const file = new File(directory, name);
      directory.create({ idempotent: true });
      await new File(uri).move(file, { overwrite: true });
      await sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    deleteSharedPdfs,
  };
}
