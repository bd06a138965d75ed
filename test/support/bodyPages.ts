import { button, expect, tab, textbox } from './browser';

/** 1600 by 1200 pixels, with EXIF that turns it upright and gives a place. */
export const CAMERA_PHOTO = 'test/fixtures/photos/sideways-with-location.jpg';
/** 360 by 480 pixels. */
export const SMALL_PHOTO = 'test/fixtures/photos/small.png';

export async function openBody(page, section = 'Measurements') {
  await tab(page, 'Body').click();
  await tab(page, section).click();
}

export async function pickPhoto(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^(Add photo|Replace)/).click();
  await (await choosing).setFiles(file);
  await expect(button(page, /^(Add photo|Replace)/)).toBeEnabled();
}

export async function addEntry(page, { day = undefined, photo = undefined, ...fields }) {
  await button(page, 'Add entry').click();
  for (const [name, text] of Object.entries(fields)) await textbox(page, name).fill(text);
  if (day) {
    await button(page, 'Date').click();
    await button(page.getByRole('dialog'), day).click();
  }
  if (photo) await pickPhoto(page, photo);
  await button(page, 'Save').click();
  await expect(button(page, 'Add entry')).toBeVisible();
}
