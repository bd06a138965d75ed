import { existsSync } from 'node:fs';
import concurrently from 'concurrently';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

if (existsSync('.env')) process.loadEnvFile();
const serverPort = process.env.DATABASE_URL ? process.env.PORT || '3000' : '';

const app = {
  command: `expo start dev ${process.argv.slice(2).join(' ')}`,
  // Lazy chunks outside dev/ are not served, so the dev server builds one bundle.
  env: { EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_DEV_SERVER_PORT: serverPort },
};
const server = { command: 'tsx dev/server.ts', env: { PORT: serverPort } };

if (!serverPort) {
  const emails = TEST_LOGINS.slice(0, 2).map(({ email }) => email);
  console.log('DATABASE_URL is not set, so Community uses an in-memory stand-in for its server.');
  console.log(`Sign in as ${emails.join(' or ')}, with the password ${TEST_PASSWORD}.`);
}

// Raw output leaves the terminal to Expo, for its QR code and keys. Expo then takes Ctrl-C for itself,
// so whichever of the two ends first has to end the other.
concurrently(serverPort ? [app, server] : [app], {
  raw: true,
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
}).result.catch(() => {
  process.exitCode = 1;
});
