/** Finds and unpacks the weight file in the ZIP archives that Withings, Fitbit and Zepp deliver. */
import { inflateSync, type UnzipFileInfo, unzipSync } from 'fflate';

import { AES_COMPRESSION_METHOD, decryptEntry, readEncryptedEntry } from './archiveEncryption';
import { getHeaderHint } from './headerHints';
import type { Steps } from './steps';

export type ArchiveEntry = Pick<UnzipFileInfo, 'name' | 'size' | 'originalSize' | 'compression'>;

/** macOS adds a "._" file beside each real one. */
const TABLE_NAME = /(^|\/)(?!\._)[^/]*\.[ct]sv$/i;
const ZEPP_NAME = /(^|\/)BODY_\d+\.csv$/;

/** Returns the CSV files that are named like a weight file, or else all. Throws for a damaged archive. */
export function listWeightEntries(archive: Uint8Array): ArchiveEntry[] {
  const tables: ArchiveEntry[] = [];
  unzipSync(archive, {
    filter(entry) {
      if (TABLE_NAME.test(entry.name)) tables.push(entry);
      return false;
    },
  });
  const weightTables = tables.filter(({ name }) => ZEPP_NAME.test(name) || isWeightFileName(name));
  return weightTables.length > 0 ? weightTables : tables;
}

export function isEncrypted({ compression }: ArchiveEntry): boolean {
  return compression === AES_COMPRESSION_METHOD;
}

/**
 * Returns the content of `entry`, or null for a wrong `password`. Throws for a damaged archive. It
 * never allocates more than `entry.originalSize`.
 */
export function* unpackEntry(
  archive: Uint8Array,
  entry: ArchiveEntry,
  password: string,
): Steps<Uint8Array | null> {
  if (isEncrypted(entry)) {
    const content = decryptEntry(yield* readEncryptedEntry(archive, entry.name), password);
    if (!content || content.length === entry.originalSize) return content;
    return inflateSync(content, { out: new Uint8Array(entry.originalSize) });
  }
  const isEntry = ({ name, originalSize }: ArchiveEntry): boolean =>
    name === entry.name && originalSize === entry.originalSize;
  const content = unzipSync(archive, { filter: isEntry })[entry.name];
  if (!content) throw new Error(`The archive has no entry with name=${entry.name}`);
  return content;
}

function isWeightFileName(path: string): boolean {
  const { mentionsWeight, isDerived } = getHeaderHint(path.slice(path.lastIndexOf('/') + 1));
  return mentionsWeight && !isDerived;
}
