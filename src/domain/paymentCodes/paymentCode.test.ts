import fc from 'fast-check';
import { aSeller } from '../../../test/support/invoiceSamples';
import { paymentCodeFor } from './paymentCode';
import { pixChecksum } from './pix';

const codeFor = (currency, seller = {}, request = {}) =>
  paymentCodeFor(aSeller(seller), { amount: 123_450, currency, reference: '2027/001', ...request });

/** Any script, line breaks and half a surrogate pair included. */
const anyText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'aé &#\n\r\ud83d'),
  ),
  maxLength: 100,
  size: 'max',
});
const anyAmount = fc.integer({ min: 1, max: 99_999_999_999 });

test.each([
  ['EUR', {}, 'epc'],
  ['BRL', {}, 'pix'],
  ['INR', {}, 'upi'],
  ['USD', {}, 'link'],
  ['LKR', {}, 'link'],
  ['EUR', { iban: 'ME25 5050 0001 2345 6789 51' }, 'epc'],
  ['EUR', { iban: 'PK36 SCBL 0000 0011 2345 6702' }, 'link'],
  ['EUR', { iban: 'DE89 3704 0044 0532 0130 01' }, 'link'],
  ['EUR', { name: '' }, 'link'],
  ['BRL', { pixKey: '' }, 'link'],
  ['INR', { upiId: '', paymentLink: '' }, undefined],
  ['USD', { paymentLink: 'javascript:alert(1)' }, undefined],
])('%s with %j gets the code %s', (currency, seller, kind) => {
  expect(codeFor(currency, seller)?.kind).toBe(kind);
});

test('no code asks for nothing, or for more than its scheme can carry', () => {
  expect(codeFor('EUR', {}, { amount: 0 })).toBeNull();
  expect(codeFor('EUR', {}, { amount: 100_000_000_000 }).kind).toBe('link');
  expect(codeFor('BRL', {}, { amount: 1_000_000_000_000 }).kind).toBe('link');
});

describe('EPC', () => {
  test('ends with the number as free text', () => {
    expect(codeFor('EUR').payload).toBe(
      'BCD\n002\n1\nSCT\nCOBADEFFXXX\nJuniper Studio\nDE89370400440532013000\nEUR1234.50\n\n\n2027/001',
    );
  });

  test('has nothing after its last filled line', () => {
    expect(codeFor('EUR', { bic: '' }, { reference: '' }).payload).toMatch(/SCT\n\nJuniper[^]*EUR1234\.50$/);
  });

  test('keeps its lines in place and within 331 bytes, whatever the name and number', () => {
    fc.assert(
      fc.property(anyText, anyText, anyAmount, (name, reference, amount) => {
        const { payload } = codeFor('EUR', { name: `N${name}` }, { reference: `R${reference}`, amount });
        const lines = payload.split(/[\r\n]/);
        expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
        expect(lines.slice(5)).toEqual([
          expect.stringMatching(/^N.{0,69}$/u),
          'DE89370400440532013000',
          `EUR${(amount / 100).toFixed(2)}`,
          '',
          '',
          expect.stringMatching(/^R.{0,139}$/u),
        ]);
      }),
    );
  });
});

describe('Pix', () => {
  function fieldsOf(text: string) {
    if (text === '') return {};
    const end = 4 + Number(text.slice(2, 4));
    return { [text.slice(0, 2)]: text.slice(4, end), ...fieldsOf(text.slice(end)) };
  }

  test('has the checksum of the central bank’s example', () => {
    const example =
      '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***6304';
    expect(pixChecksum(example)).toBe('1D3D');
  });

  test('drops accents and punctuation, and shortens the name and city', () => {
    const seller = {
      name: 'Estúdio Maré Animação e Ilustração',
      pixKey: '529.982.247-25',
      pixCity: 'São José dos Campos',
    };
    expect(fieldsOf(codeFor('BRL', seller).payload)).toMatchObject({
      '00': '01',
      26: '0014br.gov.bcb.pix011152998224725',
      52: '0000',
      53: '986',
      54: '1234.50',
      58: 'BR',
      59: 'Estudio Mare Animacao e I',
      60: 'Sao Jose dos Ca',
      62: '05072027001',
    });
  });

  test('is well formed whatever the name, city, number and amount', () => {
    fc.assert(
      fc.property(anyText, anyText, anyText, anyAmount, (name, pixCity, reference, amount) => {
        const { payload } = codeFor('BRL', { name, pixCity }, { reference, amount });
        expect(payload).toMatch(/^[ -~]+6304[0-9A-F]{4}$/);
        expect(fieldsOf(payload)).toMatchObject({
          54: (amount / 100).toFixed(2),
          59: expect.stringMatching(/^.{1,25}$/),
          60: expect.stringMatching(/^.{1,15}$/),
          62: expect.stringMatching(/^05\d\d([A-Za-z0-9]{1,25}|\*{3})$/),
          63: pixChecksum(payload.slice(0, -4)),
        });
      }),
    );
  });
});

describe('UPI', () => {
  test('keeps the @ and writes a space as %20', () => {
    expect(codeFor('INR').payload).toBe(
      'upi://pay?pa=juniper@examplebank&pn=Juniper%20Studio&am=1234.50&cu=INR&tn=2027%2F001',
    );
  });

  test('lets no name or number add a parameter', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const { searchParams } = new URL(codeFor('INR', { name: text }, { reference: text }).payload);
        expect([...searchParams.keys()]).toEqual(['pa', 'pn', 'am', 'cu', 'tn']);
      }),
    );
  });
});

describe('a payment link', () => {
  test('has its slots filled in, in the currency’s own decimals', () => {
    const seller = { paymentLink: 'https://pay.example/{amount}{currency}?for={number}' };
    expect(codeFor('USD', seller).payload).toBe('https://pay.example/1234.50USD?for=2027%2F001');
    expect(codeFor('JPY', seller).payload).toBe('https://pay.example/123450JPY?for=2027%2F001');
  });

  test('gets no code when it grows too long to scan', () => {
    expect(
      codeFor('USD', { paymentLink: 'https://pay.example/{number}' }, { reference: '請'.repeat(200) }),
    ).toBeNull();
  });
});
