import { and, inArray } from 'drizzle-orm';
import { Client } from 'pg';
import { named } from '../../src/backend/account/memberFields';
import { slowHash } from '../../src/backend/auth/secrets';
import { type Database, openDatabase } from '../../src/backend/database/connection';
import { members } from '../../src/backend/database/tables';
import { fileReport } from '../../src/backend/moderation/reports';
import { publishPost } from '../../src/backend/posts/dailyPost';
import { setReaction } from '../../src/backend/posts/reactions';
import { minutesAfter, utcDate } from '../../src/backend/time';
import { REACTION_KINDS } from '../../src/contract/kinds';
import { SAMPLE_POSTS, type SamplePost, TEST_LOGINS } from '../testLogins';

/** Asks pg where it would connect, since `?host=` and PGHOST count too. A path is a local socket. */
export const isOnThisComputer = (connectionString: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?|\/.*)$/i.test(new Client({ connectionString }).host);

async function plantPost(
  db: Database,
  sample: SamplePost,
  idsOf: (nicknames?: string[]) => string[],
): Promise<void> {
  const { author, minutesAgo, reactions, reportedBy, ...draft } = sample;
  const [authorId] = idsOf([author]);
  if (!authorId) return;

  const time = minutesAfter(new Date(), -minutesAgo);
  const context = { db, now: (): Date => time };
  const { post } = await publishPost(context, authorId, { ...draft, date: utcDate(time) });
  for (const kind of REACTION_KINDS) {
    for (const memberId of idsOf(reactions[kind])) {
      await setReaction(context, { postId: post.id, memberId, kind, active: true });
    }
  }
  for (const memberId of idsOf(reportedBy)) await fileReport(context, post.id, memberId);
}

/** A live database can be on this computer too, and must never get a moderator whose password is public. */
async function isForTrying(db: Database): Promise<boolean> {
  const emails = TEST_LOGINS.map(({ email }) => email);
  const testModerators = await db.$count(members, and(members.moderator, inArray(members.email, emails)));
  return testModerators > 0 || (await db.$count(members)) === 0;
}

/** Adds the test logins that are missing, with their posts. Gives false for a database in real use. */
export async function plantSamples(connectionString: string): Promise<boolean> {
  const logins = await Promise.all(
    TEST_LOGINS.map(async ({ password, ...known }) => ({
      ...known,
      ...named(known.nickname),
      passwordHash: await slowHash(password),
    })),
  );
  const db = openDatabase(connectionString);
  try {
    if (!(await isForTrying(db))) return false;
    const added = await db.insert(members).values(logins).onConflictDoNothing().returning();
    const idsOf = (nicknames: string[] = []): string[] =>
      added.filter(({ nickname }) => nicknames.includes(nickname)).map(({ id }) => id);
    for (const sample of SAMPLE_POSTS) await plantPost(db, sample, idsOf);
    return true;
  } finally {
    await db.$client.end();
  }
}
