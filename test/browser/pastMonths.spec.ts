import { button, expect, openApp, restartApp, shown, tab, test } from '../support/browser';

const search = (page, name) => page.locator(`input[aria-label="${name}"]`);

async function scrollUntil(page, target) {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('what lies in months that a launch leaves unread is counted, found and scrolled to', async ({
  page,
}) => {
  await openApp(page, { start: 'sample' });
  await tab(page, 'Tasks').click();
  await button(page, 'Search tasks').click();
  await search(page, 'Search tasks').fill('TAX return');
  await expect(tab(page, 'Done')).not.toHaveText('Done 180');
  const matches = await tab(page, 'Done').innerText();
  expect(matches).toMatch(/^Done [1-9]/);

  await restartApp(page);
  await tab(page, 'Tasks').click();
  await expect(tab(page, 'Done')).toHaveText('Done 180');
  await button(page, 'Search tasks').click();
  await search(page, 'Search tasks').pressSequentially('TAX return');
  await expect(tab(page, 'Done')).toHaveText(matches);

  await tab(page, 'Body').click();
  await tab(page, 'Workouts').click();
  await expect(shown(page, '120 workouts')).toBeVisible();
  await scrollUntil(page, page.getByRole('button', { name: /Jan 2026/ }).first());
});

test('a new search of transactions starts at the top, and Home’s link always opens the overview', async ({
  page,
}) => {
  await openApp(page, { start: 'sample' });
  await button(page, 'Safe to spend').click();
  await tab(page, 'Transactions').click();
  await scrollUntil(page, page.getByRole('heading', { name: /^1 Jan 2026/ }));
  await search(page, 'Search').fill('checking');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeInViewport();

  await tab(page, 'Home').click();
  await button(page, 'Safe to spend').click();
  await expect(tab(page, 'Overview')).toHaveAttribute('aria-selected', 'true');
});
