import { existsSync, mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { clearSharedFiles, share } from '../../../phone/share';
import { folders, native } from './nativeModules';

const { open } = native.RNShare;
const about = { mimeType: 'application/pdf', subject: 'Invoice 7' };

test('a file goes as a file:// address that survives parsing', async () => {
  open.mockResolvedValue({ success: true });
  await share.file({ folder: 'cache', path: 'No #7? 100%.pdf' }, about);

  const [{ url, urls, type, subject }] = open.mock.lastCall;
  expect(fileURLToPath(url ?? urls[0])).toBe(`${folders.cache}/No #7? 100%.pdf`);
  expect({ mimeType: type, subject }).toEqual(about);
});

test('a dismissed sheet is no failure, and a sheet that cannot open is one', async () => {
  open.mockResolvedValue({ success: false });
  await expect(share.file({ folder: 'cache', path: 'a.pdf' }, about)).resolves.toBeUndefined();
  await expect(share.text('A reminder', about)).resolves.toBeUndefined();
  open.mockRejectedValue(new Error('not_available'));
  await expect(share.text('A reminder', about)).rejects.toThrow('not_available');
});

test('a file outside the cache is refused', async () => {
  await expect(share.file({ folder: 'documents', path: 'a.pdf' }, about)).rejects.toThrow('cache');
});

test('a launch removes shared files that are over a day old, and nothing else', async () => {
  const names = ['fresh.pdf', 'old.pdf', 'export/old.csv', 'a-library.json'];
  mkdirSync(`${folders.cache}/export`);
  for (const name of names) writeFileSync(`${folders.cache}/${name}`, '');
  for (const name of names.slice(1)) utimesSync(`${folders.cache}/${name}`, 1, 1);
  await clearSharedFiles();

  expect(names.filter((name) => existsSync(`${folders.cache}/${name}`))).toEqual([
    'fresh.pdf',
    'a-library.json',
  ]);
});
