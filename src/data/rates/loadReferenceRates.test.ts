import { addRecords, booksWith } from '../../../test/support/books';
import { aClient } from '../../../test/support/records';
import type { RateSource } from '../../services/rates';
import { keepReferenceRatesLoaded, loadReferenceRates, readNewestReferenceRates } from './loadReferenceRates';

const usd = { currency: 'USD', date: '2026-03-02', perEur: '1.1' };
const gbp = { currency: 'GBP', date: '2026-03-01', perEur: '0.8' };

const sourceOf = (...rows: (typeof usd)[]): RateSource => ({
  latest: async (currencies) => rows.filter(({ currency }) => currencies.includes(currency)),
});

test("a currency's rates arrive when it is first used, even if they are older than another's", async () => {
  const books = await booksWith();
  await loadReferenceRates(books, sourceOf(usd, gbp));
  expect(await readNewestReferenceRates(books)).toEqual([usd]);

  await addRecords(books, { clients: [aClient({ defaultCurrency: 'GBP' })] });
  await loadReferenceRates(books, sourceOf(usd, gbp));
  expect(await readNewestReferenceRates(books)).toEqual([gbp, usd]);
});

test('only newer rows are added, and a later manual rate neither blocks them nor changes', async () => {
  const manualRates = [{ id: 'mine', base: 'EUR', quote: 'USD', rate: '2', date: '2026-12-01' }];
  const books = await booksWith({ manualRates });
  const next = { ...usd, date: '2026-03-03', perEur: '1.2' };
  await loadReferenceRates(books, sourceOf(usd));
  await loadReferenceRates(books, sourceOf({ ...usd, perEur: '9' }, next));

  expect(await books.list('referenceRates', 'order by date')).toMatchObject([usd, next]);
  expect(await books.list('manualRates')).toEqual(manualRates);
});

test('two loads at once store each row once', async () => {
  const books = await booksWith();
  await Promise.all([1, 2].map(() => loadReferenceRates(books, sourceOf(usd), ['USD'])));
  expect(await books.count('referenceRates')).toBe(1);
});

test('rates load by themselves for a new currency, and again after they were wiped', async () => {
  const books = await booksWith();
  const onError = jest.fn();
  const stop = keepReferenceRatesLoaded(books, sourceOf(usd, gbp), [], onError);
  const storedOnceThereAre = async (count: number) => {
    do await new Promise((resolve) => setTimeout(resolve));
    while ((await books.count('referenceRates')) < count);
    return readNewestReferenceRates(books);
  };
  expect(await storedOnceThereAre(1)).toEqual([usd]);

  await addRecords(books, { clients: [aClient({ defaultCurrency: 'GBP' })] });
  expect(await storedOnceThereAre(2)).toEqual([gbp, usd]);

  await books.write((transaction) => transaction.removeAll('referenceRates', ''));
  expect(await storedOnceThereAre(2)).toEqual([gbp, usd]);
  expect(onError).not.toHaveBeenCalled();
  stop();
});
