import { MAX_NOTE_LENGTH } from './reading';

/** Returns `text` as one trimmed line, or null if it is blank. Throws if it is too long. */
export function normalizeNote(text: string): string | null {
  const note = text.replace(/\s+/g, ' ').trim();
  if (note.length > MAX_NOTE_LENGTH) {
    throw new RangeError(`note.length=${note.length} exceeds ${MAX_NOTE_LENGTH}`);
  }
  return note === '' ? null : note;
}

/** Returns the note of two merged readings, truncated to `MAX_NOTE_LENGTH`. */
export function joinNotes(first: string | null, second: string | null): string {
  const notes = new Set([first, second].filter((note) => note !== null));
  const truncated = [...notes].join(' · ').slice(0, MAX_NOTE_LENGTH);
  // Truncation can split a surrogate pair.
  return truncated.replace(/[\ud800-\udbff]$/, '');
}
