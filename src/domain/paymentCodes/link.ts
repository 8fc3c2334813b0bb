import type { Business } from '../records/business';
import { MAX_LINE_LENGTH } from '../records/fields';
import { oneLine } from './plainText';
import { plainAmount, type PaymentRequest } from './request';

export const MAX_LINK_LENGTH = 500;

const hostAndPath = /^([a-z0-9-]+\.)+[a-z][a-z0-9-]+(:\d{1,5})?([/?#][^\s<>"{}\\]*)?$/i;
const slots = /\{(amount|currency|number)\}/g;

/** The link with its `https://`, which people often leave out. No other scheme is taken. */
export function parsePaymentLink(typed: string): string | null {
  const rest = typed.trim().replace(/^https:\/\//i, '');
  const link = `https://${rest}`;
  return link.length <= MAX_LINK_LENGTH && hostAndPath.test(rest.replace(slots, '_')) ? link : null;
}

/** The seller's own link, with `{amount}`, `{currency}` and `{number}` filled in. */
export function paymentLinkFor(seller: Business, request: PaymentRequest): string | null {
  const values = {
    amount: plainAmount(request),
    currency: request.currency,
    number: encodeURIComponent(oneLine(request.reference, MAX_LINE_LENGTH)),
  };
  const link = parsePaymentLink(seller.paymentLink);
  return link && link.replace(slots, (_, slot: keyof typeof values) => values[slot]);
}
