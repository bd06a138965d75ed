import { z } from 'zod';
import { FAILURES, type FailureBody, type FailureCode } from '../failures';
import { PROVIDERS } from '../kinds';

export const healthSchema = z.object({ status: z.literal('ok') });

export const serverInfoSchema = z.object({
  providers: z.array(z.enum(PROVIDERS)).describe('The platform sign-ins that are configured.'),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const failureSchema = z.object({
  code: z.enum(Object.keys(FAILURES) as FailureCode[]),
  message: z.string(),
  field: z.string().optional(),
}) satisfies z.ZodType<FailureBody>;
