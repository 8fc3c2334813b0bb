import { friendlyFormatIBAN, isSEPACountry, isValidBIC, isValidIBAN } from 'ibantools';
import type { Business } from '../records/business';
import { oneLine, utf8 } from './plainText';
import { plainAmount, type PaymentRequest } from './request';

const MAX_BYTES = 331;
const MAX_CENTS = 99_999_999_999;

const compact = (typed: string): string => typed.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** The IBAN in groups of four, or null if its length or check digits are wrong. */
export function parseIban(typed: string): string | null {
  const iban = compact(typed).replace(/^IBAN/, '');
  return isValidIBAN(iban) ? friendlyFormatIBAN(iban) : null;
}

export function parseBic(typed: string): string | null {
  return isValidBIC(compact(typed)) ? compact(typed) : null;
}

/** Countries that joined SEPA after the package's copy of the list. */
const newerMembers = /^(AL|MD|ME|MK|RS)$/;

export function isInSepa(country: string): boolean {
  return isSEPACountry(country) || newerMembers.test(country);
}

/** A SEPA credit transfer in euros, or null if the account cannot receive this one. */
export function epcPayload(seller: Business, request: PaymentRequest): string | null {
  const iban = parseIban(seller.iban);
  const name = Array.from(oneLine(seller.name, 70));
  const reference = Array.from(oneLine(request.reference, 140));
  if (!iban || !isInSepa(iban.slice(0, 2)) || name.length === 0 || request.amount > MAX_CENTS) return null;

  const header = ['BCD', '002', '1', 'SCT', parseBic(seller.bic) ?? ''];
  const transfer = [compact(iban), `EUR${plainAmount(request)}`, '', ''];
  const payload = (): string => [...header, name.join(''), ...transfer, reference.join('')].join('\n').trim();
  // The fields' limits count characters and the code's counts bytes, so other scripts can overflow it.
  while (utf8(payload()).length > MAX_BYTES) (name.length > reference.length ? name : reference).pop();
  return payload();
}
