import { button, checkbox, expect, goBack, openApp, shown, tab, test, textbox } from '../support/browser';
import { openSettings } from '../support/data';
import { centreOf } from '../support/pointer';

/** The touches carry their own times, 150 ms apart however busy the machine is. */
async function doubleTap(page, point) {
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.15]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    await page.waitForTimeout(250);
  }
}

const doubleTapOn = async (locator) => doubleTap(locator.page(), await centreOf(locator));

test('a double tap on the card or the timer acts once, and twice only on a stepper', async ({ page }) => {
  await openApp(page, { start: 'check-3', at: null });
  await tab(page, 'Tasks').click();
  await button(page, 'Send the portfolio').click();
  await textbox(page, 'Add an item').fill('Draft\nProofread\n');
  await button(page, 'Focus').click();
  await doubleTapOn(checkbox(page, 'Draft'));
  await expect(checkbox(page, 'Proofread')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Increase Work').hover();
  await doubleTapOn(button(page, 'Increase Work'));
  await button(page, 'Close').click();
  await expect(page.getByRole('timer')).toHaveText('27:00');
  await doubleTapOn(button(page, 'Start'));
  await expect(button(page, 'Pause')).toBeVisible();

  await goBack(page);
  await doubleTapOn(button(page, 'Complete'));
  await doubleTapOn(button(page, 'Duplicate'));
  await doubleTapOn(button(page, 'Delete'));
  for (const name of ['To do 0', 'Done 1']) await expect(tab(page, name)).toBeVisible();
});

test('a double tap neither answers nor dismisses the question that it opened', async ({ page }) => {
  await openApp(page, { start: 'check-2', at: null });
  await openSettings(page);
  await button(page, 'Delete all data').click();
  await button(page, 'Cancel').click();
  const row = await button(page, 'Delete all data').boundingBox();
  for (const y of [row.y + 2, row.y + row.height / 2]) {
    await doubleTap(page, { x: 195, y });
    await expect(shown(page, 'Delete all data?')).toBeVisible();
    await button(page, 'Cancel').click();
  }
  await goBack(page);

  await button(page, 'Read').click();
  await button(page, 'Edit').click();
  await doubleTapOn(button(page, 'Delete'));
  await expect(button(page, 'Delete habit')).toBeVisible();
});
