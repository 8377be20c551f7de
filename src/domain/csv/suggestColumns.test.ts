import { parseReadingsCsv } from './parseReadingsCsv';

function parseWithSuggestion(lines, massUnit = 'kg') {
  const text = lines.join('\n');
  return parseReadingsCsv(text, { columns: parseReadingsCsv(text).suggestedColumns, massUnit });
}

function listSuggestedFields(...lines) {
  return parseReadingsCsv(lines.join('\n')).suggestedColumns.map(
    (meaning) => meaning?.field ?? null,
  );
}

it.each([
  ['Japanese', ['日付,体重(kg),メモ', '2025/3/17,80.5,朝', '2025/3/18,79.8,']],
  ['Chinese half kilograms', ['日期,体重（斤）', '2025年3月17日,161', '2025年3月18日,159.6']],
  ['Russian', ['Дата;Вес', '17.03.2025;80,5 кг', '18.03.2025;79,8 кг']],
  [
    'an unknown language',
    ['Rhif,Dyddiad,Camau,Pwysau', '61,2025-03-17,9000,80.5', '62,2025-03-18,300,79.8'],
  ],
  ['no header', ['2025-03-17,pm,80.5,27.1', '2025-03-18,am,79.8,27.8']],
  ['aligned text', ['2025-03-17   80.5 kg', '2025-03-18   79.8 kg']],
  ['a title', ['Mein Gewicht,', '', 'Tag,kg', '17. März 2025,80.5', '18. März 2025,79.8']],
  ['a row of units', ['Datum;Gewicht', ';g', '17.03.2025;80500', '18.03.2025;79800']],
  ['lines quoted twice', ['"Date,""Weight (kg)"""', '"2025-03-17,80.5"', '"2025-03-18,79.8"']],
  [
    'a dated summary above the header',
    ['Stand;20.03.2025;Größe;180', 'Datum;Gewicht', '17.03.2025;80,5', '18.03.2025;79,8'],
  ],
  ['Greek times', ['17/3/2025 12:00 μ.μ.;80,5', '18/3/2025 12:00 μμ;79,8']],
  ['direction marks', ['\u200e17/\u200e03/\u200e2025,80.5', '\u200e18/\u200e03/\u200e2025,79.8']],
  [
    'record types with a suffix',
    [
      '2025-03-17,Weight (kg),80.5',
      '2025-03-17,Waist (cm),91',
      '2025-03-18,Weight (Withings),79.8',
    ],
  ],
  [
    'a birth date first',
    ['Born,On,Kilos', '1987-05-14,2025-03-17,80.5', '1987-05-14,2025-03-18,79.8'],
  ],
  [
    'a named date in three columns',
    ['Day,Month,Year,Weight', '17,March,2025,80.5', '18,March,2025,79.8'],
  ],
  ['an unnamed date in three columns', ['2025,3,17,80.5', '2025,3,18,79.8']],
  [
    'a time beside an unknown date name',
    ['When,Time,Weight', '2025-03-17,12:00,80.5', '2025-03-18,12:00,79.8'],
  ],
  [
    'a timestamp of the entry',
    [
      'Timestamp,Date,Weight',
      '2025-03-20 09:00,2025-03-17,80.5',
      '2025-03-20 09:01,2025-03-18,79.8',
    ],
  ],
  [
    'dates in rows of their own',
    [
      'Time,Weight,Change,',
      '" Mar 17, 2025",',
      '12:00 PM,80.5 kg,0.3 kg,',
      '" Mar 18, 2025",',
      '12:00 PM,79.8 kg,0.7 kg,',
    ],
  ],
  [
    'German dates in rows of their own',
    [
      'Zeit,Gewicht,BMI,',
      '" 17. Mrz 2025",',
      '12:00,80.5 kg,25.4,',
      '" 18. Mrz 2025",',
      '12:00,79.8 kg,25.2,',
    ],
  ],
  [
    'several kinds of record',
    [
      'type,sourceVersion,startDate,unit,value',
      'HKQuantityTypeIdentifierLeanBodyMass,17.2,2025-03-17 12:00:00 -0400,kg,60.1',
      'HKQuantityTypeIdentifierBodyMass,17.2,2025-03-17 12:00:00 -0400,kg,80.5',
      'HKQuantityTypeIdentifierBodyMass,17.3,2025-03-18 12:00:00 -0400,kg,79.8',
    ],
  ],
  [
    'a later section of distances',
    ['日付,体重', '2025-03-17,80.5', '2025-03-18,79.8', '日付,距離', '2025-03-19,10.5'],
  ],
  [
    'months of rows without a weight',
    [
      'Date,Steps,Average weight (kg)',
      ...Array(200).fill('2024-01-01,9000,'),
      '2025-03-17,1,80.5',
      '2025-03-18,1,79.8',
    ],
  ],
  [
    'months of rows with only a date',
    ['Fecha;Peso', ...Array(200).fill('2024-01-01;'), '2025-03-17;80,5', '2025-03-18;79,8'],
  ],
])('reads a log with %s', (_, lines) => {
  expect(parseWithSuggestion(lines).rows).toMatchObject([
    { takenAt: Date.parse('2025-03-17T12:00'), weightKg: 80.5 },
    { takenAt: Date.parse('2025-03-18T12:00'), weightKg: 79.8 },
  ]);
});

