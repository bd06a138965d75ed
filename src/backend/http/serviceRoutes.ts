import { sql } from 'drizzle-orm';
import { type ServerInfo, healthSchema, serverInfoSchema } from '../../contract/schemas/service';
import type { Context } from '../context';
import type { Api } from './api';

const config = { access: 'anyone' } as const;

export function serviceRoutes(api: Api, { db }: Context, info: ServerInfo): void {
  api.get('/health', {
    config,
    schema: { summary: 'Check that the server reaches its database', response: { 200: healthSchema } },
    async handler() {
      await db.execute(sql`select 1`);
      return { status: 'ok' } as const;
    },
  });

  api.get('/about', {
    config,
    schema: { summary: 'Read what this server offers', response: { 200: serverInfoSchema } },
    handler: async () => info,
  });
}
