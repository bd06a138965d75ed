import { QUEUE_PAGE_SIZE } from '../../../src/contract/limits';
import type { Verdict } from '../../../src/frontend/services/types/community';
import { type Visit, caller, memberById, openReports, postById, showPost, turnDown } from './tables';

function demandModerator(visit: Visit) {
  if (!caller(visit).moderator) turnDown('notModerator');
}

function suspend(visit: Visit, authorId: string) {
  const author = memberById(visit, authorId);
  if (author.moderator) turnDown('authorIsModerator');
  author.suspended = true;
  return visit.tables.posts.filter(({ authorUid }) => authorUid === authorId);
}

export const moderationCalls = {
  queue(visit: Visit) {
    demandModerator(visit);
    const waiting = visit.tables.posts
      .filter(openReports)
      .map((post) => ({ ...showPost(visit, post), reportCount: openReports(post) }))
      .sort((a, b) => b.reportCount - a.reportCount || a.id - b.id);
    return { posts: waiting.slice(0, QUEUE_PAGE_SIZE), total: waiting.length };
  },

  moderate(visit: Visit, postId: number, verdict: Verdict) {
    demandModerator(visit);
    const post = postById(visit, postId);
    if (verdict === 'keep' && memberById(visit, post.authorUid).suspended) turnDown('notFound');
    for (const judged of verdict === 'suspend' ? suspend(visit, post.authorUid) : [post]) {
      judged.state = verdict === 'keep' ? 'visible' : 'hidden';
      for (const report of judged.reports) report.isSettled = true;
    }
  },
};
