import { chromium } from 'playwright-core';
import type { AppFile } from '../../src/services/files';
import type { PdfPrinter } from '../../src/services/pdf';
import { findChromium } from './chromium';
import { pathOf } from './nodeFiles';

const inches = (points: number): string => `${points / 72}in`;

export function chromiumPdf(dataDir: string): PdfPrinter {
  return {
    needsCssMargins: true,
    async print({ html, name, page: size }) {
      const file: AppFile = { folder: 'cache', path: `${name}.pdf` };
      const path = pathOf(dataDir, file);
      const browser = await chromium.launch({ executablePath: findChromium() });
      try {
        const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
        await page.setContent(html);
        await page.pdf({
          path,
          width: inches(size.width),
          height: inches(size.height),
          printBackground: true,
        });
        return file;
      } finally {
        await browser.close();
      }
    },
  };
}
