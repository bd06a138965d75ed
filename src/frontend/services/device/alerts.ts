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
    });
  }
}

export function createDeviceAlerts(): Alerts {
  let hasChannels = false;

  // Android shows its prompt, and delivers, only once a channel exists.
  async function prepareChannels(): Promise<void> {
    if (!hasChannels) await createChannels();
    hasChannels = true;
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
    pending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).flatMap(
        (request) => plannedIn(request) ?? [],
      ),
    async schedule(alert) {
      await prepareChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content: { title: alert.title, body: alert.body, sound: true, data: { alert } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: alert.at,
          channelId: alert.channel,
        },
      });
    },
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
