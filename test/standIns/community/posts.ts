import { isStorable } from '../../../src/contract/fields';
import type { ReactionKind } from '../../../src/contract/kinds';
import {
  DAILY_RESPECT_CAP,
  FEED_PAGE_SIZE,
  MAX_ITEM_LENGTH,
  MAX_POST_ITEMS,
  MAX_POST_LENGTH,
  REPORTS_TO_HOLD,
} from '../../../src/contract/limits';
import type { PostDraft } from '../../../src/contract/schemas/posts';
import { textLength } from '../../../src/contract/textLength';
import { type Day, dayAtUtc, daysBetween } from '../../../src/frontend/domain/calendar/day';
import {
  type MemberRow,
  type PostContent,
  type PostRow,
  type Visit,
  activeCaller,
  caller,
  demand,
  memberById,
  openReports,
  ownPostOn,
  postById,
  showPost,
  turnDown,
} from './tables';

const fitsIn = (max: number) => (text: string) =>
  isStorable(text) && text.trim() !== '' && textLength(text) <= max;

function contentOf(visit: Visit, { text, date, level, stats, items = [] }: PostDraft): PostContent {
  activeCaller(visit);
  demand({
    text: fitsIn(MAX_POST_LENGTH)(text),
    items: items.length <= MAX_POST_ITEMS && items.every(fitsIn(MAX_ITEM_LENGTH)),
  });
  if (Math.abs(daysBetween(dayAtUtc(visit.at), date as Day)) > 1) turnDown('wrongDate');
  return { text: text.trim(), date, level, stats: stats ?? null, items: items.map((item) => item.trim()) };
}

function addPost(visit: Visit, content: PostContent) {
  const post: PostRow = {
    ...content,
    id: (visit.tables.lastPostId += 1),
    authorUid: caller(visit).id,
    createdAt: new Date(visit.at).toISOString(),
    state: 'visible',
    reactions: [],
    reports: [],
  };
  visit.tables.posts.unshift(post);
  return post;
}

function creditRespect(author: MemberRow, day: Day) {
  const soFar = author.respectByDay[day] ?? 0;
  if (soFar >= DAILY_RESPECT_CAP) return;
  author.respectByDay[day] = soFar + 1;
  author.respect += 1;
}

export const postCalls = {
  feed(visit: Visit, cursor?: string) {
    const { blocked } = caller(visit);
    const rest = visit.tables.posts.filter(
      ({ id, state, authorUid }) =>
        id < Number(cursor ?? Infinity) && state === 'visible' && !blocked.includes(authorUid),
    );
    const posts = rest.slice(0, FEED_PAGE_SIZE).map((post) => showPost(visit, post));
    return { posts, nextCursor: rest.length > posts.length ? String(posts.at(-1)?.id) : null };
  },

  createPost(visit: Visit, draft: PostDraft) {
    const content = contentOf(visit, draft);
    const post = ownPostOn(visit, draft.date) ?? addPost(visit, content);
    const isSame = JSON.stringify({ ...post, ...content }) === JSON.stringify(post);
    return isSame ? showPost(visit, post) : turnDown('alreadyPosted');
  },

  replacePost(visit: Visit, draft: PostDraft) {
    const content = contentOf(visit, draft);
    return showPost(visit, Object.assign(ownPostOn(visit, draft.date) ?? addPost(visit, content), content));
  },

  setReaction(visit: Visit, postId: number, kind: ReactionKind, isGiven: boolean) {
    const memberId = activeCaller(visit).id;
    const post = postById(visit, postId);
    if (post.state !== 'visible') turnDown('notFound');
    const earlier = post.reactions.find((each) => each.memberId === memberId && each.kind === kind);
    if (earlier) earlier.isGiven = isGiven;
    else if (isGiven) {
      post.reactions.push({ memberId, kind, isGiven });
      if (post.authorUid !== memberId) creditRespect(memberById(visit, post.authorUid), dayAtUtc(visit.at));
    }
    return showPost(visit, post);
  },

  report(visit: Visit, postId: number) {
    const memberId = activeCaller(visit).id;
    const post = postById(visit, postId);
    if (post.authorUid === memberId) turnDown('ownPost');
    if (post.reports.some((each) => each.memberId === memberId)) return;
    post.reports.push({ memberId, isSettled: post.state === 'hidden' });
    if (post.state === 'visible' && openReports(post) >= REPORTS_TO_HOLD) post.state = 'pending';
  },
};
