import Constants from 'expo-constants';
import { ActivityAction, type IntentLauncherParams, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import type { SystemPages } from '../types/system';

const ANDROID_12 = 31;

/** Some makers leave a page out. The app's own page, which leads to the same switch, is always there. */
async function openAndroidPage(action: ActivityAction, params: IntentLauncherParams): Promise<void> {
  await startActivityAsync(action, params).catch(() => Linking.openSettings());
}

export function createSystemPages(): SystemPages {
  if (Platform.OS !== 'android') return { openNotifications: () => Linking.openSettings() };
  const app = Constants.expoConfig?.android?.package;
  const extra = { 'android.provider.extra.APP_PACKAGE': app };
  return {
    openNotifications: () => openAndroidPage(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra }),
    openExactAlarms:
      Platform.Version >= ANDROID_12
        ? () => openAndroidPage(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${app}` })
        : undefined,
  };
}
