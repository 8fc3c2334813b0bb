import { writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { files } from '../../../phone/files';
import { pdf } from '../../../phone/pdf';
import { folders, native } from './nativeModules';

const { convert } = native.HtmlToPdf;
const print = (name: string, html = 'page') =>
  pdf.print({ html, name, page: { width: 595.28, height: 841.89, margin: 36 } });

beforeEach(() => {
  let busy = false;
  convert.mockImplementation(async ({ html }) => {
    if (busy) throw new Error('CONVERSION_IN_PROGRESS');
    busy = true;
    await Promise.resolve();
    busy = false;
    writeFileSync(`${folders.cache}/PDF_1234.pdf`, html);
    return { filePath: `${folders.cache}/PDF_1234.pdf`, numberOfPages: '1' };
  });
});

test('it prints on white, in whole points, with the margin in the CSS only on Android', async () => {
  await print('INV-7');
  expect(convert).toHaveBeenCalledWith({
    html: 'page',
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
  });
  expect(pdf.needsCssMargins).toBe(Platform.OS === 'android');
});

test.each([
  ['INV/2027/7', 'INV_2027_7.pdf'],
  ['../#7 100%?', '____7_100__.pdf'],
  ['7', '7.pdf'],
])('%s is printed to %s, replacing an earlier print', async (name, path) => {
  await print(name, 'first');
  expect(await print(name, 'second')).toEqual({ folder: 'cache', path });
  expect(await files.read({ folder: 'cache', path })).toBe('second');
});

test('two prints at once both finish', async () => {
  const printed = await Promise.all([print('a', 'one'), print('b', 'two')]);
  expect(await Promise.all(printed.map(files.read))).toEqual(['one', 'two']);
});

test('a print that never settles is given up, and the next one runs', async () => {
  jest.useFakeTimers();
  convert.mockReturnValueOnce(new Promise(() => {}));
  const outcomes = Promise.allSettled([print('stuck'), print('next')]);
  await jest.advanceTimersByTimeAsync(45_000);
  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('a rejection is a failure, and so is a path with no file', async () => {
  convert.mockRejectedValueOnce(new Error('Load failed'));
  await expect(print('a')).rejects.toThrow('Load failed');
  convert.mockResolvedValueOnce({ filePath: `${folders.cache}/never-written.pdf` });
  await expect(print('a')).rejects.toMatchObject({ code: 'ENOENT' });
});
