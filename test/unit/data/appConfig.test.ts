import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import withRecordStorage from '../../../plugins/withRecordStorage';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const config = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env }));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

const permissions = (isRemoved) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

test('Android asks for what the app uses, and removes what libraries would add', () => {
  expect(permissions(false).sort()).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      'CAMERA',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
    ]),
  );
});

test('iOS asks for the photo library alone, in words of our own, and may sign in with Apple', () => {
  const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(prompts).toEqual([['NSPhotoLibraryUsageDescription', expect.stringContaining('body entry')]]);
  expect(ios.entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
});

test('the records have room on Android, and follow the system backup on both platforms', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
  expect(manifest.application[0].$['android:allowBackup']).toBe('true');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test.each([
  ['android:fullBackupContent', 1],
  ['android:dataExtractionRules', 2],
])(
  'the rules that %s names leave out the token, the planned notifications and the photos',
  async (attribute, sections) => {
    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'hardwon-'));
    onTestFinished(() => rmSync(platformProjectRoot, { recursive: true }));
    const { mods } = withRecordStorage({ ...config, mods: {} });
    await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });

    const resource = manifest.application[0].$[attribute].slice(1);
    const rules = readFileSync(join(platformProjectRoot, 'app/src/main/res', `${resource}.xml`), 'utf8');
    const leftOut = ['SecureStore.xml', expect.stringContaining('NotificationsStore'), 'photos'];
    expect(rules.match(/(?<=<exclude domain="\w+" path=")[^"]+/g)).toEqual(
      Array(sections).fill(leftOut).flat(),
    );
    expect(rules).not.toContain('<include');
  },
);
