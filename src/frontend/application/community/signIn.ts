import type { Admission, Credentials, PasswordReset, PlatformProof } from '../../../contract/schemas/auth';
import { type Refusal, isRefusal, refuse } from '../../domain/common/refusal';
import {
  type FormRefusal,
  type Newcomer,
  checkEmail,
  checkNewPassword,
  checkNewcomer,
  checkPassword,
  checkResetCode,
} from '../../domain/community/checks';
import type { CommunityApi } from '../../services/types/community';
import { type CallRefusal, type CommunityRuntime, askServer } from './askServer';

type SignInRefusal = FormRefusal | CallRefusal | Refusal<'tokenNotKept' | 'platformFailed'>;
type SignInOutcome = Promise<SignInRefusal | undefined>;

async function enter(
  runtime: CommunityRuntime,
  call: (api: CommunityApi) => Promise<Admission>,
): SignInOutcome {
  const admission = await askServer(runtime, call);
  if (isRefusal(admission)) return admission;
  try {
    await runtime.services.tokenVault.set(admission.token);
  } catch {
    return refuse('tokenNotKept');
  }
  runtime.store.send({ type: 'community/admit', member: admission.user });
}

export const signIn = async (runtime: CommunityRuntime, { email, password }: Credentials): SignInOutcome =>
  checkEmail(email) ?? checkPassword(password) ?? enter(runtime, (api) => api.signIn({ email, password }));

export async function join(runtime: CommunityRuntime, form: Credentials & Newcomer): SignInOutcome {
  const { email, password, nickname } = form;
  const refusal = checkEmail(email) ?? checkNewPassword(password) ?? checkNewcomer(form);
  return refusal ?? enter(runtime, (api) => api.join({ email, password, nickname }));
}

export async function requestResetCode(runtime: CommunityRuntime, email: string): SignInOutcome {
  return checkEmail(email) ?? (await askServer(runtime, (api) => api.requestReset(email))) ?? undefined;
}

export const resetPassword = async (runtime: CommunityRuntime, reset: PasswordReset): SignInOutcome =>
  checkResetCode(reset.code) ??
  checkNewPassword(reset.password) ??
  enter(runtime, (api) => api.confirmReset(reset));

/** Signs in with Apple or Google. For someone new it gives the proof that `joinByPlatform` needs. */
export async function signInByPlatform(
  runtime: CommunityRuntime,
): Promise<SignInRefusal | 'signedIn' | 'cancelled' | PlatformProof> {
  const { provider, identify } = runtime.services.platformIdentity;
  const attempt = await askServer(runtime, (api) => api.startPlatform(provider));
  if (isRefusal(attempt)) return attempt;

  const { secret, ...forProvider } = attempt;
  const identityToken = await identify(forProvider).catch(() => refuse('platformFailed'));
  if (identityToken === null) return 'cancelled';
  if (isRefusal(identityToken)) return identityToken;

  const proof = { provider, identityToken, secret };
  const refusal = await enter(runtime, (api) => api.provePlatform(proof));
  if (!refusal) return 'signedIn';
  return 'code' in refusal && refusal.code === 'nicknameNeeded' ? proof : refusal;
}

export const joinByPlatform = async (
  runtime: CommunityRuntime,
  proof: PlatformProof,
  form: Newcomer,
): SignInOutcome =>
  checkNewcomer(form) ?? enter(runtime, (api) => api.provePlatform({ ...proof, nickname: form.nickname }));