it('reads the composition and the comment of a translated Withings export', () => {
  const { rows } = parseWithSuggestion([
    'Date,Gewicht (kg),Fettmasse (kg),Knochenmasse (kg),Muskelmasse (kg),Wasseranteil (kg),Kommentare',
    '2025-03-17 12:00:00,80,20,3,57,44,Urlaub',
  ]);
  expect(rows).toMatchObject([
    { fatPct: 25, boneMassKg: 3, muscleMassKg: 57, waterPct: 55, note: 'Urlaub' },
  ]);
});

it.each([
  'date,st,lbs\n2025-03-17,12,13',
  'Date,Weight (st),lb\n2025-03-17,12,13',
  'Date,Weight (st lb),\n2025-03-17,12,13',
  'Date,Weight,\n,st,lb\n2025-03-17,12,13',
  'Day,Morning (st:lb)\n2025-03-17,12:13',
])('reads the stones and pounds of %j', (text) => {
  expect(parseWithSuggestion([text]).rows).toMatchObject([{ weightKg: 82.1 }]);
});

it('skips a decimal number in a column of stones and pounds', () => {
  const { skippedRows } = parseWithSuggestion(['Date,Weight (st.lb)', '2025-03-17,12.11']);
  expect(skippedRows).toMatchObject([{ reason: 'ambiguousStones' }]);
});

it.each(['Goal weight', 'Planned weight', 'Start weight', '7-day avg weight', 'Målvikt (kg)'])(
  'does not suggest "%s" as the weight',
  (name) => {
    const fields = listSuggestedFields(`Day,${name},Actual`, '2025-03-17,75.5,80.5');
    expect(fields).toEqual(['date', null, 'weightKg']);
  },
);

it.each([
  ['in grams', 'Protein (g),Fat (g),Steps'],
  ['beside carbohydrates', 'Protein,Fat,Carbs'],
  ['beside calories', 'Protein,Fat,Calories'],
])('does not take nutrients %s for body composition', (_, header) => {
  const { rows } = parseWithSuggestion([`Date,Weight,${header}`, '2025-03-17,80,35,60,190']);
  expect(rows).toMatchObject([{ weightKg: 80, proteinPct: null, fatPct: null }]);
});

it('reads the body fat of a diet log', () => {
  const { rows } = parseWithSuggestion([
    'Date,Weight,Fat,Carbs,Body fat',
    '2025-03-17,80,60,190,25',
  ]);
  expect(rows[0].fatPct).toBe(25);
});

it('does not separate a growing child’s rows by height', () => {
  const { rows } = parseWithSuggestion([
    'Date,Weight,Height',
    '2024-03-17,22,118',
    '2025-03-17,24,124',
  ]);
  expect(rows.map(({ heightCm }) => heightCm)).toEqual([null, null]);
});

it.each(['2025-03-32,', 'Yesterday,', '2025-03-18,82,25'])(
  'reports a time below "%s" instead of giving it an earlier date',
  (line) => {
    const { skippedRows } = parseWithSuggestion([
      'Time,Weight,BMI',
      '2025-03-17,',
      '7:00,80,25',
      line,
      '7:05,81,25',
    ]);
    expect(skippedRows.at(-1)).toMatchObject({ reason: 'invalidDate', lineNumber: 5 });
  },
);

it('asks which of two weight columns to read', () => {
  expect(listSuggestedFields('Date,Weight,Weight', '2025-03-17,80,62')).toEqual([
    'date',
    'weightKg',
    null,
  ]);
});

it('reads the columns and the unit that the user chose', () => {
  const columns = [{ field: 'date', unit: '' }, null, { field: 'weightKg', unit: 'lb' }];
  const { rows } = parseReadingsCsv('Date,Sam,Maya\n2025-03-17,180,200', { columns });
  expect(rows).toMatchObject([{ weightKg: 90.718 }]);
});

it('asks for the columns of a known export on request', () => {
  expect(
    parseReadingsCsv('Date,Weight (kg)\n2025-03-17,80', { reviewsColumns: true }),
  ).toMatchObject({
    status: 'needsColumns',
    suggestedColumns: [{ field: 'date' }, { field: 'weightKg', unit: 'kg' }],
  });
});
