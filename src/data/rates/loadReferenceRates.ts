import type { ReferenceRate } from '../../domain/records/exchangeRate';
import type { RateSource } from '../../services/rates';
import { readCurrenciesInUse } from '../currenciesInUse';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';
import { watch } from '../store/watch';

/** Each stored currency's newest reference rate, in alphabetical order. */
export function readNewestReferenceRates(reader: Reader): Promise<Omit<ReferenceRate, 'id'>[]> {
  // Beside max(), SQLite takes the other columns from the row that has it.
  return reader.rows(
    'select currency, max(date) as date, perEur from referenceRates group by currency order by currency',
  );
}

/** Stores the source's rows that are newer than each currency's stored ones. Manual rates are left alone. */
export async function loadReferenceRates(
  books: Books,
  source: RateSource,
  alsoFor: string[] = [],
): Promise<void> {
  const published = await source.latest([...new Set([...(await readCurrenciesInUse(books)), ...alsoFor])]);
  await books.write(async (transaction) => {
    const stored = await readNewestReferenceRates(transaction);
    const storedUntil = new Map(stored.map(({ currency, date }) => [currency, date]));
    transaction.insertAll(
      'referenceRates',
      published
        .filter(({ currency, date }) => date > (storedUntil.get(currency) ?? ''))
        .map((row) => ({ ...row, id: `${row.currency}-${row.date}` })),
    );
  });
}

/** Loads now, and again when a currency is first used or a restore changes the stored rates. Returns its stop. */
export function keepReferenceRatesLoaded(
  books: Books,
  source: RateSource,
  alsoFor: string[],
  onError: (error: unknown) => void,
): () => void {
  let loadedFor = '';
  const readState = async (reader: Reader): Promise<string> =>
    `${await readCurrenciesInUse(reader)} ${await reader.count('referenceRates')}`;

  function load(state: string): void {
    if (state === loadedFor) return;
    loadedFor = state;
    loadReferenceRates(books, source, alsoFor).catch((error: unknown) => {
      loadedFor = '';
      onError(error);
    });
  }
  return watch(books, readState, load, onError);
}
