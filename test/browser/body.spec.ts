import { readFileSync } from 'node:fs';
import { CAMERA_PHOTO, SMALL_PHOTO, addEntry, openBody, pickPhoto } from '../support/bodyPages';
import {
  button,
  checkbox,
  expect,
  finishOnboarding,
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

const comparedPhotos = (page) => page.locator('img[alt^="Progress photo,"]');

async function expectComparison(page) {
  await openBody(page);
  await button(page, 'Compare').click();
  await expect(shown(page, '−2.3 kg')).toHaveCount(2);
  await expect(shown(page, '7 days apart')).toBeVisible();
  const sizes = () =>
    comparedPhotos(page).evaluateAll((all) => all.map((img) => [img.naturalWidth, img.naturalHeight]));
  await expect.poll(sizes).toEqual([
    [1080, 1440],
    [360, 480],
  ]);
  const [left, right] = await Promise.all((await comparedPhotos(page).all()).map((img) => img.boundingBox()));
  expect(right.y).toBe(left.y);
  expect(right.x).toBeGreaterThan(left.x + left.width);
}

test('acceptance 9: Compare shows both photos and the weight lost, also after a restart', async ({
  page,
}) => {
  await openApp(page);
  await finishOnboarding(page);
  await openBody(page);
  await addEntry(page, { Weight: '80,1', photo: SMALL_PHOTO });
  await addEntry(page, { Weight: '82.4', photo: CAMERA_PHOTO, day: /\b1 January/ });
  await expectComparison(page);
  await restartApp(page);
  await expectComparison(page);

  const stored = await comparedPhotos(page)
    .first()
    .evaluate(async ({ src }) => (await fetch(src)).text());
  expect([readFileSync(CAMERA_PHOTO).includes('Exif'), stored.includes('Exif')]).toEqual([true, false]);
});

test('a stored photo shows when photos are denied, and a lost one leaves a placeholder', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await openBody(page);
  await button(page, 'Add entry').click();
  await pickPhoto(page, { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') });
  await expect(shown(page, 'could not be read as a picture')).toBeVisible();
  await pickPhoto(page, SMALL_PHOTO);
  await button(page, 'Save').click();
  await expect(button(page, 'Today, Progress photo')).toBeVisible();

  await page.evaluate(() => history.replaceState(null, '', '?start=empty&deny=photos'));
  await restartApp(page);
  await openBody(page);
  await button(page, 'Today').click();
  await expect(shown(page, 'no access to your photos')).toBeVisible();
  await expect(page.getByAltText('Progress photo')).toHaveJSProperty('naturalWidth', 360);
  await expect(button(page, /^(Add photo|Replace)/)).toHaveCount(0);

  await page.evaluate(() => void indexedDB.deleteDatabase('hardwon-empty-photos'));
  await restartApp(page);
  await openBody(page);
  await button(page, 'Today').click();
  await expect(shown(page, 'Photo not found')).toBeVisible();
});

test('a weight from Home is checked, converted and deleted, and any two entries compare in order', async ({
  page,
}) => {
  await openApp(page, { start: 'sample' });
  await button(page, 'Quick actions').click();
  await button(page, 'Log weight').click();
  await textbox(page, 'Weight').fill('935');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 20 to 500 kg.');
  await expect(textbox(page, 'Weight')).toHaveValue('935');
  await textbox(page, 'Weight').fill('180');
  await radio(page, 'lb and in').click();
  await button(page, 'Save').click();
  await button(page, /^Weight, 180\slb, Today/).click();

  await button(page, 'Today').click();
  await radio(page, 'kg and cm').click();
  await expect(textbox(page, 'Weight')).toHaveValue('81.6');
  await textbox(page, 'Waist').fill('88');
  await button(page, 'Save').click();
  await button(page, 'Today').click();
  await radio(page, 'lb and in').click();
  await expect(textbox(page, 'Weight')).toHaveValue('180');
  await button(page, 'Delete').click();
  await button(page, 'Delete entry').click();
  await expect(shown(page, '52 entries')).toBeVisible();

  await button(page, 'Compare').click();
  await button(page, 'After').click();
  await radio(page, '2026').click();
  await radio(page, /\b21 Dec/).click();
  await button(page, 'Before').click();
  await radio(page, /\b28 Dec/).click();
  await expect(button(page, 'Before, 21 Dec')).toBeVisible();
  await expect(shown(page, '· 7 days apart')).toBeVisible();
});

test('a workout is built, logged across a restart, and filled in from last time', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await openBody(page, 'Workouts');
  await button(page, 'New workout').click();
  await textbox(page, 'Name').fill('Garage');
  await button(page, 'Add exercises').click();
  await checkbox(page, 'Push-up').click();
  await textbox(page, 'Search exercises').fill('Tyre flip');
  await button(page, 'Add your own').click();
  await button(page, 'Save').click();
  await checkbox(page, 'Tyre flip').click();
  await button(page, 'Add 2 exercises').click();
  await button(page, 'Decrease Sets').click();
  await button(page, 'Push-up').click();
  const finger = await pointerFor(page, 'touch');
  const top = await centreOf(page.getByTestId('grip').first());
  await finger.press(await centreOf(page.getByTestId('grip').last()));
  await finger.moveTo({ x: top.x, y: top.y - 30 });
  await finger.release();
  await expect(button(page, /rest$/).first()).toContainText('Tyre flip');
  await button(page, 'Save').click();

  await button(page, 'Start Garage').click();
  const thumbSpot = await centreOf(button(page, 'Log set 1 of 3'));
  await textbox(page, 'Weight').fill('60');
  await button(page, 'Increase Weight').click();
  await button(page, 'Log set 1 of 3').click();
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await centreOf(button(page, 'Log set 2 of 3'))).toEqual(thumbSpot);
  await page.clock.fastForward(61_000);
  await expect(page.getByRole('timer')).toBeHidden();
  await button(page, 'Log set 2 of 3').click();
  await button(page, 'Set 2').click();
  await button(page.getByRole('dialog'), 'Decrease Reps').click();
  await button(page, 'Save').click();

  await restartApp(page);
  await tab(page, 'Body').click();
  await button(page, 'Resume workout').click();
  for (const name of ['3 of 3', '1 of 2', '2 of 2']) await button(page, `Log set ${name}`).click();
  await button(page, 'Finish workout').click();
  await expect(shown(page, '1,750 kg')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Start Garage').click();
  await expect(textbox(page, 'Weight')).toHaveValue('62.5');
  await button(page, 'Log set').click();
  await button(page, 'End workout').click();
  await button(page, 'Discard workout').click();
  await button(page, 'Undo').click();
  await expect(shown(page, '1 of 5 sets')).toBeVisible();
  await button(page, 'Today, Garage').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete from history').click();
  await expect(button(page, 'Start Garage')).toBeVisible();
  await expect(button(page, 'Today, Garage')).toHaveCount(0);
});

test('the library is filtered and read, and a custom exercise is edited and deleted', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await openBody(page, 'Exercises');
  await button(page, 'Push-up').hover();
  await page.mouse.wheel(0, 3000);
  await expect(button(page, 'Barbell bench press')).toHaveCount(0);
  await textbox(page, 'Search exercises').fill('barbell');
  await expect(button(page, 'Barbell bench press')).toBeInViewport();
  await radio(page, 'Back').click();
  await expect(button(page, /· Barbell$/)).toHaveCount(2);
  await button(page, 'Deadlift').click();
  await expect(shown(page, 'Jerking the bar up with bent arms.')).toBeVisible();
  await goBack(page);

  await button(page, 'New exercise').click();
  await textbox(page, 'Name').fill('Log carry');
  await radio(page, 'Full body').click();
  await button(page, 'Save').click();
  await button(page, 'Log carry').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Technique').fill('Hug the log\nWalk tall');
  await button(page, 'Save').click();
  await expect(shown(page, 'Walk tall', true)).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete exercise').click();
  await expect(button(page, 'Push-up')).toBeVisible();
  await expect(button(page, 'Log carry')).toHaveCount(0);
});
