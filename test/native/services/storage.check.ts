import logger from '@nozbe/watermelondb/utils/common/logger';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { locale } from '../../../phone/locale';
import { storage } from '../../../phone/storage';
import { openBooks } from '../../../src/data/store/openBooks';
import { aClient } from '../../support/records';
import { databaseFile, native, Sqlite } from './nativeModules';

logger.silence();

const open = () => openBooks({ storage, locale });

function storeFile(version: number, damage: (bytes: Buffer) => Buffer = (bytes) => bytes) {
  new Sqlite(databaseFile())
    .exec(
      `create table clients (name); insert into clients values ('Harbor'); pragma user_version = ${version}`,
    )
    .close();
  writeFileSync(databaseFile(), damage(readFileSync(databaseFile())));
}

async function expectRefusedUntouched(error: object = {}) {
  const before = readFileSync(databaseFile());
  const watermelon = jest.spyOn(native.WMDatabaseBridge, 'initialize');
  await expect(open()).rejects.toMatchObject(error);
  expect(watermelon).not.toHaveBeenCalled();
  expect(readFileSync(databaseFile()).equals(before)).toBe(true);
}

test('the first launch makes the books, and the next finds them', async () => {
  expect(await storage.storedVersion()).toBe(0);
  expect(existsSync(databaseFile())).toBe(false);

  await (await open()).write((changes) => changes.insert('clients', aClient()));
  expect(await storage.storedVersion()).toBe(1);
  expect(await (await open()).list('clients')).toEqual([aClient()]);
});

test('a first launch that was killed before any table was made starts again', async () => {
  new Sqlite(databaseFile()).exec('create table android_metadata (locale)').close();
  expect(await storage.storedVersion()).toBe(0);
});

test('a newer file is refused untouched', async () => {
  storeFile(99);
  await expectRefusedUntouched({ reason: 'newerDatabase' });
});

test('so is a file with a damaged header', async () => {
  storeFile(1, (bytes) => bytes.fill(7, 0, 16));
  await expectRefusedUntouched({ code: 'SQLITE_NOTADB' });
});

test('so is one that has tables but has lost its version', async () => {
  storeFile(0);
  await expectRefusedUntouched({ message: 'The database is damaged' });
});

test('a damaged page is refused only on Android, which would delete the file', async () => {
  storeFile(1, (bytes) => bytes.fill(7, 4096));
  if (Platform.OS === 'android') await expectRefusedUntouched();
  else expect(await storage.storedVersion()).toBe(1);
});
