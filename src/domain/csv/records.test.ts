import { readRecords } from './records';

it('numbers a record by its first line', () => {
  expect([...readRecords(['a,"b', 'c"', 'd,e'], ',', 0)]).toEqual([
    { cells: ['a', 'b\nc'], lineNumber: 1 },
    { cells: ['d', 'e'], lineNumber: 3 },
  ]);
});

it('keeps multi-line cells whole across batches', () => {
  const lines = Array(300).fill(['a,"b', 'c', 'd"']).flat();
  const records = Array.from(readRecords(lines, ',', 0), ({ cells }) => cells);
  expect(records).toEqual(Array(300).fill(['a', 'b\nc\nd']));
});

it('continues below an unclosed quotation mark', () => {
  const firstCells = Array.from(
    readRecords(['a,b', 'c,"d', 'e,f'], ',', 0),
    ({ cells }) => cells[0],
  );
  expect(firstCells).toEqual(['a', 'c', 'e']);
});
