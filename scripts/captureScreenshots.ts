import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Page } from 'playwright-core';
import { sampleBooks } from '../dev/sample/sampleBooks';
import { findChromium } from '../dev/server/chromium';
import { nodeStorage } from '../dev/server/nodeStorage';
import { spawnServer } from '../dev/server/spawnServer';
import { openBooks } from '../src/data/store/openBooks';
import { startTimer } from '../src/data/time/timers';
import type { DeviceLocale } from '../src/services/locale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots');
const NOW = Date.parse('2026-03-18T15:40Z');
const LOCALE: DeviceLocale = {
  tag: 'en-IE',
  country: 'IE',
  currency: 'EUR',
  zone: 'Europe/Dublin',
  uses24HourClock: true,
  decimalSeparator: '.',
};

/** Longer than the press ripple and the screen transition. */
const ANIMATION_MS = 1000;

async function createSampleDatabase(dataDirectory: string): Promise<void> {
  const storage = nodeStorage(path.join(dataDirectory, 'books.db'));
  const books = await openBooks({ storage, locale: { current: () => LOCALE } });
  await sampleBooks(NOW, LOCALE).saveTo(books);
  await startTimer(books, { projectId: 'teaser', note: 'Colour grade' }, NOW - 27 * 60_000);
}

async function saveScreenshot(page: Page, name: string, expectedText: string): Promise<void> {
  await page.getByText(expectedText).last().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

async function captureScreens(page: Page): Promise<void> {
  await saveScreenshot(page, 'today', 'Ready to invoice');

  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('radio', { name: 'Year' }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, 'insights', 'Net income');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: /^Booking/ }).click();
  await saveScreenshot(page, 'project', 'Net per hour');

  await page.getByRole('button', { name: 'Create invoice' }).click();
  await saveScreenshot(page, 'invoice', 'Subtotal');
}

async function captureScreenshots(dataDirectory: string): Promise<void> {
  await createSampleDatabase(dataDirectory);
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = await spawnServer(dataDirectory);
  try {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      locale: LOCALE.tag,
      timezoneId: LOCALE.zone,
    });
    page.setDefaultTimeout(120_000);
    await page.clock.install({ time: NOW });
    await page.goto(server.url);
    await captureScreens(page);
  } finally {
    await Promise.all([browser.close(), server.kill()]);
  }
}

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tracker-screenshots-'));
void captureScreenshots(dataDirectory).finally(() => rmSync(dataDirectory, { recursive: true }));
