import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceAlerts } from '../../src/frontend/services/device/alerts';
import { launchApp, press, relaunchApp, settle, typeInto } from './launch';
import { scheduled } from './phoneNotifications';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

const tapOn = (request) => ({ notification: { request } });

beforeEach(() => {
  scheduled.clear();
  jest.clearAllMocks();
});

test('a habit’s reminder is set on the phone, and a tap on it opens the habit', async () => {
  await launchApp('empty');
  for (const name of ['Habits', 'New habit', 'Add a reminder', 'Set']) await press(name);
  await typeInto('Name', 'Read');
  await typeInto('Motivational message', 'One chapter.');
  await press('Save');
  const [first] = scheduled.values();
  expect(first.content).toMatchObject({ title: 'Read', body: 'One chapter.' });
  expect(first.trigger.date).toBe(Date.parse('2027-01-09T09:00:00Z'));

  screen.unmount();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(first));
  await relaunchApp();
  await press('Tick today');
  expect(screen.getByText('8 Jan · 10%')).toBeOnTheScreen();

  for (const name of ['Edit', 'Delete', 'Delete habit']) await press(name);
  expect(scheduled.size).toBe(0);
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(first)));
  await press('See your habits');
  expect(screen.getByText('No habits yet')).toBeOnTheScreen();
});

test('the timer keeps the screen on, sets its alerts, and counts a finished session', async () => {
  await launchApp('check-5');
  for (const name of ['Quick actions', 'Focus', 'Choose a task', /To do$/]) await press(name);
  for (const name of ['Settings', 'Increase Short break', 'Close', 'Start']) await press(name);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(scheduled.get('focus:break').trigger.date - scheduled.get('focus:work').trigger.date).toBe(360_000);

  await press('Back');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  await settle(70_000);
  await press('Open the timer, Short break');
  await press('Stats');
  expect(screen.getByText('1 session completed · +5 XP')).toBeOnTheScreen();
});

describe('the notification adapter', () => {
  const at = Date.parse('2100-01-01T10:25:00.400Z');
  const alert = {
    id: 'focus:work',
    at,
    title: 'Done',
    body: 'Rest',
    channel: 'timer',
    target: { kind: 'focus' },
  };
  const isAndroid = Platform.OS === 'android';

  test('sets a dated trigger that the library accepts, reads it back and cancels it', async () => {
    const alerts = createDeviceAlerts();
    await alerts.schedule(alert);
    expect(parseTrigger(scheduled.get(alert.id).trigger)).toEqual({
      type: 'date',
      timestamp: at + 600,
      channelId: 'timer',
    });
    expect(await alerts.pending()).toEqual([alert]);
    await alerts.withdraw(alert.id);
    expect(await alerts.pending()).toEqual([]);
  });

  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'askable'],
    ['denied', true, 'askable'],
    ['denied', false, 'denied'],
  ])('reads %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain });
    expect(await createDeviceAlerts().permission()).toBe(expected);
  });

  test('has its Android channels in place before it asks', async () => {
    let channels;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { status: 'granted' };
    });
    await createDeviceAlerts().ask();
    expect(channels).toEqual(isAndroid ? ['timer', 'reminders'] : []);
  });

  test('sets Android’s alarms again once a launch', async () => {
    await createDeviceAlerts().schedule(alert);
    const relaunched = createDeviceAlerts();
    await relaunched.pending();
    await relaunched.pending();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(isAndroid ? 2 : 1);
  });

  test('lets an alert show and sound while the app is in front', async () => {
    createDeviceAlerts();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});
