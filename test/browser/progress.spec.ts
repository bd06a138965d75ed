import {
  button,
  checkbox,
  expect,
  expectLevelBar,
  openApp,
  restartApp,
  setInFront,
  shown,
  test,
} from '../support/browser';

const cheer = (page, words) => page.getByRole('status').filter({ hasText: words });

test('a challenge is reached on Sunday, and Monday’s launch pays and celebrates it', async ({ page }) => {
  await openApp(page, { start: 'check-2', at: '2027-01-10T20:00:00-05:00' });
  await expect(button(page, 'Weekly challenge, 0 / 1 day')).toBeVisible();
  await checkbox(page, 'Read').click();
  await expect(cheer(page, 'Challenge reached')).toBeVisible();
  await expectLevelBar(page, 10, 100);

  const address = page.url();
  await setInFront(page, false);
  await page.waitForTimeout(500);
  await page.goto('about:blank');
  await page.clock.setSystemTime('2027-01-11T08:00:00-05:00');
  await page.goto(address);
  await expect(cheer(page, 'You won the week')).toBeVisible();
  await expectLevelBar(page, 10, 200);
  await expect(button(page, 'Daily goal, 0 / 100 XP')).toBeVisible();

  await button(page, 'Weekly challenge, 0 / 5 tasks').click();
  await expect(page.getByRole('heading', { name: 'Complete 5 tasks' })).toBeVisible();
  await expect(shown(page, 'Won1 of 1')).toBeVisible();
  await restartApp(page);
  await button(page, 'XP history').click();
  await expect(shown(page, 'YesterdayGoal met · 110 XP')).toBeVisible();
  await expect(shown(page, 'Tick a habit on 1 dayWeekly challenge+100 XP')).toBeVisible();
});

test('a task does what its preview said, under a celebration that takes no tap', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  const challenge = page.getByRole('progressbar', { name: 'Weekly challenge' });
  const step = Number(await challenge.getAttribute('aria-valuenow')) + 1;
  await button(page, 'Send the portfolio').click();
  await expect(shown(page, `weekly challenge ${step} of`)).toBeVisible();
  const [level] = /level \d+/.exec(await shown(page, 'Reaches level').textContent());

  await button(page, 'Complete · +40 XP').click();
  await expect(cheer(page, `You reached ${level}`)).toBeVisible();
  // The banner lies over Back, and a forced click does not wait for it to leave.
  await button(page, 'Back').click({ force: true });
  await expect(challenge).toHaveAttribute('aria-valuenow', String(step));
  await expect(button(page, `XP history, ${level}`)).toBeVisible();

  await page.getByRole('progressbar', { name: 'Level progress' }).click();
  await shown(page, 'XP by day').hover();
  await page.mouse.wheel(0, 500);
  await expect(shown(page, /^Send the portfolioTask · 11:0\d$/)).toBeVisible();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByRole('heading', { name: /(Jun|Jul|Aug|Sept?|Oct) 2026/ }).first()).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('a locked achievement follows the work towards it', async ({ page }) => {
  await openApp(page, { start: 'check-2' });
  await checkbox(page, 'Read').click();
  await button(page, 'Achievements').click();
  await button(page, 'Kindled. Locked, 1 of 14').click();
  const sheet = page.getByRole('dialog', { name: 'Kindled' });
  await expect(sheet.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '1');
  await expect(sheet).toContainText('+50 XP · +5 Respect');
});
