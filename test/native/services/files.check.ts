import { files } from '../../../phone/files';
import { CHUNK_BYTES } from '../../../phone/readTextFile';
import { native } from './nativeModules';

const inDocuments = (path: string) => ({ folder: 'documents', path }) as const;

test('text is written into a new folder, appended and read back as UTF-8', async () => {
  await files.write(inDocuments('copies/a.json'), 'Estúdio ');
  await files.append(inDocuments('copies/a.json'), 'Maré 🎬');
  await files.write(inDocuments('copies/deeper/b.json'), '');

  expect(await files.read(inDocuments('copies/a.json'))).toBe('Estúdio Maré 🎬');
  expect(await files.list(inDocuments('copies'))).toEqual([{ name: 'a.json', bytes: 19 }]);
});

test('a large file is read in chunks', async () => {
  const nativeRead = jest.spyOn(native.ReactNativeFs, 'read');
  await files.write(inDocuments('large'), 'a'.repeat(CHUNK_BYTES * 3));

  expect(await files.read(inDocuments('large'))).toHaveLength(CHUNK_BYTES * 3);
  expect(Math.max(...nativeRead.mock.calls.map(([, length]) => length))).toBe(CHUNK_BYTES);
});

test.each([0, 1, 2, 3, 4])(
  'a 4-byte character that starts %i bytes before a chunk ends is intact',
  async (byteCount) => {
    const padding = 'a'.repeat(CHUNK_BYTES - byteCount);
    await files.write(inDocuments('large'), `${padding}🎬é`);
    expect((await files.read(inDocuments('large'))).slice(padding.length)).toBe('🎬é');
  },
);

test('a move never replaces a file', async () => {
  await files.write(inDocuments('new'), 'new');
  await files.write(inDocuments('old'), 'old');

  await expect(files.move(inDocuments('new'), inDocuments('old'))).rejects.toThrow();
  expect(await files.read(inDocuments('old'))).toBe('old');
  await files.remove(inDocuments('old'));
  await files.move(inDocuments('new'), inDocuments('old'));
  expect(await files.read(inDocuments('old'))).toBe('new');
});

test('what is missing can be removed and listed, but not read', async () => {
  await files.remove(inDocuments('missing'));
  expect(await files.list(inDocuments('missing'))).toEqual([]);
  await expect(files.read(inDocuments('missing'))).rejects.toMatchObject({ code: 'ENOENT' });
});

test('a path cannot leave its folder', async () => {
  await expect(files.write(inDocuments('../Caches/a'), '')).rejects.toThrow('leaves');
});
