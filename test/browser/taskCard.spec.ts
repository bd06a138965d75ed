import {
  button,
  checkbox,
  expect,
  expectLevelBar,
  finishOnboarding,
  goBack,
  goOffline,
  openApp,
  radio,
  restartApp,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';
import { centreOf, pointerFor } from '../support/pointer';

const itemTexts = (page) =>
  textbox(page, /^Item \d/).evaluateAll((inputs) => inputs.map(({ value }) => value));

async function openCard(page, title = 'Send the portfolio') {
  await tab(page, 'Tasks').click();
  await button(page, title).click();
}

test('everything typed into a new card is there after a restart, offline', async ({ page, context }) => {
  await openApp(page);
  await goOffline(page);
  await finishOnboarding(page);
  await tab(page, 'Tasks').click();
  await button(page, 'New task').click();
  await expect(textbox(page, 'Title')).toBeFocused();
  await expect(radio(page, 'Medium')).toBeChecked();
  await page.keyboard.type('Weekly shop');
  await textbox(page, 'Notes').fill('The list is at example.com/list');
  await radio(page, 'High').click();
  await button(page, 'Tomorrow').click();
  await textbox(page, 'Add an item').pressSequentially('brown eggs\nbread\nmilk');
  await expect(shown(page, 'Saved', true)).toBeVisible();
  await goBack(page);

  await context.setOffline(false);
  await restartApp(page);
  await openCard(page, 'Weekly shop, High priority, Tomorrow, 0/3');
  await expect.poll(() => itemTexts(page)).toEqual(['brown eggs', 'bread', 'milk']);
  await expect(button(page, 'Open example.com/list')).toBeVisible();
});

test('a card without a title asks for one and is kept as a draft, and a long title is never cut', async ({
  page,
}) => {
  await openApp(page, { start: 'empty' });
  await tab(page, 'Tasks').click();
  await button(page, 'New task').click();
  await textbox(page, 'Notes').fill('Ask about the boiler');
  await button(page, 'Add task').click();
  await expect(shown(page, 'Give the task a title first.')).toBeVisible();
  await textbox(page, 'Title').fill('x'.repeat(121));
  await goBack(page);
  await button(page, 'New task').click();
  await expect(textbox(page, 'Notes')).toHaveValue('Ask about the boiler');
  await expect(textbox(page, 'Title')).toHaveValue('x'.repeat(121));
  await expect(shown(page, '1 character too long')).toBeVisible();
  await expect(shown(page, '121/120')).toBeVisible();

  await textbox(page, 'Title').fill('Call the landlord');
  await textbox(page, 'Title').press('Enter');
  await textbox(page, 'Title').fill('');
  await textbox(page, 'Notes').click();
  await expect(textbox(page, 'Title')).toHaveValue('Call the landlord');
});

test('checklist items are pasted, edited, moved, dragged, removed and ticked to the end', async ({
  page,
}) => {
  await openApp(page, { start: 'check-3' });
  await openCard(page);
  await textbox(page, 'Add an item').fill('1. Draft\n2. Proofread\n3. Send');
  await textbox(page, 'Item 3').fill('Send it');
  await button(page, 'Move up').click();
  expect(await itemTexts(page)).toEqual(['Draft', 'Send it', 'Proofread']);
  await button(page, 'Remove item').click();
  expect(await itemTexts(page)).toEqual(['Draft', 'Proofread']);
  await button(page, 'Undo').click();
  await textbox(page, 'Add an item').click();

  const finger = await pointerFor(page, 'touch');
  const grips = page.getByTestId('grip');
  await finger.press(await centreOf(grips.first()));
  await finger.moveTo(await centreOf(grips.last()));
  await finger.release();
  await expect.poll(() => itemTexts(page)).toEqual(['Send it', 'Proofread', 'Draft']);

  for (const name of ['Draft', 'Proofread']) await checkbox(page, name).click();
  await expect(shown(page, '2 of 3', true)).toBeVisible();
  await checkbox(page, 'Send it').press('Space');
  await button(page, 'Finish task').click();
  await expect(shown(page, /^Completed Friday,? 8 January at 11:0\d/)).toBeVisible();
  await button(page, 'Reopen').click();
  await expect(radio(page, 'To do')).toBeChecked();
});

test('a deadline turns overdue while the card is open, and its reminder opens the card', async ({ page }) => {
  await openApp(page, { start: 'check-3' });
  await openCard(page);
  await button(page, 'Pick a date').click();
  await button(page, /^Friday,? 8 January/).click();
  await button(page, 'Add a time').click();
  await radio(page, '17').click();
  await button(page, 'Set 17:00').click();
  await expect(shown(page, 'in 6 hours')).toBeVisible();
  await button(page, 'Add a reminder').click();
  await radio(page, '1 hour before').click();
  await goBack(page);

  await page.clock.runFor(1000);
  await page.clock.fastForward('05:00:00');
  await button(page, 'Open notification').click();
  await expect(textbox(page, 'Title')).toHaveValue('Send the portfolio');
  await page.clock.fastForward('03:00:00');
  await expect(shown(page, 'Overdue · 2 hours')).toHaveCSS('color', 'rgb(255, 123, 110)');
});

test('Focus links the timer, the card counts down, and another task asks before taking it', async ({
  page,
}) => {
  await openApp(page, { start: 'check-3' });
  await openCard(page);
  await button(page, 'Focus').click();
  await button(page, 'Start').click();
  await goBack(page);
  await expect(radio(page, 'In progress')).toBeChecked();
  await page.clock.fastForward('10:00');
  await expect(button(page, /^Work, 14:\d\d/)).toBeVisible();

  await button(page, 'Duplicate').click();
  await textbox(page, 'Title').fill('The copy');
  await button(page, 'Focus').click();
  await button(page, 'Switch to this task').click();
  await goBack(page);
  await goBack(page);
  await button(page, 'Send the portfolio').click();
  await expect(shown(page, '10 min · stopped')).toBeVisible();
});

test('deleting a card and ticking on Home can both be undone', async ({ page }) => {
  await openApp(page, { start: 'check-3' });
  await openCard(page);
  await button(page, 'Today').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
  // Throws if the message lies over the plus.
  await button(page, 'New task').click({ trial: true });
  await button(page, 'Undo').click();
  await tab(page, 'Home').click();
  await checkbox(page, 'Send the portfolio').click();
  await expectLevelBar(page, 40, 100);
  await expect(checkbox(page, 'Send the portfolio')).toBeChecked();
  await checkbox(page, 'Send the portfolio').click();
  await expectLevelBar(page, 0, 100);
});

test('a task ticked on Home has left it by the next morning', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await checkbox(page, 'Send the portfolio').click();
  await expect(checkbox(page, 'Send the portfolio')).toBeChecked();
  await page.clock.fastForward('20:00:00');
  await expect(checkbox(page, 'Send the portfolio')).toHaveCount(0);
});
