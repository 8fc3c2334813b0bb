import fc from 'fast-check';
import { aLogo } from '../../../test/support/invoiceSamples';
import { parseColor, shadesOf, suggestedAccents } from './accent';
import { fileNameFor } from './fileName';
import { parsePicture } from './logos';

test.each([
  ['INV-2027-7', 'INV-2027-7'],
  ['2027/001', '2027-001'],
  ['#7', '7'],
  ['Façade nº 3', 'Facade-no-3'],
  ['../../books.db', 'books-db'],
  ['請求書', 'invoice'],
])('invoice %j is in a file named %j', (number, name) => expect(fileNameFor(number)).toBe(name));

test('any number gives a name that can be shared', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (number) => {
      expect(fileNameFor(number)).toMatch(/^[\w-]{1,100}$/);
    }),
  );
});

test.each([
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['GIF89a', 'image/gif'],
  ['RIFF\n\0\0\0WEBPVP8 ', 'image/webp'],
  ['RIFF\n\0\0\0WAVEfmt ', undefined],
  ['\0\0\0\x18ftypheic', undefined],
  ['<svg>', undefined],
  ['', undefined],
])('a picture that starts %j has the type %s', (start, mimeType) => {
  expect(parsePicture(btoa(start)).value?.mimeType).toBe(mimeType);
});

test('a picture too large for a row is refused', () => {
  expect(parsePicture(aLogo().base64.slice(0, 16) + 'A'.repeat(1_400_000))).toEqual({
    ok: false,
    problem: 'tooLarge',
  });
});

test.each([
  [' 0b6b5b', '#0B6B5B'],
  ['#0a8', '#00AA88'],
  ['#0B6B5', null],
  ['green', null],
])('the colour %j gives %j', (typed, color) => expect(parseColor(typed)).toBe(color));

test('a readable accent prints as it is, a brighter one darker, and a pale one leaves the text black', () => {
  for (const { color } of suggestedAccents) expect(shadesOf(color).ink).toBe(color);
  // The lightest grey with a contrast of 4.5 on this wash is #707070.
  expect(shadesOf('#909090')).toEqual({ wash: '#F5F5F5', ink: '#6D6D6D' });
  expect(shadesOf('#FFE14D').ink).toBe('#1A1D21');
  expect(shadesOf('#FFFFFF').ink).toBe('#1A1D21');
});
