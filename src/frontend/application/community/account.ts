import type { OwnRecord } from '../../../contract/schemas/members';
import { isRefusal } from '../../domain/common/refusal';
import { type FormRefusal, checkNickname } from '../../domain/community/checks';
import { type Answer, type CommunityRuntime, askServer } from './askServer';
import { forgetCommunity } from './forgetCommunity';

/** Brings the member, their Respect and today's post up to date. */
export async function fetchOwnRecord(runtime: CommunityRuntime): Answer<OwnRecord> {
  const { store } = runtime;
  const before = store.getState();
  const record = await askServer(runtime, (api) => api.ownRecord(before.today));
  if (isRefusal(record)) return record;

  // Whatever was saved while this answer was on its way is newer than the answer.
  const { communityMember, communityOwnPost } = store.getState();
  if (communityMember === before.communityMember)
    store.send({ type: 'community/noteMember', member: record.user });
  if (communityOwnPost === before.communityOwnPost)
    store.send({ type: 'community/noteOwnPost', post: record.today });
  return record;
}

export async function changeNickname(
  runtime: CommunityRuntime,
  nickname: string,
): Answer<FormRefusal | undefined> {
  const member = checkNickname(nickname) ?? (await askServer(runtime, (api) => api.rename(nickname)));
  if (isRefusal(member)) return member;
  runtime.store.send({ type: 'community/noteMember', member });
}

/** The phone signs out whether or not the server hears of it. */
export async function signOut(runtime: CommunityRuntime): Promise<undefined> {
  await askServer(runtime, (api) => api.signOut());
  await forgetCommunity(runtime.store, runtime.services);
}

export async function closeAccount(runtime: CommunityRuntime): Answer<undefined> {
  // This is the last chance to collect Respect that the phone has not seen yet.
  const record = await fetchOwnRecord(runtime);
  const closed = isRefusal(record) ? record : await askServer(runtime, (api) => api.closeAccount());
  if (isRefusal(closed)) return closed;
  await forgetCommunity(runtime.store, runtime.services);
}
