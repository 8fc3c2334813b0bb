import { checkBackup } from '../../src/data/backup/checkBackup';
import { exportBackup } from '../../src/data/backup/exportBackup';
import { restoreBackup } from '../../src/data/backup/replaceBooks';
import type { Books } from '../../src/data/store/books';
import { testServices } from './services';

/** The text of a backup of these books. It does not count as saved. */
export async function backupOf(books: Books, services = testServices()) {
  let text = '';
  await exportBackup(books, services, async (file) => {
    text = await services.files.read(file);
    return false;
  });
  return text;
}

export async function restoreText(books: Books, text: string, services = testServices()) {
  await restoreBackup(books, services, await checkBackup(text), 'file');
}
