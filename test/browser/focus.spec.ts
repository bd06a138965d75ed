import {
  button,
  expect,
  expectLevelBar,
  goBack,
  openApp,
  restartApp,
  setInFront,
  shown,
  tab,
  test,
} from '../support/browser';

async function openTimer(page, start) {
  await openApp(page, { start });
  await button(page, 'Quick actions').click();
  await button(page, 'Focus').click();
}

test('acceptance 5: a minute of work that ends in the background rings and pays 5 XP', async ({ page }) => {
  await openTimer(page, 'check-5');
  await expect(page.getByRole('timer')).toHaveText('01:00');
  await expect(tab(page, 'Home')).toHaveCount(0);
  await button(page, 'Start').click();
  await setInFront(page, false);
  await page.clock.fastForward(70_000);
  await expect(button(page, 'Open notification')).toContainText('Focus session complete');
  await setInFront(page, true);
  await button(page, 'Open notification').click();
  await expect(shown(page, 'Short break')).toBeVisible();

  await button(page, 'Stats').click();
  await expect(shown(page, '1 session completed · +5 XP')).toBeVisible();
  await expect(shown(page, 'Today · 1 min')).toBeVisible();
  await restartApp(page);
  await expectLevelBar(page, 5, 100);
});

test('a task chosen from Home outlasts a restart, and is offered for completion', async ({ page }) => {
  await openTimer(page, 'check-3');
  await button(page, 'Settings').click();
  await button(page, 'Increase Work').click();
  await button(page, 'Close').click();
  await expect(page.getByRole('timer')).toHaveText('26:00');
  await button(page, 'Choose a task').click();
  await page.getByRole('radio', { name: 'To do' }).click();
  await button(page, 'Start').click();
  await button(page, 'Pause').click();
  await page.clock.fastForward('01:00:00');

  await restartApp(page);
  await tab(page, 'Habits').click();
  await button(page, 'Open the timer, Work · paused').click();
  await button(page, 'Resume').click();
  await page.clock.fastForward('26:00');
  await button(page, 'Complete task').click();
  await button(page, 'Skip').click();
  await expect(shown(page, 'Cycle 2 of 4')).toBeVisible();

  await goBack(page);
  await expect(button(page, 'Open the timer')).toHaveCount(0);
  await tab(page, 'Home').click();
  await expectLevelBar(page, 45, 100);
});
