import { type QueryClient, type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import type { Post } from '../../../../contract/schemas/posts';
import { askServer } from '../../../application/community/askServer';
import { MS_IN_MINUTE } from '../../../domain/calendar/wallClock';
import { useRuntime } from '../../../hooks/useRuntime';
import { type FeedPages, KEYS, orThrow, useServerCache } from './client';
import { useMayFetch } from './useServerData';

export type FeedQuery = UseInfiniteQueryResult<Post[]>;

const THE_FEED = { queryKey: KEYS.feed };

const postsOf = ({ pages }: FeedPages): Post[] => pages.flatMap(({ posts }) => posts);

/** Starts from the page that the phone has kept. */
export function useFeed(): FeedQuery {
  const runtime = useRuntime();

  function keptPage(): FeedPages | undefined {
    const page = runtime.store.getState().communityFeed;
    return page ? { pages: [page], pageParams: [undefined] } : undefined;
  }

  return useInfiniteQuery(
    {
      ...THE_FEED,
      queryFn: ({ pageParam }) => orThrow(askServer(runtime, (api) => api.feed(pageParam))),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      initialData: keptPage,
      initialDataUpdatedAt: 0,
      // Each visit fetches the newest page, but a glance at another tab does not fetch many pages again.
      staleTime: ({ state }) => (state.data?.pages[1] ? MS_IN_MINUTE : 0),
      select: postsOf,
      enabled: useMayFetch(),
    },
    useServerCache(),
  );
}

export const markFeedStale = (client: QueryClient): void => void client.invalidateQueries(THE_FEED);

/** Changes the posts on screen without waiting for the next fetch. */
export function changeFeed(client: QueryClient, change: (posts: Post[], pageIndex: number) => Post[]): void {
  const { dataUpdatedAt, isInvalidated, fetchStatus } = client.getQueryState(KEYS.feed) ?? {};
  client.setQueryData<FeedPages>(
    KEYS.feed,
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page, index) => ({ ...page, posts: change(page.posts, index) })),
      },
    { updatedAt: dataUpdatedAt },
  );
  // An answer that is already on its way would undo the change.
  if (isInvalidated || fetchStatus === 'fetching') markFeedStale(client);
}

export const replaceInFeed = (client: QueryClient, post: Post): void =>
  changeFeed(client, (posts) =>
    posts.map((each) => (each.id === post.id ? post : each)).filter(({ state }) => state === 'visible'),
  );

/** Shows the post that the member has just saved, on top if it is the newest. */
export function showInFeed(client: QueryClient, post: Post): void {
  changeFeed(client, (posts, pageIndex) =>
    pageIndex === 0 && posts.every(({ id }) => id < post.id) ? [post, ...posts] : posts,
  );
  replaceInFeed(client, post);
}

/** Fetches everything in view again, and of the feed only its newest page. */
export function startFromTop(client: QueryClient): Promise<void> {
  client.setQueryData<FeedPages>(
    KEYS.feed,
    (feed) => feed && { pages: feed.pages.slice(0, 1), pageParams: feed.pageParams.slice(0, 1) },
  );
  return client.invalidateQueries();
}
