import { FAILURES, type FailureCode, type FailureKind } from '../../../src/contract/failures';
import {
  type PostState,
  type Provider,
  REACTION_KINDS,
  type ReactionKind,
} from '../../../src/contract/kinds';
import type { Member } from '../../../src/contract/schemas/members';
import type { Post } from '../../../src/contract/schemas/posts';
import { TurnedDown } from '../../../src/frontend/services/types/community';

export interface MemberRow extends Member {
  password?: string;
  /** The provider and subject of a platform sign-in. */
  identity?: string;
  tokens: string[];
  blocked: string[];
  respectByDay: Record<string, number>;
  reset?: { code: string; expiresAt: number; triesLeft: number };
}

export type PostContent = Pick<Post, 'text' | 'date' | 'level' | 'stats' | 'items'>;

export interface PostRow extends PostContent, Pick<Post, 'id' | 'authorUid' | 'createdAt'> {
  state: PostState;
  /** One that was taken back stays, so that giving it again earns nothing. */
  reactions: { memberId: string; kind: ReactionKind; isGiven: boolean }[];
  reports: { memberId: string; isSettled: boolean }[];
}

/** Plain JSON, so that a dev entry can keep it between reloads. */
export interface Tables {
  members: MemberRow[];
  /** Newest first. */
  posts: PostRow[];
  lastPostId: number;
  attempts: { provider: Provider; secret: string; nonce: string }[];
}

export const emptyTables = (): Tables => ({ members: [], posts: [], lastPostId: 0, attempts: [] });

/** What one call to the stand-in works with. */
export interface Visit {
  tables: Tables;
  token: string | null;
  at: number;
  providers: Provider[];
  mailCode(email: string, code: string): void;
}

export function turnDown(code: FailureCode, field?: string): never {
  const failure: FailureKind = FAILURES[code];
  throw new TurnedDown({ code, message: failure.message, field: field ?? failure.field });
}

/** Refuses the first field that does not fit. */
export function demand(fits: Record<string, boolean>) {
  const unfit = Object.keys(fits).find((field) => !fits[field]);
  if (unfit) turnDown('invalid', unfit);
}

export const randomDigits = (length: number) =>
  Array.from({ length }, () => Math.floor(Math.random() * 10)).join('');

export const caller = ({ tables, token }: Visit) =>
  tables.members.find(({ tokens }) => token !== null && tokens.includes(token)) ?? turnDown('signedOut');

export const activeCaller = (visit: Visit) =>
  caller(visit).suspended ? turnDown('suspended') : caller(visit);

export const memberById = ({ tables }: Visit, id: string) =>
  tables.members.find((member) => member.id === id) ?? turnDown('notFound');

export const postById = ({ tables }: Visit, id: number) =>
  tables.posts.find((post) => post.id === id) ?? turnDown('notFound');

export const ownPostOn = (visit: Visit, date: string) =>
  visit.tables.posts.find((post) => post.authorUid === caller(visit).id && post.date === date);

export const openReports = ({ reports }: PostRow) => reports.filter(({ isSettled }) => !isSettled).length;

export function showMember({ id, nickname, email, moderator, suspended, respect }: MemberRow): Member {
  return { id, nickname, email, moderator, suspended, respect };
}

export function showPost(visit: Visit, { reactions, reports, ...post }: PostRow): Post {
  const isMine = ({ memberId }: { memberId: string }) => memberId === caller(visit).id;
  const given = (kind: ReactionKind) => reactions.filter((each) => each.isGiven && each.kind === kind);
  return {
    ...post,
    nickname: memberById(visit, post.authorUid).nickname,
    reactions: {
      fire: given('fire').length,
      strong: given('strong').length,
      respect: given('respect').length,
    },
    myReactions: REACTION_KINDS.filter((kind) => given(kind).some(isMine)),
    reportedByMe: reports.some(isMine),
  };
}
