import { parseBic, parseIban } from './epc';
import { parsePaymentLink } from './link';
import { bareKey, parsePixKey } from './pixKey';
import { parseUpiId } from './upi';

test.each([
  'DE89370400440532013000',
  ' de89 3704-0044\u00a00532 0130 00 ',
  'IBAN: DE89 3704 0044 0532 0130 00',
])('the IBAN %j is understood', (typed) => expect(parseIban(typed)).toBe('DE89 3704 0044 0532 0130 00'));

test.each(['DE89370400440532013001', 'DE8937040044053201300', 'DE98370400440532013000', '0532013000'])(
  'the IBAN %j is refused',
  (typed) => expect(parseIban(typed)).toBeNull(),
);

test.each([
  ['coba de ff', 'COBADEFF'],
  ['COBADEFFXXX', 'COBADEFFXXX'],
  ['COBADEFFX', null],
  ['COBAQQFF', null],
])('the BIC %j gives %j', (typed, bic) => expect(parseBic(typed)).toBe(bic));

test.each([
  ['123.456.789-09', '123.456.789-09', '12345678909'],
  ['12345678909', '123.456.789-09', '12345678909'],
  ['529.982.247-25', '529.982.247-25', '52998224725'],
  ['11222333000181', '11.222.333/0001-81', '11222333000181'],
  ['12.abc.345/01de-35', '12.ABC.345/01DE-35', '12ABC34501DE35'],
  ['(11) 98765-4321', '+5511987654321', '+5511987654321'],
  ['11987654321', '+5511987654321', '+5511987654321'],
  ['+55 52 9 9822-4725', '+5552998224725', '+5552998224725'],
  [' Pix@Example.com', 'pix@example.com', 'pix@example.com'],
])('the Pix key %j is shown as %j and encoded as %j', (typed, value, bare) => {
  expect(parsePixKey(typed)).toEqual({ ok: true, value });
  expect(parsePixKey(value)).toEqual({ ok: true, value });
  expect(bareKey(value)).toBe(bare);
});

test.each([
  ['52998224725', 'ambiguous'],
  ['123.456.789-00', 'invalid'],
  ['111.111.111-11', 'invalid'],
  ['11.222.333/0001-80', 'invalid'],
  ['98765-4321', 'invalid'],
  [`${'a'.repeat(70)}@example.com`, 'invalid'],
])('the Pix key %j is %s', (typed, problem) => expect(parsePixKey(typed)).toEqual({ ok: false, problem }));

test.each([
  [' juniper.studio@examplebank ', 'juniper.studio@examplebank'],
  ['juniper', null],
  ['juniper@bank&am=1', null],
])('the UPI ID %j gives %j', (typed, id) => expect(parseUpiId(typed)).toBe(id));

test.each([
  ['pay.example/Juniper', 'https://pay.example/Juniper'],
  [' HTTPS://pay.example/a?sum={amount}#b ', 'https://pay.example/a?sum={amount}#b'],
  ['http://pay.example', null],
  ['javascript:alert(1)', null],
  ['https://pay.example@other.example', null],
  ['https://pay.example/two words', null],
  ['https://pay.example/{total}', null],
  [`https://pay.example/${'a'.repeat(500)}`, null],
  ['juniper', null],
])('the payment link %j gives %j', (typed, link) => expect(parsePaymentLink(typed)).toBe(link));
