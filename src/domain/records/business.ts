import * as v from 'valibot';
import { hexColor, id, line, text } from './fields';

/** The freelancer, as an invoice presents them. */
export const business = v.object({
  name: line,
  address: text,
  taxId: line,
  email: line,
  phone: line,
  accentColor: hexColor,
  paymentInstructions: text,
  iban: line,
  bic: line,
  pixKey: line,
  pixCity: line,
  upiId: line,
  paymentLink: text,
});
export type Business = v.InferOutput<typeof business>;

/** Android cannot read a row of more than 2 MB. */
export const MAX_LOGO_BASE64_LENGTH = 1_400_000;

/** Logos are rows, not files, so that a restore replaces them in the same transaction as everything else. */
export const logo = v.object({
  id,
  mimeType: v.picklist(['image/png', 'image/jpeg', 'image/gif', 'image/webp']),
  base64: v.pipe(v.string(), v.maxLength(MAX_LOGO_BASE64_LENGTH), v.regex(/^[A-Za-z0-9+/]+={0,2}$/)),
});
export type Logo = v.InferOutput<typeof logo>;
