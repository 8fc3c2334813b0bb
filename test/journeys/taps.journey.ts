import { sampleBooks } from '../../dev/sample/sampleBooks';
import { startTimer } from '../../src/data/time/timers';
import { testLocale } from '../support/books';
import { expect, test, type AppInBrowser } from '../support/journey';
import { at } from '../support/records';

/** Each job starts on Today, in busy books with a timer running, and ends by checking that it was done. */
const jobs: [name: string, mostTaps: number, job: (app: AppInBrowser) => Promise<void>][] = [
  [
    'resume a recent project',
    1,
    async (app) => {
      await app.tap(/^Resume /);
      await expect(app.button(/^Stop /)).toHaveCount(2);
    },
  ],
  [
    'stop a timer',
    1,
    async (app) => {
      await app.tap('Stop Robot character');
      await expect(app.button(/^Robot character 2:30.PM–3:0/)).toBeVisible();
    },
  ],
  [
    'note what was done on a running timer',
    2,
    async (app) => {
      await app.tap(/Add a note/);
      await typeInFocused(app, 'Note', 'Fixed the elbow');
      await app.tap('Save');
      await expect(app.button(/^Robot character Fixed the elbow 0:3/)).toBeVisible();
    },
  ],
  [
    'record full payment of a due invoice',
    3,
    async (app) => {
      await app.tap(/^2 invoices due/);
      await app.tap(/^Mark paid/);
      await app.tap('Save');
      await expect(app.button(/^Mark paid/)).toHaveCount(1);
    },
  ],
  [
    'log a past entry on the last project',
    3,
    async (app) => {
      await app.tap('Add entry');
      await typeInFocused(app, 'Duration', '1:23');
      await app.tap('Save');
      await expect(app.button(/^Robot character .* 1:23$/)).toBeVisible();
    },
  ],
  [
    'invoice a project’s unbilled work and share it',
    3,
    async (app) => {
      await app.tap(/^Ready to invoice/);
      await app.tap(/^Booking API Harbor Labs/);
      expect((await app.download('Issue and share')).name).toMatch(/^INV-2027-\d+\.pdf$/);
    },
  ],
  [
    'log a charged revision on a running project',
    4,
    async (app) => {
      await app.tap(/Add a note/);
      await app.tap('Add revision');
      await typeInFocused(app, 'Name', 'Third arm');
      await app.choose('Done');
      await app.tap('Save');
      const books = await app.books();
      await expect
        .poll(() => books.list('revisions', `where title = 'Third arm'`))
        .toMatchObject([{ extraCharge: 5000, status: 'done' }]);
    },
  ],
  [
    'see this month’s net by platform',
    2,
    async (app) => {
      await app.tab('Insights');
      await app.choose('Platform');
      await expect(app.button(/^Upwork.*€/).first()).toBeVisible();
    },
  ],
];

/** Typing is free only where the field needs no tap first. */
async function typeInFocused(app: AppInBrowser, field: string, text: string) {
  await expect(app.field(field)).toBeFocused();
  await app.page.keyboard.type(text);
}

for (const [name, mostTaps, job] of jobs) {
  test(`${name} in at most ${mostTaps}`, async ({ app, page }) => {
    await page.addInitScript(() =>
      addEventListener(
        'pointerdown',
        () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1),
        true,
      ),
    );
    await app.open({
      async prepare(books) {
        await sampleBooks(at('2027-01-07T14:00'), testLocale).saveTo(books);
        await startTimer(books, { projectId: 'robot' }, at('2027-01-07T14:30'));
      },
    });
    await job(app);

    const taps = Number(await page.evaluate(() => sessionStorage.taps));
    expect(taps).toBeLessThanOrEqual(mostTaps);
  });
}
