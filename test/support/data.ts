import { readFile } from 'node:fs/promises';
import { button, restartApp, setInFront } from './browser';

export const openSettings = (page) => button(page, 'Profile and settings').click();

/** Presses the button, and returns the file that the app offers. */
export async function download(page, buttonName) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await file.path()),
  };
}

export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
}

/** For a fresh install, whose records are in localStorage. */
export const fillDisk = (page, isFull) =>
  page.evaluate((full) => {
    window.workingSetItem ??= Storage.prototype.setItem;
    Storage.prototype.setItem = function setItem(key, value) {
      if (full && key.startsWith('hardwon/'))
        throw new DOMException('The disk is full.', 'QuotaExceededError');
      window.workingSetItem.call(this, key, value);
    };
  }, isFull);

export async function damageStore(page, key, value) {
  // Leaving writes what is waiting, which could otherwise mend the damage.
  await setInFront(page, false);
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
  await restartApp(page);
}
