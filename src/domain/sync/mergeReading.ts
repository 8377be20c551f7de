/** What a downloaded reading does to its row: a delete wins, otherwise the later values and the later note. */
import isEqual from 'fast-deep-equal';

import { type LiveReadingDocument, toReadingDocument } from './documents';
import { applyMergedFields, SYNCED_RECORD } from './syncState';
import type { Reading } from '../readings/reading';

export function toSyncedReading(
  id: string,
  memberId: string,
  document: LiveReadingDocument,
): Reading {
  return { ...document, ...SYNCED_RECORD, id, memberId, needsConfirmation: false };
}

/** On equal edit times `document` wins, as it does in the rules. Returns `reading` itself if it is unchanged. */
export function mergeReading(reading: Reading, document: LiveReadingDocument): Reading {
  if (reading.deleted) return reading;
  const values = reading.updatedAt > document.updatedAt ? toReadingDocument(reading) : document;
  const { note, noteUpdatedAt } =
    (reading.noteUpdatedAt ?? 0) > (document.noteUpdatedAt ?? 0) ? reading : document;
  const mergedFields = {
    ...values,
    note,
    noteUpdatedAt,
    // These are set once. An edit by release 1.0 erases them on the server, so they are uploaded again.
    importSource: document.importSource ?? reading.importSource,
    originalWeighIn: document.originalWeighIn ?? reading.originalWeighIn,
  };
  return applyMergedFields(reading, mergedFields, !isEqual(mergedFields, document));
}
