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
import type { OutgoingFile } from '@/platform/files';

import type { Dependencies } from '../accountContext';
import { BATCH_ROW_COUNT, type ProgressOptions, reportProgress } from '../progress';

/** Writes the confirmed readings of one member to a CSV file; a null `memberId` means everyone. */
export function writeCsvExport(
  { clock, database, files }: Dependencies<'clock' | 'database' | 'files'>,
  memberId: string | null,
  options: ProgressOptions = {},
): Promise<OutgoingFile> {
  // One read for all pages, so that a download in between cannot leave the file inconsistent.
  return database.read(async (db) => {
    const members = [...indexByExportName(await listMembers(db))]
      .map(([name, { id }]) => ({ id, name }))
      .filter(({ id }) => memberId === null || id === memberId);
    const counts = await Promise.all(members.map(({ id }) => countReadings(db, id)));
    const rowCount = calculateSum(counts);
    const today = getLocalDay(getLocalInstant(clock));
    const memberName = memberId === null ? undefined : members[0]?.name;
    const file = files.createCsvFile(formatExportFileName(today, memberName));
    file.appendText(formatExportHeader());
    let exportedCount = 0;

    for (const { id, name } of members) {
      let page = await listReadingsAfter(db, id, undefined, BATCH_ROW_COUNT);
      while (page.length > 0) {
        file.appendText(formatExportRows(name, page));
        exportedCount += page.length;
        await reportProgress(options, exportedCount / rowCount);
        page = await listReadingsAfter(db, id, page.at(-1), BATCH_ROW_COUNT);
      }
    }
    return file;
  });
}
