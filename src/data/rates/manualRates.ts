import type { ManualRate } from '../../domain/records/exchangeRate';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';

/** Newest first. */
export function readManualRates(reader: Reader): Promise<ManualRate[]> {
  return reader.list('manualRates', 'order by date desc, base, quote');
}

/** Adds a rate, or replaces the one with its id. A pair has at most one a day, either way round. */
export function saveManualRate(books: Books, rate: ManualRate): Promise<'saved' | 'dayTaken'> {
  const { id, base, quote, date } = rate;
  return books.write(async (transaction) => {
    const rivals = await transaction.count(
      'manualRates',
      'where id <> ? and date = ? and base || quote in (?, ?)',
      [id, date, base + quote, quote + base],
    );
    if (rivals > 0) return 'dayTaken';
    transaction.remove('manualRates', id);
    transaction.insert('manualRates', rate);
    return 'saved';
  });
}

/** Resolves with the function that brings it back. */
export async function deleteManualRate(books: Books, rate: ManualRate): Promise<() => Promise<unknown>> {
  await books.write((transaction) => transaction.remove('manualRates', rate.id));
  return () => saveManualRate(books, rate);
}
