import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withConnection } from './connection';

/** Instances that start together take turns. The lock ends with the connection. */
export const migrateDatabase = (connectionString: string): Promise<void> =>
  withConnection(connectionString, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('hardwon migrations'))");
    await migrate(drizzle(client), { migrationsFolder: join(__dirname, 'migrations') });
  });
