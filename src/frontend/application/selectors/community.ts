import type { Member } from '../../../contract/schemas/members';
import type { DayStats, Post } from '../../../contract/schemas/posts';
import { monthOf } from '../../domain/calendar/month';
import { findRow, rowsIn } from '../../domain/common/byMonth';
import { findById } from '../../domain/common/lists';
import type { PostChoices, UnsentPost } from '../../domain/community/records';
import type { XpSource } from '../../domain/xp/ledger';
import type { State } from '../state';
import { todaysXp } from './rewards';

export const memberOf = (state: State): Member | null => state.communityMember;

export const todaysPost = ({ communityOwnPost, today }: State): Post | null =>
  communityOwnPost?.date === today ? communityOwnPost : null;

/** The ids of what earned XP today and has not given it back. Deleted ones still count. */
function finishedToday({ xpEvents, today }: State, source: XpSource): string[] {
  const paid = new Map<string, number>();
  for (const { sourceType, sourceId, date, xp } of rowsIn(xpEvents, monthOf(today))) {
    if (date === today && sourceType === source) paid.set(sourceId, (paid.get(sourceId) ?? 0) + xp);
  }
  return [...paid].flatMap(([id, xp]) => (xp > 0 ? id : []));
}

export const todaysStats = (state: State): DayStats => ({
  xp: todaysXp(state),
  habitsDone: finishedToday(state, 'habit').length,
  tasksDone: finishedToday(state, 'task').length,
});

/** What a post may list: today's finished habits and tasks, and whatever it lists already. */
export function shareableTitles(state: State): string[] {
  const habits = finishedToday(state, 'habit').flatMap((id) => findById(state.habits, id)?.name ?? []);
  const tasks = finishedToday(state, 'task').flatMap((id) => findRow(state.tasks, id)?.title ?? []);
  const titles = [...habits, ...tasks, ...(todaysPost(state)?.items ?? [])];
  return [...new Set(titles.map((title) => title.trim()))];
}

/** Unsent words carry over from an earlier day, unless today has a post of its own. */
export function openDraft(state: State): UnsentPost | null {
  const draft = state.communityDraft;
  return draft?.day === state.today || (draft?.hasNewText && !todaysPost(state)) ? draft : null;
}

const NO_TITLES: readonly string[] = [];

/** What the compose form shows: the draft, or else today's post, or else a blank one. */
export function postChoices(state: State): PostChoices {
  const post = todaysPost(state);
  return (
    openDraft(state) ?? {
      text: post?.text ?? '',
      withStats: post?.stats !== null,
      titles: post?.items ?? NO_TITLES,
    }
  );
}

/** A title that was picked and has left the form since, such as a reopened task's, does not go out. */
export const pickedTitles = (state: State): string[] =>
  shareableTitles(state).filter((title) => postChoices(state).titles.includes(title));
