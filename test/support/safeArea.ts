import type { Page } from '@playwright/test';

/**
 * Emulates a status bar and a navigation bar by overriding the `safe-area-inset-*` CSS variables.
 * Call it after the page has loaded, since a navigation can reset the override.
 */
export async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
