import { test as base, expect, type Page } from '@playwright/test';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { spawnServer, type RunningServer } from '../../dev/server/spawnServer';
import type { Books } from '../../src/data/store/books';
import { booksWith, type Records } from './books';
import { BUILT_PAGE } from './buildPage';
import { at } from './records';
import { RequestTracker } from './requestTracker';

type Name = string | RegExp;

interface Start {
  records?: Records;
  /** Adds to the books through the app's own functions, before the page opens. */
  prepare?: (books: Books) => Promise<unknown>;
  /** The page's clock starts at this UTC time, and runs. */
  now?: string;
  /** Serves the source as `npm run dev` does, instead of the shared build. */
  live?: boolean;
}

/** The app in Chromium, on a server and a database of its own. Controls are found by role and name. */
export class AppInBrowser {
  server?: RunningServer;
  private builtPage?: string;
  private readonly requestTracker: RequestTracker;

  constructor(
    readonly page: Page,
    readonly dataDir: string,
  ) {
    mkdirSync(dataDir, { recursive: true });
    this.requestTracker = new RequestTracker(page);
  }

  /** A second connection to the app's database file. */
  books(records?: Records) {
    return booksWith(records, path.join(this.dataDir, 'books.db'));
  }

  async open({ records, prepare, now = '2027-01-07T15:00', live }: Start = {}) {
    if (records || prepare) {
      const books = await this.books(records);
      await prepare?.(books);
    }
    this.builtPage = live ? undefined : BUILT_PAGE;
    await this.page.clock.install({ time: at(now) });
    await this.restart();
  }

  /** Ends both page and server, and starts them again on the same data. */
  async restart() {
    await this.close();
    this.server = await spawnServer(this.dataDir, this.builtPage);
    await this.page.goto(this.server.url);
  }

  async close() {
    await this.page.goto('about:blank');
    await this.server?.kill();
  }

  button(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: Name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Text on the screen in front. Covered screens stay in the page, hidden from roles but not from text. */
  text(text: Name) {
    const uncovered = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(uncovered).filter({ visible: true });
  }

  /** Sheets and dialogs come last in the page, so the last match is the one in front. */
  async tap(name: Name) {
    const button = this.button(name).last();
    await button.waitFor();
    // Content that is still loading could move the button between the press and the release.
    await this.requestTracker.waitUntilIdle();
    await button.click();
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  choose(name: Name) {
    return this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  type(name: Name, text: string) {
    return this.field(name).last().fill(text);
  }

  private async openPicker(label: string) {
    await this.tap(new RegExp(`^${label},`));
    return this.page.getByRole('dialog', { name: label });
  }

  async pick(label: string, option: string) {
    const sheet = await this.openPicker(label);
    await sheet.waitFor();
    if (await sheet.getByRole('searchbox').count()) await sheet.getByRole('searchbox').fill(option);
    await sheet.getByRole('button', { name: option }).first().click();
  }

  async pickTime(label: string, time: string) {
    await this.openPicker(label);
    await this.type('Time', time);
    await this.tap('OK');
  }

  /** The calendar holds the months either side of the one shown, and `monthsBack` turns it further. */
  async pickDate(label: string, date: string, monthsBack = 0) {
    const [year, month, day] = date.split('-').map(Number);
    const sheet = await this.openPicker(label);
    for (let turned = 0; turned < monthsBack; turned++) await this.tap('Previous');
    await sheet
      .getByTestId(`react-native-paper-dates-day-${year}-${month! - 1}-${day}`)
      .dispatchEvent('click');
  }

  /** Checks figures that are read out as a label and then an amount. */
  async expectFigures(figures: Record<string, string>) {
    for (const [label, amount] of Object.entries(figures)) {
      await expect(
        this.page.getByRole('group', { name: `${label} ${amount}`, exact: true }).first(),
      ).toBeVisible();
    }
  }

  /** The file that tapping a button shares or saves. */
  async download(button: Name) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      this.tap(button),
    ]);
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  /** Answers the file chooser that tapping a button opens. */
  async upload(button: Name, name: string, content: string | Buffer, mimeType = 'application/octet-stream') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }
}

/** A journey fails on any console error, and on any request that would leave loopback. */
export const test = base.extend<{ app: AppInBrowser }>({
  app: async ({ page, context }, use, testInfo) => {
    const faults: string[] = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(String(error.stack)));
    await context.route(
      ({ hostname }) => hostname !== '127.0.0.1',
      (route) => {
        faults.push(`A request left loopback: ${route.request().url()}`);
        return route.abort();
      },
    );
    const app = new AppInBrowser(page, testInfo.outputPath('data'));
    await use(app);
    const faultsWhileRunning = [...faults];
    await app.server?.kill();
    expect(faultsWhileRunning).toEqual([]);
  },
});

export { expect };
