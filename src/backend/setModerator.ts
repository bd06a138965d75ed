import { drizzle } from 'drizzle-orm/node-postgres';
import { runCommand } from './command';
import { withConnection } from './database/connection';
import { type Standing, setStanding } from './moderation/standing';
import { databaseSettings, readSettings } from './settings';

const ORDERS = new Map<string, { standing: Standing; outcome: string }>([
  ['grant', { standing: { moderator: true }, outcome: 'is a moderator' }],
  ['revoke', { standing: { moderator: false }, outcome: 'is not a moderator' }],
  ['reinstate', { standing: { suspended: false }, outcome: 'is not suspended' }],
]);

runCommand(async () => {
  const [verb = '', who, ...extra] = process.argv.slice(2);
  const order = ORDERS.get(verb);
  if (!order || !who || extra.length > 0) {
    throw new Error(`Usage: npm run moderator -- ${[...ORDERS.keys()].join('|')} <e-mail or nickname>`);
  }
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const nickname = await withConnection(DATABASE_URL, (client) =>
    setStanding(drizzle(client), who, order.standing),
  );
  console.log(`${nickname} ${order.outcome} now.`);
});
