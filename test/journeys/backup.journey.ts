import AxeBuilder from '@axe-core/playwright';
import path from 'node:path';
import { booksToStore } from '../support/booksToStore';
import { everyRow } from '../support/everyRow';
import { expect, test, type AppInBrowser } from '../support/journey';
import { aClient, anEntry, aProject, at } from '../support/records';

// Wide enough for the previews of the widget and the notifications.
test.use({ viewport: { width: 900, height: 900 } });

async function openBackup(app: AppInBrowser) {
  await app.tab('Settings');
  await app.tap(/^Backup and restore/);
}

async function deleteAllData(app: AppInBrowser) {
  await app.tap('Delete all data');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }).click();
  await expect(app.text('All data deleted')).toBeVisible();
}

test('acceptance 11: back up, delete all data and restore the file, and all records are back', async ({
  app,
  page,
}) => {
  const books = await booksToStore(path.join(app.dataDir, 'books.db'));
  const before = await everyRow(books);
  const widget = page.getByRole('region', { name: 'Widget, small' });
  const notifications = page.getByRole('region', { name: 'Notifications' });
  await app.open();
  await app.tab('Projects');
  await expect(app.text('Inbox and calendar')).toBeVisible();

  await openBackup(app);
  const { name, bytes } = await app.download('Back up now');
  expect(name).toBe('freelancer-tracker-2027-01-07.json');
  await expect(app.text('Backup saved')).toBeVisible();
  await app.expectFigures({ 'Last saved': 'Jan 7, 2027' });

  await deleteAllData(app);
  expect(Object.values(await everyRow(books)).flat()).toMatchObject([{ id: 'settings', logoId: null }]);
  await expect(widget).not.toContainText('Robot character');
  await expect(notifications).toBeHidden();

  await app.upload('Restore from file', name, bytes.subarray(0, 5000));
  await expect(app.text(/^This backup is cut short/)).toBeVisible();
  await app.tap('OK');

  await app.upload('Restore from file', name, bytes);
  await app.expectFigures({ 'Projects:': '4 in the backup, 0 now' });
  await expect(app.text(/^The next invoice number will be INV-2027-11\./)).toBeVisible();
  await expect(app.text('All data deleted')).toBeHidden();
  expect(
    (await new AxeBuilder({ page }).include('#app').withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);
  await app.tap('Replace all data');
  await expect(app.text('Backup restored')).toBeVisible();

  expect(await everyRow(books)).toEqual(before);
  await expect(widget).toContainText('Robot character');
  await expect(notifications).toContainText('Robot character');
  await app.tap('Back');
  await app.tab('Projects');
  await expect(app.text('€1,200.00')).toBeVisible();
});

test('Today reminds of old work, and the daily copy can be restored', async ({ app }) => {
  const entries = [anEntry({ startedAt: at('2026-12-20T09:00') })];
  await app.open({ records: { clients: [aClient()], projects: [aProject()], entries } });

  await app.download(/^Work more than 14 days old/);
  await expect(app.button(/^Work more than 14 days old/)).toBeHidden();

  await openBackup(app);
  await expect(app.button(/^Daily copy/)).toBeVisible();
  await deleteAllData(app);
  await expect(app.button(/^Before deleting all data/)).toBeVisible();
  await app.tap(/^Daily copy/);
  await app.tap('Replace all data');
  await expect(app.text('Backup restored')).toBeVisible();
  expect(await (await app.books()).list('entries')).toEqual(entries);

  await app.restart();
  await app.tab('Settings');
  await expect(app.text(/^Last saved Jan 7, 2027 at/)).toBeVisible();
});
