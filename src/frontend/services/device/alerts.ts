import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import type { AlertPermission, Alerts, PlannedAlert } from '../types/alerts';

const CHANNELS: readonly PlannedAlert['channel'][] = ['timer', 'reminders'];

// Android reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
function toPermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

// Each platform reports a trigger in its own shape, so the plan travels in the notification's data.
const plannedIn = ({ content }: Notifications.NotificationRequest): PlannedAlert | undefined =>
  content.data?.alert as PlannedAlert | undefined;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channel of CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: t(`common.channels.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

export function createDeviceAlerts(): Alerts {
  let channels: Promise<void> | undefined;
  // A force stop on Android cancels the app's alarms, while the library goes on listing them.
  let mayHaveLostAlarms = Platform.OS === 'android';

  // Android shows its prompt, and delivers, only once a channel exists.
  const prepareChannels = (): Promise<void> =>
    (channels ??= createChannels().catch((error: unknown) => {
      channels = undefined;
      throw error;
    }));

  async function schedule(alert: PlannedAlert): Promise<void> {
    await prepareChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: { title: alert.title, body: alert.body, sound: true, data: { alert } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS drops the milliseconds, which would ring early or be refused as past.
        date: Math.ceil(alert.at / 1000) * 1000,
        channelId: alert.channel,
      },
    });
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async ask() {
      await prepareChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const alerts = requests.flatMap((request) => plannedIn(request) ?? []);
      if (mayHaveLostAlarms) await Promise.all(alerts.filter(({ at }) => at > Date.now()).map(schedule));
      mayHaveLostAlarms = false;
      return alerts;
    },
    schedule,
    withdraw: (id) => Notifications.cancelScheduledNotificationAsync(id),
    onOpen(listener) {
      function open(response: Notifications.NotificationResponse | null): void {
        const alert = response && plannedIn(response.notification.request);
        if (!alert) return;
        Notifications.clearLastNotificationResponse();
        listener(alert.target);
      }
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
