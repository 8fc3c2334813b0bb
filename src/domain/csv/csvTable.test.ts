import Papa from 'papaparse';
import { timeFiles } from '../../../test/support/timeFiles';
import { parseEntries, parseText, planText, tryParseText } from '../../../test/support/timeParsing';

const berlin = { zone: 'Europe/Berlin' };

describe.each(Object.entries(timeFiles))('%s', (_, { text, ...totals }) => {
  test('has the expected totals', async () => {
    expect((await planText(text, berlin)).totals).toEqual(totals);
  });

  test('has the same totals in upper case', async () => {
    expect((await planText(text.toUpperCase(), berlin)).totals).toEqual(totals);
  });

  const rows = Papa.parse<string[]>(text.trim()).data;
  const joinWithSpaces = (row: string[]) => row.map((cell) => Papa.unparse([[cell]])).join(', ');
  test.each(
    Object.entries({
      semicolons: Papa.unparse(rows, { delimiter: ';' }),
      tabs: Papa.unparse(rows, { delimiter: '\t' }),
      'a space after each comma': rows.map(joinWithSpaces).join('\n'),
      'CR line endings': Papa.unparse(rows, { newline: '\r' }),
      'a byte-order mark and quotes': '\uFEFF' + Papa.unparse(rows, { quotes: true }),
      'title rows': `sep=;\nReport, detailed\nDate;2026-12-31\n\n${Papa.unparse(rows, { delimiter: ';' })}`,
      'empty rows': Papa.unparse(rows.flatMap((row) => [row, [], [' '], row.map(() => '')])),
      'reversed columns': Papa.unparse(rows.map((row) => [...row].reverse())),
    }),
  )('yields the same entries with %s', async (_, variant) => {
    expect(await parseEntries(variant)).toEqual(await parseEntries(text));
  });
});

describe('column detection', () => {
  describe.each([
    ['unknown headings', 'Tunnit\nPäivä;Kesto\n17.3.2026;1,5'],
    ['no header', '17.3.2026;1,5'],
  ])('a file with %s', (_, text) => {
    test('reports the missing fields', async () => {
      expect((await parseText(text)).missingFields).toEqual(['date', 'duration']);
    });

    test('is parsed with an explicit column map', async () => {
      expect(await parseEntries(text, { columns: { date: 0, duration: 1 } })).toMatchObject([
        { seconds: 5400 },
      ]);
    });
  });

  const twoShifts = 'Date,In,Out,In,Out,Total\n2026-03-17,8:00,12:00,13:00,17:00,';

  test('does not take the first of two shifts as the duration', async () => {
    expect((await parseText(`${twoShifts}8`)).missingFields).toEqual(['duration']);
  });

  test('maps a "Total" column of h:mm values to the duration', async () => {
    expect(await parseEntries(`${twoShifts}8:00`)).toMatchObject([{ seconds: 28_800 }]);
  });

  test('leaves a "Time" column unmapped if it could be a start or a duration', async () => {
    expect((await parseText('Date,Time\n2026-03-17,9:30')).missingFields).toEqual(['duration']);
  });

  test('maps a "Time" column of ranges to the start and end', async () => {
    expect(await parseEntries('Date,Time\n2026-03-17,9:30 - 11:00')).toMatchObject([{ seconds: 5400 }]);
  });
});

test.each([
  [' \n', { error: 'empty' }],
  ['Just a letter.', { error: 'notATable' }],
  ['Date,Hours\n', { error: 'noRows' }],
  ['Date,Hours,Note\n2026-03-02,1,"open\n2026-03-03,1,lost', { error: 'malformedRow', line: 2 }],
  ['Date,Payee,Amount\n2026-03-02,Baker,4.50', { missingFields: ['duration'] }],
  ['Client,Project,Duration\nFern Press,Atlas,12:00:00', { missingFields: ['date'] }],
])('rejects %j', async (text, expected) => {
  expect(await tryParseText(text)).toMatchObject(expected);
});
