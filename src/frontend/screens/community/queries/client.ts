import { type InfiniteData, QueryClient, focusManager, hashKey } from '@tanstack/react-query';
import type { FeedPage } from '../../../../contract/schemas/posts';
import type { Answer, CallRefusal } from '../../../application/community/askServer';
import { memoByIdentity } from '../../../domain/common/memo';
import { isRefusal } from '../../../domain/common/refusal';
import { type RuntimeWithServices, useRuntime } from '../../../hooks/useRuntime';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: CallRefusal;
  }
}

export const KEYS = {
  feed: ['feed'],
  ownRecord: ['ownRecord'],
  queue: ['queue'],
  blocks: ['blocks'],
  about: ['about'],
};

export type FeedPages = InfiniteData<FeedPage, string | undefined>;

/** A query fails by throwing. */
export async function orThrow<Value>(answer: Answer<Value>): Promise<Value> {
  const value = await answer;
  if (isRefusal(value)) throw value;
  return value;
}

const clientOf = memoByIdentity(({ store, services }: RuntimeWithServices) => {
  // In any other network mode, a request made offline would wait and go out later.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
  focusManager.setEventListener((setFocused) => services.lifecycle.onChange(setFocused));
  client.mount();

  client.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || query.queryHash !== hashKey(KEYS.feed)) return;
    const page = client.getQueryData<FeedPages>(KEYS.feed)?.pages[0];
    if (page) store.send({ type: 'community/cacheFeed', page });
  });
  store.subscribe((after, before) => {
    if (after.communityMember?.id !== before.communityMember?.id) client.clear();
  });
  return client;
});

/** What the server has said. The feed's first page is kept on the phone, and a sign-out clears it all. */
export const useServerCache = (): QueryClient => clientOf(useRuntime());
