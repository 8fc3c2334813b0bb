import { withoutAccents } from '../paymentCodes/plainText';

/** An invoice's number in the characters that every share target takes: `2027/001` gives `2027-001`. */
export function fileNameFor(invoiceNumber: string): string {
  const words = withoutAccents(invoiceNumber).slice(-100).match(/\w+/g);
  return words?.join('-') ?? 'invoice';
}
