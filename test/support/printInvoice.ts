import { test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { chromiumPdf } from '../../dev/server/chromiumPdf';
import { pathOf } from '../../dev/server/nodeFiles';
import type { Invoice } from '../../src/domain/records/invoice';
import { shareInvoice } from '../../src/features/document/shareInvoice';
import type { AppFile } from '../../src/services/files';
import { booksWith, testLocale } from './books';
import { aLogo } from './invoiceSamples';

/** The PDF that sharing an invoice hands to the share sheet, printed by Chromium without the app's screens. */
export async function printInvoice(invoice: Invoice, paid = 0) {
  const folder = test.info().outputPath('printed');
  const shared: AppFile[] = [];
  const services = {
    locale: { current: () => testLocale },
    pdf: chromiumPdf(folder),
    monitoring: { breadcrumb: () => {} },
    share: { file: async (file: AppFile) => void shared.push(file), text: async () => {} },
  };
  const balance = { paid, writtenOff: 0, due: invoice.total - paid };
  await shareInvoice(await booksWith({ logos: [aLogo()] }), services, invoice, balance);
  return readFileSync(pathOf(folder, shared[0]));
}
