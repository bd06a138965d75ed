import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { getPermissionsAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import { deviceFiles } from '../../src/frontend/services/device/files';
import { createSystemPages } from '../../src/frontend/services/device/systemPages';
import { launchApp, press, relaunchApp, typeInto } from './launch';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../app.json').expo },
}));

/** Makes the document picker answer with a copy of these bytes, as it does on a phone. */
function offerFile(bytes) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'chosen');
  copy.create({ intermediates: true });
  copy.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

const storedPhotos = () => new Directory(Paths.document, 'photos').list().map((file) => file.bytesSync());
const isAndroid = Platform.OS === 'android';
const BACKUP = readFileSync('test/fixtures/v1/backup.zip');

test('a backup goes out through the share sheet and comes back through the picker, photos included', async () => {
  await launchApp();
  const copy = offerFile(BACKUP);
  for (const name of ['Restore from a backup', /^Restore$/, 'Profile and settings', 'Full backup'])
    await press(name);
  expect(copy.exists).toBe(false);
  const photos = storedPhotos();
  expect(photos).toHaveLength(1);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/hardwon-2027-01-08\.zip$/), {
    mimeType: 'application/zip',
  });
  const shared = new File(shareAsync.mock.lastCall[0]);
  const bytes = shared.bytesSync();

  for (const name of ['Delete all data', 'Delete everything']) await press(name);
  expect([shared.exists, storedPhotos()]).toEqual([false, []]);

  offerFile(bytes);
  for (const name of ['Restore from a backup', /^Restore$/]) await press(name);
  expect(storedPhotos()).toEqual(photos);
  expect(screen.getByText('Read 20 pages')).toBeOnTheScreen();
});

test('the progress sheet is gone while the share sheet is open, and a second tap starts nothing', async () => {
  await launchApp('empty');
  shareAsync.mockClear().mockReturnValueOnce(new Promise(() => undefined));
  for (const name of ['Profile and settings', 'Full backup', 'Full backup']) await press(name);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText('Cancel')).toBeNull();
});

test('a file that could not be finished is removed and never offered', async () => {
  shareAsync.mockClear();
  const label = { name: 'half.json', mimeType: 'application/json' };
  await expect(deviceFiles.share(label, () => Promise.reject(new Error('Full.')))).rejects.toThrow('Full.');
  expect(new Directory(Paths.cache, 'shared').list()).toEqual([]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('the recovery screen leaves newer data alone until it is told to delete it', async () => {
  await launchApp();
  screen.unmount();
  await AsyncStorage.setItem('hardwon/1', '{"format":2}');
  await relaunchApp();
  expect(screen.getByText('Hardwon needs an update')).toBeOnTheScreen();
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  for (const name of ['Restore from a backup', 'Try again', 'Save the raw data']) await press(name);
  expect(JSON.parse(new File(shareAsync.mock.lastCall[0]).textSync())).toEqual({
    'hardwon/1': '{"format":2}',
  });
  for (const name of ['Delete all data', 'Delete everything']) await press(name);
  expect(screen.getByText('What are you working on?')).toBeOnTheScreen();
});

test('Settings opens its sheets, the privacy note and the system’s notification page', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchApp('empty');
  for (const name of ['Profile and settings', 'Daily goal']) await press(name);
  await typeInto(/^Or your own/, '150');
  for (const name of ['Save', 'Focus areas', 'Body', 'Done', 'Units', 'Imperial', 'Allow notifications'])
    await press(name);
  for (const text of ['150 XP', 'Habits, Tasks, Body', 'lb, in', '1.0.0'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  const androidPage = [
    'android.settings.APP_NOTIFICATION_SETTINGS',
    { extra: { 'android.provider.extra.APP_PACKAGE': 'app.hardwon' } },
  ];
  expect(startActivityAsync.mock.calls).toEqual(isAndroid ? [androidPage] : []);
  expect(openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);

  await press('Privacy');
  expect(screen.getByText('In your phone’s own backup')).toBeOnTheScreen();
});

test.each([30, 31])(
  'only Android from 12 has a page for exact alarms: system version %i',
  async (version) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    startActivityAsync.mockClear();
    await createSystemPages().openExactAlarms?.();
    const page = ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.hardwon' }];
    expect(startActivityAsync.mock.calls).toEqual(isAndroid && version === 31 ? [page] : []);
  },
);
