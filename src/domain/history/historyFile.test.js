import { readHistoryFile, resolveAnswers } from './historyFile';

const readLines = (...lines) => readHistoryFile(lines.join('\n'));

describe('questions', () => {
  test('asks for the weight unit with the first weight above zero', () => {
    const { questions } = readLines(
      'Date,Exercise Name,Weight,Reps',
      '2026-03-02,Dip,0,8',
      '2026-03-02,Squat,135.0,5',
    );

    expect(questions).toEqual({ weightUnit: { value: 135, exerciseName: 'Squat' } });
  });

  test.each([
    ['the header', 'Date,Weight in kg', '2026-03-02,80'],
    ['a unit column', 'Date,Weight,Unit', '2026-03-02,80,kg'],
    ['the cell', 'Date,Weight', '2026-03-02,80 kg'],
  ])('asks nothing when %s states the unit', (_, ...lines) => {
    expect(readLines(...lines).questions).toEqual({});
  });

  test('asks for the date order when every date can be read both ways', () => {
    const { questions } = readLines('Date,Calories', '3/3/2026,2000', '3/2/2026,2000');

    expect(questions.dateOrder).toEqual({
      text: '3/2/2026',
      dates: { 'day-first': '2026-02-03', 'month-first': '2026-03-02' },
    });
  });

  test.each([
    ['3/2/2026', '3/14/2026', 'month-first'],
    ['3/2/2026', '14/2/2026', 'day-first'],
    ['03.02.2026', '04.02.2026', 'day-first'],
  ])('the dates %s and %s decide the order: %s', (firstDate, secondDate, expectedOrder) => {
    const file = readLines('Date,Calories', `${firstDate},2000`, `${secondDate},2000`);

    expect(resolveAnswers(file, {}).dateOrder).toBe(expectedOrder);
  });

  test.each([
    ['2026-03-02,80', /weight of 80 is in kg or lb/],
    ['3/2/2026,80 kg', /“3\/2\/2026” has the day or the month first/],
  ])('an unanswered question about "%s" is an error that names it', (line, expectedMessage) => {
    expect(() => resolveAnswers(readLines('Date,Weight', line), {})).toThrow(expectedMessage);
  });
});

test.each([
  ['an empty file', ' \n', /empty/],
  ['a header without rows', 'Date,Weight\n,\n', /no rows/],
  ['a ZIP file or workbook', 'PK\u0003\u0004\u0014\u0000', /Unzip it/],
  ['UTF-16', Buffer.from('Date,Weight', 'utf16le').toString(), /save it as “CSV UTF-8”/],
  [
    'Latin-1',
    Buffer.from('Date,Food,Calories\n2026-03-02,Müsli,300', 'latin1').toString(),
    /Line 2 .* isn’t UTF-8/,
  ],
  ['JSON', '{"schemaVersion":1}', /JSON file/],
  ['unknown columns', 'Date,Steps\n2026-03-02,9000', /columns it needs/],
  [
    'a column that only contains a known name',
    'Date,Goal weight\n2026-03-02,75',
    /columns it needs/,
  ],
  ['a training log without exercises', 'Date,Weight,Reps\n2026-03-02,80,5', /columns it needs/],
  [
    'several sets per row',
    'Date,Exercise,Sets,Reps,Weight\n2026-03-02,Squat,3,5,80',
    /one set per row/,
  ],
  ['an unclosed quote', 'Date,Weight\n2026-03-02,"80\n2026-03-03,81', /Row 2 has a quotation mark/],
  [
    'a stray quote that absorbs the next row',
    'Date,Weight,Note\n2026-03-02,80,"a"b\n2026-03-03,81,"c"',
    /Row 2 has a quotation mark/,
  ],
  ['an unknown month name', 'Date,Weight\n2 Mar 2026,80\n3 Xyz 2026,80', /“3 Xyz 2026” in row 3/],
  ['dates without a year', 'Date,Weight\nMar 2,80', /can’t read the dates .* “Mar 2” in row 2/],
  ['both date orders', 'Date,Weight\n14/3/2026,80\n3/15/2026,80', /day first .* month first/],
])('refuses %s and names the cause', (_, text, expectedMessage) => {
  expect(() => readHistoryFile(text)).toThrow(expectedMessage);
});
