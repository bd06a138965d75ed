import { button, checkbox, openApp, radio, shown, tab, test, textbox } from '../support/browser';
import { capture } from '../support/capture';

test('the habits of a lived-in app', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await tab(page, 'Habits').click();
  await capture(page, 'habits');
  await capture(page, 'habits-lower', button(page, 'Resume'));
  await button(page, 'Deep work').click();
  await capture(page, 'habit-detail');
  await button(page, 'Previous month').click();
  await button(page, /, Missed$/)
    .first()
    .click();
  await capture(page, 'habit-detail-locked-day');
  await capture(page, 'habit-detail-lower', shown(page, 'About', true));
  await button(page, 'Edit').click();
  await capture(page, 'habit-editor-lower', textbox(page, 'Motivational message'));
  await button(page, 'Delete').click();
  await capture(page, 'habit-delete-sheet');
});

test('a first habit', async ({ page }) => {
  await openApp(page, { start: 'empty', deny: 'notifications' });
  await tab(page, 'Habits').click();
  await capture(page, 'habits-empty');
  await button(page, 'New habit').click();
  await capture(page, 'habit-editor');
  await textbox(page, 'Name').fill('Write three pages by hand before looking at any screen at all');
  await textbox(page, 'Motivational message').fill('The mornings you write are the good ones. '.repeat(3));
  await radio(page, 'Chosen days').click();
  await checkbox(page, 'Friday').click();
  await button(page, 'Add a reminder').click();
  await button(page, 'Set').click();
  await capture(page, 'habit-editor-denied', shown(page, /^Notifications are off/));
  await button(page, 'Save').click();
  await capture(page, 'habit-editor-error');
  await textbox(page, 'Name').fill('Write three pages by hand before looking at a screen at all');
  await button(page, 'Save').click();
  await capture(page, 'habits-rest-day');
  await button(page, 'Write three pages').click();
  await button(page, 'Pause').click();
  await capture(page, 'habit-detail-new-paused', button(page, 'Resume'));
});
