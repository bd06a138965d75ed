import { EventEmitter, once } from 'node:events';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { Surroundings } from '../../src/backend/context';
import { withConnection } from '../../src/backend/database/connection';
import type { Api } from '../../src/backend/http/api';
import type { Mail } from '../../src/backend/mail/mailer';
import { setStanding } from '../../src/backend/moderation/standing';
import { openServer } from '../../src/backend/server';
import { readSettings, serverSettings } from '../../src/backend/settings';
import { createDatabase } from './database';

type Environment = Record<string, string>;

export interface ServerOptions extends Partial<Omit<Surroundings, 'settings'>> {
  /** Settings, as the environment would give them. */
  env?: Environment;
}

const OPEN_HOUSE = {
  HOST: '127.0.0.1',
  PORT: '0',
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'error',
  REQUEST_LIMIT: '1000000',
  SIGN_IN_LIMIT: '1000000',
};

export const codeIn = (text: string) => /^\d{8}(?=\r?$)/m.exec(text)?.[0] ?? '';

/** The real server on a free loopback port, with a database of its own. */
export async function startServer({ env, ...given }: ServerOptions = {}) {
  const database = await createDatabase();
  const instances: Api[] = [];
  const mail: Mail[] = [];
  const opened = new Set<Mail>();
  const postman = new EventEmitter();

  /** Starts one more instance on the same database, and gives its address. */
  async function addInstance(ownEnv?: Environment) {
    const api = await openServer({
      settings: readSettings(serverSettings, {
        ...OPEN_HOUSE,
        DATABASE_URL: database.url,
        ...env,
        ...ownEnv,
      }),
      mailer: {
        async send(letter) {
          mail.push(letter);
          postman.emit('mail');
        },
      },
      now: () => new Date(),
      fetch: () => Promise.reject(new Error('Tests call nothing outside this computer.')),
      ...given,
    });
    instances.push(api);
    return api.listeningOrigin;
  }

  /** Waits for a mail to that address whose code has not been asked for yet. */
  async function resetCodeFor(email: string): Promise<string> {
    const letter = mail.find((sent) => sent.to === email && !opened.has(sent));
    if (!letter) return once(postman, 'mail').then(() => resetCodeFor(email));
    opened.add(letter);
    return codeIn(letter.text);
  }

  async function makeModerator(emailOrNickname: string) {
    await withConnection(database.url, (client) =>
      setStanding(drizzle(client), emailOrNickname, { moderator: true }),
    );
  }

  async function close() {
    await Promise.all(instances.map((api) => api.close()));
    await database.drop();
  }

  const url = await addInstance().catch(async (error) => {
    await close();
    throw error;
  });
  return { url, database, mail, resetCodeFor, makeModerator, addInstance, close };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
