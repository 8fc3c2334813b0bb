import { strToU8, zipSync } from 'fflate';
import { historyFrom } from './ecbHistory';

const archiveOf = (...lines: string[]) =>
  zipSync({ 'eurofxref-hist.csv': strToU8(lines.join('\r\n') + '\r\n') });

test('keeps the days from 2020 and the currencies of the last day, with gaps left empty', () => {
  const archive = archiveOf(
    'Date,USD,RUB,ISK,',
    '2022-03-02,1.10,N/A,143,',
    '2020-01-02,1.2,70,N/A,',
    '2019-12-31,1.3,69,135,',
  );
  expect(historyFrom(archive)).toEqual({
    dates: '2020-01-02,2022-03-02',
    perEur: { ISK: ',143', USD: '1.2,1.10' },
  });
});

test.each([
  [zipSync({ 'other.csv': strToU8('') }), 'holds no eurofxref-hist.csv'],
  [archiveOf('Date,USD,'), 'holds no rates'],
  [archiveOf('Date,USD,', '13 April 2026,1.1,'), 'no valid date'],
  [archiveOf('Date,USD,', '2026-04-13,0,'), 'The USD rate of 2026-04-13'],
  [archiveOf('Date,USD,JPY,', '2026-04-13,1.1,180,', '2026-04-10,1.1'), 'The JPY rate of 2026-04-10'],
  [archiveOf('Date,QQQ,', '2026-04-13,1.1,'), 'Add QQQ'],
])('refuses a damaged file (%#)', (archive, message) => {
  expect(() => historyFrom(archive)).toThrow(message);
});
