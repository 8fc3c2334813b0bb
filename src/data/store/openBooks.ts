import type { DatabaseAdapter } from '@nozbe/watermelondb';
import { firstSettings, SETTINGS_ID } from '../../domain/records/settings';
import { Refusal } from '../../domain/refusal';
import type { Services } from '../../services/services';
import type { Storage } from '../../services/storage';
import { firstReportingCurrency } from '../rates/bundledRates';
import { Books } from './books';
import { migrations, schema } from './schema';

/** A file from a newer version is refused untouched. */
export async function openAdapter(storage: Storage): Promise<DatabaseAdapter> {
  if ((await storage.storedVersion()) > schema.version) throw new Refusal('newerDatabase');
  return storage.open({ schema, migrations });
}

/** Opens the books, making them on first use. */
export async function openBooks({ storage, locale }: Pick<Services, 'storage' | 'locale'>): Promise<Books> {
  const books = new Books(await openAdapter(storage));
  await books.write(async (transaction) => {
    if (await transaction.find('settings', SETTINGS_ID)) return;
    const { currency, country } = locale.current();
    transaction.insert('settings', firstSettings(firstReportingCurrency(currency), country));
  });
  return books;
}
