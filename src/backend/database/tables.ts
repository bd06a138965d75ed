import { type HasDefault, type NotNull, sql } from 'drizzle-orm';
import {
  type PgIntegerBuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
  type PgBigInt53BuilderInitial,
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { POST_STATES, PROVIDERS, REACTION_KINDS } from '../../contract/kinds';
import type { DayStats } from '../../contract/schemas/posts';

export const provider = pgEnum('provider', PROVIDERS);
export const postState = pgEnum('post_state', POST_STATES);
export const reactionKind = pgEnum('reaction_kind', REACTION_KINDS);

const moment = (name: string): NotNull<PgTimestampBuilderInitial<string>> =>
  timestamp(name, { withTimezone: true }).notNull();

const counter = (name: string): HasDefault<NotNull<PgIntegerBuilderInitial<string>>> =>
  integer(name).notNull().default(0);

const ofMember = (name: string): NotNull<PgUUIDBuilderInitial<string>> =>
  uuid(name)
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });

const ofPost = (): NotNull<PgBigInt53BuilderInitial<string>> =>
  bigint('post_id', { mode: 'number' })
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    nickname: text().notNull(),
    nicknameKey: text('nickname_key').notNull().unique(),
    email: text().unique(),
    passwordHash: text('password_hash'),
    provider: provider(),
    subject: text(),
    moderator: boolean().notNull().default(false),
    suspended: boolean().notNull().default(false),
    respect: counter('respect'),
    /** The last day on which Respect was earned, and how much: all that the daily cap needs. */
    respectDate: date('respect_date').notNull().default('1970-01-01'),
    respectThatDay: counter('respect_that_day'),
    createdAt: moment('created_at').defaultNow(),
  },
  (row) => [
    unique().on(row.provider, row.subject),
    check(
      'members_one_way_in',
      sql`((${row.email}, ${row.passwordHash}) is not null) <> ((${row.provider}, ${row.subject}) is not null)`,
    ),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    memberId: ofMember('member_id'),
    expiresAt: moment('expires_at'),
  },
  (row) => [index().on(row.memberId)],
);

export const resetCodes = pgTable('reset_codes', {
  memberId: ofMember('member_id').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: counter('tries'),
  expiresAt: moment('expires_at'),
});

export const platformAttempts = pgTable('platform_attempts', {
  nonce: text().primaryKey(),
  provider: provider().notNull(),
  codeVerifier: text('code_verifier').notNull(),
  expiresAt: moment('expires_at'),
});

export const attemptCounts = pgTable('attempt_counts', {
  key: text().primaryKey(),
  count: counter('count'),
  expiresAt: moment('expires_at'),
});

export const posts = pgTable(
  'posts',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    authorId: ofMember('author_id'),
    date: date().notNull(),
    createdAt: moment('created_at'),
    level: integer().notNull(),
    text: text().notNull(),
    stats: json().$type<DayStats>(),
    items: json().$type<string[]>().notNull(),
    state: postState().notNull().default('visible'),
    fire: counter('fire'),
    strong: counter('strong'),
    respect: counter('respect'),
    /** Reports since a moderator last decided. One still counts after its reporter has left. */
    openReports: counter('open_reports'),
  },
  (row) => [
    unique().on(row.authorId, row.date),
    index('posts_feed')
      .on(row.id)
      .where(sql`${row.state} = 'visible'`),
    index('posts_queue')
      .on(row.openReports.desc().nullsFirst(), row.id)
      .where(sql`${row.openReports} > 0`),
    check('posts_counts', sql`least(${row.fire}, ${row.strong}, ${row.respect}) >= 0`),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    memberId: ofMember('member_id'),
    postId: ofPost(),
    kind: reactionKind().notNull(),
    /** A reaction that was taken back keeps its row, so giving it again earns no second Respect. */
    active: boolean().notNull(),
  },
  (row) => [
    primaryKey({ columns: [row.memberId, row.postId, row.kind] }),
    index().on(row.postId, row.memberId),
  ],
);

export const reports = pgTable('reports', { memberId: ofMember('member_id'), postId: ofPost() }, (row) => [
  primaryKey({ columns: [row.memberId, row.postId] }),
  index().on(row.postId, row.memberId),
]);

export const blocks = pgTable(
  'blocks',
  { memberId: ofMember('member_id'), blockedId: ofMember('blocked_id') },
  (row) => [primaryKey({ columns: [row.memberId, row.blockedId] }), index().on(row.blockedId)],
);
