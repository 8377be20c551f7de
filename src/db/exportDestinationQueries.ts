import { and, eq } from 'drizzle-orm';

import type { ExportDestination } from '@/domain/exports/exportJob';

import type { Db } from './database';
import { exportJobs } from './schema/exportJobs';

/** Returns the destinations to which this phone has written the reading, or is about to. */
export async function listExportDestinations(
  db: Db,
  readingId: string,
): Promise<ExportDestination[]> {
  const rows = await db
    .select({ destination: exportJobs.destination })
    .from(exportJobs)
    .where(and(eq(exportJobs.readingId, readingId), eq(exportJobs.action, 'write')));
  return rows.map(({ destination }) => destination);
}
