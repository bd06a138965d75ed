import {
  button,
  checkbox,
  expect,
  expectLevelBar,
  finishOnboarding,
  goBack,
  openApp,
  radio,
  restartApp,
  setInFront,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';
import { centreOf, pointerFor } from '../support/pointer';

test('acceptance 1: a fresh install has no record in any section, and offers a first habit', async ({
  page,
}) => {
  await openApp(page);
  await finishOnboarding(page);
  await expectLevelBar(page, 0, 100);
  for (const [name, words] of [
    ['Tasks', 'No tasks yet'],
    ['Body', 'No measurements yet'],
    ['Workouts', 'No workouts yet'],
    ['Finance', 'Start with an account'],
    ['Transactions', 'No transactions yet'],
    ['Budget', 'No envelopes yet'],
    ['Goals', 'No goals yet'],
    ['Community', 'Sign in or join'],
    ['Home', 'Nothing due today'],
  ]) {
    await tab(page, name).click();
    await expect(shown(page, words)).toBeVisible();
  }
  for (const name of ['Quick actions', 'Focus', 'Stats']) await button(page, name).click();
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await goBack(page);
  await goBack(page);

  await tab(page, 'Habits').click();
  await expect(shown(page, 'No habits yet')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await button(page, 'Create a habit').click();
  await expect(textbox(page, 'Name')).toBeFocused();
});

test('acceptance 2: a first tick gives a streak of 1, 10% and 10 XP', async ({ page }) => {
  await openApp(page, { start: 'check-2' });
  await tab(page, 'Habits').click();
  await checkbox(page, 'Read').click();
  await expect(shown(page, '1-day streak · 10%')).toBeVisible();
  await tab(page, 'Home').click();
  await expectLevelBar(page, 10, 100);

  await restartApp(page);
  await expect(checkbox(page, 'Read')).toBeChecked();
  await setInFront(page, false);
  await page.clock.setSystemTime('2027-01-09T07:00:00-05:00');
  await setInFront(page, true);
  await expect(checkbox(page, 'Read')).not.toBeChecked();
  await expect(shown(page, '1-day streak · 10%')).toBeVisible();
});

test('acceptance 4: 10 XP on top of 90 reach level 2 with an empty bar', async ({ page }) => {
  await openApp(page, { start: 'check-4' });
  await expectLevelBar(page, 90, 100);
  await checkbox(page, 'Read').click();
  await expectLevelBar(page, 0, 200);
  await expect(shown(page, 'Level 2', true).first()).toBeVisible();
  await expect(shown(page, '0 / 200 XP')).toBeVisible();
});

test('a reminder rings with its message, opens its habit, and keeps quiet once that is ticked', async ({
  page,
}) => {
  await openApp(page, { start: 'empty' });
  await tab(page, 'Habits').click();
  await button(page, 'New habit').click();
  await button(page, 'Add a reminder').click();
  await radio(page, '18').click();
  await button(page, 'Set 18:00').click();
  await textbox(page, 'Motivational message').fill('One chapter.');
  await button(page, 'Save').click();
  await expect(shown(page, 'This can’t be empty.')).toBeInViewport();
  await textbox(page, 'Name').fill('Read');
  await button(page, 'Save').click();
  await expect(checkbox(page, 'Read')).toBeVisible();

  await page.clock.runFor(1000);
  await page.clock.fastForward('07:00:00');
  await expect(button(page, 'Open notification')).toHaveText('ReadOne chapter.');
  await button(page, 'Open notification').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Read');

  await page.clock.fastForward('13:00:00');
  await checkbox(page, 'Tick today').click();
  await expect(button(page, /9 January.*Done$/)).toBeVisible();
  await page.clock.runFor(1000);
  await page.clock.fastForward('12:00:00');
  await expect(button(page, 'Open notification')).toHaveCount(0, { timeout: 2000 });
  await page.clock.fastForward('24:00:00');
  await expect(button(page, 'Open notification')).toBeVisible();
});

test('the calendar fills in a recent day, explains a locked one and turns by a swipe', async ({ page }) => {
  await openApp(page, { start: 'check-2', at: '2027-02-03T11:00:00-05:00' });
  await button(page, 'Read').click();
  await button(page, / 2 February/).click();
  await expect(button(page, / 2 February.*Done$/)).toBeVisible();
  await expect(shown(page, 'Week of 1 Feb · 1 of 1 · 100%')).toBeVisible();

  const finger = await pointerFor(page, 'touch');
  const start = await centreOf(button(page, / 1 February/));
  await finger.press(start);
  await finger.moveTo({ x: start.x + 160, y: start.y });
  await finger.release();
  await button(page, / 27 January/).click();
  await expect(shown(page, 'Only the last 7 days can be changed.')).toBeVisible();
  await goBack(page);
  await expectLevelBar(page, 10, 100);
});

test('a habit is rescheduled, paused in place of deleting, resumed and deleted', async ({ page }) => {
  const openEditor = async () => {
    await button(page, 'Read').click();
    await button(page, 'Edit').click();
  };
  await openApp(page, { start: 'check-2', deny: 'notifications' });
  await tab(page, 'Habits').click();
  await checkbox(page, 'Read').click();
  await openEditor();
  await expect(shown(page, /^Notifications are off/)).toBeVisible();
  await radio(page, 'Chosen days').click();
  await button(page, 'Save').click();
  await expect(tab(page, 'Habits')).toBeVisible();

  await openEditor();
  await expect(checkbox(page, 'Saturday')).not.toBeChecked();
  await button(page, 'Delete').click();
  await button(page, 'Pause instead').click();
  await expect(shown(page, '1-day streak · 10%')).toBeVisible();
  await button(page, 'Resume Read').click();
  await expect(checkbox(page, 'Read')).toBeChecked();

  await openEditor();
  await button(page, 'Delete').click();
  await button(page, 'Delete habit').click();
  await expect(shown(page, 'No habits yet')).toBeVisible();
  await tab(page, 'Home').click();
  await expectLevelBar(page, 10, 100);
});
