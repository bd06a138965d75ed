import type { FailureCode } from '../../../contract/failures';
import { type Refusal, refuse } from '../../domain/common/refusal';
import { type CommunityApi, type CommunityServices, TurnedDown } from '../../services/types/community';
import type { Store } from '../store';
import { dropToken } from './forgetCommunity';

export interface CommunityRuntime {
  store: Store;
  services: CommunityServices;
}

export interface CallRefusal extends Refusal<'offline' | 'noAnswer' | 'signInEnded' | 'serverSaid'> {
  code?: FailureCode;
}

export type Answer<Value = void> = Promise<Value | CallRefusal>;

/** Every request goes through here. It never rejects, and keeps nothing to send later. */
export async function askServer<Value>(
  { store, services }: CommunityRuntime,
  call: (api: CommunityApi) => Promise<Value>,
): Answer<Value> {
  if (!services.online.getState()) return refuse('offline');
  const askerId = store.getState().communityMember?.id;
  const [reply] = await Promise.allSettled([call(services.community)]);

  // An answer for someone who has signed out since must touch neither the phone nor the next member.
  if (store.getState().communityMember?.id !== askerId) return refuse('signInEnded');
  if (reply.status === 'fulfilled') return reply.value;
  if (!(reply.reason instanceof TurnedDown)) return refuse('noAnswer');

  const { code, field, message } = reply.reason;
  if (code !== 'signedOut') return { ...refuse('serverSaid', field, { message }), code };
  store.send({ type: 'community/lapse' });
  await dropToken(services);
  return refuse('signInEnded');
}
