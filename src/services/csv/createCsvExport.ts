import { listReadingsAfter } from '@/db/csvQueries';
import { listMembers } from '@/db/memberQueries';
import { countReadings } from '@/db/readingQueries';
import {
  formatExportFileName,
  formatExportHeader,
  formatExportRows,
  indexByExportName,
} from '@/domain/csv/barefootFormat';
import { calculateSum } from '@/domain/math/statistics';
import { getLocalDay } from '@/domain/time/localTime';
import { getLocalInstant } from '@/platform/clock';
import type { TextFile } from '@/platform/files';

import type { Dependencies } from '../accountContext';
import { BATCH_ROW_COUNT, type ProgressOptions, reportProgress } from './progress';

/** Returns the confirmed readings of one member as a CSV file; a null `memberId` means everyone. */
export function createCsvExport(
  { clock, database }: Dependencies<'clock' | 'database'>,
  memberId: string | null,
  options: ProgressOptions = {},
): Promise<TextFile> {
  // One read for all pages, so that a download in between cannot leave the file inconsistent.
  return database.read(async (db) => {
    const members = [...indexByExportName(await listMembers(db))]
      .map(([name, { id }]) => ({ id, name }))
      .filter(({ id }) => memberId === null || id === memberId);
    const counts = await Promise.all(members.map(({ id }) => countReadings(db, id)));
    const rowCount = calculateSum(counts);
    const chunks = [formatExportHeader()];
    let exportedCount = 0;

    for (const { id, name } of members) {
      let page = await listReadingsAfter(db, id, undefined, BATCH_ROW_COUNT);
      while (page.length > 0) {
        chunks.push(formatExportRows(name, page));
        exportedCount += page.length;
        await reportProgress(options, exportedCount / rowCount);
        page = await listReadingsAfter(db, id, page.at(-1), BATCH_ROW_COUNT);
      }
    }
    const today = getLocalDay(getLocalInstant(clock));
    const memberName = memberId === null ? undefined : members[0]?.name;
    return { name: formatExportFileName(today, memberName), text: chunks.join('') };
  });
}
