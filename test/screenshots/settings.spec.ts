import { button, openApp, shown, test, textbox } from '../support/browser';
import { capture, captureSheet } from '../support/capture';
import { chooseFile, damageStore, download, fillDisk, openSettings } from '../support/data';

test('settings and its sheets', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await openSettings(page);
  await capture(page, 'settings');
  await capture(page, 'settings-backup', button(page, 'Export data'));
  await capture(page, 'settings-end', button(page, 'Delete all data'));

  await button(page, 'Daily goal').click();
  await textbox(page, 'Or your own').fill('5');
  await captureSheet(page, 'Save', 'settings-goal-error');

  for (const [row, name] of [
    ['Focus areas', 'areas'],
    ['Units', 'units'],
    ['Delete all data', 'delete'],
  ]) {
    await captureSheet(page, row, `settings-${name}`);
  }

  await button(page, 'Privacy').click();
  await capture(page, 'settings-privacy');
});

test('backup and restore of ten years, with notifications denied', async ({ page }) => {
  await openApp(page, { start: 'heavy', deny: 'notifications,alarms' });
  await openSettings(page);
  await capture(page, 'settings-heavy');
  await capture(page, 'settings-denied', button(page, 'Allow notifications'));

  const file = await download(page, 'Full backup');
  await capture(page, 'settings-backup-made', button(page, 'Export data'));
  await chooseFile(page, 'Restore from a backup', { ...file, buffer: file.buffer.subarray(0, 5000) });
  await shown(page, 'cut off').waitFor();
  await capture(page, 'restore-refused');

  // With the page's timers stopped, the check waits at its first step.
  await page.clock.pauseAt('2027-01-08T12:00:00-05:00');
  await chooseFile(page, 'Choose another file', file);
  await page.waitForTimeout(2000);
  await page.screenshot({ path: 'screenshots/390/restore-checking.png' });
  await page.clock.resume();
  await button(page, 'Replace my data').waitFor();
  await capture(page, 'restore-ask');
});

test.describe(() => {
  test.use({ expectedLogs: /TypeError|React error #520/ });

  test('a full disk, a crash and unreadable data', async ({ page }) => {
    await openApp(page);
    await fillDisk(page, true);
    for (const name of ['Continue', 'Continue', 'Start']) await button(page, name).click();
    await shown(page, 'not saved yet').waitFor();
    await capture(page, 'fault-unsaved');
    await fillDisk(page, false);
    await shown(page, 'not saved yet').waitFor({ state: 'hidden' });
    await openSettings(page);
    const file = await download(page, 'Export data');
    await damageStore(page, 'hardwon/1/lastBackups', '{"full":{"toString":0}}');
    await openSettings(page);
    await shown(page, 'hit a problem').waitFor();
    await capture(page, 'fault-crash');
    await damageStore(page, 'hardwon/1/profile', '{"id":');
    await capture(page, 'fault-recovery');
    await chooseFile(page, 'Restore from a backup', file);
    await button(page, 'Replace my data').waitFor();
    await capture(page, 'fault-recovery-restore');
    await damageStore(page, 'hardwon/1', '{"format":2}');
    await capture(page, 'fault-newer');
  });
});

test('restoring on a new phone from a file without photos', async ({ page }) => {
  await openApp(page);
  await capture(page, 'onboarding-restore', button(page, 'Restore from a backup'));
  await chooseFile(page, 'Restore from a backup', 'test/fixtures/v1/backup.json');
  await shown(page, 'will have no photo').waitFor();
  await capture(page, 'restore-ask-new-phone');
});
