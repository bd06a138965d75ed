import { CAMERA_PHOTO, SMALL_PHOTO, addEntry, openBody } from '../support/bodyPages';
import { button, checkbox, goBack, openApp, radio, shown, test, textbox } from '../support/browser';
import { capture, captureSheet } from '../support/capture';

const LONGEST_NAME = 'Half-kneeling single-arm landmine press with a slow negative';

test('a year of measurements', async ({ page }) => {
  await openApp(page, { start: 'sample', deny: 'photos' });
  await capture(page, 'body-home', button(page, 'Weight'));
  await openBody(page);
  await capture(page, 'body-measurements');
  await radio(page, 'Waist').click();
  await radio(page, 'All').click();
  await capture(page, 'body-measurements-history', shown(page, 'History'));
  await button(page, 'Compare').click();
  await capture(page, 'body-compare-values');
  await captureSheet(page, 'Before', 'body-compare-sheet');
  await goBack(page);
  await button(page, 'Add entry').click();
  await capture(page, 'body-entry-denied', shown(page, 'no access to your photos'));
});

test('first entries with photos', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await openBody(page);
  await capture(page, 'body-measurements-empty');
  await addEntry(page, { Weight: '499.95', Waist: '90', day: /\b1 January/, photo: CAMERA_PHOTO });
  await capture(page, 'body-measurements-one');
  await addEntry(page, { Weight: '80.1', photo: SMALL_PHOTO });
  await button(page, 'Compare').click();
  await capture(page, 'body-compare-photos');
  await goBack(page);
  await button(page, 'Today').click();
  await textbox(page, 'Weight').fill('935');
  await button(page, 'Save').click();
  await capture(page, 'body-entry-error');
  await button(page, 'Delete').click();
  await capture(page, 'body-entry-delete');
});

test('the exercise library', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await openBody(page, 'Exercises');
  await capture(page, 'body-exercises');
  await textbox(page, 'Search exercises').fill('barbell');
  await capture(page, 'body-exercises-found');
  await button(page, 'Deadlift').click();
  await capture(page, 'body-exercise');
  await capture(page, 'body-exercise-lower', shown(page, 'Heaviest set'));
  await goBack(page);
  await textbox(page, 'Search exercises').fill(LONGEST_NAME);
  await capture(page, 'body-exercises-no-match');
  await button(page, 'Add your own').click();
  await capture(page, 'body-exercise-editor');
  await button(page, 'Save').click();
  await button(page, LONGEST_NAME).click();
  await capture(page, 'body-exercise-custom');
  await button(page, 'Edit').click();
  await textbox(page, 'Name').clear();
  await button(page, 'Save').click();
  await capture(page, 'body-exercise-error');
  await captureSheet(page, 'Back', 'discard-changes');
  await captureSheet(page, 'Delete', 'body-exercise-delete');
});

test('the workout builder', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await openBody(page, 'Workouts');
  await capture(page, 'body-workouts-empty');
  await button(page, 'New workout').click();
  await textbox(page, 'Name').fill(LONGEST_NAME);
  await button(page, 'Save').click();
  await capture(page, 'body-builder-error');
  await button(page, 'Add exercises').click();
  for (const name of ['Incline dumbbell press', 'Push-up', 'Dumbbell fly'])
    await checkbox(page, name).click();
  await capture(page, 'body-builder-picker');
  await button(page, 'Add 3 exercises').click();
  await capture(page, 'body-builder');
  await button(page, 'Save').click();
  await capture(page, 'body-workouts-first');
  await button(page, LONGEST_NAME).click();
  await captureSheet(page, 'Delete', 'body-builder-delete');
});

test('a workout from start to summary', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await openBody(page, 'Workouts');
  await capture(page, 'body-workouts');
  await capture(page, 'body-workouts-history', shown(page, 'History'));
  await button(page, 'Start Push day').click();
  await capture(page, 'body-live');
  await textbox(page, 'Weight').fill('102.5');
  await button(page, 'Log set').click();
  await capture(page, 'body-live-rest');
  await textbox(page, 'Reps').fill('-3');
  await button(page, 'Log set').click();
  await capture(page, 'body-live-error', radio(page, 'Overhead press'));
  await captureSheet(page, 'Set 1', 'body-live-correction');
  await button(page, 'End workout').click();
  await capture(page, 'body-live-end');
  await button(page, 'Keep going').click();
  await goBack(page);
  await capture(page, 'body-workouts-under-way', button(page, 'Resume workout'));
  await button(page, 'Resume workout').click();
  for (let set = 2; set <= 16; set += 1) await button(page, 'Log set').click();
  await capture(page, 'body-live-done');
  await button(page, 'Finish workout').click();
  await capture(page, 'body-summary');
  await captureSheet(page, 'Delete', 'body-summary-delete');
});
