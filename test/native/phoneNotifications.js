const scheduled = new Map();
const granted = { status: 'granted', granted: true, canAskAgain: true };

/** expo-notifications with its real constants, and a list in place of the system's scheduler. */
module.exports = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  scheduled,
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => granted),
  requestPermissionsAsync: jest.fn(async () => granted),
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  scheduleNotificationAsync: jest.fn(
    async (request) => void scheduled.set(request.identifier, JSON.parse(JSON.stringify(request))),
  ),
  cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
};
