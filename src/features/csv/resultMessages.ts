import { formatCount, formatNumber } from '@/domain/units/quantity';
import type { ImportResult } from '@/services/import/importRows';

import type { Fact } from './FactList';

export interface ImportOutcome extends ImportResult {
  /** The members that the readings were imported for. */
  memberIds: string[];
  skippedPeople: { title: string; readingCount: number }[];
  /** The rows or samples of the source that gave no reading. */
  skippedRowCount: number;
}

/** Lists everything that the source held and the import did not add. */
export function listLeftOut({
  addedCount,
  statusCounts,
  skippedPeople,
  skippedRowCount,
}: ImportOutcome): Fact[] {
  const possibleDuplicateCount = statusCounts.new + statusCounts.possibleDuplicate - addedCount;
  const facts = skippedPeople.map(({ title, readingCount }): Fact => ({
    icon: 'person-remove-outline',
    title: `${title} was skipped`,
    subtitle: `${formatCount(readingCount, 'reading')} had no member to go to.`,
  }));
  if (statusCounts.saved > 0) {
    facts.push({
      icon: 'checkmark-done-outline',
      title: `${formatNumber(statusCounts.saved)} already saved`,
      subtitle: 'A reading you have isn’t added twice.',
    });
  }
  if (possibleDuplicateCount > 0) {
    facts.push({
      icon: 'copy-outline',
      title: formatCount(possibleDuplicateCount, 'possible duplicate'),
      subtitle: 'You can import again and include them.',
    });
  }
  if (skippedRowCount > 0) {
    facts.push({
      icon: 'remove-circle-outline',
      title: `${formatNumber(skippedRowCount)} skipped`,
      subtitle: 'For the reasons shown in the preview.',
    });
  }
  return facts;
}

/** `remaining` is undefined when it could not be counted. */
export function describeUndo(remaining?: { readingCount: number; changedCount: number }): string {
  if (!remaining) {
    return 'This removes every reading that it added, including any you have edited or moved since.';
  }
  const { readingCount, changedCount } = remaining;
  if (readingCount === 0) return 'None of its readings are left.';
  return [
    `This removes ${formatCount(readingCount, 'imported reading')} from Barefoot on all your phones.`,
    changedCount > 0 &&
      `That includes ${formatNumber(changedCount)} you have edited or moved since; those changes are lost.`,
    'You can import again later.',
  ]
    .filter(Boolean)
    .join(' ');
}
