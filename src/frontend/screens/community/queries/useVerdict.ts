import { useMutation } from '@tanstack/react-query';
import type { ModerationQueue, Post } from '../../../../contract/schemas/posts';
import { askServer } from '../../../application/community/askServer';
import { announce } from '../../../components/feedback/snack';
import { useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import type { Verdict } from '../../../services/types/community';
import { KEYS, orThrow, useServerCache } from './client';

function withoutPost({ posts, total }: ModerationQueue, id: number): ModerationQueue {
  const left = posts.filter((post) => post.id !== id);
  return { posts: left, total: total - (posts.length - left.length) };
}

/** `sending` is the verdict that is on its way to the server. */
export function useVerdict({ id, nickname }: Post): {
  sending?: Verdict;
  decide: (verdict: Verdict) => void;
} {
  const runtime = useRuntime();
  const client = useServerCache();
  const { mutate, isPending, variables } = useMutation(
    {
      mutationFn: (verdict: Verdict) => orThrow(askServer(runtime, (api) => api.moderate(id, verdict))),
      onSuccess(_, verdict) {
        client.setQueryData<ModerationQueue>(KEYS.queue, (queue) => queue && withoutPost(queue, id));
        announce(t(`community.moderation.${verdict}.done`, { nickname }));
      },
      onError: (refusal) => announce(explain(refusal)),
      onSettled: () => void client.invalidateQueries(),
    },
    client,
  );
  return { sending: isPending ? variables : undefined, decide: mutate };
}
