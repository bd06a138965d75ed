require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// jest-expo's native modules answer nothing, so these answer as a phone would.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'en-GB',
      regionCode: 'GB',
      currencyCode: 'GBP',
      measurementSystem: 'uk',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ],
  getCalendars: () => [{ timeZone: 'Europe/London', firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({ startActivity: jest.fn() }));
jest.mock('expo-notifications', () => require('./phoneNotifications'));

// Nothing is laid out here, and a list without a size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});

// An error boundary would otherwise hide a crash.
let logged;
beforeEach(() => {
  logged = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => logged.push(require('node:util').format(...parts)));
  }
});
afterEach(() => expect(logged).toEqual([]));
