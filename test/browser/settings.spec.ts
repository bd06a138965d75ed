import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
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
import { chooseFile, damageStore, download, fillDisk, openSettings } from '../support/data';

const BACKUP = 'test/fixtures/v1/backup.zip';

const pendingAlerts = (page, start) =>
  page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]').map(({ target }) => target.kind),
    `hardwon-${start}-alerts`,
  );

test('goal, focus areas, units and reminder switches take effect and outlast a restart', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await expect.poll(() => pendingAlerts(page, 'sample')).toContain('habit');
  await openSettings(page);
  await button(page, 'Daily goal').click();
  await textbox(page, 'Or your own').fill('9');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a number from 10 to 10,000.')).toBeVisible();
  await textbox(page, 'Or your own').fill('1,000');
  await button(page, 'Save').click();
  await button(page, 'Focus areas').click();
  await checkbox(page, 'Tasks').click();
  await button(page, 'Done').click();
  await button(page, 'Units').click();
  await radio(page, 'Imperial').click();
  await page.getByRole('switch', { name: 'Habit reminders' }).click();
  await expect.poll(() => pendingAlerts(page, 'sample')).not.toContain('habit');

  await restartApp(page);
  await openSettings(page);
  for (const name of ['Daily goal, 1,000 XP', 'Focus areas, Habits, Body, Finance', 'Units, lb, in'])
    await expect(button(page, name)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Habit reminders' })).not.toBeChecked();
});

test('denied notifications show a warning with a way to allow them', async ({ page }) => {
  await openApp(page, { start: 'empty', deny: 'notifications' });
  await openSettings(page);
  await expect(page.getByRole('alert')).toContainText('Notifications are off');
  await Promise.all([page.waitForEvent('load'), button(page, 'Allow notifications').click()]);
  await openSettings(page);
  await expect(shown(page, 'Habit reminders')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('back up, delete all and restore from onboarding: records, photos and reminders are back', async ({
  page,
}) => {
  await openApp(page, { start: 'empty' });
  await openSettings(page);
  await chooseFile(page, 'Restore from a backup', BACKUP);
  await expect(page.getByRole('group', { name: 'Photos: 1 in the file, 0 here now' })).toBeVisible();
  await button(page, 'Replace my data').click();
  await expect.poll(() => pendingAlerts(page, 'empty')).toContain('habit');
  await openSettings(page);
  const first = await download(page, 'Full backup');
  expect(first.name).toBe('hardwon-2027-01-08.zip');

  await button(page, 'Delete all data').click();
  await expect(shown(page, 'its posts remain')).toBeVisible();
  await button(page, 'Delete everything').click();
  await expect.poll(() => pendingAlerts(page, 'empty')).toEqual([]);
  await restartApp(page);
  await chooseFile(page, 'Restore from a backup', first);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(checkbox(page, 'Read 20 pages')).toBeChecked();
  await expect.poll(() => pendingAlerts(page, 'empty')).toContain('habit');

  await restartApp(page);
  await openSettings(page);
  const [before, after] = [first, await download(page, 'Full backup')].map(({ buffer }) => {
    const { 'hardwon.json': records, ...photos } = unzipSync(buffer);
    return { ...JSON.parse(Buffer.from(records)), exported: undefined, files: photos };
  });
  expect(after).toEqual(before);
  expect(Object.keys(after.files)).toHaveLength(1);
});

test('the age of the last backup follows what was kept, and a refused or cancelled restore changes nothing', async ({
  page,
}) => {
  await openApp(page, { start: 'check-2' });
  await openSettings(page);
  await download(page, 'Export data');
  await button(page, 'I didn’t save it').click();
  await expect(shown(page, 'No backup yet')).toBeVisible();
  const file = await download(page, 'Export data');
  await expect(shown(page, 'Last backup today')).toBeVisible();
  await page.clock.fastForward(3 * 86_400_000);
  await expect(shown(page, 'Last backup 3 days ago')).toBeVisible();

  await chooseFile(page, 'Restore from a backup', { ...file, buffer: file.buffer.subarray(0, 200) });
  await expect(page.getByRole('alert')).toContainText('cut off');
  await chooseFile(page, 'Choose another file', BACKUP);
  await expect(button(page, 'Replace my data')).toBeVisible();
  await button(page, 'Cancel').click();
  await goBack(page);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test('a failed write shows a banner on every screen, and is saved once there is room', async ({ page }) => {
  await openApp(page);
  await fillDisk(page, true);
  await finishOnboarding(page);
  await expect(page.getByRole('alert')).toContainText('not saved yet');
  await openSettings(page);
  await expect(page.getByRole('alert')).toContainText('not saved yet');
  await fillDisk(page, false);
  await page.clock.fastForward(3000);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await restartApp(page);
  await expect(tab(page, 'Home')).toBeVisible();
});

test.describe('on the version 1 store', () => {
  const stored = JSON.parse(readFileSync('test/fixtures/v1/store.json'));
  // React's 520 says that it drew again after a crash below the fold.
  test.use({ expectedLogs: /TypeError|is not valid JSON|React error #520/ });
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await page.evaluate((values) => Object.assign(localStorage, values), stored);
  });

  test('unreadable data opens the recovery screen, which saves it raw and restores a backup', async ({
    page,
  }) => {
    await damageStore(page, 'hardwon/1/habits', '[{"id":');
    await button(page, 'Try again').click();
    await expect(page.getByRole('alert')).toContainText('still could not be opened');
    const raw = await download(page, 'Save the raw data');
    expect(JSON.parse(raw.buffer)).toEqual({ ...stored, 'hardwon/1/habits': '[{"id":' });
    await chooseFile(page, 'Restore from a backup', BACKUP);
    await button(page, 'Replace my data').click();
    await expect(checkbox(page, 'Read 20 pages')).toBeChecked();
  });

  test('damage that shows only when a past month is needed opens the recovery screen', async ({ page }) => {
    await page.clock.setSystemTime('2027-06-01T12:00:00-04:00');
    await page.reload();
    await openSettings(page);
    await restartApp(page);
    const key = 'hardwon/1/workoutSessions/2027-01';
    await damageStore(page, key, stored[key].replace(':', ' '));
    await tab(page, 'Body').click();
    await expect(button(page, 'Save the raw data')).toBeVisible();
  });

  test('a screen that crashes offers a retry and a way back, and the others go on working', async ({
    page,
  }) => {
    await damageStore(page, 'hardwon/1/lastBackups', '{"full":{"toString":0}}');
    await openSettings(page);
    await button(page, 'Try again').click();
    await expect(shown(page, 'This screen hit a problem')).toBeVisible();
    await goBack(page);
    await checkbox(page, 'Read 20 pages').click();
    await expect(checkbox(page, 'Read 20 pages')).not.toBeChecked();
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a number in a sentence is written so that typing it back is accepted', async ({ page }) => {
    await openApp(page, { start: 'empty' });
    await openSettings(page);
    await button(page, 'Daily goal').click();
    await textbox(page, 'Or your own').fill('9');
    await button(page, 'Save').click();
    await expect(shown(page, 'Enter a number from 10 to 10.000.')).toBeVisible();
    await textbox(page, 'Or your own').fill('10.000');
    await button(page, 'Save').click();
    await expect(button(page, 'Daily goal, 10.000 XP')).toBeVisible();
  });
});
