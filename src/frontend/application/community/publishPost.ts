import { MAX_POST_ITEMS, MAX_POST_LENGTH } from '../../../contract/limits';
import type { Post, PostDraft } from '../../../contract/schemas/posts';
import { type Refusal, isRefusal, refuse } from '../../domain/common/refusal';
import { checkRequired } from '../../domain/text/typedText';
import { pickedTitles, postChoices, todaysPost, todaysStats } from '../selectors/community';
import { levelOf } from '../selectors/rewards';
import type { State } from '../state';
import { fetchOwnRecord } from './account';
import { type Answer, type CommunityRuntime, askServer } from './askServer';

type PostRefusal = Refusal<'required' | 'tooLong' | 'tooManyTitles' | 'postedAlready'>;

/** All that a post takes off the phone. */
function outgoingPost(state: State): PostDraft | PostRefusal {
  const { text, withStats } = postChoices(state);
  const items = pickedTitles(state);
  if (items.length > MAX_POST_ITEMS) return refuse('tooManyTitles', undefined, { max: MAX_POST_ITEMS });
  return (
    checkRequired(text, MAX_POST_LENGTH, 'text') ?? {
      text: text.trim(),
      date: state.today,
      level: levelOf(state).level,
      stats: withStats ? todaysStats(state) : null,
      items,
    }
  );
}

/** The day may have a post that this phone has not seen: a try whose answer was lost, or another phone's. */
async function postFirstTime(runtime: CommunityRuntime, post: PostDraft): Answer<Post | PostRefusal> {
  const created = await askServer(runtime, (api) => api.createPost(post));
  if (!isRefusal(created) || created.code !== 'alreadyPosted') return created;
  const record = await fetchOwnRecord(runtime);
  if (isRefusal(record)) return record;
  return record.today?.text === post.text
    ? askServer(runtime, (api) => api.replacePost(post))
    : refuse('postedAlready');
}

/** Sends what the compose form holds. The draft goes only once the server has it. */
export async function publishPost(runtime: CommunityRuntime): Answer<Post | PostRefusal> {
  const { store } = runtime;
  const sent = store.getState();
  const outgoing = outgoingPost(sent);
  if (isRefusal(outgoing)) return outgoing;

  const post = await (todaysPost(sent)
    ? askServer(runtime, (api) => api.replacePost(outgoing))
    : postFirstTime(runtime, outgoing));
  if (isRefusal(post)) return post;
  store.send({ type: 'community/noteOwnPost', post });
  if (store.getState().communityDraft === sent.communityDraft) store.send({ type: 'community/dropDraft' });
  return post;
}
