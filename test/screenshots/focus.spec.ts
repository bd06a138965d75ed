import { button, goBack, openApp, radio, shown, test } from '../support/browser';
import { capture, captureSheet } from '../support/capture';

async function openTimer(page, query) {
  await openApp(page, query);
  await button(page, 'Quick actions').click();
  await button(page, 'Focus').click();
}

test('the timer of a lived-in app', async ({ page }) => {
  await openTimer(page, { start: 'sample' });
  await capture(page, 'focus-waiting');
  await button(page, 'Choose a task').click();
  await capture(page, 'focus-task-sheet');
  await radio(page, 'Send the portfolio').click();
  await button(page, 'Start').click();
  await page.clock.fastForward('07:15');
  await capture(page, 'focus');
  await captureSheet(page, 'Settings', 'focus-settings-sheet');
  await button(page, 'Stats').click();
  await capture(page, 'focus-stats');
  await radio(page, 'Last 30 days').click();
  await capture(page, 'focus-stats-lower', shown(page, 'Sessions per week'));
  await goBack(page);
  await goBack(page);
  await capture(page, 'focus-pill');
  await button(page, 'Renew the gym pass').click();
  await captureSheet(page, 'Focus', 'focus-switch-sheet');
  await goBack(page);
  await button(page, 'Send the portfolio').click();
  await capture(page, 'focus-on-task-card', shown(page, /^Created/));
  await goBack(page);
  await button(page, 'Open the timer').click();
  await page.clock.fastForward('18:00');
  await button(page, 'Open notification').click();
  await capture(page, 'focus-break');
});

test('the timer before its first session', async ({ page }) => {
  await openTimer(page, { start: 'empty', deny: 'notifications' });
  await capture(page, 'focus-denied');
  await button(page, 'Stats').click();
  await capture(page, 'focus-stats-empty');
});
