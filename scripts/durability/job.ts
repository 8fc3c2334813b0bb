/** The process that gets killed or starved: `job.ts restore|issue FOLDER BACKUP`. It reports to its parent. */
import { readFileSync, writeSync } from 'node:fs';
import path from 'node:path';
import { nodeFiles } from '../../dev/server/nodeFiles';
import { checkBackup } from '../../src/data/backup/checkBackup';
import { restoreBackup } from '../../src/data/backup/replaceBooks';
import { issueInvoice } from '../../src/data/invoices/issuing';
import { bookkeeping } from '../../test/support/bookkeeping';
import { booksWith } from '../../test/support/books';

const [job, folder = '', backupFile = ''] = process.argv.slice(2);

const say = (word: string): number => writeSync(process.stdout.fd, `${word}\n`);

async function prepare(): Promise<() => Promise<unknown>> {
  const books = await booksWith({}, path.join(folder, 'books.db'));
  if (job === 'issue') {
    const order = await bookkeeping(books).order({ taxes: [{ name: 'VAT', percent: '19' }] });
    return () => issueInvoice(books, order);
  }
  const backup = await checkBackup(readFileSync(backupFile, 'utf8'));
  return () => restoreBackup(books, { files: nodeFiles(folder), clock: Date }, backup, 'file');
}

process.stdin.resume();
void prepare().then((work) => {
  say('started');
  return work().then(
    () => say('saved'),
    () => say('failed'),
  );
});
