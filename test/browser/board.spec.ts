import {
  button,
  checkbox,
  expect,
  expectLevelBar,
  goBack,
  openApp,
  radio,
  restartApp,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';
import { centreOf, pointerFor } from '../support/pointer';

const column = (page, name) => page.getByRole('group', { name, exact: true });
const cardsIn = (page, name) => column(page, name).getByRole('button', { name: / priority/ });

/** Virtualised rows are not in reading order, so they are sorted by where they are drawn. */
const topTitles = (page, name, count) =>
  cardsIn(page, name).evaluateAll(
    (cards, limit) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .slice(0, limit)
        .map((card) => card.ariaLabel.split(',')[0]),
    count,
  );

async function showColumn(page, name) {
  await tab(page, name).click();
  await expect.poll(async () => Math.round((await column(page, name).boundingBox()).x)).toBe(20);
}

async function drag(pointer, card, target) {
  await pointer.hold(await centreOf(card));
  await pointer.moveTo(target);
  await pointer.release();
}

test('acceptance 3: dragging a high task to Done pays 40 XP, back takes it, and again pays once', async ({
  page,
}) => {
  await openApp(page, { start: 'check-3' });
  const finger = await pointerFor(page, 'touch');
  for (const [from, to, xp] of [
    ['To do', 'Done', 40],
    ['Done', 'To do', 0],
    ['To do', 'Done', 40],
  ]) {
    await tab(page, 'Tasks').click();
    await showColumn(page, from);
    await drag(finger, button(page, 'Send the portfolio'), await centreOf(tab(page, to)));
    await expect(tab(page, `${to} 1`)).toBeVisible();
    await tab(page, 'Home').click();
    await expectLevelBar(page, xp, 100);
  }
  await restartApp(page);
  await expectLevelBar(page, 40, 100);
});

for (const kind of ['touch', 'mouse']) {
  test(`a card is reordered, held in place and carried past the edges by ${kind}`, async ({ page }) => {
    await openApp(page, { start: 'sample' });
    await tab(page, 'Tasks').click();
    const pointer = await pointerFor(page, kind);
    const card = button(page, 'Book the dentist');

    const third = await centreOf(button(page, 'Plan next month'));
    await drag(pointer, card, { x: third.x, y: third.y + 20 });
    await expect
      .poll(() => topTitles(page, 'To do', 3))
      .toEqual(['Renew the gym pass', 'Plan next month’s budget', 'Book the dentist']);

    await pointer.hold(await centreOf(card));
    await pointer.release();
    await pointer.hold(await centreOf(card));
    await expect(textbox(page, 'Title')).toHaveCount(0);

    await pointer.moveTo({ x: 180, y: 770 });
    await expect(button(page, 'Call Dad')).not.toBeInViewport();
    await pointer.moveTo({ x: 380, y: 300 });
    await expect.poll(async () => (await column(page, 'Done').boundingBox()).x).toBeLessThan(30);
    await pointer.release();
    await expect(button(column(page, 'Done'), 'Book the dentist, High priority, Today')).toBeVisible();
    await expect(tab(page, 'Done 181')).toBeVisible();
  });
}

test('swipes scroll a column and turn the page, and lift nothing', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await tab(page, 'Tasks').click();
  await expect(button(page, 'Book the dentist')).toBeInViewport();
  const finger = await pointerFor(page, 'touch');
  // With the page's timers stopped, a slow machine cannot turn the swipe into a long press.
  await page.clock.pauseAt('2027-01-08T11:30:00-05:00');
  await finger.swipe({ x: 180, y: 650 }, { x: 180, y: 250 });
  await expect(button(page, 'Book the dentist')).not.toBeInViewport();
  await finger.swipe({ x: 300, y: 400 }, { x: 40, y: 400 });
  await page.clock.resume();
  await expect(tab(page, 'To do')).toHaveAttribute('aria-selected', 'false');
});

test('a wide window shows all columns, and a card drops straight into one', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openApp(page, { start: 'check-3' });
  await tab(page, 'Tasks').click();
  await expect(column(page, 'Done')).toBeInViewport({ ratio: 0.99 });
  await drag(
    await pointerFor(page, 'mouse'),
    button(page, 'Send the portfolio'),
    await centreOf(column(page, 'In progress')),
  );
  await expect(tab(page, 'In progress 1')).toBeVisible();
});

test('filters narrow the board, a new task appears under them, and buttons move cards', async ({ page }) => {
  await openApp(page, { start: 'check-3' });
  await tab(page, 'Tasks').click();
  await radio(page, 'Low').click();
  await expect(shown(column(page, 'To do'), 'No task here matches.')).toBeVisible();
  await showColumn(page, 'Done');
  await button(page, 'New task').click();
  await textbox(page, 'Title').fill('Water the plants');
  await button(page, 'Add task').click();
  await expect(button(page, 'Water the plants, Low priority')).toBeInViewport({ ratio: 0.99 });

  await radio(page, 'All').click();
  await expect.poll(() => topTitles(page, 'To do', 2)).toEqual(['Water the plants', 'Send the portfolio']);
  await button(button(page, 'Water the plants').locator('..'), 'Move card').click();
  await button(page, 'Move down').click();
  await expect.poll(() => topTitles(page, 'To do', 2)).toEqual(['Send the portfolio', 'Water the plants']);

  await button(page, 'Search tasks').click();
  await page.keyboard.type('PLANTS');
  await expect.poll(() => topTitles(page, 'To do', 2)).toEqual(['Water the plants']);
});

test('a board under another tab or a card keeps only the rows that were in view', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  const mountedCards = page.locator('[aria-label="Move card"]');
  await tab(page, 'Tasks').click();
  await button(page, 'Book the dentist').click();
  await radio(page, 'Low').click();
  expect(await mountedCards.count()).toBeLessThan(50);
  await goBack(page);
  await tab(page, 'Home').click();
  await checkbox(page, 'Evening walk').click();
  expect(await mountedCards.count()).toBeLessThan(50);
});

test('a task added from far down a column is in sight afterwards', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await tab(page, 'Tasks').click();
  await button(page, 'Book the dentist').hover();
  await page.mouse.wheel(0, 900);
  await expect(button(page, 'Book the dentist')).not.toBeInViewport();
  await button(page, 'New task').click();
  await textbox(page, 'Title').fill('Descale the kettle');
  await button(page, 'Add task').click();
  await expect(button(page, 'Descale the kettle')).toBeInViewport({ ratio: 0.99 });
});
