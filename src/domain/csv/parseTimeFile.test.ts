import { ambiguousFile, timeFiles } from '../../../test/support/timeFiles';
import { parseEntries, parseText, tryParseText } from '../../../test/support/timeParsing';

describe('text cells', () => {
  test('a backslash is not an escape character', async () => {
    expect((await parseEntries(timeFiles.togglNew.text))[0].note).toBe('Scans in E:\\atlas\\');
  });

  test('a dash is an empty cell', async () => {
    expect((await parseEntries(timeFiles.togglNew.text))[1]).toMatchObject({ project: '', note: '' });
  });

  test('German headings and values are recognised', async () => {
    expect(await parseEntries(timeFiles.kimaiGermanInSeconds.text)).toMatchObject([
      { client: 'Mühle Süd', project: 'Etiketten', task: 'Satz', note: 'Entwürfe', billable: true },
      { billable: false },
    ]);
  });

  test('"Activity" is the task', async () => {
    expect((await parseEntries(timeFiles.clockifyMonthFirst.text))[0].task).toBe('Layout');
  });

  test('entries are billable by default', async () => {
    expect(await parseEntries('Date,Hours\n2026-03-17,1')).toMatchObject([{ billable: true }]);
  });
});

test.each([
  '2026-03-17',
  '2026/3/17',
  '20260317',
  '17.03.2026',
  '17/3/26',
  '3/17/2026 0:00',
  '17-Mar-26',
  'Tuesday, March 17th, 2026',
  'Di., 17. März 2026',
  '17 de março de 2026',
  '46098',
])('parses the date %s', async (date) => {
  expect(await parseEntries(`Date,Hours\n"${date}",1`)).toMatchObject([{ start: '2026-03-17T09:00' }]);
});

test.each([
  ['1:30', 'Duration', 5400],
  ['45 Min.', 'Dauer', 2700],
  ['1 Std. 15 Min.', 'Dauer', 4500],
  ['1 hour and 15 minutes', 'Time spent', 4500],
  ['7.5', 'No. of hours', 27_000],
  ['90m', 'Duration', 5400],
  ['1:5:3', 'Duration', 3903],
  ['18:25 min', 'Duration', 1105],
  ['45 sec', 'Duration', 45],
  ['1h 2m 3s', 'Duration', 3723],
  ['1:30 h', 'Duration', 5400],
  ['02:00:00 AM', 'Duration', 7200],
  ['12:20:00 AM', 'Duration', 1200],
  ['1,250', 'Duration', 4500],
  ['1,5 Std.', 'Dauer', 5400],
  ['0.333333333333333', 'Hours', 1200],
  ['90', 'Duration (min)', 5400],
  ['10', 'duration_minutes', 600],
  ['12', 'DurationSeconds', 12],
  ['.5 hours', 'Time', 1800],
])('parses %s under the heading %s as %d seconds', async (cell, heading, seconds) => {
  expect(await parseEntries(`Date,${heading}\n2026-03-17,"${cell}"`)).toMatchObject([{ seconds }]);
});

describe('date order', () => {
  test('an ambiguous file yields no entries', async () => {
    expect(await parseText(ambiguousFile)).toMatchObject({ isComplete: false, entries: [] });
  });

  test('an ambiguous file reports its first ambiguous date', async () => {
    expect(await parseText(ambiguousFile)).toMatchObject({
      ambiguities: { dateOrder: { line: 2, value: '05/11/26' } },
    });
  });

  test.each([
    ['dayFirst', '2026-11-05T08:00'],
    ['monthFirst', '2026-05-11T08:00'],
  ] as const)('the option %s resolves the ambiguity', async (dateOrder, start) => {
    expect(await parseEntries(ambiguousFile, { dateOrder })).toMatchObject([{ start }]);
  });

  test('a date whose day equals its month is not ambiguous', async () => {
    expect(await parseEntries('Date,Hours\n02/02/2026,1')).toHaveLength(1);
  });

  test('an overnight row determines it', async () => {
    expect(await parseEntries('Start,End\n03/04/2026 23:00,04/04/2026 01:00')).toMatchObject([
      { start: '2026-04-03T23:00', seconds: 7200 },
    ]);
  });

  const conflictingRows = 'Date,Hours\n13/01/2026,1\n01/14/2026,1';

  test('conflicting rows are an ambiguity', async () => {
    expect((await parseText(conflictingRows)).isComplete).toBe(false);
  });

  test('a row that is invalid under the chosen order is skipped', async () => {
    const { skipped } = await parseText(conflictingRows, { dateOrder: 'dayFirst' });
    expect(skipped).toMatchObject([{ line: 3, reason: 'invalidDate' }]);
  });
});

describe('duration unit', () => {
  const text = 'Date,Duration\n2026-03-17,5\n2026-03-18,45';

  test('a large unitless number is an ambiguity', async () => {
    expect(await parseText(text)).toMatchObject({
      isComplete: false,
      ambiguities: { durationUnit: { line: 3, value: '45' } },
    });
  });

  test('the option applies to every row', async () => {
    expect(await parseEntries(text, { durationUnit: 'minutes' })).toMatchObject([
      { seconds: 300 },
      { seconds: 2700 },
    ]);
  });
});

