import type { Minor, Money } from '../../domain/money/exact';
import { convert } from '../../domain/rates/rate';
import { rateHistory } from '../../domain/rates/rateHistory';
import { RateTable } from '../../domain/rates/rateTable';
import type { DateRange, PlainDate } from '../../domain/time/calendar';
import type { Reader } from '../store/reader';
import { coveredCurrencies } from './bundledRates';

// One row for a whole history, since rows are costly to fetch. It starts at the rate in force on the first day.
const HISTORY = `
  select currency, group_concat(date) as dates, group_concat(perEur) as perEur from (
    select currency, date, perEur from referenceRates
    where currency = ? and date <= ?
      and date >= coalesce((select max(date) from referenceRates where currency = ? and date <= ?), '')
    order by date)`;

type HistoryRow = { currency: string; dates: string; perEur: string } | { currency: null };

/** Every rate that converting between these currencies can need on those days. */
export async function readRateTable(
  reader: Reader,
  currencies: Iterable<string>,
  { first, last }: DateRange,
): Promise<RateTable> {
  const manualRates = await reader.list('manualRates', 'where date <= ? order by date, id', [last]);
  const named = new Set([...currencies, ...manualRates.flatMap(({ base, quote }) => [base, quote])]);
  const wanted = [...named].filter((currency) => coveredCurrencies.has(currency));
  const rows = wanted.length
    ? await reader.rows<HistoryRow>(
        wanted.map(() => HISTORY).join(' union all '),
        wanted.flatMap((currency) => [currency, last, currency, first]),
      )
    : [];
  const histories = rows
    .filter((row) => row.currency !== null)
    .map((row) => [row.currency, rateHistory(row.dates.split(','), row.perEur.split(','))] as const);
  return new RateTable(new Map(histories), manualRates, coveredCurrencies);
}

/** Null when the rate is missing. Money that is in that currency already has no rate date. */
export async function readConversion(
  reader: Reader,
  { amount, currency }: Money,
  to: string,
  date: PlainDate,
): Promise<{ amount: Minor; rateDate: PlainDate | null } | null> {
  if (currency === to) return { amount, rateDate: null };
  const rates = await readRateTable(reader, [currency, to], { first: date, last: date });
  const rate = rates.between(currency, to)(date);
  return rate && { amount: convert(amount, currency, to, rate), rateDate: rate.date };
}
