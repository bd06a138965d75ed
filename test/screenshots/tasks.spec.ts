import {
  button,
  checkbox,
  expect,
  finishOnboarding,
  goBack,
  openApp,
  radio,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';
import { capture, captureSheet } from '../support/capture';
import { centreOf, pointerFor } from '../support/pointer';

test('the board', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await tab(page, 'Tasks').click();
  await capture(page, 'board');
  const finger = await pointerFor(page, 'touch');
  const start = await centreOf(button(page, 'Renew the gym pass'));
  await finger.hold(start);
  await finger.moveTo({ x: start.x + 36, y: start.y - 14 });
  await page.screenshot({ path: 'screenshots/390/board-dragging.png' });
  await finger.release();
  await button(page, 'Move card').first().click();
  await capture(page, 'board-move-sheet');
  await button(page, 'Close').click();
  await button(page, 'Search tasks').click();
  await textbox(page, 'Search tasks').fill('nothing like this');
  await capture(page, 'board-no-match');
  await button(page, 'Close search').click();
  await tab(page, 'Done').click();
  await page.waitForTimeout(800);
  await capture(page, 'board-done');
  await expect(tab(page, 'Done'), 'the column outlasts a wide window').toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a saved task card', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await button(page, 'Send the portfolio').click();
  await capture(page, 'task-card');
  for (const [opener, name] of [
    [/8 January/, 'day'],
    ['17:00', 'time'],
    ['1 hour before', 'reminder'],
  ]) {
    await captureSheet(page, opener, `task-${name}-sheet`);
  }
  await capture(page, 'task-card-lower', shown(page, /^Created/));
  await checkbox(page, 'Proofread').click();
  await checkbox(page, 'Write the cover note').click();
  await textbox(page, 'Item 4').click();
  await capture(page, 'task-card-all-ticked', button(page, 'Finish task'));
  await button(page, 'Complete').click();
  await capture(page, 'task-card-done', textbox(page, 'Title'));
});

test('a new task card', async ({ page }) => {
  await openApp(page, { deny: 'notifications' });
  await finishOnboarding(page);
  await tab(page, 'Tasks').click();
  await capture(page, 'board-empty');
  await button(page, 'New task').click();
  await capture(page, 'task-card-new');
  await textbox(page, 'Title').fill('Write to the landlord about everything '.repeat(4));
  await capture(page, 'task-card-error');
  await textbox(page, 'Title').fill('Write to the landlord about everything '.repeat(3));
  await button(page, 'Today').click();
  await button(page, 'Add a reminder').click();
  await radio(page, 'At the time').click();
  await capture(page, 'task-card-denied', shown(page, /^Notifications are off/));
  await goBack(page);
  await capture(page, 'board-long-title');
});
