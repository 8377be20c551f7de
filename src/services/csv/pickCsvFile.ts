import type { TextFile } from '@/platform/files';

import type { Dependencies } from '../accountContext';

export const MAX_FILE_SIZE_MB = 20;
const BYTES_PER_MB = 1024 * 1024;
const ARCHIVE_NAME = /\.(zip|tgz|gz)$/i;
const WORKBOOK_NAME = /\.(xlsx?|numbers|ods)$/i;

export interface RefusedFile {
  status: 'tooLarge' | 'archive' | 'workbook' | 'unreadable';
}

type PickResult = { status: 'picked'; file: TextFile } | { status: 'cancelled' } | RefusedFile;

/** Opens the file picker and reads the file, unless its name or size rules it out. */
export async function pickCsvFile({
  files,
  logError,
}: Dependencies<'files' | 'logError'>): Promise<PickResult> {
  const file = await files.pickFile();
  if (!file) return { status: 'cancelled' };
  try {
    if (ARCHIVE_NAME.test(file.name)) return { status: 'archive' };
    if (WORKBOOK_NAME.test(file.name)) return { status: 'workbook' };
    if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) return { status: 'tooLarge' };
    return { status: 'picked', file: { name: file.name, text: await file.readText() } };
  } catch (error) {
    logError(error);
    return { status: 'unreadable' };
  } finally {
    file.deleteCopy();
  }
}
