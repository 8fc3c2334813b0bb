import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { pickers } from '../../../phone/pickers';
import { folders, native } from './nativeModules';

const { pick, keepLocalCopy, saveDocument, writeDocuments } = native.RNDocumentPicker;

// On iOS a rejection may be a plain object.
const cancelled = { code: 'OPERATION_CANCELED' };

function userPicks(content: string, size: number | null = Buffer.byteLength(content)) {
  pick.mockResolvedValue([{ uri: 'content://files/7', name: 'a/b 100%.csv', size, type: 'text/plain' }]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    if (!content && Platform.OS === 'android') return [{ status: 'error', copyError: 'No data was copied' }];
    mkdirSync(`${folders.cache}/0F3A`);
    writeFileSync(`${folders.cache}/0F3A/${fileName}`, content);
    return [{ status: 'success', localUri: pathToFileURL(`${folders.cache}/0F3A/${fileName}`).href }];
  });
}

describe('picking a file', () => {
  test('reads it through a percent-escaped copy, without its byte order mark, and leaves no copy', async () => {
    userPicks('\uFEFFMaré');
    expect(await pickers.pickTextFile(100)).toEqual({ name: 'a/b 100%.csv', tooLarge: false, text: 'Maré' });
    expect(readdirSync(folders.cache)).toEqual([]);
  });

  test.each([5, null])('refuses one that is too large, when its size is given as %s', async (size) => {
    userPicks('12345', size);
    expect(await pickers.pickTextFile(4)).toEqual({ name: 'a/b 100%.csv', tooLarge: true });
    expect(await pickers.pickTextFile(5)).toMatchObject({ text: '12345' });
  });

  test('gives an empty one as empty text', async () => {
    userPicks('');
    expect(await pickers.pickTextFile(4)).toMatchObject({ text: '' });
  });

  test('gives null for a cancel, and rejects for a failure, also one that resolves', async () => {
    userPicks('text');
    pick.mockRejectedValueOnce(cancelled).mockRejectedValueOnce({ code: 'ASYNC_OP_IN_PROGRESS' });
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space' }]);

    expect(await pickers.pickTextFile(9)).toBeNull();
    await expect(pickers.pickTextFile(9)).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
    await expect(pickers.pickTextFile(9)).rejects.toThrow('could not be copied');
  });
});

describe('saving a file', () => {
  const dialog = Platform.OS === 'android' ? saveDocument : writeDocuments;
  const save = () => pickers.saveFile({ folder: 'cache', path: 'backup/books #1.json' }, 'application/json');

  test('copies it, under its own name', async () => {
    writeDocuments.mockResolvedValueOnce([{ uri: 'content://saved', error: null }]);
    expect(await save()).toBe(true);

    const [{ sourceUris, ...options }] = dialog.mock.lastCall;
    expect(fileURLToPath(sourceUris[0])).toBe(`${folders.cache}/backup/books #1.json`);
    expect(options).toEqual({ copy: true, fileName: 'books #1.json', mimeType: 'application/json' });
  });

  test('tells a cancel from a failed write', async () => {
    dialog.mockRejectedValueOnce(cancelled);
    expect(await save()).toBe(false);
    writeDocuments.mockResolvedValueOnce([{ uri: 'content://saved', error: 'No space' }]);
    await expect(save()).rejects.toThrow('could not be saved');
  });
});

describe('picking a picture', () => {
  function libraryAnswers(answer: object) {
    native.ImagePicker.launchImageLibrary.mockImplementation((_, reply) => reply(answer));
    return pickers.pickImage();
  }

  test('asks for it scaled down, and gives its bytes', async () => {
    expect(await libraryAnswers({ assets: [{ base64: '/9j/4A==', type: 'image/jpg' }] })).toBe('/9j/4A==');
    const [options] = native.ImagePicker.launchImageLibrary.mock.lastCall;
    expect(options).toMatchObject({
      maxWidth: 600,
      maxHeight: 600,
      includeBase64: true,
      includeExtra: false,
    });
  });

  test('gives null for a cancel or a refusal, and rejects for a failure', async () => {
    expect(await libraryAnswers({ didCancel: true })).toBeNull();
    expect(await libraryAnswers({ errorCode: 'permission' })).toBeNull();
    await expect(libraryAnswers({ errorCode: 'others' })).rejects.toThrow('could not be read');
  });
});
