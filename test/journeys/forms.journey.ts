import { expect, test } from '../support/journey';
import { seedLongContent } from '../support/longContent';
import { forEachScreen, formCases } from '../support/screenCases';

// The area of a 320 × 568 dp phone that remains above the keyboard.
test.use({ viewport: { width: 320, height: 315 } });

test('every form shows the focused input and Save above the keyboard', async ({ app, page }) => {
  await app.open({ prepare: seedLongContent });
  await forEachScreen(app, formCases, async () => {
    const lastInput = page.getByRole('textbox').last();
    await lastInput.focus();
    await lastInput.scrollIntoViewIfNeeded();
    await expect(lastInput).toBeInViewport({ ratio: 1 });
    await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
  });
});

test('Save scrolls an invalid picker into view', async ({ app, page }) => {
  await app.open();
  await app.tap('Add entry');
  await app.type('Duration', '1');
  await page.getByRole('switch', { name: 'Billable' }).click();
  await expect(app.button(/^Project,/)).not.toBeInViewport();
  await app.tap('Save');
  await expect(app.text('Choose one to save.')).toBeInViewport();
});
