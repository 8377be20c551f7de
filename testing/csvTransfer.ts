import assert from 'node:assert';

import { parseReadingsCsv } from '@/domain/csv/parseReadingsCsv';
import type { Member } from '@/domain/members/member';
import { createCsvService } from '@/services/csv/csvService';
import { type ImportResult, importRows } from '@/services/import/importRows';
import type { ProgressOptions } from '@/services/progress';

import type { TestContext } from './testContext';

/** Imports every row of `text` for `member`. */
export function importCsvText(
  context: TestContext,
  member: Member,
  text: string,
  {
    includesPossibleDuplicates = false,
    ...options
  }: ProgressOptions & { includesPossibleDuplicates?: boolean } = {},
): Promise<ImportResult> {
  const result = parseReadingsCsv(text, { now: context.clock.getTime() });
  assert(result.status === 'parsed', `status=${result.status}; expected parsed`);
  const assignments = [{ memberId: member.id, rows: result.rows }];
  const request = {
    importSource: 'file',
    sourceName: 'readings.csv',
    assignments,
    includesPossibleDuplicates,
  } as const;
  return importRows(context, request, options);
}

/** Returns the text that an export shares; a null `memberId` means everyone. */
export async function exportCsvText(
  context: TestContext,
  memberId: string | null,
): Promise<string> {
  await createCsvService(context).shareExport(memberId, {});
  const { sharedFile } = context.files.store.getState();
  assert(sharedFile);
  return sharedFile.text;
}
