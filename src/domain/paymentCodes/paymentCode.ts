import type { Business } from '../records/business';
import { epcPayload } from './epc';
import { paymentLinkFor } from './link';
import { pixPayload } from './pix';
import { utf8 } from './plainText';
import type { PaymentRequest } from './request';
import { upiPayload } from './upi';

/** A denser code is too fine to scan from paper. */
const MAX_BYTES = 1200;

const schemes = [
  { kind: 'epc', currency: 'EUR', payloadFor: epcPayload },
  { kind: 'pix', currency: 'BRL', payloadFor: pixPayload },
  { kind: 'upi', currency: 'INR', payloadFor: upiPayload },
  { kind: 'link', currency: null, payloadFor: paymentLinkFor },
] as const;

interface PaymentCode {
  kind: (typeof schemes)[number]['kind'];
  payload: string;
}

/** The code of the currency's own scheme if the seller can be paid by it, or else their link. */
export function paymentCodeFor(seller: Business, request: PaymentRequest): PaymentCode | null {
  if (request.amount <= 0) return null;
  for (const { kind, currency, payloadFor } of schemes) {
    const payload = (currency === null || currency === request.currency) && payloadFor(seller, request);
    if (payload && utf8(payload).length <= MAX_BYTES) return { kind, payload };
  }
  return null;
}
