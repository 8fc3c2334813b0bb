/** Stores a database and a backup of the present format versions under test/stored. Older ones are left alone. */
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { nodeFiles, pathOf } from '../dev/server/nodeFiles';
import { writeBackup } from '../src/data/backup/writeBackup';
import { schema } from '../src/data/store/schema';
import { BACKUP_VERSION } from '../src/domain/backup/format';
import { booksToStore } from '../test/support/booksToStore';
import { everyRow } from '../test/support/everyRow';
import { everyTotal } from '../test/support/everyTotal';
import { at } from '../test/support/records';

async function storeBooks(scratch: string): Promise<void> {
  const database = path.join(scratch, 'books.db');
  const books = await booksToStore(database);
  const file = { folder: 'cache', path: 'backup.json' } as const;
  await writeBackup(books, nodeFiles(scratch), { file, savedAt: at('2027-01-07T15:00') });
  const expected = { totals: await everyTotal(books), rows: await everyRow(books) };

  const sources = {
    [`database-${schema.version}`]: database,
    [`backup-${BACKUP_VERSION}`]: pathOf(scratch, file),
  };
  for (const [name, source] of Object.entries(sources)) {
    const folder = path.join(__dirname, '../test/stored', name);
    mkdirSync(folder, { recursive: true });
    copyFileSync(source, path.join(folder, path.basename(source)));
    writeFileSync(path.join(folder, 'expected.json'), `${JSON.stringify(expected, null, 1)}\n`);
    console.log(`Stored test/stored/${name}`);
  }
}

const scratch = mkdtempSync(path.join(tmpdir(), 'tracker-'));
void storeBooks(scratch).finally(() => rmSync(scratch, { recursive: true }));
