import type { FailureCode } from '../../src/contract/failures';
import type { Provider } from '../../src/contract/kinds';
import type { CommunityApi, TokenVault } from '../../src/frontend/services/types/community';
import { accountCalls } from './community/account';
import { moderationCalls } from './community/moderation';
import { postCalls } from './community/posts';
import { signInCalls } from './community/signIn';
import { type Tables, type Visit, emptyTables, turnDown } from './community/tables';

type CallName = keyof CommunityApi;

/** The API client's methods, each as a plain function of a visit. */
export const CALLS: {
  [Name in CallName]: (
    visit: Visit,
    ...args: Parameters<CommunityApi[Name]>
  ) => Awaited<ReturnType<CommunityApi[Name]>>;
} = { ...signInCalls, ...accountCalls, ...postCalls, ...moderationCalls };

/** A request that never arrives, one that is carried out but not answered, or a refusal. */
type Fault = 'lostRequest' | 'lostAnswer' | FailureCode;

interface MemoryCommunityOptions {
  clock?: () => number;
  providers?: Provider[];
  mailCode?: Visit['mailCode'];
  /** Keeps the tables between calls, where they should outlive the program. */
  shelf?: { take(): Promise<Tables>; put(tables: Tables): Promise<void> };
}

/** The community server in memory. `connect` gives one phone's client. */
export function createMemoryCommunity(options: MemoryCommunityOptions = {}) {
  const { clock = () => Date.now(), providers = [], mailCode = () => undefined, shelf } = options;
  const tables = emptyTables();
  const faults = new Map<CallName, Fault>();
  const delays = new Map<CallName, Promise<void>>();
  let previous: Promise<unknown> = Promise.resolve();

  async function carryOut(name: CallName, token: string | null, args: unknown[]) {
    const fault = faults.get(name);
    faults.delete(name);
    if (fault === 'lostRequest') throw new Error('The request was lost.');
    if (fault && fault !== 'lostAnswer') turnDown(fault);

    Object.assign(tables, await shelf?.take());
    try {
      const call = CALLS[name] as (visit: Visit, ...args: unknown[]) => unknown;
      const reply = call({ tables, token, at: clock(), providers, mailCode }, ...args);
      if (fault) throw new Error('The answer was lost.');
      return reply;
    } finally {
      await shelf?.put(tables);
    }
  }

  /** Calls take turns, as transactions would. */
  function answer(name: CallName, token: string | null, args: unknown[]) {
    const delay = delays.get(name);
    delays.delete(name);
    const reply = previous.then(() => carryOut(name, token, args));
    previous = reply.catch(() => undefined);
    return reply.finally(() => delay);
  }

  return {
    tables,
    connect(vault: Pick<TokenVault, 'get'>): CommunityApi {
      const methods = (Object.keys(CALLS) as CallName[]).map((name) => [
        name,
        async (...args: unknown[]) => answer(name, await vault.get(), args),
      ]);
      return Object.fromEntries(methods);
    },
    failNext: (name: CallName, fault: Fault) => void faults.set(name, fault),
    /** Holds back the next answer to this call until the returned function is called. */
    delayNext(name: CallName) {
      let release: () => void;
      delays.set(name, new Promise((resolve) => (release = resolve)));
      return () => release();
    },
  };
}

export function createMemoryVault(): TokenVault {
  let kept: string | null = null;
  return {
    get: async () => kept,
    set: async (token) => void (kept = token),
    clear: async () => void (kept = null),
  };
}
