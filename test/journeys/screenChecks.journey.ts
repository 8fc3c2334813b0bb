import { enableFontScaling, setFontScale } from '../support/fontScale';
import { expect, test } from '../support/journey';
import { findAxeViolations, findLayoutViolations } from '../support/violations';

// Tests for the helpers of everyScreen.journey.ts, which would pass unnoticed if a helper detected nothing.

const invalidMarkup = [
  ['target-size', 'a 47 dp button', '<button role="button" style="width: 48px; height: 47px">Go</button>'],
  ['missing-role', 'a control without a role', '<div tabindex="0" style="height: 48px">Go</div>'],
  [
    'clipped-text',
    'an ellipsis',
    '<p style="width: 40px; overflow: hidden; text-overflow: ellipsis">Outstanding</p>',
  ],
  ['clipped-text', 'a fixed height', '<p style="height: 8px; overflow: hidden">Outstanding</p>'],
  ['clipped-text', 'text outside the window', '<p style="margin-left: 360px">Outstanding</p>'],
  [
    'clipped-text',
    'a narrow input',
    '<input aria-label="Price" value="1234567.00" style="width: 48px; height: 48px">',
  ],
  ['broken-word', 'a wrapped amount', '<p style="width: 60px; overflow-wrap: anywhere">$1,234,567.00</p>'],
  ['overlapping-text', 'overflowing text', '<div style="height: 4px">Paid</div><div>Net</div>'],
  [
    'scroll-area-height',
    'a 20 dp list',
    '<div tabindex="0" style="height: 20px; overflow: auto">Paid<br>Net</div>',
  ],
  ['outside-safe-area', 'text under the status bar', '<div style="position: fixed; top: 0">Paid</div>'],
  [
    'outside-safe-area',
    'text under the navigation bar',
    '<div style="position: fixed; bottom: 0">Paid</div>',
  ],
  [
    'covered-by-fab',
    'a list without bottom padding',
    '<div data-testid="fab"></div><div style="overflow: auto">Paid</div>',
  ],
  ['button-name', 'an unnamed button', '<button role="button" style="width: 48px; height: 48px"></button>'],
  ['color-contrast', 'light grey text', '<p style="color: #aaa">Paid</p>'],
];

for (const [rule, description, html] of invalidMarkup) {
  test(`${rule} is reported for ${description}`, async ({ page }) => {
    await page.setContent(
      `<main id="app" style="position: fixed; inset: 0; padding: 24px 0; overflow: hidden">${html}</main>`,
    );
    const violations = [
      ...(await findLayoutViolations(page, { top: 24, bottom: 24 })),
      ...(await findAxeViolations(page)),
    ];
    expect(violations).toEqual([expect.stringMatching(`^${rule}: `)]);
  });
}

test.describe('font scale 2', () => {
  test.beforeEach(async ({ app, page }) => {
    await enableFontScaling(page);
    await app.open();
    await expect(app.text('No time logged today')).toHaveCSS('font-size', '19px');
    await expect(app.text('Start timer')).toBeVisible();
    await setFontScale(page, 2);
  });

  test('doubles the font size', async ({ app }) => {
    await expect(app.text('No time logged today')).toHaveCSS('font-size', '38px');
  });

  test('respects maxFontSizeMultiplier', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Today' })).toHaveCSS('font-size', '36.4px');
  });

  test('is reported to the app, which hides the label of the floating button', async ({ app }) => {
    await expect(app.text('Start timer')).toBeHidden();
  });
});
