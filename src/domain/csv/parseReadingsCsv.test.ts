import { parseReadingsCsv, parseReadingsCsvInSteps } from './parseReadingsCsv';

const HEADER = 'Date,Weight (kg),Body fat (%)';
const FILE = `${HEADER}\n2025-03-17 06:45,81.25,24.5\n2025-03-18 21:10,80.9,\n`;

function mapLines(text, mapLine) {
  return text.split('\n').map(mapLine).join('\n');
}

function parseWeights(text, options?) {
  return parseReadingsCsv(text, options).rows.map(({ weightKg }) => weightKg);
}

describe('a file saved again', () => {
  it.each([
    ['semicolons and decimal commas', FILE.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', FILE.replaceAll(',', '\t')],
    ['upper case', FILE.toUpperCase()],
    ['a byte-order mark', `\ufeff${FILE}`],
    ['Windows line ends', FILE.replaceAll('\n', '\r\n')],
    ['mixed line ends', FILE.replace('\n', '\r')],
    ['empty rows', FILE.replaceAll('\n', '\n\n,,\n')],
    ['a title above the header', `Weight\nExported 2025-03-19,,\n${FILE}`],
    ['spaces around cells', FILE.replaceAll(',', ' , ')],
    ['quoted cells', mapLines(FILE, (line) => `"${line.replaceAll(',', '","')}"`)],
    ['reversed columns', mapLines(FILE, (line) => line.split(',').reverse().join(','))],
    ['a row of units', FILE.replace(HEADER, 'Date,Weight,Body fat\n,kg,%')],
    ['a repeated header', FILE.replace('24.5\n', `24.5\n${HEADER}\n`)],
  ])('with %s gives the same result', (_, text) => {
    expect(parseReadingsCsv(text)).toEqual(parseReadingsCsv(FILE));
  });
});

describe('mass unit', () => {
  it('is asked for when the file states none', () => {
    expect(parseReadingsCsv('Date,Weight\n2025-03-17,180')).toEqual({
      status: 'needsMassUnit',
      exampleWeight: 180,
    });
  });

  it('is asked for when only some cells state it', () => {
    expect(parseReadingsCsv('Date,Weight\n2025-03-17,80kg\n2025-03-18,180').status).toBe(
      'needsMassUnit',
    );
  });

  it('applies to every mass without a unit', () => {
    const { rows } = parseReadingsCsv('Date,Weight,Bone\n2025-03-17,200,10', { massUnit: 'lb' });
    expect(rows).toMatchObject([{ weightKg: 90.718, boneMassKg: 4.536 }]);
  });

  it('comes from the header rather than the answer', () => {
    expect(parseWeights(FILE, { massUnit: 'lb' })).toEqual([81.25, 80.9]);
  });

  it('comes from a unit column', () => {
    expect(parseWeights('Date,Weight,Unit\n2025-03-17,80,kg\n2025-03-18,200,lb')).toEqual([
      80, 90.718,
    ]);
  });

  it.each([
    ['a remainder in pounds', '12,13', 82.1],
    ['no remainder', '12,', 76.204],
    ['the whole weight in pounds', '12.9,181', 82.1],
  ])('is stones in one column with %s in another', (_, cells, expected) => {
    expect(parseWeights(`Date,Weight (st),Weight (lb)\n2025-03-17,${cells}`)).toEqual([expected]);
  });

  it('comes from a line above the header', () => {
    expect(parseWeights('#Units:lbs\n#date;weight\n2025-03-17;200')).toEqual([90.718]);
  });

  it('changes at a second header', () => {
    expect(parseWeights(`${FILE}Date,Weight (lb)\n2025-03-19,200`)).toEqual([81.25, 80.9, 90.718]);
  });
});

describe('date order', () => {
  function parseDates(dates, dateOrder?) {
    return parseReadingsCsv([HEADER, ...dates.map((date) => `${date},80`)].join('\n'), {
      dateOrder,
    });
  }

  it('is asked for when no date proves it', () => {
    expect(parseDates(['01/01/2025', '03/04/2025'])).toEqual({
      status: 'needsDateOrder',
      exampleDate: '03/04/2025',
      dateOrders: ['dayFirst', 'monthFirst'],
    });
  });

  it('is asked for when dates contradict each other', () => {
    expect(parseDates(['13/04/2025', '04/14/2025']).status).toBe('needsDateOrder');
  });

  it('is not asked for when both orders give the same dates', () => {
    expect(parseDates(['05/05/2025']).status).toBe('parsed');
  });

  it('follows the answer', () => {
    expect(parseDates(['03/04/2025'], 'monthFirst').rows[0].takenAt).toBe(
      Date.parse('2025-03-04T12:00'),
    );
  });

  it('offers the year first when the last number varies more than the first', () => {
    expect(parseDates(['25/03/17', '25/03/18']).dateOrders).toContain('yearFirst');
  });

  it('follows the answer that the year is first', () => {
    expect(parseDates(['25/03/17', '25/03/18'], 'yearFirst').rows[0].takenAt).toBe(
      Date.parse('2025-03-17T12:00'),
    );
  });

  it('is proven by a row far below', () => {
    expect(parseDates([...Array(500).fill('03/04/2025'), '03/25/2025']).rows[0].takenAt).toBe(
      Date.parse('2025-03-04T12:00'),
    );
  });
});

describe('skipped rows', () => {
  it.each([
    ['2025-02-30,80', { reason: 'invalidDate', cellText: '2025-02-30' }],
    ['Average,80', { reason: 'invalidDate', cellText: 'Average' }],
    ['2025-04-02,80', { reason: 'futureDate', cellText: '2025-04-02' }],
    ['2025-03-19,--', { reason: 'missingWeight' }],
    ['2025-03-19,about 80', { reason: 'notANumber', metricKey: 'weightKg', cellText: 'about 80' }],
    ['2025-03-19,4.9', { reason: 'outOfRange', metricKey: 'weightKg', cellText: '4.9' }],
    ['2025-03-19,80,5,24,5', { reason: 'extraCells' }],
    ['2025-03-17 06:45:00.9,81.25', { reason: 'duplicate' }],
  ])('include "%s" with its line and reason', (line, problem) => {
    const { skippedRows } = parseReadingsCsv(FILE + line, { now: Date.parse('2025-04-01') });
    expect(skippedRows).toEqual([{ ...problem, lineNumber: 4 }]);
  });

  it('exclude equal rows of different people', () => {
    expect(parseWeights('Date,Name,Weight (kg)\n2025-03-17,Sam,80\n2025-03-17,Maya,80')).toEqual([
      80, 80,
    ]);
  });
});

describe('an optional value', () => {
  it.each([
    ['76', 'outOfRange'],
    ['about 20', 'notANumber'],
  ])('such as a body fat of "%s" is reported, and its row stays', (cellText, reason) => {
    expect(parseReadingsCsv(`${HEADER}\n2025-03-19,80,${cellText}`)).toMatchObject({
      rows: [{ weightKg: 80, fatPct: null }],
      omittedValues: [{ reason, metricKey: 'fatPct', cellText, lineNumber: 2 }],
    });
  });

  it('such as an unreadable time is reported, and its row counts as noon', () => {
    expect(parseReadingsCsv('Date,Time,Weight (kg)\n2025-03-19,morning,80')).toMatchObject({
      rows: [{ takenAt: Date.parse('2025-03-19T12:00') }],
      omittedValues: [{ reason: 'invalidTime' }],
    });
  });
});

describe('a comment', () => {
  function parseComment(cell) {
    return parseReadingsCsv(`Date,Weight (kg),Comments\n2025-03-19,80,${cell}`);
  }

  it.each([
    ['"gym,\nthen sauna"', 'gym, then sauna'],
    ['ran 5 km, swam 2', 'ran 5 km, swam 2'],
    ['--', null],
  ])('%j becomes the note %j', (cell, note) => {
    expect(parseComment(cell).rows).toMatchObject([{ note }]);
  });

  it('that is too long is cut between characters and reported', () => {
    expect(parseComment(`${'a'.repeat(199)}👣`)).toMatchObject({
      rows: [{ note: 'a'.repeat(199) }],
      omittedValues: [{ reason: 'noteTooLong' }],
    });
  });

  it('in another encoding is reported instead of garbled', () => {
    expect(parseComment('nach dem Fr\ufffdhst\ufffdck')).toMatchObject({
      rows: [{ note: null }],
      omittedValues: [{ reason: 'noteEncoding' }],
    });
  });
});

it('names the columns that have values and are not imported', () => {
  const text = 'Date,Weight (kg),Steps,Waist,\n2025-03-19,80,9000,--,x';
  expect(parseReadingsCsv(text).unusedColumnNames).toEqual(['Steps', 'Column 5']);
});

it.each([
  ['Date,Steps\n2025-03-17,9000', 'noWeight'],
  ['Day number;Weight\n1;80', 'noDate'],
  ['', 'noDate'],
])('refuses %j with the reason %s', (text, reason) => {
  expect(parseReadingsCsv(text)).toEqual({ status: 'unsupported', reason });
});

it('names the encoding of a UTF-16 file', () => {
  const text = Buffer.from(`\ufeff${FILE}`, 'utf16le').toString('utf8');
  expect(parseReadingsCsv(text)).toEqual({ status: 'unsupported', reason: 'encoding' });
});

describe('limits', () => {
  it.each([
    ['a million empty rows', () => ',,,,\n'.repeat(1e6), 'tooManyRows'],
    ['only line breaks', () => '\r'.repeat(1e6), 'tooManyRows'],
    ['a row of 301 columns', () => ','.repeat(300), 'tooManyColumns'],
    ['an endless cell', () => '8'.repeat(1e6), 'tooManyColumns'],
  ])('refuse %s', (_, createRows, reason) => {
    expect(parseReadingsCsv(FILE + createRows())).toEqual({ status: 'unsupported', reason });
  });

  it('bound the list of skipped rows but not their count', () => {
    const { skippedRows, skippedRowCount } = parseReadingsCsv(FILE + '2025-03-19,,\n'.repeat(300));
    expect([skippedRows.length, skippedRowCount]).toEqual([50, 300]);
  });

  it('list a rare reason after many rows with a common one', () => {
    const { skippedRows } = parseReadingsCsv(
      `${FILE}${'2025-03-19,,\n'.repeat(300)}2025-03-20,812`,
    );
    expect(skippedRows.at(-1).reason).toBe('outOfRange');
  });
});

it('keeps an offset other than UTC as the local time', () => {
  const { rows } = parseReadingsCsv(`${HEADER}\n2025-03-17T06:45:00+05:30,80`);
  expect(rows[0].utcOffsetMinutes).toBe(330);
});

it('yields progress through rows that hold no data too', () => {
  const steps = parseReadingsCsvInSteps(FILE + ',,\n'.repeat(2000), {});
  expect([...steps].at(-1)).toBeGreaterThan(0.9);
});

it('accepts today’s date without a time before noon, but not tomorrow’s', () => {
  const text = 'Date,Weight (kg)\n2027-01-08,84\n2027-01-09,84';
  expect(parseReadingsCsv(text, { now: Date.parse('2027-01-08T05:50') })).toMatchObject({
    rows: [{ takenAt: Date.parse('2027-01-08T12:00') }],
    skippedRows: [{ reason: 'futureDate' }],
  });
});

it('pauses every few lines when the lines are long', () => {
  const line = `2025-03-17,80,${'"a'.repeat(4000)}\n`;
  const steps = parseReadingsCsvInSteps(`Date,Weight (kg),Note\n${line.repeat(30)}`, {});
  expect([...steps].filter((progress) => progress > 0).length).toBeGreaterThanOrEqual(10);
});
