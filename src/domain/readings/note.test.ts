import { joinNotes, normalizeNote } from './note';

it('turns line breaks and repeated spaces into one space', () => {
  expect(normalizeNote(' After\n a  run ')).toBe('After a run');
});

it('rejects a note of more than 200 characters', () => {
  expect(() => normalizeNote('x'.repeat(201))).toThrow('note.length=201');
});

it('joins equal notes into one', () => {
  expect(joinNotes('Holiday', 'Holiday')).toBe('Holiday');
});

it('truncates joined notes without splitting an emoji', () => {
  expect(joinNotes('x'.repeat(196), '🏃')).toBe(`${'x'.repeat(196)} · `);
});
