import { button, checkbox, expect, openApp, radio, tab, test, textbox } from '../support/browser';

/** Presses Tab until the control has the focus. Every stop on the way must be on the screen in front. */
async function tabTo(control, key = 'Tab') {
  await control.waitFor();
  const element = await control.elementHandle();
  for (let presses = 0; presses < 80; presses += 1) {
    const stop = await element.evaluate((wanted) => ({
      isWanted: document.activeElement === wanted,
      isCovered: document.activeElement.closest('[aria-hidden=true], [hidden]') !== null,
    }));
    expect(stop.isCovered).toBe(false);
    if (stop.isWanted) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`${key} never reaches ${control}`);
}

async function pressByKey(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('the focus enters a screen and a sheet, and returns to what opened them', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await pressByKey(checkbox(page, 'Evening walk'), 'Space');
  await expect(checkbox(page, 'Evening walk')).toBeChecked();
  await pressByKey(button(page, 'Send the portfolio'));
  await expect(button(page, 'Back')).toBeFocused();

  await pressByKey(button(page, '1 hour before'));
  await expect(button(page, 'Close')).toBeFocused();
  await tabTo(radio(page, '1 day before'), 'Shift+Tab');
  await tabTo(radio(page, 'No reminder'));
  await page.keyboard.press('Escape');
  await expect(button(page, '1 hour before')).toBeFocused();

  await textbox(page, 'Item 5').focus();
  await pressByKey(button(page, 'Remove item'), 'Tab');
  await expect(textbox(page, 'Add an item')).toBeFocused();

  await tabTo(button(page, 'Back'));
  await page.keyboard.press('Enter');
  await expect(button(page, 'Send the portfolio')).toBeFocused();

  await pressByKey(tab(page, 'Body'));
  await tab(page, 'Workouts').press('Space');
  await pressByKey(button(page, 'Start Push day'));
  await pressByKey(button(page, 'Log set 1'));
  await expect(button(page, 'Log set 2')).toBeFocused();
});

test('the quick actions close by key, and a habit is made without a pointer', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  const plus = button(page, 'Quick actions');
  await pressByKey(plus);
  await tabTo(button(page, 'Focus'));
  await page.keyboard.press('Escape');
  await expect(button(page, 'Focus')).toBeHidden();
  await expect(plus).toBeFocused();
  await pressByKey(plus);
  await tabTo(tab(page, 'Home'));
  await expect(button(page, 'Focus')).toBeHidden();

  await pressByKey(tab(page, 'Habits'));
  await pressByKey(button(page, 'New habit'));
  await expect(textbox(page, 'Name')).toBeFocused();
  await page.keyboard.type('Read');
  await pressByKey(button(page, 'Save'));
  await expect(button(page, 'New habit')).toBeFocused();
  await expect(checkbox(page, 'Read')).toBeVisible();
});
