import { strFromU8 } from 'fflate';

import {
  type ArchiveEntry,
  isEncrypted,
  listWeightEntries,
  unpackEntry,
} from '@/domain/csv/archive';
import { BYTES_PER_MB, MAX_ARCHIVE_SIZE_MB, MAX_FILE_SIZE_MB } from '@/domain/csv/limits';
import type { PickedFile, TextFile } from '@/platform/files';

import type { Dependencies } from '../accountContext';
import { type ProgressOptions, reportProgress, runSteps } from '../progress';

const ZIP_NAME = /\.zip$/i;
const OTHER_ARCHIVE_NAME = /\.(tgz|gz|tar|7z|rar)$/i;
const WORKBOOK_NAME = /\.(xlsx?|numbers|ods)$/i;
const MAX_ENTRY_CHOICE_COUNT = 30;

export interface RefusedFile {
  status: 'refused';
  reason:
    | 'tooLarge'
    | 'workbook'
    | 'unreadable'
    | 'otherArchive'
    | 'archiveTooLarge'
    | 'unreadableArchive'
    | 'noWeightEntry';
}

export interface ArchivedFile {
  archive: Uint8Array;
  entry: ArchiveEntry;
}

export interface EntryQuestion {
  status: 'needsEntry';
  archive: Uint8Array;
  entries: ArchiveEntry[];
}

export interface PasswordQuestion extends ArchivedFile {
  status: 'needsPassword';
  rejectedPassword: string | null;
}

export type PickResult =
  | { status: 'picked'; file: TextFile }
  | { status: 'cancelled' }
  | RefusedFile
  | EntryQuestion
  | PasswordQuestion;

/** Opens the file picker and reads the file, unless its name or size rules it out. */
export async function pickCsvFile(
  dependencies: Dependencies<'files' | 'logError'>,
  options: ProgressOptions = {},
): Promise<PickResult> {
  const file = await dependencies.files.pickFile();
  if (!file) return { status: 'cancelled' };
  const isZip = ZIP_NAME.test(file.name);
  try {
    return await (isZip ? openArchive(dependencies, file, options) : readTextFile(file));
  } catch (error) {
    if (options.signal?.aborted) throw error;
    dependencies.logError(error);
    return refuseFile(isZip ? 'unreadableArchive' : 'unreadable');
  } finally {
    file.deleteCopy();
  }
}

/** Unpacks one file of an archive, or asks for its password. */
export async function readArchivedFile(
  { logError }: Dependencies<'logError'>,
  { archive, entry }: ArchivedFile,
  password: string | null,
  options: ProgressOptions = {},
): Promise<PickResult> {
  if (Math.max(entry.size, entry.originalSize) > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    return refuseFile('tooLarge');
  }
  const question = { status: 'needsPassword', archive, entry, rejectedPassword: password } as const;
  if (isEncrypted(entry) && password === null) return question;
  await reportProgress(options, 0);
  try {
    const content = await runSteps(unpackEntry(archive, entry, password ?? ''), options);
    if (!content) return question;
    const name = entry.name.slice(entry.name.lastIndexOf('/') + 1);
    return { status: 'picked', file: { name, text: strFromU8(content) } };
  } catch (error) {
    if (options.signal?.aborted) throw error;
    logError(error);
    return refuseFile('unreadableArchive');
  }
}

async function readTextFile(file: PickedFile): Promise<PickResult> {
  if (OTHER_ARCHIVE_NAME.test(file.name)) return refuseFile('otherArchive');
  if (WORKBOOK_NAME.test(file.name)) return refuseFile('workbook');
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) return refuseFile('tooLarge');
  return { status: 'picked', file: { name: file.name, text: await file.readText() } };
}

async function openArchive(
  dependencies: Dependencies<'logError'>,
  file: PickedFile,
  options: ProgressOptions,
): Promise<PickResult> {
  if (file.sizeBytes > MAX_ARCHIVE_SIZE_MB * BYTES_PER_MB) return refuseFile('archiveTooLarge');
  await reportProgress(options, 0);
  const archive = await file.readBytes();
  const entries = listWeightEntries(archive);
  const [entry] = entries;
  if (!entry || entries.length > MAX_ENTRY_CHOICE_COUNT) return refuseFile('noWeightEntry');
  if (entries.length > 1) return { status: 'needsEntry', archive, entries };
  return readArchivedFile(dependencies, { archive, entry }, null, options);
}

function refuseFile(reason: RefusedFile['reason']): RefusedFile {
  return { status: 'refused', reason };
}
