import { SETTINGS_ID, type Settings } from '../domain/records/settings';
import type { Books } from './store/books';
import type { Reader } from './store/reader';

export function readSettings(reader: Reader): Promise<Settings> {
  return reader.get('settings', SETTINGS_ID);
}

export function saveSettings(books: Books, changes: Partial<Settings>): Promise<void> {
  return books.write((transaction) => transaction.update('settings', SETTINGS_ID, changes));
}
