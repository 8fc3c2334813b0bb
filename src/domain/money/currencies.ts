import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  digits: number;
}

/** Metals, funds and accounting units: ISO 4217 lists them, but nobody is paid in them. */
const notMoney = /^(XA[GU]|XB[A-D]|XP[DT]|XDR|XSU|XTS|XUA|XXX|BOV|CHE|CHW|COU|MXV|USN|UYI|UYW)$/;

/** Added to ISO 4217 after the package's copy of the list. */
const newer: Currency[] = [{ code: 'XCG', name: 'Caribbean Guilder', digits: 2 }];

export const currencies: readonly Currency[] = data
  .filter(({ code }) => !notMoney.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }))
  .concat(newer)
  .sort((a, b) => (a.code < b.code ? -1 : 1));

const digitsByCode = new Map(currencies.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return digitsByCode.has(code);
}

/** How many decimals the currency has: 0 for JPY, 3 for TND. */
export function digitsOf(currency: string): number {
  const digits = digitsByCode.get(currency);
  if (digits === undefined) throw new Error('Unknown currency');
  return digits;
}

export function currencyName(currency: string): string {
  return currencies.find(({ code }) => code === currency)?.name ?? currency;
}
