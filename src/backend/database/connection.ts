import { type NodePgDatabase, drizzle } from 'drizzle-orm/node-postgres';
import { Client, Pool } from 'pg';
import { Failure } from '../failure';
import { isDeadlock, isOutage } from './errors';

/** The pool or an open transaction. */
export type Queries = Omit<NodePgDatabase, 'transaction'>;
export type Database = Queries & { $client: Pool };

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 8000;

/** A lost connection fails its query, which is where it is handled. Unheard, the event would end the process. */
const ignoreLostConnection = (): void => {};

export function openDatabase(connectionString: string): Database {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // An instance that is cut off halfway through a transaction must not keep its locks.
    idle_in_transaction_session_timeout: 2 * QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));
  return drizzle(pool);
}

/**
 * Takes the connection itself, because Drizzle never gives one back to the pool when BEGIN fails.
 * `work` locks members before posts, and several of either in order of id. Cascading deletes keep no
 * such order, so a transaction that loses a deadlock runs again.
 */
export async function atomically<T>(
  db: Database,
  work: (tx: Queries) => Promise<T>,
  retries = 2,
): Promise<T> {
  const client = await db.$client.connect().catch((cause: unknown) => {
    throw new Failure('unavailable', { cause });
  });
  try {
    const outcome = await drizzle(client).transaction(work);
    client.release();
    return outcome;
  } catch (error) {
    client.release(isOutage(error));
    if (retries > 0 && isDeadlock(error)) return atomically(db, work, retries - 1);
    throw error;
  }
}

/** Runs `work` on a connection of its own, with no time limit on queries. */
export async function withConnection<T>(
  connectionString: string,
  work: (client: Client) => Promise<T>,
): Promise<T> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  client.on('error', ignoreLostConnection);
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    const place = `${client.host}:${client.port}`;
    throw new Error(`Cannot use PostgreSQL at ${place} (${message || code}): start it or set DATABASE_URL.`);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
