import { randomBytes } from 'node:crypto';
import { withConnection } from '../../src/backend/database/connection';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

const queryAt = (url: string, text: string, values?: unknown[]) =>
  withConnection(url, async (client) => (await client.query(text, values)).rows);

/** Makes an empty database beside the one that DATABASE_URL names, which is left untouched. */
export async function createDatabase() {
  const name = `hardwon_test_${randomBytes(8).toString('hex')}`;
  await queryAt(SERVER_URL, `create database ${name} template template0 encoding 'UTF8' locale 'C'`);
  const address = new URL(SERVER_URL);
  address.pathname = name;

  return {
    url: address.href,
    query: (text: string, values?: unknown[]) => queryAt(address.href, text, values),
    async drop() {
      // Not WITH (FORCE): only a superuser may end an autovacuum worker, which a plain drop does by itself.
      const own = 'from pg_stat_activity where datname = $1 and usename = current_user';
      await queryAt(SERVER_URL, `select pg_terminate_backend(pid) ${own}`, [name]);
      await queryAt(SERVER_URL, `drop database ${name}`);
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createDatabase>>;
