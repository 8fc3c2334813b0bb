import type { Business, Logo } from '../../src/domain/records/business';
import type { InvoiceLine } from '../../src/domain/records/invoice';
import { anInvoice } from './records';

/** Can be paid by every scheme. The account numbers are published examples. */
export const aSeller = (fields: Partial<Business> = {}): Business => ({
  ...anInvoice().document.seller,
  iban: 'DE89 3704 0044 0532 0130 00',
  bic: 'COBADEFFXXX',
  pixKey: '123e4567-e12b-12d1-a456-426655440000',
  pixCity: 'Brasília',
  upiId: 'juniper@examplebank',
  paymentLink: 'https://pay.example/juniper',
  ...fields,
});

/** One green pixel. */
export const aLogo = (): Logo => ({
  id: 'logo',
  mimeType: 'image/png',
  base64: 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12Pgzo4GAAFWANKzPvJ5AAAAAElFTkSuQmCC',
});

/** `Step 1.`, `Step 2.` and so on, each 0:46 at 48.00. */
export const numberedLines = (length: number): InvoiceLine[] =>
  Array.from({ length }, (_, index) => ({
    kind: 'time',
    label: `Step ${index + 1}.`,
    detail: `Detail ${index + 1}.`,
    seconds: 2760,
    unitPrice: 4800,
    amount: 3680,
  }));
