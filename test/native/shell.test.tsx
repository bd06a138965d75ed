import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { announce } from '../../src/frontend/components/feedback/snack';
import { Sheet } from '../../src/frontend/components/sheets';
import { AREAS } from '../../src/frontend/navigation/areas';
import { TabShell } from '../../src/frontend/navigation/TabShell';
import { createSystemServices } from '../../src/frontend/services/device/system';
import { launchApp, press, settle } from './launch';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'undetermined' }),
}));

test('every tab and route of every area opens, also for a record that is gone', async () => {
  await launchApp('empty');
  const { navigation } = screen.UNSAFE_getByType(TabShell).props;
  for (const { tab, routes } of AREAS) {
    if (tab) {
      await press(new RegExp(`^${tab.title}$`));
      expect(screen.UNSAFE_getByType(tab.screen).children).not.toEqual([]);
    }
    for (const [name, Route] of Object.entries(routes)) {
      act(() => navigation.navigate(name, { id: 'gone', month: '2027-01', email: '' }));
      await settle();
      expect([name, screen.UNSAFE_getByType(Route).children]).not.toEqual([name, []]);
      act(() => navigation.popTo('Tabs'));
    }
  }
});

// Unlike a browser, a phone lets a zIndex reach past a plain parent.
test('nothing on the board is raised over its plus', async () => {
  await launchApp('sample');
  await press('Tasks');
  const layers = [];
  for (let view = screen.getAllByLabelText('Move card')[0]; view; view = view.parent)
    layers.push(StyleSheet.flatten(view.props.style)?.zIndex ?? 0);
  expect(Math.max(...layers)).toBe(0);
});

test('a screen reader hears a field’s error and a stepped value, and nothing as they first show', async () => {
  await launchApp('empty');
  const spoken = AccessibilityInfo.announceForAccessibility.mockClear();
  for (const name of ['Quick actions', 'New habit', 'Save']) await press(name);
  const error = screen.getByRole('alert').props.children;
  for (const name of ['Back', 'Quick actions', 'Focus', 'Settings', 'Increase Short break'])
    await press(name);
  expect(spoken.mock.calls).toEqual([[error], ['6 min']]);
});

test('a zone that is named by its offset is left to the engine', () => {
  const calendars = jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars');
  calendars.mockReturnValue([{ timeZone: 'GMT+08:00' }]);
  const noon = new Date(2027, 0, 8, 12).getTime();
  expect(createSystemServices().clock.wallClockAt(noon)).toEqual({ day: '2027-01-08', time: '12:00' });
  calendars.mockRestore();
});

describe('a sheet', () => {
  const sheet = (title) => <Sheet key={title} title={title} onClose={jest.fn()} />;

  beforeEach(() => jest.useFakeTimers());

  test('puts the screen’s keyboard away, and on iOS waits for the sheet before it to leave', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    render(<View>{sheet('First')}</View>);
    await settle();
    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(dismiss).toHaveBeenCalledTimes(1);
    screen.rerender(<View>{sheet('Second')}</View>);
    expect(screen.queryAllByText('Second')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
    await settle();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('shows what is announced while it covers the snackbar', async () => {
    act(() => announce('Earlier'));
    render(<View>{sheet('Payment')}</View>);
    await settle();
    expect(screen.queryByText('Earlier')).toBeNull();
    act(() => announce('That account is closed.'));
    expect(screen.getByText('That account is closed.')).toBeOnTheScreen();
  });
});
