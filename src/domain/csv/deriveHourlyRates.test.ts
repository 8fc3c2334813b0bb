import { at } from '../../../test/support/records';
import { timeFiles } from '../../../test/support/timeFiles';
import { planText } from '../../../test/support/timeParsing';
import { deriveHourlyRates } from './deriveHourlyRates';

describe('deriveHourlyRates', () => {
  test.each([
    ['CHF', 9000, timeFiles.togglClassic.text],
    ['CAD', 7500, timeFiles.clockifyMonthFirst.text],
    ['GBP', 6500, timeFiles.harvest.text],
    ['EUR', 7200, timeFiles.kimai.text],
    ['EUR', 125_050, 'Date;Hours;Rate\n2026-03-02;1;1.250,50 €'],
    ['JPY', 5000, 'Date;Hours;Rate;Currency\n2026-03-02;1;5,000;jpy'],
    ['TND', 12_345, 'Date;Hours;Rate (TND)\n2026-03-02;1;12.345'],
    ['USD', 4500, 'Date;Hours;Rate\n2026-03-02;1;$45/hr'],
    ['CHF', 9000, 'Date;Hours;Rate\n2026-03-02;1;90 CHF/h'],
    ['USD', 0, 'Date;Hours;Rate\n2026-03-02;1;n/a'],
  ])('yields the %s rate of %d minor units', async (currency, rate, text) => {
    const [project] = (await planText(text)).projects;
    expect(project.currency).toBe(currency);
    expect(deriveHourlyRates(project, null)).toEqual([{ from: 0, rate }]);
  });

  const rateChange = 'Date,Hours,Rate\n2026-07-02,1,95\n2026-07-01,1,95\n2026-06-01,1,80';

  test('keeps the rate history of unsettled entries', async () => {
    const [project] = (await planText(rateChange)).projects;
    expect(deriveHourlyRates(project, null)).toEqual([
      { from: 0, rate: 8000 },
      { from: at('2026-07-01T09:00'), rate: 9500 },
    ]);
  });

  test('keeps only the latest rate if all entries are settled', async () => {
    const [project] = (await planText(rateChange)).projects;
    expect(deriveHourlyRates(project, '2026-07-31')).toEqual([{ from: 0, rate: 9500 }]);
  });
});
