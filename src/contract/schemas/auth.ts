import { z } from 'zod';
import { PROVIDERS } from '../kinds';
import { emailInput, newPasswordInput, nicknameInput, resetCodeInput } from './inputs';
import { memberSchema } from './members';

export const registrationSchema = z.object({
  email: emailInput,
  password: newPasswordInput,
  nickname: nicknameInput,
});
export type Registration = z.input<typeof registrationSchema>;

export const credentialsSchema = z.object({
  email: emailInput,
  password: z.string('Enter your password.').min(1),
});
export type Credentials = z.input<typeof credentialsSchema>;

/** What every way of signing in returns. */
export const admissionSchema = z.object({ token: z.string(), user: memberSchema });
export type Admission = z.infer<typeof admissionSchema>;

export const resetRequestSchema = z.object({ email: emailInput });

export const passwordResetSchema = z.object({
  email: emailInput,
  code: resetCodeInput,
  password: newPasswordInput,
});
export type PasswordReset = z.input<typeof passwordResetSchema>;

export const platformStartSchema = z.object({ provider: z.enum(PROVIDERS) });

export const platformAttemptSchema = z.object({
  secret: z.string().describe('Stays on the device until it is sent to POST /auth/platform.'),
  nonce: z.string().describe('Goes to the provider as it is.'),
  url: z.string().nullable().describe("Google's page, to open in the system browser. Null for Apple."),
});
export type PlatformAttempt = z.infer<typeof platformAttemptSchema>;

export const googleReturnQuery = z.looseObject({ state: z.hash('sha256') });

export const platformProofSchema = z.object({
  provider: z.enum(PROVIDERS),
  identityToken: z.string().min(1),
  secret: z.string().min(1),
  nickname: nicknameInput.optional().describe('Only a new member needs one.'),
});
export type PlatformProof = z.input<typeof platformProofSchema>;
