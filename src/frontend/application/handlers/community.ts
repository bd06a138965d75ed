import type { Member } from '../../../contract/schemas/members';
import type { FeedPage, Post } from '../../../contract/schemas/posts';
import { NO_COMMUNITY_RECORDS, type PostChoices } from '../../domain/community/records';
import { todaysPost } from '../selectors/community';
import type { State } from '../state';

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

function typeDraft(state: State, { choices }: { choices: PostChoices }): State {
  const { communityMember: member, today } = state;
  if (!member) return state;
  const hasNewText = choices.text.trim() !== (todaysPost(state)?.text ?? '');
  return { ...state, communityDraft: { ...choices, memberId: member.id, day: today, hasNewText } };
}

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
