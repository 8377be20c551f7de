import { MAX_NOTE_LENGTH, type Reading } from './reading';

type NoteFields = Pick<Reading, 'note' | 'noteUpdatedAt'>;

/** Returns `text` as one trimmed line, or null if it is blank. Throws if it is too long. */
export function normalizeNote(text: string): string | null {
  const note = text.replace(/\s+/g, ' ').trim();
  if (note.length > MAX_NOTE_LENGTH) {
    throw new RangeError(`note.length=${note.length} exceeds ${MAX_NOTE_LENGTH}`);
  }
  return note === '' ? null : note;
}

/** Returns the note of two merged readings, truncated to `MAX_NOTE_LENGTH`, with the later edit time. */
export function joinNotes(first: NoteFields, second: NoteFields): NoteFields {
  const notes = new Set([first.note, second.note].filter((note) => note !== null));
  const truncated = [...notes].join(' · ').slice(0, MAX_NOTE_LENGTH);
  const editTimes = [first.noteUpdatedAt, second.noteUpdatedAt].filter((time) => time !== null);
  return {
    // Truncation can split a surrogate pair.
    note: normalizeNote(truncated.replace(/[\ud800-\udbff]$/, '')),
    noteUpdatedAt: editTimes.length === 0 ? null : Math.max(...editTimes),
  };
}
