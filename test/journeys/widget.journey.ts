import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/journey';
import { aClient, anEntry, aProject, at } from '../support/records';

test.use({ viewport: { width: 900, height: 900 } });

const film = aProject({ id: 'film', name: 'Brand film' });
const records = {
  clients: [aClient()],
  projects: [aProject(), film],
  entries: [anEntry(), anEntry({ startedAt: at('2027-01-07T12:00'), endedAt: null })],
};

const widgetOn = (page, size = 'small') =>
  page.getByRole('region', { name: `Widget, ${size}` }).getByRole('link');
const todayTabOn = (page) => page.getByRole('tab', { name: 'Today', selected: true });

test('acceptance 12: the widget shows the project and today’s hours, and opens Today', async ({
  app,
  page,
}) => {
  await app.open({ records });
  await page.clock.setFixedTime(at('2027-01-07T15:00'));
  await expect(widgetOn(page)).toHaveAccessibleName('Booking API 3:00:00 4:00 today 50%');
  await expect(widgetOn(page, 'medium')).toHaveAccessibleName('Booking API 3:00:00 50% 4:00 today of 8:00');

  for (const tab of ['Clients', 'Settings']) {
    await app.tab(tab);
    await expect(todayTabOn(page)).toBeHidden();
    await widgetOn(page).click();
    await expect(todayTabOn(page)).toBeVisible();
  }
  expect((await new AxeBuilder({ page }).include('#panel').analyze()).violations).toEqual([]);

  await page.clock.setFixedTime(at('2027-01-08T02:00'));
  await expect(widgetOn(page)).toHaveAccessibleName('Booking API 14:00:00 2:00 today 25%');
});

test('the widget’s link opens Today from a cold start, and asks before leaving an edited form', async ({
  app,
  page,
}) => {
  await app.open({ records });
  const link = await widgetOn(page).evaluate((anchor) => anchor.href);
  await page.goto('about:blank');
  await page.goto(link);
  await expect(todayTabOn(page)).toBeVisible();

  await app.tab('Clients');
  await app.tap('Add client');
  await app.type('Name', 'Oak & Ash');
  await widgetOn(page).click();
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Oak & Ash');
  await widgetOn(page).click();
  await app.tap('Discard');
  await expect(todayTabOn(page)).toBeVisible();
});

test('the widget follows the latest timer, and notifications’ Stop buttons leave it idle', async ({
  app,
  page,
}) => {
  await app.open({ records });
  await page.clock.setFixedTime(at('2027-01-07T15:00'));
  await app.tap('Start timer');
  await page.getByRole('dialog').getByRole('button', { name: 'Brand film' }).click();
  await expect(widgetOn(page)).toHaveAccessibleName('Brand film 0:00:00 +1 more running 4:00 today 50%');

  const stopButtons = page
    .getByRole('region', { name: 'Notifications' })
    .getByRole('button', { name: 'Stop' });
  await stopButtons.last().click();
  await expect(widgetOn(page)).toHaveAccessibleName('Booking API 3:00:00 4:00 today 50%');
  await expect(app.button('Stop Brand film')).toBeHidden();
  await stopButtons.click();
  await expect(widgetOn(page)).toHaveAccessibleName('No timer running Tap to start one 4:00 today 50%');
  await expect(stopButtons).toHaveCount(0);
});
