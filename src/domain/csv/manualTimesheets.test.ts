import { parseEntries, parseText, tryParseText } from '../../../test/support/timeParsing';

describe('total rows', () => {
  const timesheet = 'Date,Task,Hours\n2026-05-14,Inks,5\n';

  test.each([
    'Total,,5',
    'Week 20 total,,5',
    'Total 14/05/2026,,5',
    '2026-05-14 Total,,5',
    '2026-05-31,Total,5',
    '2026-05-31,Total hours for May:,5',
    ',Summe,5',
    ',,5',
  ])('skips %j', async (row) => {
    expect((await parseText(timesheet + row)).skipped).toMatchObject([{ line: 3, reason: 'total' }]);
  });

  test.each([
    ['a task that starts with "Total"', 'Date,Task,Hours\n2026-05-14,Total redesign,5'],
    ['a client named Total', 'Date,Client,Project,Hours\n2026-05-14,Total,Audit,5'],
    ['a total in an unmapped column', 'Date,Hours,,\n2026-05-14,5,Total hours,40'],
  ])('keeps a row with %s', async (_, text) => {
    expect(await parseEntries(text)).toMatchObject([{ seconds: 18_000 }]);
  });
});

test.each([
  ['9-5', '09:00', 8],
  ['9-5pm', '09:00', 8],
  ['1-3pm', '13:00', 2],
  ['12-2pm', '12:00', 2],
  ['2:30 - 4:00 PM', '14:30', 1.5],
  ['11am-1', '11:00', 2],
  ['1pm-3', '13:00', 2],
  ['11pm-1', '23:00', 2],
  ['11-1am', '23:00', 2],
  ['22:00-1:00', '22:00', 3],
  ['8:00-21:00', '08:00', 13],
  ['9h30-11h', '09:30', 1.5],
])('the range %s starts at %s and lasts %d hours', async (range, startTime, hours) => {
  expect(await parseEntries(`Date,Hours\n2026-05-04,${range}`)).toMatchObject([
    { start: `2026-05-04T${startTime}`, seconds: hours * 3600 },
  ]);
});

test.each([
  ['30', 7.5],
  ['1', 7],
  ['0:45', 7.25],
  ['none', 8],
])('a break of %s leaves %d of 8 hours', async (breakCell, hours) => {
  const entries = await parseEntries(`Date,In,Out,Break\n2026-05-04,9:00,17:00,${breakCell}`);
  expect(entries).toMatchObject([{ seconds: hours * 3600 }]);
});

describe('dates without a year', () => {
  const buildFile = (dates: string[]) => ['Date;Hours', ...dates.map((date) => `${date};1`)].join('\n');

  test('are an ambiguity', async () => {
    expect(await parseText(buildFile(['4-May']))).toMatchObject({
      isComplete: false,
      ambiguities: { year: { line: 2, value: '4-May' } },
    });
  });

  test.each(['14-May', 'Thu 14 May', 'May 14th', '14.05.', '14.05', '5/14'])(
    '%s gets the chosen year',
    async (date) => {
      expect(await parseEntries(buildFile([date]), { year: 2026 })).toMatchObject([
        { start: '2026-05-14T09:00' },
      ]);
    },
  );

  test.each([
    ['ascending', ['30 Dec', '4 Jan'], ['2026-12-30', '2027-01-04']],
    ['descending', ['4 Jan', '30 Dec'], ['2026-01-04', '2025-12-30']],
  ])('roll over at the end of the year in %s order', async (_, dates, expectedDates) => {
    const { entries } = await parseText(buildFile(dates), { year: 2026 });
    expect(entries.map(({ date }) => date)).toEqual(expectedDates);
  });

  test('29 February is skipped in a common year', async () => {
    expect((await parseText(buildFile(['29 Feb']), { year: 2026 })).skipped).toMatchObject([
      { reason: 'invalidDate' },
    ]);
  });
});

test('a title row with more known headings than the header is not the header', async () => {
  const text = 'Client:,Fern Press,Project:,Atlas,Rate:,80\n\nDate,Hours\n2026-05-04,1';
  expect(await parseEntries(text)).toMatchObject([{ seconds: 3600 }]);
});

test('the date is taken from the next column if the "Date" column holds weekdays', async () => {
  expect(await parseEntries('Date,,Hours\nMon,4 May 26,1')).toMatchObject([{ start: '2026-05-04T09:00' }]);
});

test.each(['latin1', 'utf16le'] as const)('a file with accents in %s is rejected', async (encoding) => {
  const bytes = Buffer.from('Date,Client,Hours\r\n2026-05-04,Mühle Süd,1', encoding);
  expect(await tryParseText(bytes.toString())).toEqual({ error: 'notUtf8' });
});

describe('a hyphenated date with a two-digit year', () => {
  const text = 'Date,Hours\n26-03-17,1';

  test('is reported as ambiguous', async () => {
    expect((await parseText(text)).ambiguities.dateOrder?.candidates).toEqual({
      dayFirst: '2017-03-26',
      monthFirst: null,
      yearFirst: '2026-03-17',
    });
  });

  test('is parsed in the selected order', async () => {
    expect(await parseEntries(text, { dateOrder: 'yearFirst' })).toMatchObject([
      { start: '2026-03-17T09:00' },
    ]);
  });
});
