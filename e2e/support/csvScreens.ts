import type { Phone } from './Phone';

export async function openCsvScreen(
  phone: Phone,
  rowTitle: 'Import from another app' | 'Export readings',
): Promise<void> {
  await phone.openTab('Account');
  await phone.tapButton('Settings');
  await phone.tapButton(rowTitle);
}

/** Taps the button that opens the file picker, and picks a file with `content`. */
export async function chooseCsvFile(
  phone: Phone,
  content: string | Uint8Array,
  name = 'readings.csv',
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(/ file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
