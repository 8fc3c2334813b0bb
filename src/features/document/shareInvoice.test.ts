import { booksWith, testLocale } from '../../../test/support/books';
import { aLogo, aSeller } from '../../../test/support/invoiceSamples';
import { anInvoice } from '../../../test/support/records';
import { testServices } from '../../../test/support/services';
import { saveBusinessProfile } from '../../data/business';
import { shareInvoice } from './shareInvoice';

const unpaid = { paid: 0, writtenOff: 0, due: 10_000 };
const jobOf = (services) => services.pdf.print.mock.calls[0][0];

test('the PDF is made from the invoice’s own copy, whatever the profile says now', async () => {
  const invoice = anInvoice({ number: '2027/001', logoId: 'logo' });
  const books = await booksWith({ logos: [aLogo()], invoices: [invoice] });
  await saveBusinessProfile(books, { business: aSeller({ name: 'Renamed' }), logo: null, termsDays: 7 });
  const services = testServices();

  await shareInvoice(books, services, invoice, unpaid);

  expect(jobOf(services).html).toContain(aLogo().base64.slice(0, 20));
  expect(jobOf(services).html).not.toContain('Renamed');
  expect(services.monitoring.breadcrumb.mock.calls).toEqual([['invoice_generated']]);
  expect(services.share.file).toHaveBeenCalledWith(
    { folder: 'cache', path: '2027-001.pdf' },
    { mimeType: 'application/pdf', subject: 'Invoice 2027/001 from Juniper Studio' },
  );
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['DE', 595, 842],
  ['LK', 595, 842],
])('paper in %s is %d by %d points', async (country, width, height) => {
  const services = testServices({ locale: { current: () => ({ ...testLocale, country }) } });
  await shareInvoice(await booksWith(), services, anInvoice(), unpaid);
  expect(jobOf(services).page).toMatchObject({ width, height });
});

test.each([true, false])(
  'the page sets its own margin only where the printer adds none (%s)',
  async (needsCssMargins) => {
    const services = testServices({ pdf: { ...testServices().pdf, needsCssMargins } });
    await shareInvoice(await booksWith(), services, anInvoice(), unpaid);
    expect(jobOf(services).html.includes('@page')).toBe(needsCssMargins);
  },
);

test('a failed print rejects, and nothing is shared', async () => {
  const services = testServices();
  services.pdf.print.mockRejectedValue(new Error('No space'));

  await expect(shareInvoice(await booksWith(), services, anInvoice(), unpaid)).rejects.toThrow('No space');

  expect(services.monitoring.breadcrumb).not.toHaveBeenCalled();
  expect(services.share.file).not.toHaveBeenCalled();
});
