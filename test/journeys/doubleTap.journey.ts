import type { Locator } from '@playwright/test';
import { expect, test, type AppInBrowser } from '../support/journey';
import { aClient, anEntry, aProject } from '../support/records';

const records = { clients: [aClient()], projects: [aProject()], entries: [anEntry()] };

/**
 * Taps `target`, waits for `waitForFirstTap`, and taps the same point again. The clock is paused meanwhile,
 * so both taps fall within the double tap timeout on any machine.
 */
async function doubleTap({ page }: AppInBrowser, target: Locator, waitForFirstTap: () => Promise<void>) {
  await target.hover();
  await page.clock.pauseAt('2027-01-07T16:00Z');
  await target.click();
  await waitForFirstTap();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test('a double tap on a picker option does not press the Save button behind it', async ({ app, page }) => {
  await app.open({ records });
  await app.tap('Add entry');
  await app.tap(/^Project,/);
  const dialog = page.getByRole('dialog');
  await doubleTap(app, dialog.getByRole('button', { name: 'Booking API' }), () =>
    expect(dialog).toBeHidden(),
  );
  await app.button('Save').hover();

  await expect(page.getByRole('alert')).toBeHidden();
});

test('a double tap on Add payment does not save the payment', async ({ app }) => {
  await app.open({ records });
  await app.tab('Projects');
  await app.tap(/^Booking API/);
  await doubleTap(app, app.button('Add payment'), () => app.button('Save').waitFor());
  await app.tap('Close');

  await app.expectFigures({ Paid: '$0.00' });
});

test('a double tap on Stop stops only one of two timers', async ({ app }) => {
  const projects = [aProject(), aProject({ id: 'second', name: 'Reader app' })];
  const entries = projects.map(({ id }) => anEntry({ projectId: id, endedAt: null }));
  await app.open({ records: { ...records, projects, entries } });
  const stopButtons = app.button(/^Stop /);
  // The database's write queue needs a timer tick, even though the clock is paused.
  const tickAndCountTimers = () => app.page.clock.runFor(1).then(() => stopButtons.count());
  await doubleTap(app, stopButtons.first(), () => expect.poll(tickAndCountTimers).toBe(1));
  await app.button('Start timer').hover();

  await expect(stopButtons).toHaveCount(1);
});
