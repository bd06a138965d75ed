import { freeNickname } from './signIn';
import {
  type Visit,
  activeCaller,
  caller,
  memberById,
  ownPostOn,
  showMember,
  showPost,
  turnDown,
} from './tables';

export const accountCalls = {
  ownRecord(visit: Visit, date: string) {
    const post = ownPostOn(visit, date);
    return { user: showMember(caller(visit)), today: post ? showPost(visit, post) : null };
  },

  rename(visit: Visit, nickname: string) {
    const member = activeCaller(visit);
    member.nickname = freeNickname(visit, nickname, member);
    return showMember(member);
  },

  closeAccount(visit: Visit) {
    const { tables } = visit;
    const { id } = caller(visit);
    tables.members = tables.members.filter((member) => member.id !== id);
    tables.posts = tables.posts.filter(({ authorUid }) => authorUid !== id);
    for (const post of tables.posts) {
      post.reactions = post.reactions.filter(({ memberId }) => memberId !== id);
      post.reports = post.reports.filter(({ memberId }) => memberId !== id);
    }
  },

  blocks(visit: Visit) {
    const { blocked } = caller(visit);
    const members = visit.tables.members.filter(({ id }) => blocked.includes(id));
    return { members: members.map(({ id, nickname }) => ({ id, nickname })) };
  },

  setBlocked(visit: Visit, memberId: string, isBlocked: boolean) {
    const member = caller(visit);
    if (isBlocked && memberById(visit, memberId) === member) turnDown('ownAccount');
    member.blocked = [...member.blocked.filter((id) => id !== memberId), ...(isBlocked ? [memberId] : [])];
  },
};
