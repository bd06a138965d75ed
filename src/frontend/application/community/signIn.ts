import type {
  Admission,
  Credentials,
  PasswordReset,
  PlatformAttempt,
  PlatformProof,
} from '../../../contract/schemas/auth';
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
import type { CommunityApi, PlatformIdentity } from '../../services/types/community';
import { type Answer, type CallRefusal, type CommunityRuntime, askServer } from './askServer';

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

export const startPlatformSignIn = (runtime: CommunityRuntime): Answer<PlatformAttempt> =>
  askServer(runtime, (api) => api.startPlatform(runtime.services.platformIdentity.provider));

type ProviderWord = PlatformProof | Refusal<'platformFailed'>;

/** Gives null when the person backs out. The attempt's secret never goes to the provider. */
export const askProvider = (
  { provider, identify }: PlatformIdentity,
  { secret, ...forProvider }: PlatformAttempt,
): Promise<ProviderWord | null> =>
  identify(forProvider).then(
    (identityToken) => (identityToken === null ? null : { provider, identityToken, secret }),
    () => refuse('platformFailed'),
  );

/** Someone whom the server has not met gets the proof back, to join with. */
export async function signInByPlatform(
  runtime: CommunityRuntime,
  proof: ProviderWord,
): Promise<SignInRefusal | PlatformProof | undefined> {
  if (isRefusal(proof)) return proof;
  const refusal = await enter(runtime, (api) => api.provePlatform(proof));
  return refusal?.refused === 'serverSaid' && refusal.code === 'nicknameNeeded' ? proof : refusal;
}

export const joinByPlatform = async (
  runtime: CommunityRuntime,
  proof: PlatformProof,
  form: Newcomer,
): SignInOutcome =>
  checkNewcomer(form) ?? enter(runtime, (api) => api.provePlatform({ ...proof, nickname: form.nickname }));
