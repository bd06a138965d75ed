import { useMutation, useMutationState } from '@tanstack/react-query';
import type { Post } from '../../../../contract/schemas/posts';
import { askServer } from '../../../application/community/askServer';
import { announce } from '../../../components/feedback/snack';
import { type ReactionChange, withReaction } from '../../../domain/community/reactions';
import { useRuntime } from '../../../hooks/useRuntime';
import { explain } from '../../../i18n/explain';
import { orThrow, useServerCache } from './client';
import { markFeedStale, replaceInFeed } from './feed';

/** `shown` is the post with its unanswered taps on top, so one that fails simply falls away. */
export function useReactions(post: Post): { shown: Post; react: (change: ReactionChange) => void } {
  const runtime = useRuntime();
  const client = useServerCache();
  const mutationKey = ['reaction', post.id];

  const { mutate } = useMutation(
    {
      mutationKey,
      // Quick taps on one post reach the server one by one, in order.
      scope: { id: mutationKey.join() },
      mutationFn: ({ kind, isGiven }: ReactionChange) =>
        orThrow(askServer(runtime, (api) => api.setReaction(post.id, kind, isGiven))),
      onSuccess: (saved) => replaceInFeed(client, saved),
      onError(refusal) {
        announce(explain(refusal));
        markFeedStale(client);
      },
    },
    client,
  );
  const unanswered = useMutationState(
    { filters: { mutationKey, status: 'pending' }, select: ({ state }) => state.variables as ReactionChange },
    client,
  );

  return { shown: unanswered.reduce(withReaction, post), react: mutate };
}
