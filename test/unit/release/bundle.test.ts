import { afterEach, expect, test, vi } from 'vitest';
import checkedConfig from '../../../app.config';
import { faultsInBundle } from '../../../dev/bundleFaults';
import { TEST_PASSWORD } from '../../../dev/testLogins';

afterEach(() => vi.unstubAllEnvs());

test('a bundle with a stand-in or a test login is refused', () => {
  const app = ['/App.tsx', '/node_modules/library/dev/index.js'];
  expect(faultsInBundle(Buffer.from('app'), app)).toEqual([]);
  expect(
    faultsInBundle(Buffer.from(`app ${TEST_PASSWORD}`), [...app, '/test/standIns/memoryRepository.ts']),
  ).toEqual(['it holds /test/standIns/memoryRepository.ts', `it holds "${TEST_PASSWORD}"`]);
});

test.each(['', 'community.example.com', 'http://community.example.com'])(
  'a release with the server address "%s" is refused',
  (address) => {
    vi.stubEnv('NODE_ENV', 'production');
    vi.stubEnv('EXPO_PUBLIC_SERVER_URL', address);
    expect(() => checkedConfig({ config: {} })).toThrow('needs EXPO_PUBLIC_SERVER_URL');
  },
);
