import { addRecords, booksWith } from '../../test/support/books';
import { aSeller } from '../../test/support/invoiceSamples';
import { anInvoice } from '../../test/support/records';
import { readBusinessProfile, readLogo, saveBusinessProfile } from './business';
import { readSettings } from './settings';

const withLogo = (base64: string | null) => ({
  business: aSeller(),
  termsDays: 30,
  logo: base64 ? { mimeType: 'image/png' as const, base64 } : null,
});

test('a logo is kept for as long as the profile or an invoice names it', async () => {
  const books = await booksWith();
  const stored = async () => (await books.list('logos', 'order by base64')).map(({ base64 }) => base64);
  await saveBusinessProfile(books, withLogo('AAAA'));
  const { logoId } = await readSettings(books);
  await addRecords(books, { invoices: [anInvoice({ logoId }), anInvoice()] });

  await saveBusinessProfile(books, withLogo('AAAA'));
  expect(await stored()).toEqual(['AAAA']);

  await saveBusinessProfile(books, withLogo('BBBB'));
  await saveBusinessProfile(books, withLogo('CCCC'));
  expect(await stored()).toEqual(['AAAA', 'CCCC']);

  await saveBusinessProfile(books, withLogo(null));
  expect(await stored()).toEqual(['AAAA']);
  expect(await readBusinessProfile(books)).toEqual(withLogo(null));
  expect(await readLogo(books, logoId)).toMatchObject({ base64: 'AAAA' });
});

test('a logo that cannot be stored leaves the whole profile as it was', async () => {
  const books = await booksWith();
  await saveBusinessProfile(books, withLogo('AAAA'));

  await expect(saveBusinessProfile(books, { ...withLogo('not base64'), termsDays: 7 })).rejects.toThrow();

  expect(await readBusinessProfile(books)).toMatchObject(withLogo('AAAA'));
});
