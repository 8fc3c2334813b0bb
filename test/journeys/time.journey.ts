import { expect, test } from '../support/journey';
import { aClient, anEntry, aProject, at, HOUR } from '../support/records';

const basics = {
  clients: [aClient()],
  projects: [aProject(), aProject({ id: 'film', name: 'Brand film', color: 1 })],
};

test('two timers survive a restart of both page and server', async ({ app, page }) => {
  await app.open({ records: basics });
  await app.tap('Start timer');
  await app.tap(/^Booking API/);
  await expect(app.button('Stop Booking API')).toBeVisible();
  await app.tap('Start timer');
  await expect(app.button(/^Booking API.*Timer running/)).toBeDisabled();
  await app.tap(/^Brand film/);
  await expect(app.button('Stop Brand film')).toBeVisible();

  await page.clock.fastForward('02:00');
  await app.restart();
  await expect(app.button(/^(Booking API|Brand film) Add a note 0:0[2-5]:\d\d/)).toHaveCount(2);
});

test('an end before the start blocks the save until it is mended', async ({ app }) => {
  await app.open({ records: { ...basics, entries: [anEntry()] } });
  await app.tap(/^Booking API 9:00/);
  await app.pickTime('End time', '8:00');
  await app.tap('Save');
  await expect(app.text(/The end must be after the start/)).toBeVisible();
  await expect(app.button('End date, Jan 7, 2027')).toBeVisible();

  await app.pickDate('End date', '2027-01-08');
  await expect(app.field('Duration')).toHaveValue('23:00');
  await app.type('Duration', '90m');
  await app.tap('Save');
  await expect(app.button(/^Booking API 9:00.AM–10:30.AM 1:30/)).toBeVisible();
});

test('the week view adds and moves an entry on an earlier day', async ({ app, page }) => {
  await app.open({ records: basics });
  await app.tap('Week view');
  await app.tap('Previous week');
  await app.choose(/^Tuesday, December 29/);
  await app.tap('Add entry');
  await app.type('Duration', '2h30');
  await app.tap('Save');
  await expect(page.getByRole('radio', { name: 'Tuesday, December 29, 2:30 of 8:00' })).toBeVisible();

  await app.tap(/9:00.AM–11:30.AM/);
  await app.pickDate('Start date', '2026-12-30');
  await app.tap('Save');
  await expect(page.getByRole('radio', { name: 'Wednesday, December 30, 2:30 of 8:00' })).toBeVisible();
});

test('a ticking timer runs no query, and Today rolls over at midnight', async ({ app, page }) => {
  const entries = [anEntry(), anEntry({ startedAt: at('2027-01-07T22:00'), endedAt: null })];
  await app.open({ records: { ...basics, entries }, now: '2027-01-07T23:30' });
  await expect(app.text('2:30')).toBeVisible();
  // Start-up's own work, such as the daily copy, comes in the first minutes.
  await page.clock.fastForward('05:00');

  let requests = 0;
  page.on('request', () => requests++);
  await expect(async () => {
    requests = 0;
    const before = await app.text(/^1:3\d:\d\d$/).innerText();
    await page.clock.runFor(3000);
    await expect(app.text(before)).toBeHidden();
    expect(requests).toBe(0);
  }).toPass({ timeout: 30_000 });

  await page.clock.pauseAt(at('2027-01-08T00:45'));
  await page.clock.resume();
  await expect(app.text('Friday, January 8')).toBeVisible();
  await expect(app.text('0:45')).toBeVisible();
});

test('a project with 20,000 entries draws only those in view, and pages on', async ({ app, page }) => {
  const entries = Array.from({ length: 20_000 }, (_, back) =>
    anEntry({ startedAt: at('2027-01-06T09:00') - back * HOUR, note: `Session ${back}` }),
  );
  await app.open({ records: { ...basics, entries } });
  await app.tab('Projects');
  await app.tap(/^Booking API/);
  await app.expectFigures({ Billed: '$800,000.00' });
  await app.tab('Time');
  await app.button(/Session 3 /).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.button(/Session \d{3} /).first()).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  expect(await app.button(/Session \d+/).count()).toBeLessThan(60);
});
