import type { Platform } from '../domain/records/platform';
import { fold } from '../domain/search';
import type { Books } from './store/books';
import type { Reader } from './store/reader';
import { newId } from './store/transaction';

export type PlatformDetails = Pick<Platform, 'name' | 'defaultCommissionPct'>;

/** Removed ones too, since projects may still name them. */
export function readPlatforms(reader: Reader): Promise<Platform[]> {
  return reader.list('platforms', 'order by name collate nocase');
}

/** Adding a name that is there already, even removed, brings that platform back, so reports keep one group for it. */
export function savePlatform(books: Books, details: PlatformDetails, id?: string): Promise<Platform> {
  return books.write(async (transaction) => {
    const namesake = (await readPlatforms(transaction)).find(({ name }) => fold(name) === fold(details.name));
    const platform = { ...details, id: id ?? namesake?.id ?? newId(), removed: false };
    transaction.remove('platforms', platform.id);
    transaction.insert('platforms', platform);
    return platform;
  });
}

export function removePlatform(books: Books, id: string): Promise<void> {
  return books.write(async (transaction) => {
    const inUse = (await transaction.count('projects', 'where platformId = ?', [id])) > 0;
    if (inUse) transaction.update('platforms', id, { removed: true });
    else transaction.remove('platforms', id);
  });
}
