import { expect, test } from '@playwright/test';
import { invoiceHtml } from '../../src/features/document/invoiceHtml';
import { wordInvoice } from '../../src/features/document/wordInvoice';
import { formatFor } from '../../src/i18n/format';
import { testLocale } from '../support/books';
import { aLogo, aSeller, numberedLines } from '../support/invoiceSamples';
import { pdfPages, scanPdf } from '../support/pdf';
import { printInvoice } from '../support/printInvoice';
import { anInvoice } from '../support/records';

const htmlOf = (invoice) =>
  invoiceHtml(wordInvoice(invoice, { paid: 0, writtenOff: 0, due: 1 }, formatFor(testLocale)), aLogo(), 42);

const codes = {
  EUR: 'BCD\n002\n1\nSCT\nCOBADEFFXXX\nEstúdio Maré\nDE89370400440532013000\nEUR60.00\n\n\n2027/001',
  BRL: '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-426655440000520400005303986540560.005802BR5912Estudio Mare6008Brasilia6211050720270016304CC4E',
  INR: 'upi://pay?pa=juniper@examplebank&pn=Est%C3%BAdio%20Mar%C3%A9&am=60.00&cu=INR&tn=2027%2F001',
  USD: 'https://pay.example/juniper',
};

for (const [currency, payload] of Object.entries(codes)) {
  test(`the code printed on a part-paid ${currency} invoice scans, and asks for the rest`, async () => {
    const invoice = anInvoice(
      { currency, number: '2027/001' },
      { seller: aSeller({ name: 'Estúdio Maré' }) },
    );
    expect(await scanPdf(await printInvoice(invoice, 4000))).toBe(payload);
  });
}

test('the longest payment link still scans', async () => {
  const paymentLink = 'https://pay.example/'.padEnd(500, 'aB3-');
  expect(await scanPdf(await printInvoice(anInvoice({}, { seller: aSeller({ paymentLink }) })))).toBe(
    paymentLink,
  );
});

test('a void invoice says so and has no code', async () => {
  const pdf = await printInvoice(anInvoice({ status: 'void' }, { seller: aSeller() }));
  expect(await pdfPages(pdf)).toEqual([expect.stringContaining('Amount due $0.00 This invoice is void.')]);
  expect(await scanPdf(pdf)).toBeNull();
});

test('an ordinary invoice, with logo, addresses, tax, note and code, fits one page of Letter', async () => {
  const details = { address: 'Quay 1\n1015 Harbor Town', taxId: '123456789', email: 'mail@example.com' };
  const document = {
    seller: aSeller({ ...details, paymentInstructions: 'By bank transfer, please.' }),
    buyer: { ...details, name: 'Accounts', company: 'Harbor Labs', country: 'Netherlands' },
    lines: numberedLines(3),
    subtotal: 11_040,
    taxes: [{ name: 'VAT', percent: '25', amount: 2760 }],
    note: 'Thank you.',
  };
  const pages = await pdfPages(
    await printInvoice(anInvoice({ logoId: 'logo', preTax: 11_040, total: 13_800 }, document)),
  );
  expect(pages).toEqual([
    expect.stringContaining('Subtotal $110.40 VAT 25% $27.60 Total $138.00 Amount due $138.00'),
  ]);
});

// Twelve lines fit on the first page, but their sums do not.
for (const count of [12, 60]) {
  test(`${count} lines break cleanly across pages, and the timesheet starts its own`, async () => {
    const lines = numberedLines(count);
    const timesheet = [{ date: '2027-01-05', task: 'Review', note: 'First pass', seconds: 125 }];
    const pages = await pdfPages(await printInvoice(anInvoice({}, { lines, timesheet })));

    const timesheetPage = pages.pop();
    expect(timesheetPage).toContain('Jan 5, 2027 Review First pass 0:02:05 Time worked 0:02:05');
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) expect(page).toContain('Description Hours Rate Amount Step');
    for (const { label, detail } of lines)
      expect(pages.filter((page) => page.includes(`${label} ${detail} 0:46 × 48.00 = 36.80`))).toHaveLength(
        1,
      );
    expect(pages.at(-1)).toMatch(/36\.80 Subtotal .* Total .* Amount due/);
  });
}

test('markup in any field prints as text', async ({ page }) => {
  const typed: string[] = [];
  const markup = () => typed[typed.push(`"</style></title><u>{{title}}&lt;${typed.length}.`) - 1];
  const filled = (record) => Object.fromEntries(Object.keys(record).map((key) => [key, markup()]));
  const { accentColor, pixCity, upiId, paymentLink, ...printed } = aSeller();
  const invoice = anInvoice(
    { number: markup(), currency: 'BRL' },
    {
      seller: aSeller({ ...filled(printed), paymentLink: 'javascript:void(0)' }),
      buyer: filled(anInvoice().document.buyer),
      projectName: markup(),
      lines: [{ ...numberedLines(1)[0], label: markup(), detail: markup() }],
      taxes: [{ name: markup(), percent: '0', amount: 0 }],
      taxNote: markup(),
      note: markup(),
      timesheet: [{ date: '2027-01-05', task: markup(), note: markup(), seconds: 60 }],
    },
  );

  const unwrapped = (await pdfPages(await printInvoice(invoice))).join('').replaceAll(' ', '');
  expect(typed.filter((text) => !unwrapped.includes(text))).toEqual([]);
  await page.setContent(htmlOf(invoice));
  await expect(page.locator('u, a')).toHaveCount(0);
});

test('the page shows its logo, and would refuse a script if one got in', async ({ page }) => {
  await page.setContent(
    htmlOf(anInvoice({ number: '7' })).replace('</body>', '<script>document.title = "ran"</script>'),
  );
  await expect(page.getByAltText('Logo')).toHaveJSProperty('naturalWidth', 1);
  await expect(page).toHaveTitle('Invoice 7');
});

// Which glyphs a PDF gets depends on the machine's fonts, so this looks at the text and its direction.
test('names keep their script, and Arabic runs from the right', async ({ page }) => {
  const [cyrillic, sinhala, japanese, arabic] = [
    'Студия Можжевельник',
    'ශ්‍රී ලංකා නිර්මාණ',
    '株式会社みなと',
    'شركة الميناء LLC',
  ];
  const buyer = { ...anInvoice().document.buyer, name: japanese, company: arabic };
  await page.setContent(
    htmlOf(anInvoice({}, { seller: aSeller({ name: cyrillic }), buyer, projectName: sinhala })),
  );

  for (const name of [cyrillic, sinhala, japanese]) await expect(page.getByText(name)).toBeVisible();
  const [first, last] = await page.getByText(arabic).evaluate(({ firstChild: text }) =>
    [0, text.length - 1].map((at) => {
      const letter = new Range();
      letter.setStart(text, at);
      letter.setEnd(text, at + 1);
      return letter.getBoundingClientRect().left;
    }),
  );
  expect(first).toBeGreaterThan(last);
});
