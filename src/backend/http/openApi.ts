import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { failureSchema } from '../../contract/schemas/service';
import type { Api } from './api';

/** Describes the routes that are added after it. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hardwon Community', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.config?.access === 'anyone' ? [] : [{ token: [] }],
          response: Object.assign({ default: failureSchema }, document.schema.response),
        },
      }),
  });
  api.get('/openapi.json', { config: { access: 'anyone' }, schema: { hide: true } }, () => api.swagger());
}
