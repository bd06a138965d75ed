import type { BlockList, BlockedMember } from '../../../../contract/schemas/members';
import type { Post } from '../../../../contract/schemas/posts';
import { askServer } from '../../../application/community/askServer';
import { announce, offerUndo } from '../../../components/feedback/snack';
import { isRefusal } from '../../../domain/common/refusal';
import { useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import type { CommunityApi } from '../../../services/types/community';
import { KEYS, useServerCache } from './client';
import { changeFeed, replaceInFeed } from './feed';

interface SafetyActions {
  report(post: Post): Promise<void>;
  block(member: BlockedMember): Promise<void>;
  unblock(member: BlockedMember): Promise<void>;
}

export function useSafetyActions(): SafetyActions {
  const runtime = useRuntime();
  const client = useServerCache();

  async function act(call: (api: CommunityApi) => Promise<void>, onDone: () => void): Promise<void> {
    const answer = await askServer(runtime, call);
    if (isRefusal(answer)) announce(explain(answer));
    else onDone();
    void client.invalidateQueries();
  }

  const unblock = ({ id, nickname }: BlockedMember): Promise<void> =>
    act(
      (api) => api.setBlocked(id, false),
      () => {
        client.setQueryData<BlockList>(
          KEYS.blocks,
          (list) => list && { members: list.members.filter((member) => member.id !== id) },
        );
        announce(t('community.blocks.unblocked', { nickname }));
      },
    );

  const block = (member: BlockedMember): Promise<void> =>
    act(
      (api) => api.setBlocked(member.id, true),
      () => {
        changeFeed(client, (posts) => posts.filter(({ authorUid }) => authorUid !== member.id));
        offerUndo(t('community.post.blocked', member), () => unblock(member));
      },
    );

  const report = (post: Post): Promise<void> =>
    act(
      (api) => api.report(post.id),
      () => {
        replaceInFeed(client, { ...post, reportedByMe: true });
        announce(t('community.post.reportSent'));
      },
    );

  return { report, block, unblock };
}
