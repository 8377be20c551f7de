import { advanceCursor, START_CURSOR } from './cursor';

function createPositions(...secondsList) {
  return secondsList.map((seconds, index) => ({
    seconds,
    nanoseconds: 0,
    documentId: `id-${index}`,
  }));
}

it('moves to the last position', () => {
  expect(advanceCursor(START_CURSOR, createPositions(100, 101))).toMatchObject({
    seconds: 101,
    documentId: 'id-1',
  });
});

it('adds a page to the counts of the previous pages', () => {
  const cursor = advanceCursor(START_CURSOR, createPositions(100, 101));
  expect(advanceCursor(cursor, createPositions(101, 102)).overlapCounts).toEqual({
    100: 1,
    101: 2,
    102: 1,
  });
});

it('drops the counts from before the overlap', () => {
  expect(advanceCursor(START_CURSOR, createPositions(100, 101, 106)).overlapCounts).toEqual({
    101: 1,
    106: 1,
  });
});
