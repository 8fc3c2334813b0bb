import { schemaMigrations, unsafeExecuteSql } from '@nozbe/watermelondb/Schema/migrations';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { nodeStorage } from '../../../dev/server/nodeStorage';
import { booksWith } from '../../../test/support/books';
import { aClient } from '../../../test/support/records';
import { scratchFolder } from '../../../test/support/services';
import { Books } from './books';
import { openAdapter } from './openBooks';
import { migrations, schema } from './schema';

async function storedFile() {
  const file = path.join(scratchFolder(), 'books.db');
  await booksWith({ clients: [aClient()] }, file);
  return file;
}

const USER_VERSION_OFFSET = 60;

const setVersion = (version: number) => (file: string) => {
  const bytes = readFileSync(file);
  bytes.writeInt32BE(version, USER_VERSION_OFFSET);
  writeFileSync(file, bytes);
};

/** A release two versions on. Only development builds check its steps for gaps, so they are put in unchecked. */
function laterRelease(...stepsAhead: number[]) {
  const sortedMigrations = stepsAhead.map((ahead) => ({
    toVersion: schema.version + ahead,
    steps: [unsafeExecuteSql(`update clients set notes = notes || 'step ${ahead}, ';`)],
  }));
  const version = schema.version + 2;
  return {
    schema: { ...schema, version },
    migrations: { ...schemaMigrations({ migrations: [] }), sortedMigrations, maxVersion: version },
  };
}

test('there is one migration for each version after the first', () => {
  const versions = migrations.sortedMigrations.map(({ toVersion }) => toVersion);

  expect([1, ...versions]).toEqual(Array.from({ length: schema.version }, (_, index) => index + 1));
});

test.each([
  ['from a newer version', setVersion(schema.version + 1), { reason: 'newerDatabase' }],
  ['with a version that never was', setVersion(-1), { reason: 'missingMigration' }],
  ['that is no database', (file) => writeFileSync(file, 'x'.repeat(5000)), { code: 'SQLITE_NOTADB' }],
  ['that is cut short', (file) => truncateSync(file, 6000), { code: 'SQLITE_CORRUPT' }],
])('a file %s is refused, and not a byte of it changes', async (_, spoil, error) => {
  const file = await storedFile();
  spoil(file);
  const before = readFileSync(file);

  await expect(booksWith({}, file)).rejects.toMatchObject(error);

  expect(readFileSync(file).equals(before)).toBe(true);
});

test.each([[[]], [[1]], [[2]], [[2, 2]]])(
  'a release with only the steps %j leaves the file alone',
  async (steps) => {
    const file = await storedFile();
    const before = readFileSync(file);

    await expect(openAdapter(nodeStorage(file), laterRelease(...steps))).rejects.toMatchObject({
      reason: 'missingMigration',
    });

    expect(readFileSync(file).equals(before)).toBe(true);
  },
);

test('a release with every step upgrades the file', async () => {
  const books = new Books(await openAdapter(nodeStorage(await storedFile()), laterRelease(1, 2)));

  expect(await books.list('clients')).toEqual([aClient({ notes: 'step 1, step 2, ' })]);
});
