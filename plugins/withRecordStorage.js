const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android. A restore holds the old and the new records at once.
const STORAGE_CAP_MB = 1024;

// The token's key never leaves the phone, and photos would pass the backup's 25 MB. A restored list of
// notifications has no alarms behind it, so the app would take reminders for planned that never ring.
const LEFT_OUT = `
    <exclude domain="sharedpref" path="SecureStore.xml"/>
    <exclude domain="sharedpref" path="expo.modules.notifications.SharedPreferencesNotificationsStore.xml"/>
    <exclude domain="file" path="photos"/>
`;

// Android reads the first up to version 11 and the second from 12.
const RULES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${LEFT_OUT}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${LEFT_OUT}  </cloud-backup>
  <device-transfer>${LEFT_OUT}  </device-transfer>
</data-extraction-rules>`,
  },
];

const withStorageCap = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_CAP_MB),
    );
    return mod;
  });

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });

async function writeRuleFiles(mod) {
  const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  for (const { name, xml } of RULES) {
    await writeFile(path.join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return mod;
}

const withRuleFiles = (config) => withDangerousMod(config, ['android', writeRuleFiles]);

/** Gives the records room on Android, and lets them follow the phone's own backup. */
module.exports = (config) => withPlugins(config, [withStorageCap, withRulesInManifest, withRuleFiles]);
