import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import * as v from 'valibot';
import { isCurrency } from '../src/domain/money/currencies';
import { positiveDecimal } from '../src/domain/records/fields';
import { isPlainDate, type PlainDate } from '../src/domain/time/calendar';

const FIRST_DAY = '2020-01-01';

/** Oldest first, and joined by commas. A currency's nth rate belongs to the nth date, and may be empty. */
interface History {
  dates: string;
  perEur: Record<string, string>;
}

type Day = Record<string, string | undefined> & { Date: PlainDate };

function rateOn(day: Day, currency: string): string {
  const rate = day[currency];
  if (rate === 'N/A') return '';
  if (!v.is(positiveDecimal, rate)) throw new Error(`The ${currency} rate of ${day.Date} is not a number.`);
  return rate;
}

/** Reads the European Central Bank's history file, keeping the currencies that it still publishes. */
export function historyFrom(zip: Uint8Array): History {
  const csv = unzipSync(zip)['eurofxref-hist.csv'];
  if (!csv) throw new Error('The archive holds no eurofxref-hist.csv.');
  const { data } = Papa.parse<Day>(strFromU8(csv), { header: true, skipEmptyLines: true });
  if (!data.every((day) => isPlainDate(day.Date))) throw new Error('A row has no valid date.');

  const days = data.filter((day) => day.Date >= FIRST_DAY).sort((a, b) => (a.Date < b.Date ? -1 : 1));
  const lastDay = days.at(-1);
  if (!lastDay) throw new Error(`The file holds no rates since ${FIRST_DAY}.`);
  const published = Object.keys(lastDay)
    .filter((column) => /^[A-Z]{3}$/.test(column) && rateOn(lastDay, column))
    .sort();
  const unknown = published.find((currency) => !isCurrency(currency));
  if (unknown) throw new Error(`Add ${unknown} to src/domain/money/currencies.ts first.`);

  return {
    dates: days.map((day) => day.Date).join(),
    perEur: Object.fromEntries(
      published.map((currency) => [currency, days.map((day) => rateOn(day, currency)).join()]),
    ),
  };
}
