import { readRecordBatches } from './records';

function readRecords(lines) {
  return [...readRecordBatches(lines, ',', 0)].flat();
}

it('numbers a record by its first line', () => {
  expect(readRecords(['a,"b', 'c"', 'd,e'])).toEqual([
    { cells: ['a', 'b\nc'], lineNumber: 1 },
    { cells: ['d', 'e'], lineNumber: 3 },
  ]);
});

it('keeps multi-line cells whole across batches', () => {
  const lines = Array(300).fill(['a,"b', 'c', 'd"']).flat();
  const records = readRecords(lines).map(({ cells }) => cells);
  expect(records).toEqual(Array(300).fill(['a', 'b\nc\nd']));
});

it('continues below an unclosed quotation mark', () => {
  const firstCells = readRecords(['a,b', 'c,"d', 'e,f']).map(({ cells }) => cells[0]);
  expect(firstCells).toEqual(['a', 'c', 'e']);
});
