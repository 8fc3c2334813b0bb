import type { Page } from '@playwright/test';
import { enableFontScaling, setFontScale } from '../support/fontScale';
import { expect, test } from '../support/journey';
import { seedLongContent } from '../support/longContent';
import { getNavigator } from '../support/navigation';
import { setSafeAreaInsets } from '../support/safeArea';
import { emptyDatabaseCases, forEachScreen, longContentCases } from '../support/screenCases';
import { findAxeViolations, findLayoutViolations } from '../support/violations';

const SAFE_AREA_INSETS = { top: 24, bottom: 48 };
const BACKGROUND_COLORS = { light: 'rgb(244, 246, 244)', dark: 'rgb(14, 20, 18)' };

test.use({ viewport: { width: 320, height: 640 } });
// A test checks up to a dozen screens.
test.describe.configure({ timeout: 600_000 });

test.beforeEach(({ page }) => enableFontScaling(page));

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('#app > div')).toHaveCSS('background-color', BACKGROUND_COLORS[colorScheme]);
}

async function findLayoutViolationsAt(page: Page, fontScale: number) {
  await setFontScale(page, fontScale);
  return findLayoutViolations(page, SAFE_AREA_INSETS);
}

/** Each assertion polls, since a fade-in or a list that is still measuring its rows causes transient violations. */
async function expectNoViolations(page: Page) {
  await expect.poll(() => findAxeViolations(page), 'axe, light theme').toEqual([]);
  await setColorScheme(page, 'dark');
  await expect.poll(() => findLayoutViolationsAt(page, 2), 'layout, font scale 2').toEqual([]);
  await expect.poll(() => findLayoutViolationsAt(page, 1), 'layout, font scale 1').toEqual([]);
  // The themes differ only in colour, so the other axe rules are not run again.
  await expect.poll(() => findAxeViolations(page, ['color-contrast']), 'axe, dark theme').toEqual([]);
  await setColorScheme(page, 'light');
}

test('screens have no violations with an empty database', async ({ app, page }) => {
  await app.open();
  await setSafeAreaInsets(page, SAFE_AREA_INSETS);
  await forEachScreen(app, emptyDatabaseCases, () => expectNoViolations(page));
});

for (const [groupName, screenCases] of Object.entries(longContentCases)) {
  test(`${groupName} screens have no violations with long names and large amounts`, async ({ app, page }) => {
    await app.open({ prepare: seedLongContent });
    await setSafeAreaInsets(page, SAFE_AREA_INSETS);
    await forEachScreen(app, screenCases, () => expectNoViolations(page));
  });
}

test('every route has a screen case', async ({ app, page }) => {
  await app.open();
  const { routeNames } = await getNavigator(page);
  const allCases = [emptyDatabaseCases, ...Object.values(longContentCases)].flat();
  expect(new Set(allCases.map(({ route }) => route))).toEqual(new Set(routeNames));
});
