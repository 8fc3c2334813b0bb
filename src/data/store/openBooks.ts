import type { DatabaseAdapter } from '@nozbe/watermelondb';
import { firstSettings, SETTINGS_ID, type Settings } from '../../domain/records/settings';
import { Refusal } from '../../domain/refusal';
import type { LocaleSource } from '../../services/locale';
import type { Services } from '../../services/services';
import type { Storage } from '../../services/storage';
import { keepBackupState } from '../backup/backupState';
import { firstReportingCurrency } from '../rates/bundledRates';
import { Books } from './books';
import { migrations, schema } from './schema';

type Layout = Parameters<Storage['open']>[0];

function canMigrate(from: number, layout: Layout): boolean {
  const steps = layout.migrations.sortedMigrations.filter(({ toVersion }) => toVersion > from);
  return (
    steps.length === layout.schema.version - from &&
    steps.every(({ toVersion }, index) => toVersion === from + index + 1)
  );
}

/** WatermelonDB silently erases a file that it cannot migrate, so such a file is refused before it is opened. */
export async function openAdapter(
  storage: Storage,
  layout: Layout = { schema, migrations },
): Promise<DatabaseAdapter> {
  const version = await storage.storedVersion();
  if (version > layout.schema.version) throw new Refusal('newerDatabase');
  if (version !== 0 && !canMigrate(version, layout)) throw new Refusal('missingMigration');
  return storage.open(layout);
}

export function settingsForNewBooks(locale: LocaleSource): Settings {
  const { currency, country } = locale.current();
  return firstSettings(firstReportingCurrency(currency), country);
}

/** Opens the books, making them on first use. With a clock, it notes how far the backups fall behind. */
export async function openBooks({
  storage,
  locale,
  clock,
}: Pick<Services, 'storage' | 'locale'> & Partial<Pick<Services, 'clock'>>): Promise<Books> {
  const books = new Books(await openAdapter(storage));
  await books.write(async (transaction) => {
    if (!(await transaction.find('settings', SETTINGS_ID)))
      transaction.insert('settings', settingsForNewBooks(locale));
  });
  if (clock) keepBackupState(books, clock);
  return books;
}
