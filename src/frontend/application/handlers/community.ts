import type { Member } from '../../../contract/schemas/members';
import type { FeedPage, Post } from '../../../contract/schemas/posts';
import { NO_COMMUNITY_RECORDS, type PostChoices } from '../../domain/community/records';
import type { Stamp, State } from '../state';

/** Respect keeps the highest total seen, so a server that was set back takes none away. */
function noteMember(state: State, { member }: { member: Member }): State {
  const hasMore = member.respect > (state.reactionRespect[member.id] ?? 0);
  const reactionRespect = hasMore
    ? { ...state.reactionRespect, [member.id]: member.respect }
    : state.reactionRespect;
  return { ...state, communityMember: member, reactionRespect };
}

const forget = (state: State): State => ({ ...state, ...NO_COMMUNITY_RECORDS });

/** The server has ended the sign-in. The draft waits for its author's return. */
const lapse = (state: State): State =>
  state.communityMember ? { ...forget(state), communityDraft: state.communityDraft } : state;

function admit(state: State, { member }: { member: Member }): State {
  const communityDraft = state.communityDraft?.memberId === member.id ? state.communityDraft : null;
  return noteMember({ ...forget(state), communityDraft }, { member });
}

const cacheFeed = (state: State, { page }: { page: FeedPage }): State =>
  state.communityMember && page !== state.communityFeed ? { ...state, communityFeed: page } : state;

const typeDraft = (state: State, { choices }: { choices: PostChoices }, { today }: Stamp): State =>
  state.communityMember
    ? { ...state, communityDraft: { ...choices, memberId: state.communityMember.id, day: today } }
    : state;

export const communityHandlers = {
  'community/admit': admit,
  'community/noteMember': noteMember,
  'community/noteOwnPost': (state: State, { post }: { post: Post | null }): State => ({
    ...state,
    communityOwnPost: post,
  }),
  'community/cacheFeed': cacheFeed,
  'community/typeDraft': typeDraft,
  'community/dropDraft': (state: State): State => ({ ...state, communityDraft: null }),
  'community/lapse': lapse,
  'community/forget': forget,
};
