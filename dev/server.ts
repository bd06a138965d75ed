import { closeOnSignal, runCommand } from '../src/backend/command';
import { openServer } from '../src/backend/server';
import { readSettings, serverSettings } from '../src/backend/settings';
import { printingMailer } from './server/printingMailer';
import { isOnThisComputer, plantSamples } from './server/samples';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

async function provideLogins(databaseUrl: string): Promise<string> {
  if (!isOnThisComputer(databaseUrl))
    return 'The database is on another computer, so it gets no test logins.';
  if (!(await plantSamples(databaseUrl)))
    return 'The database has members of its own, so it gets no test logins.';
  const addresses = TEST_LOGINS.slice(0, 2).map(({ email }) => email);
  return `Test logins: ${addresses.join(' and ')}, with the password ${TEST_PASSWORD}`;
}

runCommand(async () => {
  const settings = readSettings(serverSettings, {
    ...process.env,
    // Phones on the network and the app's page in a browser both call it.
    HOST: process.env.HOST || '0.0.0.0',
    CORS_ORIGINS: process.env.CORS_ORIGINS || '*',
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  const api = await openServer({ settings, mailer: printingMailer, now: () => new Date(), fetch });
  closeOnSignal(api);

  console.log(await provideLogins(settings.DATABASE_URL));
  console.log(
    `The Community server is on port ${new URL(api.listeningOrigin).port}. Its mail is printed here.`,
  );
});
