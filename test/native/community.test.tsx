import { act, fireEvent, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { createPhoneServices } from '../../dev/phone';
import { appleIdentity } from '../../src/frontend/services/device/appleIdentity';
import { createGoogleIdentity } from '../../src/frontend/services/device/googleIdentity';
import { secureTokenVault } from '../../src/frontend/services/device/tokenVault';
import { pretendIdentityToken } from '../standIns/community/signIn';
import { joinWith } from '../support/members';
import { launchApp, press, settle, typeInto } from './launch';

jest.mock('../../src/frontend/services/http/communityClient', () => {
  const { createMemoryCommunity } = jest.requireActual('../standIns/memoryCommunity');
  const server = createMemoryCommunity({ providers: ['apple', 'google'] });
  return { server, createCommunityClient: jest.fn((_, vault) => server.connect(vault)) };
});
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void kept.set(key, value)),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { ...jest.requireActual('../../app.json').expo, hostUri: 'laptop.invalid:8081' } },
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const { server, createCommunityClient } = jest.requireMock(
  '../../src/frontend/services/http/communityClient',
);
const linkListeners = new Set();
const returnFromBrowser = (query) =>
  [...linkListeners].forEach((hear) => hear({ url: `hardwon://sign-in?${query}` }));

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, hear) => {
    linkListeners.add(hear);
    return { remove: () => linkListeners.delete(hear) };
  });
});

async function continueWithPlatform() {
  if (Platform.OS === 'ios') {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: pretendIdentityToken('me', nonce),
    }));
    fireEvent(screen.getByLabelText('Continue with Apple'), 'buttonPress');
  } else {
    await press('Continue with Google');
    const nonce = new URL(Linking.openURL.mock.lastCall[0]).searchParams.get('nonce');
    returnFromBrowser(`nonce=${nonce}&identityToken=${pretendIdentityToken('me', nonce)}`);
  }
  await settle();
}

/** A screen loads, then its data, and each is drawn only when a wait ends. */
async function open(name) {
  await press(name);
  await settle();
  await settle();
}

test('a reinstall drops the old token, and a newcomer joins by the platform and sees every screen', async () => {
  const author = await joinWith(server.connect, 'early_riser');
  await author.post('Up at six', { stats: { xp: 130, habitsDone: 5, tasksDone: 1 }, items: [...'ABCDEF'] });
  await secureTokenVault.set('left in the keychain');
  await launchApp('check-2');
  expect(await secureTokenVault.get()).toBeNull();

  for (const name of ['Community', 'Sign in or join', 'Join']) await open(name);
  expect(screen.getByText(/is not a backup/)).toBeOnTheScreen();
  await typeInto('E-mail', author.email);
  for (const name of [/^Sign in$/, 'Forgot your password', 'Send code']) await press(name);
  expect(screen.getByLabelText('New password')).toBeOnTheScreen();
  await press('Back');

  await continueWithPlatform();
  await typeInto('Nickname', 'fair_play');
  await press('I accept the rules');
  const release = server.delayNext('provePlatform');
  await press('Create account');
  server.tables.members.at(-1).moderator = true;
  release();
  await settle();
  await open('Refresh');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'this device only' });
  await press('Show 2 more');
  expect(screen.getByText('F')).toBeOnTheScreen();

  await press('Post');
  await typeInto('How was today?', 'Joined today');
  for (const name of ['Post', 'Fire', 'Options for the post', 'Report post', 'Moderation']) await open(name);
  expect(server.tables.posts).toMatchObject([{ text: 'Joined today' }, { reports: [{}] }]);
  expect(screen.getByText('1 report · Still on the feed')).toBeOnTheScreen();
  for (const name of ['Hide the post', 'Back']) await open(name);
  expect(screen.queryByText('Up at six')).toBeNull();

  for (const name of [
    'Profile and settings',
    'Nickname',
    'Close',
    'Community rules',
    'Close',
    'Blocked members',
  ])
    await open(name);
  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
  act(() => addNetworkStateListener.mock.calls.forEach(([hear]) => hear({ isConnected: false })));
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  for (const name of ['Back', 'Sign out', /^Sign out$/]) await press(name);
  expect(await secureTokenVault.get()).toBeNull();
});

test('backing out of Apple’s sheet is no failure', async () => {
  signInAsync
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });
  await expect(appleIdentity.identify({ nonce: 'n' })).resolves.toBeNull();
  await expect(appleIdentity.identify({ nonce: 'n' })).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});

test('of the links that return from Google, only the answer to the latest attempt counts', async () => {
  const { identify } = createGoogleIdentity();
  const attempt = (nonce) => identify({ nonce, url: 'https://provider.invalid/' });
  const [abandoned, latest] = [attempt('old'), attempt('new')];
  returnFromBrowser('nonce=forged&identityToken=theirs');
  returnFromBrowser('nonce=new&identityToken=mine');
  expect([await abandoned, await latest]).toEqual([null, 'mine']);

  const cancelled = attempt('third');
  returnFromBrowser('nonce=third&error=cancelled');
  await expect(cancelled).resolves.toBeNull();
  const failed = attempt('fourth');
  returnFromBrowser('nonce=fourth&error=failed');
  await expect(failed).rejects.toThrow();
  expect(linkListeners.size).toBe(0);
});

test('in development, a phone looks for the server on the computer that served the app', () => {
  process.env.EXPO_PUBLIC_DEV_SERVER_PORT = '3000';
  createPhoneServices();
  expect(createCommunityClient.mock.lastCall[0]).toBe('http://laptop.invalid:3000');
});
