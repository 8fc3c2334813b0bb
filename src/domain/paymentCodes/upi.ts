import type { Business } from '../records/business';
import { oneLine } from './plainText';
import { plainAmount, type PaymentRequest } from './request';

export function parseUpiId(typed: string): string | null {
  const id = typed.trim();
  return /^[\w.-]{2,130}@[a-z][a-z0-9.]{1,63}$/i.test(id) ? id : null;
}

/** A UPI payment in rupees, or null without a sound ID. */
export function upiPayload(seller: Business, request: PaymentRequest): string | null {
  const id = parseUpiId(seller.upiId);
  const name = encodeURIComponent(oneLine(seller.name, 50));
  const note = encodeURIComponent(oneLine(request.reference, 50));
  return id && `upi://pay?pa=${id}&pn=${name || id}&am=${plainAmount(request)}&cu=INR&tn=${note}`;
}
