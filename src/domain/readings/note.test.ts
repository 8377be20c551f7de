import { joinNotes, normalizeNote } from './note';

const createNote = (note, noteUpdatedAt = 1) => ({ note, noteUpdatedAt });

it('turns line breaks and repeated spaces into one space', () => {
  expect(normalizeNote(' After\n a  run ')).toBe('After a run');
});

it('rejects a note of more than 200 characters', () => {
  expect(() => normalizeNote('x'.repeat(201))).toThrow('note.length=201');
});

it('joins equal notes into one', () => {
  expect(joinNotes(createNote('Holiday'), createNote('Holiday')).note).toBe('Holiday');
});

it('gives joined notes the later edit time', () => {
  expect(joinNotes(createNote('Holiday', 7), createNote('Hotel', 5)).noteUpdatedAt).toBe(7);
});

it('truncates joined notes without splitting an emoji', () => {
  expect(joinNotes(createNote('x'.repeat(196)), createNote('🏃')).note).toBe(
    `${'x'.repeat(196)} ·`,
  );
});
