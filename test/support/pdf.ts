import jsQR from 'jsqr';
import path from 'node:path';
import { chromium, type JSHandle } from 'playwright-core';
import type * as PdfJs from 'unpdf/pdfjs';
import { findChromium } from '../../dev/server/chromium';

/** PDF.js runs in Chromium: it needs a canvas to draw on, and newer JavaScript than Node 20 has. */
async function withPdf<Result>(
  bytes: Uint8Array,
  read: (pdf: JSHandle<PdfJs.PDFDocumentProxy>) => Promise<Result>,
) {
  const { dir: folder, base } = path.parse(require.resolve('unpdf/pdfjs'));
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ offline: true });
    // Modules load only into a page with an origin. Every request is answered from the library's folder.
    await page.route('**/*', (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill(
        pathname === '/' ? { contentType: 'text/html' } : { path: path.join(folder, pathname) },
      );
    });
    await page.goto('http://127.0.0.1/');
    const pdfjs = await page.evaluateHandle<typeof PdfJs>(`import('/${base}')`);
    const pdf = await pdfjs.evaluateHandle(
      ({ getDocument }, data) => getDocument({ data }).promise,
      new Uint8Array(bytes),
    );
    return await read(pdf);
  } finally {
    await browser.close();
  }
}

/** The text of each page, in the order printed, with one space for each run of spaces and line breaks. */
export function pdfPages(bytes: Uint8Array): Promise<string[]> {
  return withPdf(bytes, (handle) =>
    handle.evaluate(async (pdf) => {
      const pages = [];
      for (let number = 1; number <= pdf.numPages; number++) {
        const { items } = await (await pdf.getPage(number)).getTextContent();
        const runs = items.filter((item) => 'str' in item);
        const spaced = runs.map(({ str, transform }, index) => {
          const onNewBaseline = transform[5] !== runs[index - 1]?.transform[5];
          return onNewBaseline ? ` ${str}` : str;
        });
        pages.push(spaced.join('').replace(/\s+/g, ' ').trim());
      }
      return pages;
    }),
  );
}

/** What a scanner reads on a page drawn at 144 dots an inch, or null if it finds no code. */
export async function scanPdf(bytes: Uint8Array, pageNumber = 1): Promise<string | null> {
  const { pixels, width, height } = await withPdf(bytes, (handle) =>
    handle.evaluate(async (pdf, number) => {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({ scale: 2 });
      const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      await page.render({ canvas, viewport }).promise;
      return { pixels: canvas.getContext('2d')!.getImageData(0, 0, width, height).data, width, height };
    }, pageNumber),
  );
  return jsQR(pixels, width, height)?.data ?? null;
}
