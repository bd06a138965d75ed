import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Provider, REACTION_KINDS } from '../src/contract/kinds';
import { dayAtUtc } from '../src/frontend/domain/calendar/day';
import { MS_IN_MINUTE } from '../src/frontend/domain/calendar/wallClock';
import type { CommunityApi, TokenVault } from '../src/frontend/services/types/community';
import { type Tables, type Visit, caller, emptyTables } from '../test/standIns/community/tables';
import { CALLS, createMemoryCommunity } from '../test/standIns/memoryCommunity';
import { SAMPLE_POSTS, TEST_LOGINS } from './testLogins';

const SHELF_KEY = 'dev-community-stand-in';

const mailCode = (email: string, code: string): void =>
  console.info(`The reset code for ${email} is ${code}.`);

function sampleTables(): Tables {
  const anyone: Visit = { tables: emptyTables(), token: null, at: Date.now(), providers: [], mailCode };
  const tokens = new Map(TEST_LOGINS.map((each) => [each.nickname, CALLS.join(anyone, each).token]));
  const visitOf = (nickname: string): Visit => ({ ...anyone, token: tokens.get(nickname) ?? null });

  for (const { nickname, moderator } of TEST_LOGINS) caller(visitOf(nickname)).moderator = moderator;
  for (const { author, minutesAgo, reactions, reportedBy = [], ...written } of SAMPLE_POSTS) {
    const at = anyone.at - minutesAgo * MS_IN_MINUTE;
    const { id } = CALLS.createPost({ ...visitOf(author), at }, { ...written, date: dayAtUtc(at) });
    for (const kind of REACTION_KINDS) {
      for (const nickname of reactions[kind] ?? []) CALLS.setReaction(visitOf(nickname), id, kind, true);
    }
    for (const nickname of reportedBy) CALLS.report(visitOf(nickname), id);
  }
  return anyone.tables;
}

const shelf = {
  take: async (): Promise<Tables> =>
    JSON.parse((await AsyncStorage.getItem(SHELF_KEY)) ?? 'null') ?? sampleTables(),
  put: (tables: Tables): Promise<void> => AsyncStorage.setItem(SHELF_KEY, JSON.stringify(tables)),
};

/** It starts with the dev server's logins and posts, and keeps its tables across reloads. */
export const openStandIn = (vault: TokenVault, providers?: Provider[]): CommunityApi =>
  createMemoryCommunity({ shelf, mailCode, providers }).connect(vault);
