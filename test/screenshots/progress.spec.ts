import { button, checkbox, goBack, openApp, radio, shown, tab, test, textbox } from '../support/browser';
import { capture, captureSheet } from '../support/capture';

test('a year of achievements and challenges', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await button(page, 'Achievements').click();
  await capture(page, 'achievements');
  await capture(page, 'achievements-grid', button(page, 'Finisher.').last());
  await button(page, 'Finisher.').last().click();
  await capture(page, 'achievement-unlocked');
  await button(page, 'Close').click();
  await captureSheet(page, 'Deep roots.', 'achievement-locked');
  await capture(page, 'achievements-respect', shown(page, 'From the community'));
  await button(page, 'See all past weeks').click();
  await capture(page, 'past-weeks');
});

test('a year of XP', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await button(page, 'Send the portfolio').click();
  await capture(page, 'xp-preview');
  await goBack(page);
  await checkbox(page, 'Send the portfolio').click();
  await page.screenshot({ path: 'screenshots/390/cheer-level.png' });
  for (const name of ['Renew the gym pass', 'Evening walk', 'Deep work']) await checkbox(page, name).click();
  await page.getByRole('status').filter({ hasText: 'Daily goal met' }).waitFor();
  await page.clock.runFor(3000);
  await capture(page, 'home-goal-met', button(page, 'XP history'));
  await button(page, 'XP history').click();
  await capture(page, 'xp-history');
  await radio(page, '7 days').click();
  await page.mouse.wheel(0, 620);
  await capture(page, 'xp-history-list');
});

test('no progress yet', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await button(page, 'Weekly challenge').click();
  await capture(page, 'achievements-empty');
  await goBack(page);
  await button(page, 'XP history').click();
  await capture(page, 'xp-history-empty');
});

test('ten years of progress', async ({ page }) => {
  await openApp(page, { start: 'heavy' });
  await capture(page, 'home-heavy');
  await button(page, 'XP history').click();
  await radio(page, '30 days').click();
  await capture(page, 'xp-history-heavy');
  await goBack(page);
  await button(page, 'Achievements').click();
  await capture(page, 'achievements-heavy');
});

test('a task that unlocks an achievement', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await tab(page, 'Tasks').click();
  for (let count = 1; count <= 25; count += 1) {
    await button(page, 'New task').click();
    await textbox(page, 'Title').fill(
      count === 24 ? 'Write to the landlord about everything '.repeat(3) : 'Call Dad',
    );
    if (count === 25) break;
    await radio(page, 'Done').click();
    await goBack(page);
  }
  await capture(page, 'xp-preview-unlock');
  await radio(page, 'Done').click();
  await page.screenshot({ path: 'screenshots/390/cheer-achievement.png' });
  await radio(page, 'To do').click();
  await goBack(page);
  await tab(page, 'Home').click();
  await button(page, 'XP history').click();
  await page.clock.runFor(3000);
  await page.mouse.wheel(0, 620);
  await capture(page, 'xp-history-reopened');
});