describe('start and end', () => {
  test('12 AM is midnight and 12 PM is noon', async () => {
    expect(await parseEntries(timeFiles.clockifyMonthFirst.text)).toMatchObject([
      { start: '2026-06-02T00:05' },
      { start: '2026-06-23T12:30' },
    ]);
  });

  test.each([
    ['the end of DST', '2026-10-24,23:00,04:00', 6],
    ['the start of DST', '2026-03-29,01:00,04:00', 2],
    ['an end of 24:00', '2026-05-01,22:00,24:00', 2],
  ])('the elapsed time accounts for %s', async (_, row, hours) => {
    const entries = await parseEntries(`Date,From,To\n${row}`, { zone: 'Europe/Berlin' });
    expect(entries).toMatchObject([{ seconds: hours * 3600 }]);
  });

  test('00:00 is a time of day if the date columns contain the times', async () => {
    const text = 'Start date,End date\n2026-03-17 00:00,2026-03-17 02:00\n2026-03-17 23:00,2026-03-18 00:00';
    expect(await parseEntries(text)).toMatchObject([{ seconds: 7200 }, { seconds: 3600 }]);
  });

  test('the duration takes precedence over end minus start', async () => {
    const text = 'Date,Start,End,Duration (decimal)\n2026-03-18,09:00,17:00,7.5';
    expect(await parseEntries(text)).toMatchObject([{ seconds: 27_000 }]);
  });

  test('end minus start takes precedence over its own rounded value', async () => {
    const text = 'Date,Start,End,Duration (decimal)\n2026-03-17,09:00,09:20,0.33';
    expect(await parseEntries(text)).toMatchObject([{ seconds: 1200 }]);
  });

  test('a row over 24 hours is split', async () => {
    expect(await parseEntries('Start,Duration\n2026-03-02 10:00,50:00:00')).toMatchObject([
      { start: '2026-03-02T10:00', seconds: 86_400 },
      { start: '2026-03-03T10:00', seconds: 86_400 },
      { start: '2026-03-04T10:00', seconds: 7200 },
    ]);
  });
});

test.each([
  ['are consecutive from 09:00', [2, 1], ['09:00', '11:00']],
  ['start earlier to end by midnight', [10, 10], ['04:00', '14:00']],
  ['overlap if they exceed 24 hours', [20, 20, 1], ['00:00', '00:00', '20:00']],
])('rows without a time of day %s', async (_, durations, expectedTimes) => {
  const entries = await parseEntries(
    ['Date,Hours', ...durations.map((hours) => `2026-03-02,${hours}`)].join('\n'),
  );
  expect(entries.map(({ start }) => start)).toEqual(expectedTimes.map((time) => `2026-03-02T${time}`));
});

describe('skipped rows', () => {
  test.each([
    ['invalidDate', '2026-02-30,,,1,'],
    ['missingDate', ',,,1,Shop'],
    ['invalidDuration', '2026-03-02,,,#VALUE!,'],
    ['missingDuration', '2026-03-02,09:00,,,'],
    ['invalidTime', '2026-03-02,09:00,late,,'],
    ['zeroDuration', '2026-03-02,,,0,'],
    ['negativeDuration', '2026-03-02,09:00,2026-03-01 10:00,,'],
    ['tooLong', '2026-03-02,,,5000,'],
    ['extraCells', '2026-03-02,,,1,5,Shop'],
    ['total', 'Total,,,12,'],
  ])('reports %s for %j', async (reason, row) => {
    const { skipped } = await parseText(`Date,Start,End,Hours,Project\n2026-03-01,,,1,Shop\n${row}`);
    expect(skipped).toMatchObject([{ line: 3, reason }]);
  });

  test('line numbers count the line breaks in quoted cells, across batches', async () => {
    const twoLineRow = `2026-03-02,1,"a\r\n${'b'.repeat(400)}"\r\n`;
    const { entries, skipped } = await parseText(`Date,Hours,Note\n${twoLineRow.repeat(4500)}soon,1,`);
    expect(entries).toHaveLength(4500);
    expect(skipped).toEqual([{ line: 9002, reason: 'invalidDate', value: 'soon' }]);
  });
});

describe('fillDates', () => {
  const text = 'Date,Task,Hours\n2026-03-02,Inks,1\n,Colour,2\n,Total,3\n,,3';

  test('gives a row the date of the previous row', async () => {
    const entries = await parseEntries(text, { fillDates: true });
    expect(entries[1]).toMatchObject({ task: 'Colour', start: '2026-03-02T10:00' });
  });

  test('still skips total rows', async () => {
    expect((await parseText(text, { fillDates: true })).skipped).toMatchObject([
      { line: 4, reason: 'total' },
      { line: 5, reason: 'total' },
    ]);
  });
});

test('rejects a file whose rows split into more than MAX_ROWS entries', async () => {
  expect(await tryParseText(`Date,Hours\n${'2026-03-02,999\n'.repeat(12_000)}`)).toEqual({
    error: 'tooManyRows',
  });
});
