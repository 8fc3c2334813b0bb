import { expect, test, type AppInBrowser } from '../support/journey';
import { aClient, anEntry, aProject } from '../support/records';

const records = { clients: [aClient()], projects: [aProject()], entries: [anEntry()] };

/** Advances the paused clock in small steps until the button `name` is visible. */
function advanceClockUntilVisible(app: AppInBrowser, name: string) {
  return expect.poll(() => app.page.clock.runFor(50).then(() => app.button(name).isVisible())).toBe(true);
}

/** Deletes the entry and pauses the clock, so that the snackbar with Undo stays open. */
async function showSnackbar(app: AppInBrowser) {
  await app.open({ records });
  await app.tap(/^Booking API/);
  await app.button('Delete entry').waitFor();
  await app.page.clock.pauseAt('2027-01-07T16:00Z');
  await app.tap('Delete entry');
  await advanceClockUntilVisible(app, 'Undo');
  await advanceClockUntilVisible(app, 'Start timer');
}

/** Returns the vertical distance in dp from the snackbar's Undo button down to the button `name`. */
async function getGapAbove(app: AppInBrowser, name: string) {
  await app.page.clock.runFor(50);
  const undoBox = (await app.button('Undo').boundingBox())!;
  const buttonBox = (await app.button(name).boundingBox())!;
  return Math.round(buttonBox.y - undoBox.y - undoBox.height);
}

test('the snackbar is above the floating button', async ({ app }) => {
  await showSnackbar(app);
  await expect.poll(() => getGapAbove(app, 'Start timer')).toBe(8);
});

test('the snackbar moves above the footer of the next screen', async ({ app }) => {
  await showSnackbar(app);
  await app.button('Add entry').last().dispatchEvent('click');
  await advanceClockUntilVisible(app, 'Save');
  await expect.poll(() => getGapAbove(app, 'Save')).toBe(20);
});
