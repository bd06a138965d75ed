import { button, expect, goBack, openApp, shown, tab, test } from '../support/browser';

test('lists take new rows without a fault while a slow phone is still laying them out', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  const session = await page.context().newCDPSession(page);
  for (const rate of [1, 2, 4]) {
    await session.send('Emulation.setCPUThrottlingRate', { rate });
    await button(page, 'XP history').click();
    await page.setViewportSize({ width: 390 - rate * 10, height: 1400 });
    await expect(shown(page, 'Cold shower').first()).toBeVisible();
    await goBack(page);
  }

  await tab(page, 'Tasks').click();
  await button(page, 'Search tasks').click();
  await page.keyboard.type('#');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(tab(page, 'Done 0')).toBeVisible();
});
