import { z } from 'zod';

const listOf = (item: z.ZodType<string, string>): z.ZodType<string[], string> =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const limit = z.coerce.number('must be a whole number above 0').int().positive();

export const databaseSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set, like postgres://user:password@host:5432/name',
  }),
});

export const serverSettings = databaseSettings
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: listOf(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
    ).optional(),
    CORS_ORIGINS: listOf(z.string()).default([]),
    REQUEST_LIMIT: limit.default(600),
    SIGN_IN_LIMIT: limit.default(60),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    APPLE_BUNDLE_ID: z.string().optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be like https://api.example.com' }).optional(),
  })
  .refine(
    ({ GOOGLE_CLIENT_ID: id, GOOGLE_CLIENT_SECRET: secret, PUBLIC_URL: url }) =>
      (!id && !secret) || (id && secret && url),
    'Google sign-in needs all of GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET and PUBLIC_URL',
  );
export type ServerSettings = z.infer<typeof serverSettings>;

export const productionSettings = serverSettings.safeExtend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set, like smtps://user:password@host:465' }),
  MAIL_FROM: z.string('must be set, like Hardwon <hello@example.com>').includes('@'),
});

/** Names every setting at fault, and never its value. */
export function readSettings<T>(schema: z.ZodType<T>, environment: Record<string, string | undefined>): T {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => [...path.slice(0, 1), message].join(': '));
  throw new Error(['Check the settings.', ...new Set(faults)].join('\n  '));
}
